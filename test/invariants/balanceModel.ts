// The balances of docs/money-rules.md, calculated from the simulation's own records.
import {
  countDaysInMonth,
  getLater,
  getMonth,
  getYear,
  listMonths,
  shiftMonth,
  sumAmounts,
} from '@folego/core';
import {
  getOldestUnclosedMonth,
  getOldestUnopenedMonth,
  isThirteenthPaid,
  MAX_MONTHS_AHEAD,
} from './employmentModel';
import { allocateCents, getOwedCents, sumCents } from './ledgerModel';
import { projectDaysWorked, projectThirteenth } from './payslips';
import { calculateTax } from './taxes';

/** Lists the paychecks from the oldest unclosed one to the last with a commission or a deduction. */
export function listPaychecks(model) {
  const { employer, contract } = model;
  const months = listMonths(
    getLater(
      getOldestUnclosedMonth(employer),
      getMonth(contract.admissionDate)
    ),
    shiftMonth(getMonth(employer.today), MAX_MONTHS_AHEAD)
  );
  let shortfallCents = 0;
  const paychecks = months.map((month) => {
    const payCents = estimatePay(model, month);
    const scheduledCents = sumDeductions(model, month);
    const deductionCents = scheduledCents + shortfallCents;
    const estimatedCents = Math.max(0, payCents - deductionCents);
    shortfallCents = Math.max(0, deductionCents - payCents);
    return { month, payCents, scheduledCents, deductionCents, estimatedCents };
  });
  const lastIndex = paychecks.findLastIndex(
    ({ month, deductionCents }) =>
      month === getPayrollMonth(employer) ||
      deductionCents > 0 ||
      model.getCommissionCents(month) > 0
  );
  return paychecks.slice(0, lastIndex + 1);
}

function getPayrollMonth(employer) {
  return getLater(getMonth(employer.today), getOldestUnclosedMonth(employer));
}

function estimatePay(model, month) {
  const { grossMonthlySalaryCents, netMonthlySalaryCents } = model.contract;
  const wageCents = Math.floor(
    (netMonthlySalaryCents * projectDaysWorked(model, month)) /
      countDaysInMonth(month)
  );
  const commissionCents =
    estimateNet(
      model,
      grossMonthlySalaryCents + model.getCommissionCents(month)
    ) - netMonthlySalaryCents;
  return Math.max(
    0,
    wageCents + commissionCents - model.getTimesheet(month).prepaidCents
  );
}

function estimateNet({ contract }, cents) {
  const {
    grossMonthlySalaryCents: grossCents,
    netMonthlySalaryCents: netCents,
  } = contract;
  if (cents <= grossCents) return Math.floor((cents * netCents) / grossCents);
  return (
    netCents +
    (cents - grossCents) -
    (calculateTax(cents) - calculateTax(grossCents))
  );
}

function sumDeductions(model, month) {
  const payslip = model.payslips.find(
    ({ run }) => run.kind === 'monthly' && run.month === month
  );
  if (payslip) return sumAmounts(payslip.frozenItems);
  const sumDueBy = (lastMonth) =>
    lastMonth < getOldestUnopenedMonth(model.employer)
      ? 0
      : sumCentsDueBy(model, lastMonth);
  return sumDueBy(month) - sumDueBy(shiftMonth(month, -1));
}

function sumCentsDueBy(model, month) {
  return sumCents(
    model.withdrawals
      .filter(getOwedCents)
      .map((withdrawal) => model.getCentsDueBy(withdrawal, month))
  );
}

function applyCap({ employer }, cents, divisor = 1) {
  return Math.floor(
    (cents * employer.agreement.advanceCapPct) / (divisor * 100)
  );
}

function getSalaryLimit(model, month) {
  const { benefits } = model.employer.agreement;
  if (!benefits.includes('salary') && !benefits.includes('billPay')) return 0;
  const { daysWorked, prepaidCents } = model.getTimesheet(month);
  const unpaidCents = Math.max(
    0,
    model.contract.netMonthlySalaryCents - prepaidCents
  );
  return applyCap(model, unpaidCents * daysWorked, countDaysInMonth(month));
}

/** Adds to each paycheck its `capacityCents`, and the `excessCents` that the one before it cannot cover. */
function listCapacities(model) {
  const payrollMonth = getPayrollMonth(model.employer);
  let capacityCents = 0;
  return listPaychecks(model)
    .map(({ month, payCents, scheduledCents }) => {
      const cappedCents =
        getSalaryLimit(model, month) +
        applyCap(model, model.getCommissionCents(month));
      const limitCents =
        month < payrollMonth ? payCents : Math.min(payCents, cappedCents);
      const excessCents = Math.max(0, -capacityCents);
      capacityCents = limitCents - scheduledCents - excessCents;
      return { month, capacityCents, excessCents };
    })
    .filter(({ month }) => month >= payrollMonth);
}

