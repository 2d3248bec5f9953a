import { allocateWithheldCents, isThirteenthRun, sumCents } from '@folego/core';
import type { ClosedRun, RunResult } from '@folego/core/provider';
import type { EmployerTransaction } from '../employers/employerTransaction';
import { findEmployments } from '../employers/employmentLookup';
import { assertNoFieldErrors } from '../errors/fieldErrors';
import { appendEntries } from '../ledger/appendEntries';
import {
  selectRunWithdrawals,
  updateDeductedAmounts,
  type RunWithdrawal,
} from './deductionRepository';
import { validateResults } from './resultValidation';
import {
  markRunClosed,
  replaceInstalments,
  requireRun,
  selectMemberExternalIds,
} from './runRepository';
import { serializeRunHeader } from './serialization';

/** Records what payroll withheld. The ledger gets the difference from any earlier close of the run. */
export async function closeRun(
  transaction: EmployerTransaction,
  externalId: string,
  results: RunResult[]
): Promise<ClosedRun> {
  const { client } = transaction;
  const run = await requireRun(transaction, externalId);
  const withdrawals = await selectRunWithdrawals(client, run.id);
  const members = await selectMemberExternalIds(client, run.id);
  const employments = await findEmployments(
    transaction,
    results.map((result) => result.employmentId)
  );
  assertNoFieldErrors(
    validateResults({ run, withdrawals, members, employments }, results)
  );

  const deductions = results.flatMap(({ employmentId, deductedCents }) =>
    allocateResult(deductedCents, withdrawals.get(employmentId) ?? [])
  );
  await updateDeductedAmounts(client, run.id, deductions);
  await appendEntries(
    transaction,
    { run },
    deductions.map(({ withdrawal, deductedCents }) => ({
      withdrawalId: withdrawal.id,
      kind: 'deduction',
      amountCents: withdrawal.deductedCents - deductedCents,
    }))
  );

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

  return {
    ...serializeRunHeader({ ...run, isOpen: false }),
    deductedCents: sumCents(deductions, ({ deductedCents }) => deductedCents),
    remainderCents: sumCents(
      deductions,
      ({ withdrawal, deductedCents }) => withdrawal.frozenCents - deductedCents
    ),
  };
}

/** An unchanged result keeps its allocation, so that repeating a close appends nothing. */
function allocateResult(withheldCents: number, withdrawals: RunWithdrawal[]) {
  const isUnchanged =
    withheldCents ===
    sumCents(withdrawals, ({ deductedCents }) => deductedCents);
  return isUnchanged
    ? withdrawals.map((withdrawal) => ({
        withdrawal,
        deductedCents: withdrawal.deductedCents,
      }))
    : allocateWithheldCents(withheldCents, withdrawals);
}
