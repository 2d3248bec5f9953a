import { isReusableBoleto, type Boleto } from '@folego/core';
import type { PoolClient } from 'pg';
import { ApiError } from '../errors/apiError';
import type { Session } from '../sessions/session';
import { lockKey } from './repository';

/** Long enough to catch a repeated payment, and shorter than a billing cycle. */
const REUSE_INTERVAL_MS = 7 * 24 * 60 * 60_000;

/** Returns the key that `boleto_is_paid_once` holds unique, or undefined for a reusable line. */
export function getSingleUseKey(
  boleto: Boleto,
  cpf: string
): string | undefined {
  if (isReusableBoleto(boleto)) return undefined;
  return boleto.amountCents === null ? `${cpf}:${boleto.line}` : boleto.line;
}

/** Locks the line until commit, then throws if it has a payment or the account's mark. */
export async function assertBoletoUnpaid(
  client: PoolClient,
  session: Session,
  boleto: Boleto,
  now: Date
): Promise<void> {
  // Several people can each pay part of a line with no amount, so only this CPF's payments count.
  const payerCpf = boleto.amountCents === null ? session.cpf : null;
  const paidAfter = isReusableBoleto(boleto)
    ? new Date(now.getTime() - REUSE_INTERVAL_MS)
    : '-infinity';

  // Payments through two employments share no other lock.
  await lockKey(client, `boleto:${boleto.line}`);
  const { rowCount } = await client.query(
    `SELECT FROM withdrawals withdrawal
     JOIN employments employment ON employment.id = withdrawal.employment_id
     WHERE type = 'billPayment' AND destination ->> 'line' = $1 AND withdrawal.status <> 'failed'
       AND (settled_at IS NULL OR settled_at > $2) AND ($3::text IS NULL OR employment.cpf = $3)
     UNION ALL
     SELECT FROM bills
     WHERE is_marked_paid AND boleto_line = $1 AND paid_at > $2 AND account_id = $4`,
    [boleto.line, paidAfter, payerCpf, session.accountId]
  );
  if (rowCount === 0) return;
  throw new ApiError(
    'BOLETO_ALREADY_PAID',
    'boletoLine has a paid or processing payment, or the account marked it as paid'
  );
}
