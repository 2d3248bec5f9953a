import type { EmployerTransaction } from '../employers/employerTransaction';
import { createPayrollConflict } from './payrollConflict';
import {
  deleteRun,
  findLatestMonthlyRun,
  hasNonZeroResult,
  requireRun,
} from './runRepository';

/** Deletes a run that records nothing withheld or paid. The entries of its earlier closes stay. */
export async function cancelRun(
  transaction: EmployerTransaction,
  externalId: string
): Promise<void> {
  const run = await requireRun(transaction, externalId);
  if (await hasNonZeroResult(transaction.client, run.id)) {
    throw createPayrollConflict(
      'runId',
      `run "${externalId}" is closed with results above zero; close it again with zeros first`
    );
  }
  const latestRun =
    run.kind === 'monthly' && (await findLatestMonthlyRun(transaction));
  if (latestRun && latestRun.id !== run.id) {
    throw createPayrollConflict(
      'runId',
      `run "${externalId}" is followed by the monthly run "${latestRun.externalId}"; cancel that one first`
    );
  }
  await deleteRun(transaction.client, run.id);
}
