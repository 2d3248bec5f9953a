import { benefitSchema, type Agreement } from '@folego/core';
import type { AgreementRequest } from '@folego/core/provider';
import { AGREEMENT_JSON } from '../balances/snapshotParts';
import type { ServerContext } from '../context';
import { assertKnownTimeZone } from '../database/timeZones';
import {
  runEmployerTransaction,
  type EmployerScope,
  type EmployerTransaction,
} from '../employers/employerTransaction';
import { createFieldError } from '../errors/fieldErrors';

const AGREEMENT_COLUMNS = `
  name, benefits, advance_cap_pct, fee_per_advance_cents, monthly_advance_limit,
  payroll_cutoff_day, first_payroll_month, time_zone, pay_day_of_month, max_monthly_pay_cents`;

export async function saveAgreement(
  context: ServerContext,
  externalId: string,
  agreement: AgreementRequest
): Promise<void> {
  await assertKnownTimeZone(context.pool, agreement.timeZone);
  const values = [
    externalId,
    agreement.employerName,
    benefitSchema.options.filter((benefit) =>
      agreement.benefits.includes(benefit)
    ),
    agreement.advanceCapPct,
    agreement.feePerAdvanceCents,
    agreement.monthlyAdvanceLimit,
    agreement.payrollCutoffDay,
    agreement.firstPayrollMonth,
    agreement.timeZone,
    agreement.payDayOfMonth,
    agreement.maxMonthlyPayCents,
  ];
  const { rowCount: insertedCount } = await context.pool.query(
    `INSERT INTO employers (external_id, ${AGREEMENT_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (external_id) DO NOTHING`,
    values
  );
  if (insertedCount === 1) return;

  await runEmployerTransaction(context, externalId, async (transaction) => {
    if (agreement.firstPayrollMonth !== transaction.firstPayrollMonth) {
      await assertNoPayrollHistory(transaction);
    }
    await transaction.client.query(
      `UPDATE employers SET (${AGREEMENT_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
       WHERE external_id = $1`,
      values
    );
  });
}

export async function selectAgreement({
  client,
  employerId,
}: EmployerScope): Promise<AgreementRequest> {
  const { rows } = await client.query<{
    agreement: Agreement;
    timeZone: string;
    maxMonthlyPayCents: number;
  }>(
    `SELECT ${AGREEMENT_JSON} AS agreement, time_zone AS "timeZone",
            max_monthly_pay_cents AS "maxMonthlyPayCents"
     FROM employers employer WHERE id = $1`,
    [employerId]
  );
  const { agreement, ...providerFields } = rows[0]!;
  return { ...agreement, ...providerFields };
}

async function assertNoPayrollHistory(
  transaction: EmployerTransaction
): Promise<void> {
  const { rowCount } = await transaction.client.query(
    `SELECT FROM payroll_runs WHERE employer_id = $1
     UNION ALL
     SELECT FROM employments JOIN withdrawals ON employment_id = employments.id
     WHERE employments.employer_id = $1
     LIMIT 1`,
    [transaction.employerId]
  );
  if (rowCount === 0) return;
  const reason = `is fixed at ${transaction.firstPayrollMonth}: the employer has a withdrawal or a run`;
  throw createFieldError(
    [{ field: 'firstPayrollMonth', reason }],
    'PAYROLL_CONFLICT'
  );
}
