// The provider's corrections. Each accepted request is sent twice, since a repetition must change nothing.
import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../support/httpClient';
import {
  allocateCents,
  getCreditCents,
  getOutstandingCents,
  getWrittenOffCents,
  recordEntries,
  recordVoid,
  sumCents,
} from './ledgerModel';
import { recordStatus } from './payments';
import { verifyActivity } from './statements';

export async function reverseWithdrawal(
  simulation,
  { recencyIndex },
  employee
) {
  const withdrawal = employee.model.withdrawals
    .filter(({ status }) => status !== 'returned')
    .at(-1 - recencyIndex);
  if (!withdrawal) return;
  const body = { reason: randomUUID() };
  const sendRequest = () =>
    simulation.employer.requestReversal(withdrawal, body);
  if (withdrawal.status !== 'paid')
    return expectConflict(simulation, 'reversal', sendRequest);

  await sendTwice(sendRequest);
  recordStatus(withdrawal, 'returned', simulation.today);
  if (employee.model.findFrozenItem(withdrawal))
    simulation.recordState('reversal during an open run');
  await verifyActivity(employee);
}

export async function resolveWithdrawal(
  simulation,
  { currentStatus, status },
  employee
) {
  const withdrawal = employee.model.withdrawals.findLast(
    (item) => item.status === currentStatus
  );
  if (!withdrawal) return;
  const body = { status, reason: randomUUID() };
  const sendRequest = () =>
    simulation.employer.requestResolution(withdrawal, body);
  const hasExpired =
    currentStatus === 'processing' && withdrawal.date < simulation.today;
  if (status === 'failed' && !hasExpired)
    return expectConflict(simulation, 'resolution', sendRequest);

  await sendTwice(sendRequest);
  recordStatus(withdrawal, status, simulation.today);
  simulation.recordState(`${currentStatus} payout resolved as ${status}`);
  await verifyActivity(employee);
}

/** `amountPct` is of what there is to adjust or, for a repayment that names a withdrawal, of its amount. */
export async function recordAdjustment(simulation, event, employee) {
  const { kind, amountPct, isNamed } = event;
  const getLimitCents =
    kind === 'refund' ? getCreditCents : getOutstandingCents;
  const withdrawals = selectWithdrawals(employee.model, event, getLimitCents);
  if (withdrawals.length === 0) return;

  const canLeaveCredit = kind === 'repayment' && isNamed;
  const limits = canLeaveCredit ? [Infinity] : withdrawals.map(getLimitCents);
  const baseCents = canLeaveCredit
    ? withdrawals[0].amountCents
    : sumCents(limits);
  const amountCents = Math.max(1, Math.ceil((baseCents * amountPct) / 100));
  const adjustment = { id: randomUUID(), kind, isVoided: false };
  const body = {
    employmentId: employee.externalId,
    kind,
    amountCents,
    withdrawalId: isNamed ? withdrawals[0].id : undefined,
  };
  const sendRequest = () =>
    simulation.employer.putAdjustment(body, adjustment.id);
  if (amountCents > sumCents(limits))
    return expectConflict(simulation, kind, sendRequest);

  await sendTwice(sendRequest);
  employee.model.adjustments.push(adjustment);
  allocateCents(amountCents, limits).forEach((cents, index) =>
    recordEntries(withdrawals[index], simulation.today, {
      kind,
      amountCents: kind === 'refund' ? cents : -cents,
      adjustment,
      writeOff: kind === 'writeOff' ? adjustment : undefined,
    })
  );
  await verifyActivity(employee);
}

function selectWithdrawals(
  { withdrawals },
  { isNamed, recencyIndex },
  getLimitCents
) {
  if (!isNamed) return withdrawals;
  return withdrawals
    .filter(
      (withdrawal) =>
        getLimitCents(withdrawal) + getWrittenOffCents(withdrawal) > 0
    )
    .slice(-1 - recencyIndex)
    .slice(0, 1);
}

export async function voidAdjustment(simulation, { recencyIndex }, employee) {
  const { adjustments, withdrawals } = employee.model;
  const adjustment = adjustments
    .filter(({ isVoided }) => !isVoided)
    .at(-1 - recencyIndex);
  if (!adjustment) return;

  await sendTwice(() => simulation.employer.requestVoid(adjustment.id));
  adjustment.isVoided = true;
  for (const withdrawal of withdrawals)
    recordVoid(withdrawal, adjustment, simulation.today);
  simulation.recordState(`${adjustment.kind} voided`);
  await verifyActivity(employee);
}

function sendTwice(sendRequest) {
  return Promise.all([sendRequest(), sendRequest()].map(requireSuccess));
}

async function expectConflict({ recordState }, operationName, sendRequest) {
  expect((await sendRequest()).body).toMatchObject({ code: 'LEDGER_CONFLICT' });
  recordState(`${operationName} refused`);
}
