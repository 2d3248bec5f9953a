// Decides which payroll deducts how much of a withdrawal, for the runs and for the screens.
import type { WithdrawalType } from '../agreement';
import { getYear } from '../dates';
import type { EmploymentStatus, ItemizedDeduction } from '../employmentSummary';
import { sumAmounts } from '../money';
import { isUnsettled, type WithdrawalStatus } from '../withdrawalStatus';
import {
  getLastCarriedOverYear,
  getNextThirteenthPayroll,
  getOldestUnopenedMonth,
  type PayrollCalendar,
} from './calendar';
import type { Deduction, PayrollReference } from './payrollReference';

/** The part of a withdrawal that the paycheck of `month` is scheduled to deduct. */
export interface PaycheckPart {
  month: string;
  amountCents: number;
}

/** What is fixed about a withdrawal's deduction when it is accepted. */
export interface DeductionSchedule {
  type: WithdrawalType;
  /** The month of the request, in the employer's time zone. */
  requestMonth: string;
  /** Earliest first. Empty for a 13th advance. */
  paycheckParts: PaycheckPart[];
}

export interface WithdrawalState extends DeductionSchedule {
  status: WithdrawalStatus;
  amountCents: number;
  /** The sum of its ledger entries: outstanding above 0, a credit below. */
  ledgerTotalCents: number;
  writtenOffCents: number;
  /** The runs that include it, oldest first; `deductedCents` is null in an open one. */
  runs: (PayrollReference & {
    frozenCents: number;
    deductedCents: number | null;
  })[];
}

export type EmploymentCalendar = PayrollCalendar & {
  employment: { status: EmploymentStatus };
};

/** Returns the outstanding amount, taking an unsettled withdrawal as paid. */
export function getCommittedCents(withdrawal: WithdrawalState): number {
  return isUnsettled(withdrawal)
    ? withdrawal.amountCents
    : Math.max(0, withdrawal.ledgerTotalCents);
}

/** Returns the part of `outstandingCents` that `run` deducts. */
export function getDeductibleCents(
  { type, requestMonth, paycheckParts }: DeductionSchedule,
  outstandingCents: number,
  run: PayrollReference,
  lastCarriedOverYear: number
): number {
  if (run.kind === 'termination') return outstandingCents;
  if (type === 'thirteenth') {
    const isDue =
      run.kind === 'monthly'
        ? getYear(requestMonth) <= lastCarriedOverYear
        : getYear(requestMonth) === getYear(run.month);
    return isDue ? outstandingCents : 0;
  }
  if (run.kind !== 'monthly') return 0;
  const laterParts = paycheckParts.filter(({ month }) => month > run.month);
  return Math.max(0, outstandingCents - sumAmounts(laterParts));
}

/** Lists what closed runs deducted, oldest first. */
export function listPastDeductions({ runs }: WithdrawalState): Deduction[] {
  return runs.flatMap(({ kind, month, deductedCents }) =>
    deductedCents ? { kind, month, amountCents: deductedCents } : []
  );
}

/** Lists what an open run has frozen, and then what each future run will freeze. */
export function listUpcomingDeductions(
  withdrawal: WithdrawalState,
  calendar: EmploymentCalendar
): Deduction[] {
  const deductions = withdrawal.runs
    .filter(({ deductedCents }) => deductedCents === null)
    .map(({ kind, month, frozenCents }) => ({
      kind,
      month,
      amountCents: frozenCents,
    }));
  const lastCarriedOverYear = getLastCarriedOverYear(
    calendar.today,
    calendar.payroll.hasThirteenthFinalRun
  );

  for (const run of listFutureRuns(withdrawal, calendar)) {
    const remainingCents =
      getCommittedCents(withdrawal) - sumAmounts(deductions);
    const amountCents = getDeductibleCents(
      withdrawal,
      remainingCents,
      run,
      lastCarriedOverYear
    );
    if (amountCents > 0) deductions.push({ ...run, amountCents });
  }
  return deductions;
}

function listFutureRuns(
  { paycheckParts }: DeductionSchedule,
  calendar: EmploymentCalendar
): PayrollReference[] {
  const nextMonth = getOldestUnopenedMonth(calendar);
  if (calendar.payroll.hasTerminationRun) return [];
  if (calendar.employment.status === 'terminated')
    return [{ kind: 'termination', month: nextMonth }];

  const laterMonths = paycheckParts
    .map(({ month }) => month)
    .filter((month) => month > nextMonth);
  return [
    ...[nextMonth, ...laterMonths].map((month) => ({
      kind: 'monthly' as const,
      month,
    })),
    getNextThirteenthPayroll(calendar),
  ];
}

/** Splits `deduction` into what was scheduled for its payroll and what was carried over to it. */
export function itemizeDeduction(
  withdrawal: DeductionSchedule,
  deduction: Deduction,
  today: string
): ItemizedDeduction[] {
  const scheduledCents = Math.min(
    deduction.amountCents,
    getScheduledLimit(withdrawal, deduction, today)
  );
  const items: ItemizedDeduction[] = [
    { ...deduction, source: withdrawal.type, amountCents: scheduledCents },
    {
      ...deduction,
      source: 'carriedOver',
      amountCents: deduction.amountCents - scheduledCents,
    },
  ];
  return items.filter(({ amountCents }) => amountCents > 0);
}

/** A 13th advance is scheduled for either instalment, until its year ends. */
function getScheduledLimit(
  { requestMonth, paycheckParts }: DeductionSchedule,
  payroll: PayrollReference,
  today: string
): number {
  if (payroll.kind === 'monthly')
    return sumAmounts(
      paycheckParts.filter(({ month }) => month === payroll.month)
    );
  return getYear(requestMonth) === getYear(today) ? Infinity : 0;
}
