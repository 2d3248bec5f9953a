import { isThirteenthRun, sumCents, type FieldError } from '@folego/core';
import type { RunResult } from '@folego/core/provider';
import {
  describeUnknownEmployment,
  type StoredEmployment,
} from '../employers/employmentLookup';
import type { RunWithdrawal } from './deductionRepository';
import type { RunRow } from './runRepository';

/** Every key is the provider's id of an employment. */
export interface RunContents {
  run: RunRow;
  withdrawals: Map<string, RunWithdrawal[]>;
  members: Set<string>;
  employments: Map<string, StoredEmployment>;
}

export function validateResults(
  contents: RunContents,
  results: RunResult[]
): FieldError[] {
  const errors: FieldError[] = [];
  const reportedIds = new Set<string>();

  results.forEach((result, index) => {
    const { employmentId } = result;
    const error = reportedIds.has(employmentId)
      ? {
          index,
          field: 'employmentId',
          reason: `"${employmentId}" is repeated`,
        }
      : validateResult(contents, result, index);
    if (error) errors.push(error);
    reportedIds.add(employmentId);
  });

  // Every employment that a 13th run lists receives an instalment.
  const instalmentIds = isThirteenthRun(contents.run) ? contents.members : [];
  for (const employmentId of new Set([
    ...contents.withdrawals.keys(),
    ...instalmentIds,
  ])) {
    if (reportedIds.has(employmentId)) continue;
    errors.push({
      field: 'results',
      reason: `omits employment "${employmentId}", which has a deduction or an instalment`,
    });
  }
  return errors;
}

function validateResult(
  { run, withdrawals, members, employments }: RunContents,
  { employmentId, deductedCents, thirteenthPaidCents }: RunResult,
  index: number
): FieldError | null {
  if (!employments.has(employmentId))
    return describeUnknownEmployment(index, employmentId);
  if (!run.coversAllEmployments && !members.has(employmentId)) {
    return {
      index,
      field: 'employmentId',
      reason: `the run does not list "${employmentId}"`,
    };
  }

  const frozenCents = sumCents(
    withdrawals.get(employmentId) ?? [],
    (withdrawal) => withdrawal.frozenCents
  );
  if (deductedCents > frozenCents) {
    const reason = `${deductedCents} exceeds the ${frozenCents} frozen for "${employmentId}"; the employer owes the employee the excess of ${deductedCents - frozenCents}`;
    return { index, field: 'deductedCents', reason };
  }

  const field = 'thirteenthPaidCents';
  if (isThirteenthRun(run) && thirteenthPaidCents === undefined) {
    return { index, field, reason: `is required in a ${run.kind} run` };
  }
  if (!isThirteenthRun(run) && thirteenthPaidCents) {
    return { index, field, reason: `is not allowed in a ${run.kind} run` };
  }
  return null;
}
