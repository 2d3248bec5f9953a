// The simulated payroll: it calculates payslips from its own records and withholds what they cover.
import { buildDate, getMonth, getYear, sumAmounts } from '@folego/core';
import { requireSuccess } from '../support/httpClient';
import { getOldestUnopenedMonth, isThirteenthRun } from './employmentModel';
import { recordWithholding } from './ledgerModel';
import { calculatePayslip } from './payslips';
import { expectFrozenAsAnnounced, verifyActivity } from './statements';

/** With `employeeOnVacation`, the run pays only that employee's first instalment. */
export async function openRun(
  simulation,
  { runId, kind, month },
  employeeOnVacation
) {
  const { members, isListed } = selectMembers(
    simulation,
    kind,
    month,
    employeeOnVacation
  );
  if ((isListed && members.length === 0) || findRun(simulation, runId)) return;
  const employmentIds = isListed
    ? members.map(({ externalId }) => externalId)
    : undefined;
  const activities = await Promise.all(members.map(verifyActivity));
  const request = simulation.employer.openRun(runId, {
    kind,
    month,
    employmentIds,
  });
  if (kind === 'termination' && members.some(hasUnsettledWithdrawal))
    return expectConflict(
      simulation,
      request,
      'termination run with an unsettled payout'
    );
  if (kind === 'termination' && members.some(hasFrozenWithdrawal))
    return expectConflict(
      simulation,
      request,
      'termination run during another run'
    );

  const { deductions } = await requireSuccess(request);
  const frozenByEmployment = new Map(
    deductions.map((row) => [row.employmentId, row.withdrawals])
  );
  const run = { runId, kind, month, members, isListed, isOpen: true };
  members.forEach(({ externalId, model }, index) => {
    const frozenWithdrawals = frozenByEmployment.get(externalId) ?? [];
    frozenByEmployment.delete(externalId);
    const frozenItems = model.listCollectableItems(run);
    expect(frozenWithdrawals).toMatchObject(
      frozenItems.map(({ withdrawal: { id }, amountCents }) => ({
        id,
        amountCents,
      }))
    );
    expectFrozenAsAnnounced(model, run, activities[index], frozenWithdrawals);
    model.payslips.push({
      run,
      ...calculatePayslip(model, run),
      frozenItems,
      withheldCents: 0,
    });
    recordFrozenStates(
      simulation,
      employeeOnVacation ? 'vacation' : kind,
      month,
      frozenItems
    );
  });
  expect([...frozenByEmployment]).toEqual([]);
  simulation.runs.push(run);
  if (kind === 'monthly') recordRunTiming(simulation, month);
}

export async function openFutureRun(simulation) {
  const month = getOldestUnopenedMonth(simulation);
  if (month <= getMonth(simulation.today)) return;
  const request = simulation.employer.openRun('future', {
    kind: 'monthly',
    month,
  });
  await expectConflict(simulation, request, 'run of a future month');
}

export async function closeRun(simulation, { runId, withheldPct }) {
  const run = findRun(simulation, runId);
  if (run?.isOpen) await submitResults(simulation, run, withheldPct);
}

/** A closed run is first closed again with zeros. */
export async function cancelRun(simulation, { runId }) {
  const run = findRun(simulation, runId);
  if (!run) return;
  if (!run.isOpen) {
    for (const member of run.members) findPayslip(member, run).amountCents = 0;
    await submitResults(simulation, run, 0);
  }
  await requireSuccess(simulation.employer.cancelRun(runId));
  simulation.runs = simulation.runs.filter((otherRun) => otherRun !== run);
  for (const { model } of run.members)
    model.payslips = model.payslips.filter((payslip) => payslip.run !== run);
  simulation.recordState(
    `${run.isOpen ? 'open' : 'closed'} ${run.kind} run cancelled`
  );
  await Promise.all(run.members.map(verifyActivity));
}

