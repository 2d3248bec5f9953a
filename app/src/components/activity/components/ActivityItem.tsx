import { formatMoney, type Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { spacing } from '../../../theme';
import { AppText, Card, SplitRow } from '../../ui';
import { ActivityStatusBadge } from './ActivityStatusBadge';
import { RepaymentSummary } from './RepaymentSummary';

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
  const { t } = useTranslation('withdrawal');
  const { formatDateTime } = useDateFormatter();
  const hasFailed = withdrawal.status === 'failed';

  return (
    <Card onPress={onPress} style={styles.item}>
      <SplitRow>
        <AppText variant="heading" style={styles.title}>
          {withdrawal.payee ?? t(`types.${withdrawal.type}`)}
        </AppText>
        <AppText
          variant="heading"
          color={hasFailed ? 'secondaryText' : 'text'}
          style={hasFailed && styles.voidAmount}
        >
          {formatMoney(withdrawal.amountCents)}
        </AppText>
      </SplitRow>
      <SplitRow>
        <AppText variant="detail">
          {formatDateTime(withdrawal.createdAt)}
        </AppText>
        <ActivityStatusBadge withdrawal={withdrawal} />
      </SplitRow>
      <RepaymentSummary withdrawal={withdrawal} />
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
