import { isDeepStrictEqual } from 'node:util';
import {
  getDeductibleCents,
  getLastCarriedOverYear,
  getMonth,
  getOldestUnclosedMonth,
  getYear,
  isThirteenthRun,
} from '@folego/core';
import type { OpenRunRequest } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import {
  describeUnknownEmployment,
  findEmployments,
} from '../employers/employmentLookup';
import { assertNoFieldErrors, createFieldError } from '../errors/fieldErrors';
import {
  insertFrozenDeductions,
  selectUnheldWithdrawals,
} from './deductionRepository';
import { createPayrollConflict } from './payrollConflict';
import {
  findFinalRun,
  findLatestMonthlyRun,
  findRun,
  insertRun,
  selectMemberExternalIds,
  type RunRow,
} from './runRepository';
import { assertReadyForTermination } from './terminationChecks';

/** Opens a run and freezes its deductions. A repeated request returns the existing run. */
export async function openRun(
  transaction: EmployerTransaction,
  externalId: string,
  request: OpenRunRequest
): Promise<RunRow> {
  const existingRun = await findRun(transaction, externalId);
  if (existingRun) {
    await assertSameRequest(transaction, existingRun, request);
    return existingRun;
  }

  const { kind, month } = request;
  if (kind === 'monthly') await assertNextMonth(transaction, month);
  if (kind === 'thirteenthFinal')
    assertFinalRunNotPremature(transaction, getYear(month));
  if (isThirteenthRun(request))
    await assertNoFinalRun(transaction, getYear(month));
  const memberIds = await resolveMemberIds(transaction, request);
  const run = await insertRun(transaction, {
    externalId,
    kind,
    month,
    memberIds,
  });
  await freezeDeductions(transaction, run);
  return run;
}

async function freezeDeductions(
  transaction: EmployerTransaction,
  run: RunRow
): Promise<void> {
  const { client, today } = transaction;
  const finalRun = await findFinalRun(transaction, getYear(today));
  const lastCarriedOverYear = getLastCarriedOverYear(
    today,
    finalRun !== undefined
  );
  const withdrawals = await selectUnheldWithdrawals(transaction, run);
  const deductions = withdrawals
    .map((withdrawal) => ({
      withdrawal,
      frozenCents: getDeductibleCents(
        withdrawal,
        withdrawal.outstandingCents,
        run,
        lastCarriedOverYear
      ),
    }))
    .filter(({ frozenCents }) => frozenCents > 0);
  await insertFrozenDeductions(client, run.id, deductions);
}

async function assertSameRequest(
  { client }: EmployerTransaction,
  run: RunRow,
  { kind, month, employmentIds }: OpenRunRequest
): Promise<void> {
  const members = await selectMemberExternalIds(client, run.id);
  if (
    run.kind !== kind ||
    run.month !== month ||
    !isDeepStrictEqual(members, new Set(employmentIds))
  ) {
    throw createPayrollConflict(
      'runId',
      `run "${run.externalId}" (${run.kind}, ${run.month}) was opened with a different body`
    );
  }
}

async function assertNextMonth(
  transaction: EmployerTransaction,
  month: string
): Promise<void> {
  const latestRun = await findLatestMonthlyRun(transaction);
  if (latestRun?.isOpen) {
    throw createPayrollConflict(
      'month',
      `run "${latestRun.externalId}" for ${latestRun.month} is still open`
    );
  }
  const expectedMonth = getOldestUnclosedMonth(
    latestRun,
    transaction.firstPayrollMonth
  );
  if (month !== expectedMonth) {
    throw createPayrollConflict(
      'month',
      `${month} is out of order; the next monthly run is ${expectedMonth}`
    );
  }
  if (month > getMonth(transaction.today))
    throw createPayrollConflict('month', `${month} has not begun`);
}

/** A late final run sent with the new `year` would end that year's 13th balances. */
function assertFinalRunNotPremature(
  { today }: EmployerTransaction,
  year: number
): void {
  const earliestDate = `${year}-04-01`;
  if (today >= earliestDate) return;
  const reason = `the final 13th run of ${year} cannot open before ${earliestDate}; a late one takes December of the year that it pays`;
  throw createFieldError([{ field: 'month', reason }]);
}

async function assertNoFinalRun(
  transaction: EmployerTransaction,
  year: number
): Promise<void> {
  const finalRun = await findFinalRun(transaction, year);
  if (finalRun) {
    throw createPayrollConflict(
      'month',
      `${year} already has the final 13th run "${finalRun.externalId}"`
    );
  }
}

/** Returns the ids of the listed employments, or null if the run covers all. */
async function resolveMemberIds(
  transaction: EmployerTransaction,
  { kind, employmentIds }: OpenRunRequest
): Promise<string[] | null> {
  if (!employmentIds) return null;

  const employments = await findEmployments(transaction, employmentIds);
  assertNoFieldErrors(
    employmentIds.flatMap((id, index) =>
      employments.has(id) ? [] : describeUnknownEmployment(index, id)
    )
  );
  if (kind === 'termination') {
    await assertReadyForTermination(
      transaction,
      employmentIds.map((id) => employments.get(id)!)
    );
  }
  return [...employments.values()].map(({ id }) => id);
}
