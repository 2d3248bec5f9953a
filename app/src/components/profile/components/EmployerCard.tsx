import { benefitSchema, type Account } from '@folego/core';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import {
  AppText,
  Card,
  Divider,
  MoneyRow,
  NavigationRow,
  StatusBadge,
  TextLink,
  ValueRow,
} from '../../ui';
import { PayDayRow } from './PayDayRow';

interface EmployerCardProps {
  employment: NonNullable<Account['employment']>;
  onOpenLimit: () => void;
  onSwitch: () => void;
}

export function EmployerCard({
  employment,
  onOpenLimit,
  onSwitch,
}: EmployerCardProps) {
  const { t } = useTranslation(['profile', 'common', 'errors']);
  const { agreement, status } = employment;
  const benefits = benefitSchema.options.filter((benefit) =>
    agreement.benefits.includes(benefit)
  );
  const hasAdvances = benefits.some((benefit) => benefit !== 'billPay');

  return (
    <Card title={agreement.employerName}>
      {status !== 'active' && (
        <StatusBadge tone="warning" label={t('errors:BENEFITS_PAUSED')} />
      )}
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Check
            size={sizes.smallIcon}
            color={status === 'active' ? colors.success : colors.secondaryText}
          />
          <AppText variant="detail" color="text" style={styles.benefitLabel}>
            {t(`employer.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
      {benefits.length === 0 ? (
        <AppText variant="detail">{t('employer.noBenefits')}</AppText>
      ) : (
        <>
          <Divider />
          <ValueRow
            label={t('employer.cap')}
            value={t('employer.capValue', {
              percentage: agreement.advanceCapPct,
            })}
          />
        </>
      )}
      {hasAdvances && (
        <>
          <MoneyRow
            label={t('employer.fee')}
            cents={agreement.feePerAdvanceCents}
          />
          <ValueRow
            label={t('employer.monthlyLimit')}
            value={String(agreement.monthlyAdvanceLimit)}
          />
          <ValueRow
            label={t('employer.cutoff')}
            value={t('employer.cutoffValue', {
              day: agreement.payrollCutoffDay,
            })}
          />
        </>
      )}
      {benefits.length > 0 && <PayDayRow schedule={agreement} />}
      {hasAdvances && (
        <>
          <Divider />
          <NavigationRow
            icon={Gauge}
            label={t('common:routes.PersonalLimit')}
            description={t('employer.personalLimit')}
            onPress={onOpenLimit}
          />
          <Divider />
        </>
      )}
      <TextLink
        label={t('common:routes.EmploymentSwitch')}
        compact
        onPress={onSwitch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitLabel: { flex: 1 },
});