function calculateSalaryBalance(model) {
  const month = getMonth(model.employer.today);
  if (month < getOldestUnopenedMonth(model.employer)) return 0;

  const [{ capacityCents, excessCents }] = listCapacities(model);
  const drawnCents = sumAmounts(
    model.listWithdrawals(['salary', 'billPayment'], month)
  );
  const carriedOverCents = sumCarriedOver(model, month) + excessCents;
  return Math.min(
    capacityCents,
    getSalaryLimit(model, month) - drawnCents - carriedOverCents
  );
}

/** Sums the older debts that no paycheck before that of `month` will deduct. */
function sumCarriedOver(model, month) {
  const isNextPaycheck = month === getOldestUnopenedMonth(model.employer);
  const frozenByLateRuns = model
    .listInstalments(getYear(month) - 1)
    .filter(({ run }) => run.isOpen)
    .flatMap(({ frozenItems }) => frozenItems);
  return (
    sumAmounts(frozenByLateRuns) +
    (isNextPaycheck ? sumCentsDueBy(model, shiftMonth(month, -1)) : 0)
  );
}

function getCommissionAllowance(model, { month, capacityCents }) {
  const parts = model
    .listWithdrawals(['commission'])
    .flatMap(({ parts }) => parts);
  const undrawnCents =
    applyCap(model, model.getCommissionCents(month)) -
    sumAmounts(parts.filter((part) => part.month === month));
  return Math.max(0, Math.min(capacityCents, undrawnCents));
}

function calculateCommissionBalance(model) {
  const capacities = listCapacities(model);
  const allowances = capacities.map((capacity) =>
    getCommissionAllowance(model, capacity)
  );
  return sumCents(allowances) + Math.min(0, capacities.at(-1).capacityCents);
}

export function getThirteenthDebt(model, year) {
  return sumCents(
    model.withdrawals
      .filter(
        ({ type, date }) => type === 'thirteenth' && getYear(date) === year
      )
      .map(getOwedCents)
  );
}

/** Returns what each instalment of `year` is expected to pay after deductions, by the kind of its run. */
export function estimateInstalments(model, year) {
  const thirteenthCents = projectThirteenth(model, year);
  const instalments = model.listInstalments(year);
  const firstCents = model.isFirstInstalmentPending(year)
    ? Math.floor(thirteenthCents / 2)
    : 0;
  const finalCents =
    estimateNet(model, thirteenthCents) - firstCents - sumAmounts(instalments);
  const [firstDeductionCents, finalDeductionCents] = allocateCents(
    getThirteenthDebt(model, year),
    [firstCents, Infinity]
  );
  return {
    thirteenthFirst: firstCents - firstDeductionCents,
    thirteenthFinal: Math.max(0, finalCents - finalDeductionCents),
  };
}

function calculateThirteenthBalance(model) {
  if (isThirteenthPaid(model.employer)) return 0;

  const year = getYear(model.employer.today);
  const twelfths =
    model.getThirteenthBaseCents() * model.countEarnedTwelfths(year);
  const paidCents = sumAmounts(model.listInstalments(year));
  const debtCents = getThirteenthDebt(model, year);
  return Math.min(
    applyCap(model, twelfths, 12) -
      sumAmounts(model.listWithdrawals(['thirteenth'], year)),
    applyCap(model, twelfths - 12 * paidCents, 12) - debtCents,
    estimateNet(model, Math.floor(twelfths / 12)) - paidCents - debtCents
  );
}

const BALANCE_CALCULATORS = {
  salary: calculateSalaryBalance,
  billPayment: calculateSalaryBalance,
  commission: calculateCommissionBalance,
  thirteenth: calculateThirteenthBalance,
};

export function calculateBalance(model, type) {
  const { today, agreement } = model.employer;
  if (getMonth(today) < agreement.firstPayrollMonth) return 0;
  return Math.max(0, BALANCE_CALCULATORS[type](model));
}

/** Returns the `{ month, amountCents }` that each paycheck deducts of a withdrawal made today. */
export function splitWithdrawal(model, type, amountCents) {
  if (type === 'thirteenth') return [];
  if (type !== 'commission')
    return [{ month: getPayrollMonth(model.employer), amountCents }];
  const capacities = listCapacities(model);
  const allowances = capacities.map((capacity) =>
    getCommissionAllowance(model, capacity)
  );
  return allocateCents(amountCents, allowances)
    .map((cents, index) => ({
      month: capacities[index].month,
      amountCents: cents,
    }))
    .filter((part) => part.amountCents > 0);
}
