import type {
  BillPaymentRequest,
  EmploymentSummary,
  Withdrawal,
} from '@folego/core';
import type { PoolClient } from 'pg';
import type { ServerContext } from '../context';
import { ApiError } from '../errors/apiError';
import { requireSmsSignIn, type Session } from '../sessions/session';
import { assertEligible } from '../withdrawals/eligibility';
import {
  createWithdrawal,
  type Submission,
  type WithdrawalTerms,
} from '../withdrawals/service';
import { assertBoletoUnpaid, getSingleUseKey } from './boletoReuse';
import { requireValidBoleto } from './boletoValidation';
import { assertBillOpen, lockOwnBill } from './guards';
import { attachBoleto } from './paymentOutcome';
import { updateBill } from './repository';

type PayBillRequest = BillPaymentRequest & { billId: string };

export function payBill(
  context: ServerContext,
  session: Session,
  submission: Submission,
  request: PayBillRequest
): Promise<Withdrawal> {
  return createWithdrawal(context, session, {
    ...submission,
    request,
    authorizeWithdrawal: ({ summary }, client) =>
      authorizeBillPayment(
        client,
        session,
        summary,
        request,
        context.clock.getTime()
      ),
  });
}

async function authorizeBillPayment(
  client: PoolClient,
  session: Session,
  summary: EmploymentSummary,
  request: PayBillRequest,
  now: Date
): Promise<WithdrawalTerms> {
  const { billId, employmentId, expectedAmountCents } = request;
  // A boleto can pay anyone, so a password alone must not authorize one.
  requireSmsSignIn(session);

  const bill = await lockOwnBill(client, session, billId);
  assertBillOpen(bill, 'BILL_NOT_PAYABLE');
  const line = request.boletoLine ?? bill.boletoLine;
  const boleto = line === null ? null : requireValidBoleto(line, summary.today);
  const payableBill = attachBoleto(bill, boleto);
  const { amountCents } = payableBill;

  if (boleto) await assertBoletoUnpaid(client, session, boleto, now);
  assertEligible(summary, { type: 'billPayment', employmentId, amountCents });
  if (!boleto) {
    throw new ApiError(
      'BOLETO_REQUIRED',
      `boletoLine is required because bill ${billId} has none`
    );
  }
  if (amountCents !== expectedAmountCents) {
    throw new ApiError(
      'AMOUNT_CHANGED',
      `expectedAmountCents ${expectedAmountCents} differs from the amount due of ${amountCents}`
    );
  }

  await updateBill(client, { ...payableBill, status: 'paying' });
  return {
    type: 'billPayment',
    amountCents,
    feeCents: 0,
    destination: { kind: 'boleto', line: boleto.line, payee: bill.payee },
    billId,
    singleUseBoletoKey: getSingleUseKey(boleto, session.cpf),
  };
}
