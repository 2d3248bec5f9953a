import { countDaysBetween, getYear, type UpcomingBill } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { AppText } from '../../ui';

const COLOR_BY_STATE = {
  paying: 'accent',
  past: 'error',
  yesterday: 'error',
  today: 'warning',
  tomorrow: 'warning',
  future: 'secondaryText',
} as const;

function getDueState(
  bill: UpcomingBill,
  today: string
): keyof typeof COLOR_BY_STATE {
  if (bill.status === 'paying') return 'paying';
  const daysUntilDue = countDaysBetween(today, bill.dueDate);
  if (daysUntilDue < -1) return 'past';
  if (daysUntilDue === -1) return 'yesterday';
  if (daysUntilDue === 0) return 'today';
  return daysUntilDue === 1 ? 'tomorrow' : 'future';
}

interface DueDateTextProps {
  bill: UpcomingBill;
  today: string;
  /** For a future bill: "15/09", "vence em 15/09" or "vence em 15/09/2027". */
  format: 'short' | 'medium' | 'long';
}

export function DueDateText({ bill, today, format }: DueDateTextProps) {
  const { t } = useTranslation('bills');
  const { formatDate, formatDayAndMonth } = useDateFormatter();
  const state = getDueState(bill, today);
  const showsYear =
    format === 'long' || getYear(bill.dueDate) !== getYear(today);
  const date = showsYear
    ? formatDate(bill.dueDate)
    : formatDayAndMonth(bill.dueDate);

  function getText() {
    if (format === 'short' && state === 'future') return date;
    const phrase = t(`due.${state}`, { date });
    const isRelative = ['yesterday', 'today', 'tomorrow'].includes(state);
    return format === 'long' && isRelative ? `${phrase}, ${date}` : phrase;
  }

  return (
    <AppText variant="detail" color={COLOR_BY_STATE[state]}>
      {getText()}
    </AppText>
  );
}
