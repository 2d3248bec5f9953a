import { formatMoney, type Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { spacing } from '../../../theme';
import { AppText, Card, SplitRow, StatusBadge } from '../../ui';
import {
  getDisplayStatus,
  STATUS_APPEARANCE,
  useWithdrawalTexts,
} from '../../withdrawal';

interface ActivityItemProps {
  withdrawal: Withdrawal;
  showsEmployer: boolean;
  onPress: () => void;
}

export function ActivityItem({
  withdrawal,
  showsEmployer,
  onPress,
}: ActivityItemProps) {
  const { t } = useTranslation(['withdrawal', 'activity']);
  const { formatDateTime } = useDateFormatter();
  const { formatPayrollPhrase } = useWithdrawalTexts();
  const status = getDisplayStatus(withdrawal);

  function describeDeduction({ deductions, nextDeduction }: Withdrawal) {
    const lastDeduction = deductions.at(-1);
    if (nextDeduction) {
      return t(lastDeduction ? 'activity:remainder' : 'deductions.next', {
        amount: formatMoney(nextDeduction.amountCents),
        payroll: formatPayrollPhrase(nextDeduction),
      });
    }
    return (
      lastDeduction &&
      t('deductions.past', { payroll: formatPayrollPhrase(lastDeduction) })
    );
  }
  const deductionText = describeDeduction(withdrawal);

  return (
    <Card onPress={onPress} style={styles.item}>
      <SplitRow>
        <AppText variant="heading" style={styles.title}>
          {withdrawal.payee ?? t(`types.${withdrawal.type}`)}
        </AppText>
        <AppText
          variant="heading"
          color={status === 'failed' ? 'secondaryText' : 'text'}
          style={status === 'failed' && styles.voidAmount}
        >
          {formatMoney(withdrawal.amountCents)}
        </AppText>
      </SplitRow>
      <SplitRow>
        <AppText variant="detail">
          {formatDateTime(withdrawal.createdAt)}
        </AppText>
        <StatusBadge
          label={t(`statuses.${status}`)}
          {...STATUS_APPEARANCE[status]}
        />
      </SplitRow>
      {deductionText ? (
        <AppText variant="detail">{deductionText}</AppText>
      ) : null}
      {showsEmployer && (
        <AppText variant="detail">{withdrawal.employerName}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs, marginBottom: spacing.sm },
  title: { flexGrow: 1, flexBasis: '50%' },
  voidAmount: { textDecorationLine: 'line-through' },
});
