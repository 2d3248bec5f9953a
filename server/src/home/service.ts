import {
  getBillStatus,
  getPayrollMonth,
  isCommissionDue,
  listBalances,
  type CommissionList,
  type Home,
} from '@folego/core';
import { loadLinkedSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import { selectGuidanceCard } from '../guidance/feed';
import { selectGuidanceState } from '../guidance/repository';
import type { Session } from '../sessions/session';
import { selectCommissions, selectNextBills } from './repository';

export async function loadHome(
  { pool, clock }: ServerContext,
  session: Session
): Promise<Home> {
  const now = clock.getTime();
  const { summary } = await loadLinkedSnapshot(pool, session, now);
  const nextBills = await selectNextBills(pool, session.accountId);
  const guidanceState = await selectGuidanceState(pool, session.accountId);
  return {
    currency: 'BRL',
    updatedAt: now.toISOString(),
    balances: listBalances(summary),
    nextBills: nextBills.map((bill) => ({
      ...bill,
      status: getBillStatus(bill, summary.today),
    })),
    guidanceCard: selectGuidanceCard(guidanceState),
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
