// The four invariants of docs/money-rules.md, checked against payroll's books.
import { buildDate, getMonth, shiftMonth, sumAmounts } from '@folego/core';
import { indexAmountsById, isPaidByRun } from './ledger';

/** Absorbs floating-point error in the ledger's unrounded earnings. */
const TOLERANCE_CENTS = 1e-6;

/** Invariants 1 and 2: earnings cover `availableCents`, and would not cover one cent more. */
export function expectCoveredByEarnings(
  simulation,
  ledger,
  type,
  availableCents
) {
  const coveredCents = computeCoveredCents(simulation, ledger, type);
  expect(availableCents).toBeLessThanOrEqual(coveredCents);
  // The server can also reserve a debt that an open run is about to collect.
  if (!simulation.runs.some(({ isOpen }) => isOpen))
    expect(availableCents + 1).toBeGreaterThan(coveredCents);
}

/** Returns the largest withdrawal, in unrounded cents, within the cap of both earned and unpaid pay. */
function computeCoveredCents({ agreement, today }, ledger, type) {
  const source = ledger.getSource(type);
  // No run reports pay from before the first payroll month. The 13th is paid by its legal
  // deadline, however late its run is.
  const isPaidWithoutRun =
    getMonth(today) < agreement.firstPayrollMonth ||
    (type === 'thirteenth' && today > `${source.period}-12-20`);
  if (isPaidWithoutRun) return 0;

  const applyCap = (cents) =>
    (cents * agreement.advanceCapPct) / 100 + TOLERANCE_CENTS;
  const undrawnCents =
    applyCap(ledger.getEarnedCents(source)) -
    sumAmounts(ledger.listWithdrawals(source));
  const unclaimedCents =
    applyCap(ledger.getUnpaidCents(source)) -
    sumAmounts(ledger.listDebtsAgainst(source));
  return Math.max(0, Math.min(undrawnCents, unclaimedCents));
}

/** Returns the code for why the employer forbids any withdrawal of `type` now, or null. */
export function findProhibition({ agreement, today, runs }, ledger, type) {
  const isAdvance = type !== 'billPayment';
  if (!agreement.benefits.includes(isAdvance ? type : 'billPay'))
    return 'BENEFIT_DISABLED';
  if (ledger.contract.status !== 'active') return 'BENEFITS_PAUSED';
  if (!isAdvance) return null;

  const closedRuns = runs.filter(
    (run) => run.kind === 'monthly' && !run.isOpen
  );
  const unclosedMonth = shiftMonth(
    agreement.firstPayrollMonth,
    closedRuns.length
  );
  const isBeingCalculated = runs.some(
    ({ isOpen, kind, listedLedgers }) =>
      isOpen &&
      (kind === 'monthly' || kind.startsWith(type)) &&
      (listedLedgers?.includes(ledger) ?? true)
  );
  if (
    isBeingCalculated ||
    today >= buildDate(unclosedMonth, agreement.payrollCutoffDay)
  )
    return 'PAYROLL_CUTOFF';
  return countAdvances(ledger, getMonth(today)) >= agreement.monthlyAdvanceLimit
    ? 'LIMIT_REACHED'
    : null;
}

export function countAdvances(ledger, month) {
  return ledger.withdrawals.filter(
    ({ type, status, date }) =>
      type !== 'billPayment' && status !== 'failed' && date.startsWith(month)
  ).length;
}

/** Invariant 3: the gateway has paid each confirmation once, net of its fee, and nothing else. */
export function expectPaidOnce({ server, employees }) {
  const expectedPayments = employees
    .flatMap(({ ledger }) => ledger.withdrawals)
    .filter(({ status }) => status === 'paid')
    .map(({ id, amountCents, feeCents }) => `${id} ${amountCents - feeCents}`);
  const payments = server.paymentGateway.payments.map(
    ({ id, amountCents }) => `${id} ${amountCents}`
  );
  expect(payments.sort()).toEqual(expectedPayments.sort());
}

/** Invariant 4: every paid cent that payroll has not withheld is reported as outstanding. */
export async function expectOutstandingReported({ employer, employees }) {
  const expectedOutstanding = {};
  const expectedProcessing = [];
  for (const { externalId, ledger } of employees) {
    const debts = ledger.listDebts();
    const paidDebts = debts.filter(({ status }) => status === 'paid');
    if (paidDebts.length > 0)
      expectedOutstanding[externalId] = sumAmounts(paidDebts);
    expectedProcessing.push(
      ...debts.filter(({ status }) => status === 'processing')
    );
  }

  const { outstanding, processing } = await employer.getOutstanding();
  expect(
    Object.fromEntries(
      outstanding.map((row) => [row.employmentId, row.amountCents])
    )
  ).toEqual(expectedOutstanding);
  expect(indexAmountsById(processing)).toEqual(
    indexAmountsById(expectedProcessing)
  );
}

/** Invariant 4: a new run asks for each debt that it can collect, and for no cent a second time. */
export function expectCollectableDebtsFrozen(ledger, run, frozenWithdrawals) {
  const collectableDebts = ledger
    .listDebts()
    .filter((debt) => debt.status === 'paid' && !ledger.findOpenPayslip(debt))
    .filter(
      (debt) =>
        run.kind === 'termination' ||
        isPaidByRun(debt.source, run) ||
        (run.kind === 'monthly' && ledger.isOverdue(debt))
    );
  expect(indexAmountsById(frozenWithdrawals)).toEqual(
    indexAmountsById(collectableDebts)
  );

  // Concurrent withdrawals have no defined order, so the order is compared by date.
  const frozenDates = frozenWithdrawals.map(
    ({ id }) => collectableDebts.find((debt) => debt.id === id).date
  );
  expect(frozenDates).toEqual(collectableDebts.map(({ date }) => date));
}
