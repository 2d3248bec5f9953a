import { getLastRequestDate, type Balance, type Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { AppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { Card, MoneyRow, TextLink, ValueRow } from '../../ui';

interface AdvanceTermsCardProps {
  home: Home;
  balance: Balance;
}

export function AdvanceTermsCard({ home, balance }: AdvanceTermsCardProps) {
  const { t } = useTranslation(['advance', 'balance', 'common']);
  const navigation = useNavigation<AppNavigation>();
  const { formatDayAndMonth } = useDateFormatter();
  const { agreement, withdrawals } = home;
  const { monthlyLimitCents } = home.personalLimit;

  return (
    <Card>
      <MoneyRow label={t('balance:available')} cents={balance.availableCents} />
      {monthlyLimitCents !== null && (
        <MoneyRow label={t('terms.personalLimit')} cents={monthlyLimitCents} />
      )}
      <MoneyRow label={t('terms.fee')} cents={agreement.feePerAdvanceCents} />
      <ValueRow
        label={t('terms.usage')}
        value={t('terms.usageValue', {
          used: withdrawals.advanceCount,
          limit: agreement.monthlyAdvanceLimit,
        })}
      />
      <ValueRow
        label={t('terms.lastDay')}
        value={formatDayAndMonth(getLastRequestDate(home, balance.type))}
      />
      <View style={styles.links}>
        <TextLink
          label={t('balance:calculation')}
          onPress={() =>
            navigation.push('BalanceDetail', { type: balance.type })
          }
          compact
        />
        <TextLink
          label={t('common:routes.PersonalLimit')}
          onPress={() => navigation.navigate('PersonalLimit')}
          compact
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The gap keeps the touch targets of the compact links apart when they wrap.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
});
