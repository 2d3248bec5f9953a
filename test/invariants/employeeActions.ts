import { randomUUID } from 'node:crypto';
import { shiftDate } from '@folego/core';
import {
  createBill,
  generateUniqueLine,
  LINE_WITHOUT_AMOUNT,
  requestBillPayment,
} from '../support/billFactories';
import { requireSuccess } from '../support/httpClient';
import { verifyBalances } from './balanceInvariants';
import { splitWithdrawal } from './balanceModel';
import {
  countRemainingAdvances,
  getExpectedBlockedReason,
} from './blockedReason';

const MIN_ADVANCE_CENTS = 2000;

/** Sends `concurrentCount` equal requests at once, so the result is the same whichever wins. */
export async function requestWithdrawals(simulation, event, employee) {
  const { type, balancePct, concurrentCount, isSentTwice } = event;
  const { model } = employee;
  const availableCents =
    (await verifyBalances(simulation, employee))[type]?.availableCents ?? 0;
  const blockedReason = getExpectedBlockedReason(model, type);
  const amountCents = Math.max(
    MIN_ADVANCE_CENTS,
    Math.floor((availableCents * balancePct) / 100)
  );
  const confirmAmount = (cents) =>
    confirmWithdrawal(simulation, employee, event, cents);

  if (blockedReason || amountCents > availableCents) {
    const code = blockedReason ?? 'INSUFFICIENT_BALANCE';
    await expectRefused(await confirmAmount(amountCents), code);
    simulation.recordState(`refused with ${code}`);
    return;
  }
  if (balancePct === 100)
    await expectRefused(
      await confirmAmount(availableCents + 1),
      'INSUFFICIENT_BALANCE'
    );

  const withdrawals = await Promise.all(
    Array.from({ length: concurrentCount }, () => confirmAmount(amountCents))
  );
  const sentWithdrawals = isSentTwice
    ? [...withdrawals, ...withdrawals]
    : withdrawals;
  const responses = await Promise.all(
    sentWithdrawals.map(({ sendRequest }) => sendRequest())
  );
  const accepted = withdrawals.filter(({ id }) =>
    responses.some(({ body }) => body.id === id)
  );
  expect(responses.map(({ status }) => status)).toEqual(
    sentWithdrawals.map((withdrawal) =>
      accepted.includes(withdrawal) ? 201 : 422
    )
  );

  expect(accepted.length).toBe(
    Math.min(
      concurrentCount,
      Math.floor(availableCents / amountCents),
      type === 'billPayment' ? Infinity : countRemainingAdvances(model)
    )
  );
  for (const withdrawal of await sortByAcceptance(employee, accepted)) {
    withdrawal.parts = splitWithdrawal(model, type, amountCents);
    model.withdrawals.push(withdrawal);
  }
  const balances = await verifyBalances(simulation, employee);
  expect(balances[type].availableCents).toBe(
    availableCents - accepted.length * amountCents
  );

  if (balancePct === 100)
    simulation.recordState(`${type} takes a whole balance`);
  if (accepted.length < concurrentCount)
    simulation.recordState('concurrent request refused');
}

/** Resends an accepted request, whatever has changed since. */
export async function repeatRequest(simulation, { recencyIndex }, { model }) {
  const withdrawal = model.withdrawals.at(-1 - recencyIndex);
  if (!withdrawal) return;
  const { id, amountCents, feeCents, status } = withdrawal;
  expect(await requireSuccess(withdrawal.sendRequest())).toMatchObject({
    id,
    amountCents,
    feeCents,
  });
  simulation.recordState(`${status} request repeated`);
}

/** Only the server knows which of several concurrent requests came first. */
async function sortByAcceptance({ http }, withdrawals) {
  if (withdrawals.length === 1) return withdrawals;
  const { items } = await requireSuccess(http.get('/activity'));
  return items
    .flatMap((item) => withdrawals.filter(({ id }) => id === item.id))
    .reverse();
}

async function expectRefused({ sendRequest }, expectedCode) {
  const { body } = await sendRequest();
  expect(body).toMatchObject({ code: expectedCode });
}

/** Returns the record of one confirmation, with the function that sends its request. */
async function confirmWithdrawal(
  { today, agreement },
  employee,
  event,
  amountCents
) {
  const { type, initialMode, finalMode, paymentDelayDays } = event;
  const id = randomUUID();
  const feeCents = type === 'billPayment' ? 0 : agreement.feePerAdvanceCents;
  const sendRequest =
    type === 'billPayment'
      ? await prepareBillPayment(employee, { amountCents, dueDate: today }, id)
      : () =>
          employee.requestAdvance(
            { type, amountCents, expectedFeeCents: feeCents },
            id
          );
  return {
    id,
    type,
    amountCents,
    feeCents,
    netCents: amountCents - feeCents,
    date: today,
    status: 'processing',
    entries: [],
    initialMode,
    finalMode,
    settlementDate: shiftDate(today, paymentDelayDays),
    sendRequest,
  };
}

async function prepareBillPayment(employee, billFields, idempotencyKey) {
  const bill = await createBill(employee, {
    boletoLine: generateUniqueLine(LINE_WITHOUT_AMOUNT),
    ...billFields,
  });
  return () => requestBillPayment(employee, bill, {}, idempotencyKey);
}
