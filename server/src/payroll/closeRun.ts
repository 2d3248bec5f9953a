import { allocateDeduction, sumAmounts } from '@folego/core';
import type { ClosedRun, RunDeduction, RunResult } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import { findEmployments } from '../employers/employmentLookup';
import { assertNoFieldErrors } from '../errors/fieldErrors';
import {
  applyAllocations,
  findLaterRunsByWithdrawal,
  selectDeductions,
  type Allocation,
} from './deductionRepository';
import { validateResults } from './resultValidation';
import {
  isThirteenthRun,
  markRunClosed,
  replaceInstalments,
  requireRun,
  selectMemberExternalIds,
} from './runRepository';
import { serializeRunHeader } from './serialization';

/** Records what payroll deducted, replacing the results of any earlier close of the run. */
export async function closeRun(
  transaction: EmployerTransaction,
  externalId: string,
  results: RunResult[]
): Promise<ClosedRun> {
  const { client } = transaction;
  const run = await requireRun(transaction, externalId);
  const deductionRows = await selectDeductions(client, run.id);
  const deductions = new Map(
    deductionRows.map((row) => [row.employmentId, row])
  );
  const members = await selectMemberExternalIds(client, run.id);
  const employments = await findEmployments(
    transaction,
    results.map((result) => result.employmentId)
  );
  assertNoFieldErrors(
    validateResults({ run, deductions, members, employments }, results)
  );

  const allocationsByResult = results.map(({ employmentId, deductedCents }) =>
    allocateResult(
      deductedCents,
      deductions.get(employmentId)?.withdrawals ?? []
    )
  );
  if (!run.isOpen)
    await assertNoIncreaseHeldLater(transaction, run.id, allocationsByResult);
  await applyAllocations(client, run.id, allocationsByResult.flat());

  if (isThirteenthRun(run)) {
    const instalments = results.map(
      ({ employmentId, thirteenthPaidCents = 0 }) => ({
        employmentId: employments.get(employmentId)!.id,
        paidCents: thirteenthPaidCents,
      })
    );
    await replaceInstalments(client, run.id, instalments);
  }
  await markRunClosed(transaction, run.id);

  const deductedCents = results.reduce(
    (total, result) => total + result.deductedCents,
    0
  );
  return {
    ...serializeRunHeader({ ...run, isOpen: false }),
    deductedCents,
    remainderCents: sumAmounts(deductionRows) - deductedCents,
  };
}

function allocateResult(
  deductedCents: number,
  withdrawals: RunDeduction['withdrawals']
): Allocation[] {
  return allocateDeduction(deductedCents, withdrawals).map(
    ({ withdrawal, allocatedCents }) => ({
      withdrawalId: withdrawal.id,
      deductedCents: allocatedCents,
      changeCents: allocatedCents - (withdrawal.deductedCents ?? 0),
    })
  );
}

/** A later run froze what this one left, so raising this result would deduct those cents twice. */
async function assertNoIncreaseHeldLater(
  { client }: EmployerTransaction,
  runId: number,
  allocationsByResult: Allocation[][]
): Promise<void> {
  const laterRuns = await findLaterRunsByWithdrawal(client, runId);
  const errors = allocationsByResult.flatMap((allocations, index) =>
    allocations
      .filter(
        ({ withdrawalId, changeCents }) =>
          changeCents > 0 && laterRuns.has(withdrawalId)
      )
      .map(({ withdrawalId }) => ({
        index,
        field: 'deductedCents',
        reason: `cannot increase: the later run "${laterRuns.get(withdrawalId)}" holds withdrawal ${withdrawalId}`,
      }))
  );
  assertNoFieldErrors(errors, 'PAYROLL_CONFLICT');
}
