import { formatMoney } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { ScheduledNotification } from '../../../services/deviceServices';
import type { AlertTarget, TimedAlert } from '../../../services/pushGateway';

export function useNotificationBuilder() {
  const { t } = useTranslation('alerts');
  const { formatDayAndMonth } = useDateFormatter();

  return function buildNotification(alert: TimedAlert): ScheduledNotification {
    const { id, timestamp } = alert;
    if (alert.kind === 'billReminder') {
      return {
        id,
        timestamp,
        title: t('reminder.title', {
          payee: alert.payee,
          count: alert.daysUntilDue,
        }),
        body: t('reminder.body', {
          amount: formatMoney(alert.amountCents),
          date: formatDayAndMonth(alert.dueDate),
        }),
        data: { kind: 'bill', id: alert.billId } satisfies AlertTarget,
      };
    }
    const kind = alert.type === 'billPayment' ? 'billPayment' : 'advance';
    return {
      id,
      timestamp,
      title: t(`${kind}.${alert.outcome}.title`),
      body: t(`${kind}.${alert.outcome}.body`, {
        amount: formatMoney(alert.netCents),
      }),
      data: { kind, id: alert.withdrawalId } satisfies AlertTarget,
    };
  };
}
