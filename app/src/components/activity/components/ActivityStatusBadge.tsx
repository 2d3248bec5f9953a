import type { Withdrawal } from '@folego/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../ui';
import { getPaymentStatus, STATUS_APPEARANCE } from '../../withdrawal';

const APPEARANCE = {
  ...STATUS_APPEARANCE,
  awaitingDeduction: { tone: 'info', icon: CalendarClock },
  awaitingRepayment: { tone: 'warning' },
  repaid: { tone: 'success', icon: CheckCheck },
} as const;

interface ActivityStatusBadgeProps {
  withdrawal: Withdrawal;
}

/** Unlike a receipt's status, it also says whether a paid withdrawal is still owed. */
export function ActivityStatusBadge({ withdrawal }: ActivityStatusBadgeProps) {
  const { t } = useTranslation('activity');
  const status = getActivityStatus(withdrawal);
  return (
    <StatusBadge label={t(`statuses.${status}`)} {...APPEARANCE[status]} />
  );
}

function getActivityStatus(withdrawal: Withdrawal): keyof typeof APPEARANCE {
  if (withdrawal.status === 'repaid') return 'repaid';
  if (withdrawal.status !== 'paid' || withdrawal.outstandingCents === 0)
    return getPaymentStatus(withdrawal);
  return withdrawal.unscheduledCents > 0
    ? 'awaitingRepayment'
    : 'awaitingDeduction';
}
