import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SMS_CODE_LENGTH } from '@folego/core';
import type { Pool } from 'pg';
import type { Identity } from '../accounts/repository';
import type { ServerContext } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';
import {
  consumeRateLimit,
  refundRateLimit,
  resetRateLimit,
  tryConsumeRateLimit,
} from './rateLimits';

const CODE_LIFETIME_MS = 5 * 60 * 1000;
const MAX_CODE_ATTEMPTS = 5;

/** How long the SMS gateway took to accept this process's latest code. */
let gatewayLatencyMs = 0;

/** Its outcome does not reveal whether an employment holds `identity`. */
export async function requestSmsCode(
  context: ServerContext,
  identity: Identity,
  clientNetwork: string
): Promise<void> {
  const { pool, logger } = context;
  const { phone } = identity;
  await runInTransaction(pool, async (client) => {
    await consumeRateLimit(client, 'smsCodesPerPair', formatPair(identity));
    await consumeRateLimit(client, 'smsCodesPerNetwork', clientNetwork);
  });

  // Requests under other CPFs can neither flood a phone nor use up its owner's codes.
  const isUnmatched = !(await hasEmployment(pool, identity));
  if (isUnmatched) {
    const { isAllowed } = await tryConsumeRateLimit(
      pool,
      'unmatchedSmsPerPhone',
      phone
    );
    if (!isAllowed) return simulateCodeDelivery(context, identity);
  }

  const code = generateCode();
  try {
    await sendCode(context, phone, code);
  } catch (error) {
    logger.error({ error }, 'SMS gateway request failed');
    await refundRateLimit(pool, 'smsCodesPerPair', formatPair(identity));
    await refundRateLimit(pool, 'smsCodesPerNetwork', clientNetwork);
    if (isUnmatched) await refundRateLimit(pool, 'unmatchedSmsPerPhone', phone);
    throw new ApiError(
      'SMS_UNAVAILABLE',
      'The SMS gateway did not accept the message; repeat the request'
    );
  }
  // Stored only after sending: a refunded request must not grant new attempts.
  await storeCode(context, identity, code);
}

/** Uses up the code, or throws after counting a wrong attempt. */
export async function redeemSmsCode(
  pool: Pool,
  identity: Identity,
  code: string,
  now: Date
): Promise<void> {
  const isMatch = await runInTransaction(pool, async (client) => {
    // One statement both counts and compares, so concurrent requests get no extra attempt or use.
    const { rows } = await client.query<{ isMatch: boolean }>(
      `UPDATE sms_codes
       SET remaining_attempts = CASE WHEN code_hash = $3 THEN 0 ELSE remaining_attempts - 1 END
       WHERE cpf = $1 AND phone = $2 AND remaining_attempts > 0 AND expires_at > $4
       RETURNING code_hash = $3 AS "isMatch"`,
      [identity.cpf, identity.phone, hashCode(identity, code), now]
    );
    const attempt = rows[0];
    if (!attempt) {
      throw new ApiError(
        'SMS_CODE_EXPIRED',
        'No code is active for this cpf and phone; request a new one'
      );
    }
    // Over the limit, a right code is refused too.
    await consumeRateLimit(client, 'wrongCodesPerPair', formatPair(identity));
    if (attempt.isMatch)
      await refundRateLimit(client, 'wrongCodesPerPair', formatPair(identity));
    return attempt.isMatch;
  });
  if (!isMatch)
    throw new ApiError('SMS_CODE_INVALID', 'code is not the last one sent');
}

export function resetWrongCodeCount(
  database: Queryable,
  identity: Identity
): Promise<void> {
  return resetRateLimit(database, 'wrongCodesPerPair', formatPair(identity));
}

/** Reads no account, because none exists before the first sign-in. */
async function hasEmployment(
  database: Queryable,
  { cpf, phone }: Identity
): Promise<boolean> {
  const { rows } = await database.query(
    'SELECT FROM employments WHERE cpf = $1 AND phone = $2',
    [cpf, phone]
  );
  return rows.length > 0;
}

async function sendCode(
  { smsGateway }: ServerContext,
  phone: string,
  code: string
): Promise<void> {
  const startTime = performance.now();
  await smsGateway.sendSms({
    phone,
    // Fits in 70 characters, the length of one SMS segment with accents.
    text: `Fôlego: seu código é ${code}. Não passe para ninguém, nem ao suporte.`,
  });
  gatewayLatencyMs = performance.now() - startTime;
}

/** Takes as long as a delivery, and stores a code that no attempt can match. */
async function simulateCodeDelivery(
  context: ServerContext,
  identity: Identity
): Promise<void> {
  await sleep(gatewayLatencyMs);
  await storeCode(context, identity, randomUUID());
}

async function storeCode(
  { pool, clock }: ServerContext,
  identity: Identity,
  code: string
): Promise<void> {
  await pool.query(
    `INSERT INTO sms_codes (cpf, phone, code_hash, remaining_attempts, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (cpf, phone) DO UPDATE SET code_hash = $3, remaining_attempts = $4, expires_at = $5`,
    [
      identity.cpf,
      identity.phone,
      hashCode(identity, code),
      MAX_CODE_ATTEMPTS,
      new Date(clock.getTime().getTime() + CODE_LIFETIME_MS),
    ]
  );
}

function generateCode(): string {
  return String(randomInt(10 ** SMS_CODE_LENGTH)).padStart(
    SMS_CODE_LENGTH,
    '0'
  );
}

function hashCode(identity: Identity, code: string): Buffer {
  return computeSha256(`${formatPair(identity)}:${code}`);
}

function formatPair({ cpf, phone }: Identity): string {
  return `${cpf}:${phone}`;
}
