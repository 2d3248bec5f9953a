// Invariants 1, 2 and 5 of docs/money-rules.md.
import { getMonth, getYear, previewPayments, sumAmounts } from '@folego/core';
import {
  calculateBalance,
  estimateInstalments,
  getThirteenthDebt,
  listPaychecks,
  splitWithdrawal,
} from './balanceModel';
import { getExpectedBlockedReason } from './blockedReason';
import { getOldestUnopenedMonth, isThirteenthRun } from './employmentModel';
import { calculatePaycheck, calculateUnpaidThirteenth } from './payslips';

/** A payslip rounds its wages, INSS and IRRF separately. */
const PAYSLIP_ROUNDING_CENTS = 2;

/** Reads Home, checks every balance and paycheck on it, and returns the balances by withdrawal type. */
export async function verifyBalances(simulation, { model, getHome }) {
  const home = await getHome();
  const { today, balances, upcomingPayments } = home;
  expect(today).toBe(simulation.today);

  const balancesByType = Object.fromEntries(
    balances.map((balance) => [balance.type, balance])
  );
  balancesByType.billPayment = balancesByType.salary;
  for (const balance of balances) expectBreakdownExplained(model, balance);

  for (const [type, balance] of Object.entries(balancesByType)) {
    if (getExpectedBlockedReason(model, type)) continue;
    const { availableCents, breakdown } = balance;
    if (availableCents > 0) {
      expectCoveredByPayslips(model, type, availableCents);
      for (const payment of previewPayments(home, type, availableCents))
        expect(payment.shortfallCents).toBe(0);
    }
    expect({ [type]: availableCents }).toEqual({
      [type]: calculateBalance(model, type),
    });
    for (const { kind } of [...breakdown.basis, ...breakdown.lines])
      simulation.recordState(`${balance.type} breakdown has ${kind}`);
  }
  if (model.contract.status === 'active') {
    expectPaychecksEstimated(model, upcomingPayments);
    expectInstalmentsEstimated(model, upcomingPayments);
  }
  return balancesByType;
}

/** Invariants 2 and 5: each payslip that would deduct `offeredCents` is not calculated yet, and can. */
function expectCoveredByPayslips(model, type, offeredCents) {
  if (type === 'thirteenth') {
    const year = getYear(model.employer.today);
    expectCovered(
      getThirteenthDebt(model, year) + offeredCents,
      calculateUnpaidThirteenth(model, year)
    );
  }
  const paychecks = listPaychecks(model);
  for (const { month, amountCents } of splitWithdrawal(
    model,
    type,
    offeredCents
  )) {
    expect(month >= getOldestUnopenedMonth(model.employer)).toBe(true);
    const { deductionCents } = paychecks.find(
      (paycheck) => paycheck.month === month
    );
    expectCovered(
      deductionCents + amountCents,
      calculatePaycheck(model, month)
    );
  }
}

function expectCovered(deductionCents, payslipCents) {
  expect(deductionCents).toBeLessThanOrEqual(
    payslipCents + PAYSLIP_ROUNDING_CENTS
  );
}

function expectPaychecksEstimated(model, upcomingPayments) {
  const expectedPayments = listPaychecks(model).map(
    ({ month, estimatedCents }) => ({ kind: 'monthly', month, estimatedCents })
  );
  expect(
    upcomingPayments.filter(
      ({ kind, month }) =>
        kind === 'monthly' && month >= expectedPayments[0].month
    )
  ).toEqual(expectedPayments);
}

function expectInstalmentsEstimated(model, upcomingPayments) {
  const { today, runs } = model.employer;
  if (runs.some((run) => isThirteenthRun(run) && run.isOpen)) return;
  const centsByKind = estimateInstalments(model, getYear(today));
  for (const { kind, estimatedCents } of upcomingPayments.filter(
    isThirteenthRun
  ))
    expect({ [kind]: estimatedCents }).toEqual({ [kind]: centsByKind[kind] });
}

function expectBreakdownExplained(model, balance) {
  const { type, availableCents, zeroReason, breakdown } = balance;
  expect(availableCents).toBeGreaterThanOrEqual(0);
  expect(sumAmounts(breakdown.lines)).toBe(availableCents);
  expect(zeroReason === null).toBe(availableCents > 0);

  const { today } = model.employer;
  const period = type === 'thirteenth' ? getYear(today) : getMonth(today);
  const typeByLineKind = { advanced: type, billsPaid: 'billPayment' };
  for (const { kind, amountCents } of breakdown.lines) {
    if (!(kind in typeByLineKind)) continue;
    expect(Math.abs(amountCents)).toBe(
      sumAmounts(model.listWithdrawals([typeByLineKind[kind]], period))
    );
  }
}
