import type { AdvanceType } from '../agreement';
import { getLastDate, getMonth } from '../dates';
import type { EmploymentSummary } from '../employmentSummary';
import { prorateCents, sumAmounts } from '../money';
import { getPayrollMonth } from '../payroll/calendar';
import {
  getNextThirteenthPayroll,
  type PayrollReference,
} from '../payroll/deductions';
import { createOptionalSubtraction, createSubtraction } from './breakdown';
import { projectDaysWorked } from './projections';
import { listThirteenthMonths } from './thirteenthMonths';

export interface EstimateLine {
  kind:
    | 'netSalary'
    | 'daysNotWorked'
    | 'prepaid'
    | 'commissionsDue'
    /** Gross: the final instalment also bears INSS and income tax, which are unknown here. */
    | 'thirteenthInstalment'
    | 'otherDeductions'
    | 'thisAdvance';
  amountCents: number;
}

export interface PaymentEstimate {
  payroll: PayrollReference;
  /** Signed amounts that add up to `estimatedCents - shortfallCents`. */
  lines: EstimateLine[];
  estimatedCents: number;
  /** The part of the deductions that this payment cannot cover, left for a later one. */
  shortfallCents: number;
}

/** Estimates the paycheck or 13th instalment that would deduct an advance of `amountCents`. */
export function estimatePayment(
  summary: EmploymentSummary,
  type: AdvanceType,
  amountCents: number
): PaymentEstimate {
  const { payroll, lines } =
    type === 'thirteenth'
      ? itemizeInstalment(summary)
      : itemizePaycheck(summary);
  lines.push(createSubtraction('thisAdvance', amountCents));
  const totalCents = sumAmounts(lines);
  return {
    payroll,
    lines,
    estimatedCents: Math.max(0, totalCents),
    shortfallCents: Math.max(0, -totalCents),
  };
}

type ItemizedPayment = Pick<PaymentEstimate, 'payroll' | 'lines'>;

function itemizePaycheck(summary: EmploymentSummary): ItemizedPayment {
  const { workDays, commissions, withdrawals } = summary;
  const month = getPayrollMonth(summary);
  const netCents = summary.employment.netMonthlySalaryCents;
  const lines: EstimateLine[] = [{ kind: 'netSalary', amountCents: netCents }];

  if (month === getMonth(summary.today)) {
    const projectedDays = projectDaysWorked(summary, getLastDate(month));
    const earnedCents = prorateCents(
      netCents,
      projectedDays,
      workDays.daysInMonth
    );
    lines.push(
      ...createOptionalSubtraction('daysNotWorked', netCents - earnedCents),
      ...createOptionalSubtraction('prepaid', workDays.prepaidCents)
    );
  }
  if (commissions.dueCents > 0) {
    lines.push({ kind: 'commissionsDue', amountCents: commissions.dueCents });
  }
  lines.push(
    ...createOptionalSubtraction(
      'otherDeductions',
      withdrawals.paycheckDeductionCents
    )
  );
  return { payroll: { kind: 'monthly', month }, lines };
}

function itemizeInstalment(summary: EmploymentSummary): ItemizedPayment {
  const payroll = getNextThirteenthPayroll(summary);
  const projectedMonths = listThirteenthMonths(summary).filter(({ state }) =>
    ['counted', 'inProgress', 'future'].includes(state)
  ).length;
  const yearCents = prorateCents(
    summary.employment.grossMonthlySalaryCents,
    projectedMonths,
    12
  );
  const instalmentCents =
    payroll.kind === 'thirteenthFirst'
      ? prorateCents(yearCents, 1, 2)
      : Math.max(0, yearCents - summary.payroll.thirteenthPaidCents);

  return {
    payroll,
    lines: [
      { kind: 'thirteenthInstalment', amountCents: instalmentCents },
      ...createOptionalSubtraction(
        'otherDeductions',
        summary.withdrawals.thirteenthOutstandingCents
      ),
    ],
  };
}
