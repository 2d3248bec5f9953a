// Checks that what Home and Activity tell an employee agrees with payroll's books.
import { sumAmounts } from '@folego/core';
import { requireSuccess } from '../support/httpClient';
import { expectCoveredByEarnings, findProhibition } from './invariants';
import { indexAmountsById } from './ledger';

/** Reads Home, checks every balance on it, and returns the available cents by withdrawal type. */
export async function verifyBalances(simulation, employee) {
  const { ledger } = employee;
  const { today, balances } = await employee.getHome();
  expect(today).toBe(simulation.today);

  const availableCentsByType = {};
  for (const balance of balances) {
    expectBreakdownExplained(ledger, balance);
    availableCentsByType[balance.type] = balance.availableCents;
    for (const { kind } of [
      ...balance.breakdown.basis,
      ...balance.breakdown.lines,
    ])
      simulation.recordState(`${balance.type} breakdown has ${kind}`);
  }
  availableCentsByType.billPayment = availableCentsByType.salary;

  for (const [type, cents] of Object.entries(availableCentsByType)) {
    if (!findProhibition(simulation, ledger, type))
      expectCoveredByEarnings(simulation, ledger, type, cents);
  }
  return availableCentsByType;
}

function expectBreakdownExplained(ledger, balance) {
  const { type, availableCents, zeroReason, breakdown } = balance;
  expect(availableCents).toBeGreaterThanOrEqual(0);
  expect(sumAmounts(breakdown.lines)).toBe(availableCents);
  expect(zeroReason === null).toBe(availableCents > 0);

  const withdrawals = ledger.listWithdrawals(ledger.getSource(type));
  const typeByLineKind = { advanced: type, billsPaid: 'billPayment' };
  for (const { kind, amountCents } of breakdown.lines) {
    if (!(kind in typeByLineKind)) continue;
    expect(Math.abs(amountCents)).toBe(
      sumAmounts(
        withdrawals.filter((item) => item.type === typeByLineKind[kind])
      )
    );
  }
}

/** Reads all of Activity, checks every item and total in it, and returns the items. */
export async function verifyActivity({ http, ledger }) {
  let page = await requireSuccess(http.get('/activity'));
  const { items, upcomingDeductions } = page;
  while (page.nextCursor) {
    page = await requireSuccess(
      http.get(`/activity?cursor=${page.nextCursor}`)
    );
    items.push(...page.items);
  }

  const statements = items.map(
    ({ id, status, amountCents, deductions, nextDeduction }) => [
      id,
      { status, amountCents, deductions, isOwed: nextDeduction !== null },
    ]
  );
  const expectedStatements = ledger.withdrawals.map((withdrawal) => [
    withdrawal.id,
    buildExpectedStatement(ledger, withdrawal),
  ]);
  expect(Object.fromEntries(statements)).toEqual(
    Object.fromEntries(expectedStatements)
  );

  expectDebtsAnnounced(ledger, items, upcomingDeductions);
  return items;
}

function expectDebtsAnnounced(ledger, activityItems, upcomingDeductions) {
  const announcedDeductions = [];
  for (const debt of ledger.listDebts()) {
    const { nextDeduction, laterDeduction } = activityItems.find(
      ({ id }) => id === debt.id
    );
    const deductions = [nextDeduction, laterDeduction].filter(Boolean);
    expect(sumAmounts(deductions)).toBe(debt.amountCents);
    announcedDeductions.push(...deductions);

    const payslip = ledger.findOpenPayslip(debt);
    if (!payslip) continue;
    const { kind, month } = payslip.run;
    const amountCents = payslip.frozenCentsById[debt.id];
    expect(nextDeduction).toEqual({ kind, month, amountCents });
  }
  expect(sumByPayroll(upcomingDeductions)).toEqual(
    sumByPayroll(announcedDeductions)
  );
}

function buildExpectedStatement(ledger, withdrawal) {
  const { type, status, amountCents } = withdrawal;
  const deductions = ledger.listWithholdings(withdrawal);
  const isFullyWithheld = sumAmounts(deductions) === amountCents;
  return {
    status: isFullyWithheld && type !== 'billPayment' ? 'repaid' : status,
    amountCents,
    deductions,
    isOwed: status !== 'failed' && !isFullyWithheld,
  };
}

/** `activityItems` were read just before `run` was opened. */
export function expectFrozenAsAnnounced(
  ledger,
  run,
  activityItems,
  frozenWithdrawals
) {
  // Activity names the termination run; the server cannot know that another opens before it.
  if (ledger.contract.status === 'terminated' && run.kind !== 'termination')
    return;

  const announcedDeductions = activityItems
    .filter((item) => item.status === 'paid' && !ledger.findOpenPayslip(item))
    .map(({ id, nextDeduction }) => ({ id, ...nextDeduction }))
    .filter(({ kind }) => kind === run.kind)
    // Only a monthly run has a month that is known before it opens.
    .filter(({ kind, month }) => kind !== 'monthly' || month === run.month);
  expect(indexAmountsById(frozenWithdrawals)).toEqual(
    indexAmountsById(announcedDeductions)
  );
}

function sumByPayroll(deductions) {
  const totals = {};
  for (const { kind, month, amountCents } of deductions) {
    const key = `${kind} ${month}`;
    totals[key] = (totals[key] ?? 0) + amountCents;
  }
  return totals;
}
