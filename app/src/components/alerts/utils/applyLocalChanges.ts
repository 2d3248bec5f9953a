import type { BillFields } from '@folego/core';
import type { TimedAlert } from '../../../services/pushGateway';
import type { TrackedRequest } from '../../withdrawal';

const UNPAID_STATES: TrackedRequest['state'][] = [
  'notSent',
  'failed',
  'returned',
];

/** An edit of a bill that the server may not have yet. */
export interface PendingBillDraft {
  id: string;
  fields: BillFields;
}

/** Corrects the reminders for the drafts and payments that the server's schedule may not reflect. */
export function applyLocalChanges(
  alerts: TimedAlert[],
  drafts: PendingBillDraft[],
  requests: TrackedRequest[]
): TimedAlert[] {
  const payingBillIds = requests.flatMap(({ request, state }) =>
    request.kind === 'billPayment' && !UNPAID_STATES.includes(state)
      ? [request.billId]
      : []
  );

  return alerts.flatMap((alert): TimedAlert[] => {
    if (alert.kind !== 'billReminder') return [alert];
    const isBeingPaid =
      alert.isBeingPaid || payingBillIds.includes(alert.billId);
    const draft = drafts.find(({ id }) => id === alert.billId);
    if (!draft) return [{ ...alert, isBeingPaid }];

    const { payee, amountCents, dueDate, remindDaysBefore } = draft.fields;
    const isDateValid =
      alert.dueDate === dueDate &&
      [0, remindDaysBefore].includes(alert.daysUntilDue);
    return isDateValid ? [{ ...alert, isBeingPaid, payee, amountCents }] : [];
  });
}