export async function correctRun(simulation, { recencyIndex, withheldPct }) {
  const run = simulation.runs
    .filter(({ isOpen }) => !isOpen)
    .at(-1 - recencyIndex);
  if (!run) return;
  await submitResults(simulation, run, withheldPct);

  const hasResult = run.members
    .map((member) => findPayslip(member, run))
    .some(
      ({ withheldCents, amountCents }) => withheldCents > 0 || amountCents > 0
    );
  const hasLaterRun = simulation.runs.some(
    ({ kind, month }) => kind === 'monthly' && month > run.month
  );
  if (hasResult || (run.kind === 'monthly' && hasLaterRun)) {
    const description = hasResult ? 'a run with results' : 'an earlier month';
    await expectConflict(
      simulation,
      simulation.employer.cancelRun(run.runId),
      `cancellation of ${description}`
    );
  }
}

/** Withholds `withheldPct` of each frozen total, and never more than the payslip pays. */
async function submitResults(simulation, run, withheldPct) {
  const results = run.members.map((member) => {
    const payslip = findPayslip(member, run);
    const deductedCents = Math.min(
      payslip.netCents,
      Math.floor((sumAmounts(payslip.frozenItems) * withheldPct) / 100)
    );
    recordWithholding(payslip, deductedCents, simulation.today);
    return {
      employmentId: member.externalId,
      deductedCents,
      thirteenthPaidCents: isThirteenthRun(run)
        ? payslip.amountCents
        : undefined,
    };
  });
  const { deductedCents, remainderCents } = await requireSuccess(
    simulation.employer.closeRun(run.runId, results)
  );
  if (remainderCents > 0)
    simulation.recordState(`${run.kind} run leaves a remainder`);
  if (deductedCents > run.deductedCents)
    simulation.recordState('result raised');
  if (deductedCents < run.deductedCents)
    simulation.recordState('result lowered');
  Object.assign(run, { isOpen: false, deductedCents });
  await Promise.all(run.members.map(verifyActivity));
}

/** `isListed` tells whether the request names the members or covers all employments. */
function selectMembers({ employees }, kind, month, employeeOnVacation) {
  if (kind === 'termination') {
    const members = employees.filter(
      ({ model }) =>
        model.contract.status === 'terminated' &&
        (!model.hasTerminationPayslip() ||
          model.listCollectableItems({ kind }).length > 0)
    );
    return { members, isListed: true };
  }
  const payees = employees.filter(
    ({ model }) => !model.hasTerminationPayslip()
  );
  if (kind !== 'thirteenthFirst') return { members: payees, isListed: false };

  const members = payees
    .filter((payee) => !employeeOnVacation || payee === employeeOnVacation)
    .filter(({ model }) => model.listInstalments(getYear(month)).length === 0);
  return {
    members,
    isListed: Boolean(employeeOnVacation) || members.length < payees.length,
  };
}

function findRun({ runs }, runId) {
  return runs.find((run) => run.runId === runId);
}

function findPayslip({ model }, run) {
  return model.payslips.find((payslip) => payslip.run === run);
}

function hasUnsettledWithdrawal({ model }) {
  return model.withdrawals.some(({ status }) => status === 'processing');
}

function hasFrozenWithdrawal({ model }) {
  return model.withdrawals.some((withdrawal) =>
    model.findFrozenItem(withdrawal)
  );
}

async function expectConflict({ recordState }, request, description) {
  expect((await request).body).toMatchObject({ code: 'PAYROLL_CONFLICT' });
  recordState(`${description} refused`);
}

function recordFrozenStates({ recordState }, runName, month, frozenItems) {
  for (const {
    withdrawal: { type, status, parts },
  } of frozenItems) {
    const isCarriedOver =
      runName === 'monthly' && parts.every((part) => part.month < month);
    recordState(
      `${runName} run freezes ${isCarriedOver ? 'carried-over ' : ''}${type}`
    );
    if (parts.some((part) => part.month > month))
      recordState(`${runName} run freezes a withdrawal with a later part`);
    if (status === 'returned') recordState('run freezes a returned withdrawal');
  }
}

function recordRunTiming({ today, agreement, recordState }, month) {
  if (today < buildDate(month, agreement.payrollCutoffDay))
    recordState('run opened before the cutoff');
  if (getMonth(today) > month) recordState('run opened in a later month');
}
