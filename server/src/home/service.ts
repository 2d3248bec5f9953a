import {
  getBillStatus,
  getPayrollMonth,
  isCommissionDue,
  listBalances,
  type CommissionList,
  type Home,
} from '@folego/core';
import { buildSnapshot, loadLinkedSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import { selectGuidanceCard } from '../guidance/feed';
import { createNotLinkedError, type Session } from '../sessions/session';
import { selectCommissions, type SessionWithHome } from './repository';

export function buildHome(session: SessionWithHome, now: Date): Home {
  if (!session.employment || !session.snapshot) throw createNotLinkedError();
  const { summary } = buildSnapshot(session.snapshot, session);
  return {
    currency: 'BRL',
    updatedAt: now.toISOString(),
    balances: listBalances(summary),
    nextBills: session.nextBills.map((bill) => ({
      ...bill,
      status: getBillStatus(bill, summary.today),
    })),
    guidanceCard: selectGuidanceCard(session),
    ...summary,
  };
}

export async function listCommissions(
  { pool, clock }: ServerContext,
  session: Session
): Promise<CommissionList> {
  const { summary } = await loadLinkedSnapshot(pool, session, clock.getTime());
  if (!summary.agreement.benefits.includes('commission')) {
    throw new ApiError(
      'BENEFIT_DISABLED',
      'The agreement lacks the commission benefit'
    );
  }
  const payrollMonth = getPayrollMonth(summary);
  const rows = await selectCommissions(
    pool,
    summary.employment.id,
    payrollMonth
  );
  return {
    currency: 'BRL',
    reportedOn: rows[0]?.lastReportedOn ?? null,
    commissions: rows.map(({ lastReportedOn, ...commission }) => ({
      ...commission,
      isDue: isCommissionDue(commission, payrollMonth),
    })),
  };
}
