// The simulated payroll: it calculates payslips from its own books and withholds what they cover.
import { buildDate, getMonth } from '@folego/core';
import { requireSuccess } from '../support/httpClient';
import {
  expectCollectableDebtsFrozen,
  expectOutstandingReported,
} from './invariants';
import {
  buildRunResult,
  calculatePayslip,
  calculateWithholdings,
} from './payslips';
import {
  expectFrozenAsAnnounced,
  verifyActivity,
  verifyBalances,
} from './statements';

export async function openRun(simulation, { runId, kind, month }, vacationer) {
  const { members, isListed } = selectMembers(simulation, kind, vacationer);
  if (members.length === 0 || findRun(simulation, runId)) return;
  const ledgers = members.map(({ ledger }) => ledger);
  const employmentIds = isListed
    ? members.map(({ externalId }) => externalId)
    : undefined;
  const activities = await Promise.all(members.map(verifyActivity));
  const request = simulation.employer.openRun(runId, {
    kind,
    month,
    employmentIds,
  });

  if (kind === 'termination' && ledgers.some(hasFrozenDebt)) {
    expect((await request).body.code).toBe('PAYROLL_CONFLICT');
    simulation.recordState('termination run refused');
    return;
  }

  const { deductions } = await requireSuccess(request);
  const frozenByEmployment = new Map(
    deductions.map((row) => [row.employmentId, row.withdrawals])
  );
  const listedLedgers = isListed ? ledgers : null;
  const run = { runId, kind, month, members, listedLedgers, isOpen: true };
  members.forEach(({ externalId, ledger }, index) => {
    const frozenWithdrawals = frozenByEmployment.get(externalId) ?? [];
    frozenByEmployment.delete(externalId);
    expectCollectableDebtsFrozen(ledger, run, frozenWithdrawals);
    expectFrozenAsAnnounced(ledger, run, activities[index], frozenWithdrawals);
    recordFrozenStates(
      simulation,
      ledger,
      vacationer ? 'vacation' : kind,
      frozenWithdrawals
    );
    ledger.payslips.push(calculatePayslip(ledger, run, frozenWithdrawals));
  });
  expect([...frozenByEmployment]).toEqual([]);
  simulation.runs.push(run);

  if (kind === 'monthly') recordRunTiming(simulation, month);
  await Promise.all(
    members.map((member) => verifyBalances(simulation, member))
  );
}

export async function cancelRun(simulation, { runId }) {
  const run = findRun(simulation, runId);
  if (!run?.isOpen) return;
  await requireSuccess(simulation.employer.cancelRun(runId));
  simulation.runs = simulation.runs.filter((otherRun) => otherRun !== run);
  for (const { ledger } of run.members)
    ledger.payslips = ledger.payslips.filter((payslip) => payslip.run !== run);
  simulation.recordState('run cancelled');
}

export async function closeRun(simulation, { runId, withheldPct }) {
  const run = findRun(simulation, runId);
  if (!run?.isOpen) return;
  await Promise.all(run.members.map(verifyActivity));
  await submitResults(simulation, run, withheldPct);
}

export async function correctRun(simulation, { recencyIndex, withheldPct }) {
  const run = simulation.runs
    .filter(({ isOpen }) => !isOpen)
    .at(-1 - recencyIndex);
  if (run) await submitResults(simulation, run, withheldPct);
}

async function submitResults(simulation, run, withheldPct) {
  const changes = run.members.map(({ externalId, ledger }) => {
    const payslip = ledger.payslips.find((candidate) => candidate.run === run);
    const withheldCentsById = calculateWithholdings(payslip, withheldPct);
    return { externalId, ledger, payslip, withheldCentsById };
  });
  const request = simulation.employer.closeRun(
    run.runId,
    changes.map(buildRunResult)
  );

  if (changes.some(isWithheldTwice)) {
    expect((await request).body.code).toBe('PAYROLL_CONFLICT');
    simulation.recordState('correction refused');
  } else {
    const { deductedCents, remainderCents } = await requireSuccess(request);
    if (remainderCents > 0)
      simulation.recordState(`${run.kind} run leaves a remainder`);
    if (deductedCents > run.deductedCents)
      simulation.recordState('result raised');
    if (deductedCents < run.deductedCents)
      simulation.recordState('result lowered');
    for (const { payslip, withheldCentsById } of changes)
      payslip.withheldCentsById = withheldCentsById;
    Object.assign(run, { isOpen: false, deductedCents });
  }
  await Promise.all([
    expectOutstandingReported(simulation),
    ...run.members.map((member) => verifyBalances(simulation, member)),
  ]);
}

/** `isListed` tells whether the request names the members or covers all employments. */
function selectMembers({ employees }, kind, vacationer) {
  if (kind === 'termination') {
    const members = employees.filter(
      ({ ledger }) =>
        ledger.contract.status === 'terminated' &&
        (!ledger.hasTerminationPayslip() || ledger.listDebts().length > 0)
    );
    return { members, isListed: true };
  }
  const payees = employees.filter(
    ({ ledger }) => !ledger.hasTerminationPayslip()
  );
  if (kind !== 'thirteenthFirst') return { members: payees, isListed: false };

  const members = payees
    .filter((payee) => !vacationer || payee === vacationer)
    .filter(
      ({ ledger }) =>
        ledger.listPayslips(ledger.getSource('thirteenth')).length === 0
    );
  return {
    members,
    isListed: Boolean(vacationer) || members.length < payees.length,
  };
}

function findRun({ runs }, runId) {
  return runs.find((run) => run.runId === runId);
}

function hasFrozenDebt(ledger) {
  return ledger.withdrawals.some((withdrawal) =>
    ledger.findOpenPayslip(withdrawal)
  );
}

/** True if the new result withholds cents that a later payslip has already asked for. */
function isWithheldTwice({ ledger, payslip, withheldCentsById }) {
  return ledger.payslips
    .slice(ledger.payslips.indexOf(payslip) + 1)
    .flatMap(({ frozenCentsById }) => Object.keys(frozenCentsById))
    .some((id) => withheldCentsById[id] > payslip.withheldCentsById[id]);
}

function recordFrozenStates(simulation, ledger, runName, frozenWithdrawals) {
  for (const debt of ledger.listDebts()) {
    if (debt.status === 'processing')
      simulation.recordState('run skips a slow payout');
    if (!frozenWithdrawals.some(({ id }) => id === debt.id)) continue;
    const prefix = ledger.isOverdue(debt) ? 'overdue ' : '';
    simulation.recordState(`${runName} run freezes ${prefix}${debt.type}`);
  }
}

function recordRunTiming({ today, agreement, recordState }, month) {
  if (today < buildDate(month, agreement.payrollCutoffDay))
    recordState('run opened before the cutoff');
  if (getMonth(today) > month) recordState('run opened in a later month');
}
