import {
  listUpcomingDeductions,
  type ActivityPage,
  type UpcomingDeduction,
  type WithdrawalStatus,
} from '@folego/core';
import {
  loadAllSnapshots,
  type EmploymentSnapshot,
} from '../balances/snapshot';
import type { ServerContext } from '../context';
import type { Session } from '../sessions/session';
import { selectWithdrawalPage } from '../withdrawals/repository';
import { serializeWithdrawals } from '../withdrawals/serialization';

const PAGE_SIZE = 20;

export async function getActivityPage(
  { pool, clock }: ServerContext,
  session: Session,
  { status, cursor }: { status?: WithdrawalStatus; cursor?: string }
): Promise<ActivityPage> {
  const [rows, snapshots] = await Promise.all([
    selectWithdrawalPage(pool, session, {
      statuses: status ? expandStatusFilter(status) : null,
      cursor: cursor ?? null,
      limit: PAGE_SIZE + 1,
    }),
    loadAllSnapshots(pool, session, clock.getTime()),
  ]);
  const lastRowBeforeNextPage =
    rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    currency: 'BRL',
    items: serializeWithdrawals(rows.slice(0, PAGE_SIZE), snapshots),
    nextCursor: lastRowBeforeNextPage?.id ?? null,
    upcomingDeductions: snapshots
      .flatMap(sumDeductionsByPayroll)
      .sort((first, second) => first.month.localeCompare(second.month)),
  };
}

/** The app shows `requested` as processing. */
function expandStatusFilter(status: WithdrawalStatus): WithdrawalStatus[] {
  return status === 'processing' ? ['requested', 'processing'] : [status];
}

function sumDeductionsByPayroll({
  summary,
  withdrawals,
}: EmploymentSnapshot): UpcomingDeduction[] {
  const totals = new Map<string, UpcomingDeduction>();
  const deductions = withdrawals.flatMap((withdrawal) =>
    listUpcomingDeductions(withdrawal, summary, summary.employment.status)
  );
  for (const { kind, month, amountCents } of deductions) {
    const key = `${kind} ${month}`;
    totals.set(key, {
      kind,
      month,
      amountCents: (totals.get(key)?.amountCents ?? 0) + amountCents,
      employmentId: summary.employment.id,
      employerName: summary.agreement.employerName,
    });
  }
  return [...totals.values()];
}
