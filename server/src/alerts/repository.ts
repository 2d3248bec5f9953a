import type { Alert, Withdrawal } from '@folego/core';
import { nestRows } from '../database/nestedRows';
import type { Queryable } from '../database/pool';

const REMINDER_LOCAL_TIME = '09:00';
const MAX_REMINDER_COUNT = 100;
/** Bounds the withdrawals read per employment, so the cost is independent of history. */
const RECENT_WITHDRAWAL_COUNT = 20;

export interface WithdrawalRow extends Pick<
  Withdrawal,
  'id' | 'type' | 'status' | 'amountCents' | 'feeCents'
> {
  ledgerTotalCents: number;
  settledAt: string;
  /** When it was last returned, or corrected to paid. */
  revisedAt: string | null;
  /** When it last went further into credit. */
  creditedAt: string | null;
}

export interface AlertSources {
  reminders: Alert[];
  withdrawals: WithdrawalRow[];
  hasPaymentUpdates: boolean;
}

// DISTINCT merges the two reminders of a bill whose remind_days_before is 0.
const SELECT_REMINDERS = `
  SELECT 'billReminder' AS kind, bill.id || ':' || to_char(due_date - days_until_due, 'YYYY-MM-DD') AS id,
         trigger_at AS "triggerAt", bill.id AS "billId", payee, amount_cents AS "amountCents",
         due_date AS "dueDate", days_until_due AS "daysUntilDue", status = 'paying' AS "isBeingPaid"
  FROM bills bill,
       LATERAL (SELECT DISTINCT unnest(ARRAY[remind_days_before, 0]) AS days_until_due) reminder,
       timezone(coalesce(account.device_time_zone, employer.time_zone),
                due_date - days_until_due + time '${REMINDER_LOCAL_TIME}') trigger_at
  WHERE account.bill_reminders_enabled AND account_id = account.id AND status <> 'paid' AND trigger_at > $3
  ORDER BY trigger_at, bill.id LIMIT ${MAX_REMINDER_COUNT}`;

const SELECT_EMPLOYMENT_WITHDRAWALS = `
  SELECT id, type, status, amount_cents AS "amountCents", fee_cents AS "feeCents",
         ledger_total_cents AS "ledgerTotalCents", settled_at AS "settledAt",
         revised_at AS "revisedAt", credited_at AS "creditedAt"
  FROM withdrawals
  WHERE employer_id = employment.employer_id AND employment_id = employment.employment_id`;

// One branch per index. A correction or a credit can follow the request by any length of time.
const SELECT_WITHDRAWALS = `
  SELECT withdrawal.*
  FROM account_employments employment, LATERAL (
    (${SELECT_EMPLOYMENT_WITHDRAWALS} ORDER BY sequence_number DESC LIMIT ${RECENT_WITHDRAWAL_COUNT})
    UNION ${SELECT_EMPLOYMENT_WITHDRAWALS} AND revised_at > $3
    UNION ${SELECT_EMPLOYMENT_WITHDRAWALS} AND ledger_total_cents < 0
  ) withdrawal
  WHERE account_id = account.id
    AND greatest("settledAt", "revisedAt", "creditedAt") > $3`;

/** Alerts are derived from bills and withdrawals, so no stored schedule can go stale. */
export async function selectAlertSources(
  database: Queryable,
  recipient: { accountId: string; employerId: number },
  startTime: Date
): Promise<AlertSources> {
  const { rows } = await database.query<AlertSources>({
    name: 'select-alert-sources',
    text: `
      SELECT ${nestRows(SELECT_REMINDERS)} AS reminders, ${nestRows(SELECT_WITHDRAWALS)} AS withdrawals,
             account.payment_updates_enabled AS "hasPaymentUpdates"
      FROM accounts account, employers employer
      WHERE account.id = $1 AND employer.id = $2`,
    values: [recipient.accountId, recipient.employerId, startTime],
  });
  // The account can be deleted after the request was authenticated.
  return (
    rows[0] ?? { reminders: [], withdrawals: [], hasPaymentUpdates: false }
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
