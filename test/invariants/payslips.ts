// Payslips as a payroll system calculates them: from gross pay, with tax on the whole of it. For a
// period in progress, they assume that every remaining day is worked.
import {
  buildMonth,
  countDaysInMonth,
  countMonthDaysInRange,
  getLastDate,
  getYear,
  listMonths,
  shiftDate,
  sumAmounts,
} from '@folego/core';
import { MIN_DAYS_PER_TWELFTH } from './employmentModel';
import { calculateTax } from './taxes';

/** `amountCents` is gross for a 13th instalment. `netCents` is the most that the run can withhold. */
export function calculatePayslip(model, { kind, month }) {
  if (kind === 'termination')
    return { netCents: model.contract.netMonthlySalaryCents };
  if (kind === 'monthly') return { netCents: calculatePaycheck(model, month) };

  const year = getYear(month);
  const thirteenthCents = projectThirteenth(model, year);
  if (kind === 'thirteenthFirst') {
    const amountCents = Math.floor(thirteenthCents / 2);
    return { amountCents, netCents: amountCents };
  }
  const paidCents = sumAmounts(model.listInstalments(year));
  return {
    amountCents: Math.max(0, thirteenthCents - paidCents),
    netCents: calculateUnpaidThirteenth(model, year),
  };
}

export function projectDaysWorked(model, month) {
  const tomorrow = shiftDate(model.employer.today, 1);
  return (
    model.getTimesheet(month).daysWorked +
    countMonthDaysInRange(month, tomorrow, getLastDate(month))
  );
}

/** Returns what the paycheck of `month` pays before the deduction of any withdrawal. */
export function calculatePaycheck(model, month) {
  const wageCents = Math.round(
    (model.contract.grossMonthlySalaryCents * projectDaysWorked(model, month)) /
      countDaysInMonth(month)
  );
  const grossCents = wageCents + model.getCommissionCents(month);
  const netCents =
    grossCents - calculateTax(grossCents) - calculateAlimony(model, wageCents);
  return Math.max(0, netCents - model.getTimesheet(month).prepaidCents);
}

/** Returns what the remaining instalments of `year` pay, after tax and alimony on the whole 13th. */
export function calculateUnpaidThirteenth(model, year) {
  const grossCents = projectThirteenth(model, year);
  const netCents =
    grossCents - calculateTax(grossCents) - calculateAlimony(model, grossCents);
  return Math.max(0, netCents - sumAmounts(model.listInstalments(year)));
}

export function projectThirteenth(model, year) {
  const months = listMonths(buildMonth(year, 1), buildMonth(year, 12)).filter(
    (month) => projectDaysWorked(model, month) >= MIN_DAYS_PER_TWELFTH
  );
  return Math.floor((model.getThirteenthBaseCents() * months.length) / 12);
}

/** Alimony is a share of fixed pay: what tax does not explain between gross and net. */
function calculateAlimony({ contract }, payCents) {
  const { grossMonthlySalaryCents: grossCents, netMonthlySalaryCents } =
    contract;
  const monthlyCents =
    grossCents - calculateTax(grossCents) - netMonthlySalaryCents;
  return Math.floor(
    (monthlyCents * Math.min(payCents, grossCents)) / grossCents
  );
}
