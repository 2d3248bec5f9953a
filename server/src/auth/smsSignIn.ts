import { randomInt } from 'node:crypto';
import { SMS_CODE_LENGTH, type Tokens } from '@folego/core';
import { upsertAccount, type Identity } from '../accounts/repository';
import type { ServerContext } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import { createSession } from '../sessions/tokens';
import { consumeRateLimit, refundRateLimit } from './rateLimits';

const CODE_LIFETIME_MS = 5 * 60 * 1000;
const MAX_CODE_ATTEMPTS = 5;

/** Reads neither accounts nor employments, so its outcome cannot reveal whether a CPF is known. */
export async function sendSmsCode(
  { pool, clock, logger, smsGateway }: ServerContext,
  identity: Identity,
  clientNetwork: string
): Promise<void> {
  const { cpf, phone } = identity;
  await consumeRateLimit(pool, 'smsCodesPerNetwork', clientNetwork);
  await consumeRateLimit(pool, 'smsCodesPerPhone', phone);

  const code = generateCode();
  try {
    await smsGateway.sendSms({ phone, text: composeCodeSms(code) });
  } catch (error) {
    logger.error({ error }, 'SMS gateway request failed');
    await refundRateLimit(pool, 'smsCodesPerPhone', phone);
    throw new ApiError(
      'SMS_UNAVAILABLE',
      'The SMS gateway did not accept the message; repeat the request'
    );
  }

  // Stored only after sending: a refunded request must not grant new attempts.
  await pool.query(
    `INSERT INTO sms_codes (cpf, phone, code_hash, remaining_attempts, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (cpf, phone) DO UPDATE SET code_hash = $3, remaining_attempts = $4, expires_at = $5`,
    [
      cpf,
      phone,
      hashCode(identity, code),
      MAX_CODE_ATTEMPTS,
      new Date(clock.getTime().getTime() + CODE_LIFETIME_MS),
    ]
  );
}

/** Creates the account on its first sign-in. */
export async function signInWithSmsCode(
  { pool, clock }: ServerContext,
  identity: Identity,
  code: string
): Promise<Tokens> {
  const now = clock.getTime();
  await redeemCode(pool, identity, code, now);
  return runInTransaction(pool, async (client) => {
    const accountId = await upsertAccount(client, identity, now);
    return createSession(client, { accountId, signInMethod: 'sms' }, now);
  });
}

/** One statement both counts and compares, so concurrent requests get no extra attempt or use. */
async function redeemCode(
  database: Queryable,
  identity: Identity,
  code: string,
  now: Date
): Promise<void> {
  const { rows } = await database.query<{ isMatch: boolean }>(
    `UPDATE sms_codes
     SET remaining_attempts = CASE WHEN code_hash = $3 THEN 0 ELSE remaining_attempts - 1 END
     WHERE cpf = $1 AND phone = $2 AND remaining_attempts > 0 AND expires_at > $4
     RETURNING code_hash = $3 AS "isMatch"`,
    [identity.cpf, identity.phone, hashCode(identity, code), now]
  );
  if (!rows[0]) {
    throw new ApiError(
      'SMS_CODE_EXPIRED',
      'No code is active for this cpf and phone; request a new one'
    );
  }
  if (!rows[0].isMatch)
    throw new ApiError('SMS_CODE_INVALID', 'code is not the last one sent');
}

function generateCode(): string {
  return String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(
    SMS_CODE_LENGTH,
    '0'
  );
}

function hashCode({ cpf, phone }: Identity, code: string): Buffer {
  return computeSha256(`${cpf}:${phone}:${code}`);
}

/** Fits in 70 characters, the length of one SMS segment with accents. */
function composeCodeSms(code: string): string {
  return `Fôlego: seu código é ${code}. Não passe para ninguém, nem ao suporte.`;
}
