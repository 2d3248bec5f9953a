import { getNetPayout, type Alert } from '@folego/core';
import type { Queryable } from '../database/pool';

const REMINDER_LOCAL_TIME = '09:00';
const MAX_ALERT_COUNT = 100;
/** Bounds the withdrawals read per employment, so the cost is independent of history. */
const RECENT_WITHDRAWAL_COUNT = 20;

// DISTINCT merges the two reminders of a bill whose remind_days_before is 0.
const BILL_REMINDERS = `
  SELECT bill.id || ':' || to_char(bill.due_date - days_until_due, 'YYYY-MM-DD') AS id,
         timezone(coalesce(account.device_time_zone, employer.time_zone),
                  bill.due_date - days_until_due + time '${REMINDER_LOCAL_TIME}') AS trigger_at,
         json_build_object(
           'kind', 'billReminder', 'billId', bill.id, 'payee', bill.payee,
           'amountCents', bill.amount_cents, 'dueDate', bill.due_date, 'daysUntilDue', days_until_due,
           'isBeingPaid', bill.status = 'paying'
         ) AS details
  FROM bills bill,
       LATERAL (SELECT DISTINCT unnest(ARRAY[bill.remind_days_before, 0]) AS days_until_due) reminder
  WHERE account.bill_reminders_enabled AND bill.account_id = account.id AND bill.status <> 'paid'`;

const WITHDRAWAL_OUTCOMES = `
  SELECT withdrawal.id || ':outcome', withdrawal.settled_at,
         json_build_object(
           'kind', 'withdrawalOutcome', 'withdrawalId', withdrawal.id, 'type', withdrawal.type,
           'outcome', CASE withdrawal.status WHEN 'failed' THEN 'failed' ELSE 'paid' END,
           'amountCents', withdrawal.amount_cents, 'feeCents', withdrawal.fee_cents
         )
  FROM account_employments employment,
       LATERAL (SELECT * FROM withdrawals WHERE employment_id = employment.employment_id
                ORDER BY sequence_number DESC LIMIT ${RECENT_WITHDRAWAL_COUNT}) withdrawal
  WHERE account.payment_updates_enabled AND employment.account_id = account.id`;

interface AlertRow {
  id: string;
  triggerAt: Date;
  details: { kind: Alert['kind']; amountCents: number; feeCents: number };
}

function serializeAlert({ id, triggerAt, details }: AlertRow): Alert {
  const { amountCents, feeCents, ...fields } = details;
  const amount =
    details.kind === 'withdrawalOutcome'
      ? { netCents: getNetPayout(amountCents, feeCents) }
      : { amountCents };
  return {
    id,
    triggerAt: triggerAt.toISOString(),
    ...fields,
    ...amount,
  } as Alert;
}

/** Derives the alerts from bills and withdrawals, so no stored schedule can go stale. */
export async function selectAlerts(
  database: Queryable,
  recipient: { accountId: string; employerId: number },
  startTime: Date
): Promise<Alert[]> {
  const { rows } = await database.query<AlertRow>({
    name: 'select-alerts',
    text: `
      SELECT alert.id, alert.trigger_at AS "triggerAt", alert.details
      FROM accounts account, employers employer,
           LATERAL (${BILL_REMINDERS} UNION ALL ${WITHDRAWAL_OUTCOMES}) alert
      WHERE account.id = $1 AND employer.id = $2
        AND alert.trigger_at > $3::timestamptz
      ORDER BY alert.trigger_at, alert.id LIMIT ${MAX_ALERT_COUNT}`,
    values: [recipient.accountId, recipient.employerId, startTime],
  });
  return rows.map(serializeAlert);
}

export async function updatePushToken(
  database: Queryable,
  accountId: string,
  device: { token: string; timeZone: string }
): Promise<void> {
  await database.query(
    'UPDATE accounts SET push_token = $2, device_time_zone = $3 WHERE id = $1',
    [accountId, device.token, device.timeZone]
  );
}
