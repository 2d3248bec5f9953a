import { isDeepStrictEqual } from 'node:util';
import { getLastCarriedOverYear, getYear, shiftMonth } from '@folego/core';
import type { OpenRunRequest } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import {
  describeUnknownEmployment,
  findEmployments,
  type StoredEmployment,
} from '../employers/employmentLookup';
import type { ApiError } from '../errors/apiError';
import { assertNoFieldErrors, createFieldError } from '../errors/fieldErrors';
import {
  findOpenRunsByEmployment,
  freezeDeductions,
} from './deductionRepository';
import {
  deleteRun,
  findFinalRun,
  findLatestMonthlyRun,
  findRun,
  insertRun,
  isThirteenthRun,
  requireRun,
  selectMemberExternalIds,
  type RunRow,
} from './runRepository';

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

  const finalRun = await findFinalRun(transaction, getYear(transaction.today));

  await freezeDeductions(
    transaction,
    run,
    getLastCarriedOverYear(transaction.today, finalRun !== undefined)
  );
  return run;
}

export async function cancelRun(
  transaction: EmployerTransaction,
  externalId: string
): Promise<void> {
  const run = await requireRun(transaction, externalId);
  if (!run.isOpen) {
    throw createConflict(
      'runId',
      `run "${externalId}" is closed; close it again to correct it`
    );
  }
  await deleteRun(transaction.client, run.id);
}

function createConflict(field: string, reason: string): ApiError {
  return createFieldError([{ field, reason }], 'PAYROLL_CONFLICT');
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
    throw createConflict(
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
    throw createConflict(
      'month',
      `run "${latestRun.externalId}" for ${latestRun.month} is still open`
    );
  }
  const expectedMonth = latestRun
    ? shiftMonth(latestRun.month, 1)
    : transaction.firstPayrollMonth;
  if (month !== expectedMonth) {
    throw createConflict(
      'month',
      `${month} is out of order; the next monthly run is ${expectedMonth}`
    );
  }
}

/** A late final run sent with the new `year` would end that year's 13th balances irreversibly. */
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
    throw createConflict(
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

async function assertReadyForTermination(
  { client }: EmployerTransaction,
  employments: StoredEmployment[]
): Promise<void> {
  const openRuns = await findOpenRunsByEmployment(
    client,
    employments.map(({ id }) => id)
  );
  const errors = employments.flatMap(({ id, externalId, status }, index) => {
    const field = 'employmentId';
    if (status !== 'terminated') {
      return {
        index,
        field,
        reason: `employment "${externalId}" is ${status}, not terminated`,
      };
    }
    if (openRuns.has(id)) {
      return {
        index,
        field,
        reason: `open run "${openRuns.get(id)}" holds withdrawals of "${externalId}"`,
      };
    }
    return [];
  });
  assertNoFieldErrors(errors, 'PAYROLL_CONFLICT');
}
