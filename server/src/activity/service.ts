import {
  estimateDueDate,
  mergeDeductions,
  type ActivityPage,
  type EmploymentSummary,
  type UpcomingDeduction,
  type WithdrawalStatus,
} from '@folego/core';
import { loadAccountSummaries } from '../balances/snapshot';
import type { ServerContext } from '../context';
import type { Session } from '../sessions/session';
import { selectWithdrawalPage } from '../withdrawals/repository';
import {
  getPaySchedule,
  serializeWithdrawal,
} from '../withdrawals/serialization';

const PAGE_SIZE = 20;

export async function getActivityPage(
  { pool, clock }: ServerContext,
  { accountId }: Session,
  { status, cursor }: { status?: WithdrawalStatus; cursor?: string }
): Promise<ActivityPage> {
  const [rows, summaries] = await Promise.all([
    selectWithdrawalPage(pool, accountId, {
      statuses: status ? expandStatusFilter(status) : null,
      cursor: cursor ?? null,
      limit: PAGE_SIZE + 1,
    }),
    loadAccountSummaries(pool, accountId, clock.getTime()),
  ]);
  return {
    currency: 'BRL',
    items: rows.slice(0, PAGE_SIZE).flatMap((row) => {
      // The account can lose an employment between the two queries.
      const summary = summaries.find(
        ({ employment }) => employment.id === row.employmentId
      );
      return summary ? serializeWithdrawal(row, summary) : [];
    }),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1]!.id : null,
    upcomingDeductions: listDeductionsByDueDate(summaries),
    debts: summaries.map((summary) => ({
      ...identifyEmployment(summary),
      paySchedule: getPaySchedule(summary),
      ...summary.debt,
    })),
  };
}

/** The app shows `requested` as processing. */
function expandStatusFilter(status: WithdrawalStatus): WithdrawalStatus[] {
  return status === 'processing' ? ['requested', 'processing'] : [status];
}

function listDeductionsByDueDate(
  summaries: EmploymentSummary[]
): UpcomingDeduction[] {
  return summaries
    .flatMap((summary) =>
      mergeDeductions(
        summary.withdrawals.upcomingDeductions.map(
          ({ source, ...deduction }) => deduction
        )
      ).map((deduction) => ({
        deduction: { ...deduction, ...identifyEmployment(summary) },
        dueDate: estimateDueDate(deduction, summary.agreement),
      }))
    )
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
    .map(({ deduction }) => deduction);
}

function identifyEmployment({ employment, agreement }: EmploymentSummary) {
  return { employmentId: employment.id, employerName: agreement.employerName };
}
