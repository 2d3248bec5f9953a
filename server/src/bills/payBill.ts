import type {
  BillPaymentRequest,
  EmploymentSummary,
  Withdrawal,
} from '@folego/core';
import type { PoolClient } from 'pg';
import type { ServerContext } from '../context';
import { isUniqueViolation } from '../database/errors';
import { ApiError } from '../errors/apiError';
import { requireSmsSignIn, type Session } from '../sessions/session';
import { assertEligible } from '../withdrawals/eligibility';
import { createWithdrawal, type WithdrawalTerms } from '../withdrawals/service';
import { requireValidBoleto } from './boletoValidation';
import { isBoletoPaid, updateBill } from './repository';
import { lockOpenBill } from './service';

type PayBillRequest = BillPaymentRequest & { billId: string };

export async function payBill(
  context: ServerContext,
  session: Session,
  idempotencyKey: string,
  request: PayBillRequest
): Promise<Withdrawal> {
  try {
    return await createWithdrawal(context, session, {
      idempotencyKey,
      request,
      authorizeWithdrawal: ({ summary }, client) =>
        authorizeBillPayment(client, session, summary, request),
    });
  } catch (error) {
    // Payments through two employments hold different locks, so only the index orders them.
    if (isUniqueViolation(error) && error.constraint === 'boleto_is_paid_once')
      throw createAlreadyPaidError();
    throw error;
  }
}

async function authorizeBillPayment(
  client: PoolClient,
  session: Session,
  summary: EmploymentSummary,
  request: PayBillRequest
): Promise<WithdrawalTerms> {
  const { billId, employmentId, expectedAmountCents } = request;
  // A boleto can pay anyone, so a password alone must not authorize one.
  requireSmsSignIn(session);

  const bill = await lockOpenBill(client, session, billId, 'BILL_NOT_PAYABLE');
  const line = request.boletoLine ?? bill.boletoLine;
  const boleto = line === null ? null : requireValidBoleto(line, summary.today);
  const amountCents = boleto?.amountCents ?? bill.amountCents;
  // A line with no amount, such as a card bill's, is the same every month.
  const singleUseBoletoKey = boleto?.amountCents
    ? `${session.cpf}:${boleto.line}`
    : undefined;

  if (boleto && singleUseBoletoKey) {
    const keys = {
      accountId: session.accountId,
      line: boleto.line,
      singleUseBoletoKey,
    };
    if (await isBoletoPaid(client, keys)) throw createAlreadyPaidError();
  }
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

  await updateBill(client, {
    ...bill,
    amountCents,
    boletoLine: boleto.line,
    status: 'paying',
  });
  return {
    type: 'billPayment',
    amountCents,
    feeCents: 0,
    destination: { kind: 'boleto', line: boleto.line, payee: bill.payee },
    billId,
    singleUseBoletoKey,
  };
}

function createAlreadyPaidError(): ApiError {
  return new ApiError(
    'BOLETO_ALREADY_PAID',
    "boletoLine is marked as paid, or has a paid or processing payment from the account's CPF"
  );
}
