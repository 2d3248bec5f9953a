import type { Alert } from '@folego/core';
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
           'amountCents', bill.amount_cents, 'dueDate', bill.due_date, 'daysUntilDue', days_until_due
         ) AS details
  FROM bills bill,
       LATERAL (SELECT DISTINCT unnest(ARRAY[bill.remind_days_before, 0]) AS days_until_due) reminder
  WHERE account.bill_reminders_enabled AND bill.account_id = account.id AND bill.status <> 'paid'`;

const WITHDRAWAL_OUTCOMES = `
  SELECT withdrawal.id || ':outcome', withdrawal.settled_at,
         json_build_object(
           'kind', 'withdrawalOutcome', 'withdrawalId', withdrawal.id, 'type', withdrawal.type,
           'outcome', CASE withdrawal.status WHEN 'failed' THEN 'failed' ELSE 'paid' END,
           'netCents', withdrawal.amount_cents - withdrawal.fee_cents
         )
  FROM employments employment,
       LATERAL (SELECT * FROM withdrawals WHERE employment_id = employment.id
                ORDER BY sequence_number DESC LIMIT ${RECENT_WITHDRAWAL_COUNT}) withdrawal
  WHERE account.payment_updates_enabled
    AND employment.cpf = account.cpf AND employment.phone = account.phone`;

/** Derives the alerts from bills and withdrawals, so no stored schedule can go stale. */
export async function selectAlerts(
  database: Queryable,
  recipient: { accountId: string; employerId: number },
  now: Date
): Promise<Alert[]> {
  const { rows } = await database.query<{
    id: string;
    triggerAt: Date;
    details: object;
  }>({
    name: 'select-alerts',
    text: `
      SELECT alert.id, alert.trigger_at AS "triggerAt", alert.details
      FROM accounts account, employers employer,
           LATERAL (${BILL_REMINDERS} UNION ALL ${WITHDRAWAL_OUTCOMES}) alert
      WHERE account.id = $1 AND employer.id = $2
        AND alert.trigger_at > $3::timestamptz - interval '24 hours'
      ORDER BY alert.trigger_at, alert.id LIMIT ${MAX_ALERT_COUNT}`,
    values: [recipient.accountId, recipient.employerId, now],
  });
  return rows.map(
    ({ id, triggerAt, details }) =>
      ({ id, triggerAt: triggerAt.toISOString(), ...details }) as Alert
  );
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
