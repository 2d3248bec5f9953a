import {
  buildMonth,
  countDaysInMonth,
  getMonth,
  getMonthNumber,
  getYear,
  shiftMonth,
  summarizeCommissions,
  summarizeWithdrawals,
  type EmploymentSummary,
  type PayrollState,
  type WithdrawalEntry,
} from '@folego/core';
import type { Queryable } from '../database/pool';
import {
  listDestinations,
  maskDestination,
  type AdvanceDestination,
} from '../destinations/destinations';
import {
  createNotLinkedError,
  requireLinkedEmployment,
  type Session,
} from '../sessions/session';
import {
  selectAllSnapshots,
  selectSnapshot,
  type SnapshotRow,
} from './repository';

/** An employment's financial state at one instant. */
export interface EmploymentSnapshot {
  summary: EmploymentSummary;
  /** Unmasked; never sent to the app. */
  destinations: AdvanceDestination[];
  /** The withdrawals that still affect a balance. */
  withdrawals: WithdrawalEntry[];
}

export async function loadLinkedSnapshot(
  database: Queryable,
  session: Session,
  now: Date
): Promise<EmploymentSnapshot> {
  const row = await selectSnapshot(
    database,
    session,
    requireLinkedEmployment(session).id,
    now
  );
  if (!row) throw createNotLinkedError();
  return buildSnapshot(row);
}

/** Loads every employment that the account can use, linked or not. */
export async function loadAllSnapshots(
  database: Queryable,
  session: Session,
  now: Date
): Promise<EmploymentSnapshot[]> {
  const rows = await selectAllSnapshots(database, session, now);
  return rows.map((row) => buildSnapshot(row));
}

function buildSnapshot(row: SnapshotRow): EmploymentSnapshot {
  const { today, withdrawals } = row;
  const payroll = buildPayrollState(row);
  const destinations = listDestinations(row, row.account);

  const summary: EmploymentSummary = {
    today,
    payroll,
    employment: row.employment,
    agreement: row.agreement,
    destinations: destinations.map(maskDestination),
    workDays: row.currentWorkDays ?? {
      daysWorked: 0,
      daysInMonth: countDaysInMonth(getMonth(today)),
      absences: 0,
      prepaidCents: 0,
      reportedOn: null,
    },
    daysWorkedByMonth: Array.from(
      { length: getMonthNumber(today) - 1 },
      (_, index) =>
        row.daysWorkedByMonth?.[buildMonth(getYear(today), index + 1)] ?? null
    ),
    lastReportedOn: row.lastReportedOn,
    commissions: summarizeCommissions(row.commissions, { today, payroll }),
    withdrawals: summarizeWithdrawals(withdrawals, { today, payroll }),
  };
  return { summary, destinations, withdrawals };
}

function buildPayrollState(row: SnapshotRow): PayrollState {
  const { latestMonthlyRun: run, thirteenthRuns } = row;
  const currentYearRuns = thirteenthRuns.filter(
    ({ year }) => year === getYear(row.today)
  );
  const finalRun = currentYearRuns.find(
    ({ kind }) => kind === 'thirteenthFinal'
  );
  return {
    oldestUnclosedMonth: run
      ? shiftMonth(run.month, run.isOpen ? 0 : 1)
      : row.agreement.firstPayrollMonth,
    isMonthlyRunOpen: run?.isOpen ?? false,
    isThirteenthRunOpen: thirteenthRuns.some(({ isOpen }) => isOpen),
    hasThirteenthFirstRun:
      row.thirteenthPaidCents > 0 ||
      currentYearRuns.some(({ kind }) => kind === 'thirteenthFirst'),
    hasThirteenthFinalRun: finalRun !== undefined,
    isThirteenthFinalClosed: finalRun?.isOpen === false,
    thirteenthPaidCents: row.thirteenthPaidCents,
  };
}
