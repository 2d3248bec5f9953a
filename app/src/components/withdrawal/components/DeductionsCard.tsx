import type { Withdrawal } from '@folego/core';
import { AppText, Card, MoneyRow } from '../../ui';
import { useUpcomingDeductions } from '../hooks/useUpcomingDeductions';

interface DeductionsCardProps {
  withdrawal: Withdrawal;
}

export function DeductionsCard({ withdrawal }: DeductionsCardProps) {
  const { rows, pendingCreditNote } = useUpcomingDeductions(withdrawal);
  if (rows.length === 0) return null;

  return (
    <Card>
      {rows.map((row, index) => (
        <MoneyRow key={index} {...row} />
      ))}
      {pendingCreditNote && (
        <AppText variant="detail">{pendingCreditNote}</AppText>
      )}
    </Card>
  );
}
