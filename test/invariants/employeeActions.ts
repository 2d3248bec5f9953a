import { randomUUID } from 'node:crypto';
import { getMonth, shiftDate } from '@folego/core';
import { requireSuccess } from '../support/httpClient';
import { countAdvances, findProhibition } from './invariants';
import { verifyBalances } from './statements';

const MIN_ADVANCE_CENTS = 2000;
/** Encodes no amount and no due date, so it can pay any bill any number of times. */
const REUSABLE_BOLETO_LINE = '23791730125064464585067278756795700000000000000';

/** Sends `concurrentCount` equal requests at once, so the result is the same whichever wins. */
export async function requestWithdrawals(simulation, event, employee) {
  const { type, balancePct, concurrentCount, isSentTwice } = event;
  const { ledger } = employee;
  const availableCents =
    (await verifyBalances(simulation, employee))[type] ?? 0;
  const prohibition = findProhibition(simulation, ledger, type);
  const amountCents = Math.max(
    MIN_ADVANCE_CENTS,
    Math.floor((availableCents * balancePct) / 100)
  );
  const confirmAmount = (cents) =>
    confirmWithdrawal(simulation, employee, event, cents);

  if (prohibition || amountCents > availableCents) {
    const code = prohibition ?? 'INSUFFICIENT_BALANCE';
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

  const remainingAdvanceCount =
    simulation.agreement.monthlyAdvanceLimit -
    countAdvances(ledger, getMonth(simulation.today));
  expect(accepted.length).toBe(
    Math.min(
      concurrentCount,
      Math.floor(availableCents / amountCents),
      type === 'billPayment' ? Infinity : remainingAdvanceCount
    )
  );
  ledger.withdrawals.push(...accepted);
  expect((await verifyBalances(simulation, employee))[type]).toBe(
    availableCents - accepted.length * amountCents
  );

  if (balancePct === 100)
    simulation.recordState(`${type} takes a whole balance`);
  if (accepted.length < concurrentCount)
    simulation.recordState('concurrent request refused');
}

/** Resends an accepted request, whatever has changed since. */
export async function repeatRequest(simulation, { recencyIndex }, { ledger }) {
  const withdrawal = ledger.withdrawals.at(-1 - recencyIndex);
  if (!withdrawal) return;
  const { id, amountCents, feeCents, status } = withdrawal;
  expect(await requireSuccess(withdrawal.sendRequest())).toMatchObject({
    id,
    amountCents,
    feeCents,
  });
  simulation.recordState(`${status} request repeated`);
}

async function expectRefused({ sendRequest }, expectedCode) {
  const { body } = await sendRequest();
  expect(body).toMatchObject({ code: expectedCode });
}

/** Returns the ledger entry for one confirmation, with the function that sends its request. */
async function confirmWithdrawal(
  { today, agreement },
  employee,
  event,
  amountCents
) {
  const { type, paymentMode, paymentDelayDays } = event;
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
    date: today,
    source: employee.ledger.getSource(type),
    status: 'processing',
    paymentMode,
    settlementDate: shiftDate(today, paymentDelayDays),
    sendRequest,
  };
}

async function prepareBillPayment(
  { http, employmentId },
  billFields,
  idempotencyKey
) {
  const bill = await requireSuccess(
    http.post('/bills', {
      id: randomUUID(),
      payee: 'Cartão Exemplo',
      category: 'other',
      boletoLine: REUSABLE_BOLETO_LINE,
      recurrence: 'none',
      remindDaysBefore: 3,
      ...billFields,
    })
  );
  const body = { employmentId, expectedAmountCents: bill.amountCents };
  return () =>
    http
      .post(`/bills/${bill.id}/pay`, body)
      .set('Idempotency-Key', idempotencyKey);
}
