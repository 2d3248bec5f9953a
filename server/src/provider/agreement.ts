import { benefitSchema } from '@folego/core';
import type { AgreementRequest } from '@folego/core/provider';
import type { ServerContext } from '../context';
import { assertKnownTimeZone } from '../database/timeZones';
import {
  runEmployerTransaction,
  type EmployerTransaction,
} from '../employers/employerTransaction';
import { createFieldError } from '../errors/fieldErrors';

const AGREEMENT_COLUMNS = `
  name, benefits, advance_cap_pct, fee_per_advance_cents, monthly_advance_limit,
  payroll_cutoff_day, first_payroll_month, time_zone`;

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
  ];
  const { rowCount: insertedCount } = await context.pool.query(
    `INSERT INTO employers (external_id, ${AGREEMENT_COLUMNS})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (external_id) DO NOTHING`,
    values
  );
  if (insertedCount === 1) return;

  await runEmployerTransaction(context, externalId, async (transaction) => {
    if (agreement.firstPayrollMonth !== transaction.firstPayrollMonth) {
      await assertNoPayrollHistory(transaction);
    }
    await transaction.client.query(
      `UPDATE employers SET (${AGREEMENT_COLUMNS}) = ($2, $3, $4, $5, $6, $7, $8, $9)
       WHERE external_id = $1`,
      values
    );
  });
}

async function assertNoPayrollHistory(
  transaction: EmployerTransaction
): Promise<void> {
  const { rowCount } = await transaction.client.query(
    `SELECT FROM payroll_runs WHERE employer_id = $1
     UNION ALL
     SELECT FROM employments JOIN withdrawals ON employment_id = employments.id WHERE employer_id = $1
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
