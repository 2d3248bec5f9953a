import {
  getBillStatus,
  getPayrollMonth,
  isCommissionDue,
  listBalances,
  type CommissionList,
  type Home,
} from '@folego/core';
import {
  createNotLinkedError,
  requireLinkedEmployment,
  type Session,
} from '../auth/session';
import { buildSnapshot, loadLinkedSnapshot } from '../balances/snapshot';
import type { ServerContext } from '../context';
import { selectGuidanceCard } from '../guidance/feed';
import { ApiError } from '../http/errors';
import { selectCommissions, selectHome } from './repository';

export async function getHome(
  { pool, clock }: ServerContext,
  session: Session
): Promise<Home> {
  const employment = requireLinkedEmployment(session);
  const now = clock.getTime();
  const row = await selectHome(pool, session, employment.id, now);
  if (!row) throw createNotLinkedError();

  const { summary } = buildSnapshot(row.snapshot, session);
  return {
    currency: 'BRL',
    updatedAt: now.toISOString(),
    balances: listBalances(summary),
    nextBills: row.nextBills.map((bill) => ({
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
