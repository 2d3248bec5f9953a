import { formatMoney, type Commission } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { colors, spacing } from '../../../theme';
import { AppText, SplitRow, StatusBadge } from '../../ui';
import { STATUS_APPEARANCE } from '../../withdrawal';

const APPEARANCE_BY_STATUS = {
  confirmed: STATUS_APPEARANCE.paid,
  pending: STATUS_APPEARANCE.processing,
  cancelled: STATUS_APPEARANCE.failed,
};

interface CommissionItemProps {
  commission: Commission;
}

export function CommissionItem({ commission }: CommissionItemProps) {
  const { t } = useTranslation('balance');
  const { formatDayAndMonth } = useDateFormatter();
  const { status, isDue, saleDate, amountCents } = commission;

  return (
    <View accessible style={styles.item}>
      <SplitRow>
        <AppText>
          {t('sales.sale', { date: formatDayAndMonth(saleDate) })}
        </AppText>
        <AppText variant="heading" color={isDue ? 'text' : 'secondaryText'}>
          {formatMoney(amountCents)}
        </AppText>
      </SplitRow>
      <SplitRow>
        <AppText variant="detail">
          {isDue ? t('sales.counted') : t(`sales.notCounted.${status}`)}
        </AppText>
        <StatusBadge
          label={t(`sales.statuses.${status}`)}
          {...APPEARANCE_BY_STATUS[status]}
        />
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingTop: spacing.md,
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
