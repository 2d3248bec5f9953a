import { countDaysBetween, formatLocalDate, formatMoney } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../../../services/deviceServices';
import type { AlertTarget } from '../../../services/pushGateway';
import { describeAlert } from '../utils/describeAlert';
import type { Reminder, WithdrawalAlert } from '../utils/planDelivery';

export function useNotificationBuilder() {
  const { t } = useTranslation('alerts');
  const { formatDayAndMonth } = useDateFormatter();

  function buildReminder(reminder: Reminder): ScheduledNotification {
    const { id, timestamp, payee, isBeingPaid } = reminder;
    const count = reminder.daysUntilDue - countDaysLate(timestamp);
    const unpaidKey = count < 0 ? 'overdue' : 'due';
    return {
      id,
      timestamp,
      title: t(`reminder.titles.${isBeingPaid ? 'paying' : unpaidKey}`, {
        payee,
        count,
      }),
      body: t(`reminder.bodies.${isBeingPaid ? 'paying' : 'unpaid'}`, {
        amount: formatMoney(reminder.amountCents),
        date: formatDayAndMonth(reminder.dueDate),
      }),
      data: { kind: 'bill', id: reminder.billId } satisfies AlertTarget,
    };
  }

  function buildWithdrawalNotification(
    alert: WithdrawalAlert
  ): LocalNotification {
    const { id, kind, reason, amountCents } = describeAlert(alert);
    const textKey =
      reason === 'credit' ? reason : (`${kind}.${reason}` as const);
    return {
      id: alert.id,
      title: t(`${textKey}.title`),
      body: t(`${textKey}.body`, { amount: formatMoney(amountCents) }),
      data: { kind, id } satisfies AlertTarget,
    };
  }

  return { buildReminder, buildWithdrawalNotification };
}

/** A trigger that the device dropped can be shown days after `timestamp`. */
function countDaysLate(timestamp: number): number {
  const triggerDate = formatLocalDate(new Date(timestamp));
  return Math.max(
    0,
    countDaysBetween(triggerDate, formatLocalDate(new Date()))
  );
}
