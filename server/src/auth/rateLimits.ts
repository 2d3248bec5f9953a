import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';

const HOUR_SECONDS = 60 * 60;
/** A pair is a CPF and a phone. The limits per network are high because a workplace can share one. */
const RATE_LIMITS = {
  smsCodesPerPair: { points: 5, duration: HOUR_SECONDS },
  smsCodesPerNetwork: { points: 1000, duration: HOUR_SECONDS },
  unmatchedSmsPerPhone: { points: 5, duration: HOUR_SECONDS },
  wrongCodesPerPair: { points: 20, duration: 24 * HOUR_SECONDS },
  passwordAttemptsPerEmail: { points: 10, duration: HOUR_SECONDS },
  passwordAttemptsPerNetwork: { points: 1000, duration: HOUR_SECONDS },
  passwordChangesPerAccount: { points: 10, duration: HOUR_SECONDS },
};
type LimitName = keyof typeof RATE_LIMITS;

/**
 * Counts one request by `subject`, and throws RATE_LIMITED if it is over the limit. In a
 * transaction, that error also rolls back the request's counts toward other limits.
 */
export async function consumeRateLimit(
  database: Queryable,
  limitName: LimitName,
  subject: string
): Promise<void> {
  const { isAllowed, retryAfterSeconds } = await tryConsumeRateLimit(
    database,
    limitName,
    subject
  );
  if (isAllowed) return;
  const { points, duration } = RATE_LIMITS[limitName];
  throw new ApiError(
    'RATE_LIMITED',
    `${limitName} is limited to ${points} in ${duration} seconds`,
    { retryAfterSeconds }
  );
}

/** Like `consumeRateLimit`, but returns the decision instead of throwing. */
export async function tryConsumeRateLimit(
  database: Queryable,
  limitName: LimitName,
  subject: string
): Promise<{ isAllowed: boolean; retryAfterSeconds?: number }> {
  try {
    await createLimiter(database, limitName).consume(hashSubject(subject));
    return { isAllowed: true };
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    return {
      isAllowed: false,
      retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
    };
  }
}

export async function refundRateLimit(
  database: Queryable,
  limitName: LimitName,
  subject: string
): Promise<void> {
  await createLimiter(database, limitName).reward(hashSubject(subject));
}

export async function resetRateLimit(
  database: Queryable,
  limitName: LimitName,
  subject: string
): Promise<void> {
  await createLimiter(database, limitName).delete(hashSubject(subject));
}

/**
 * Returns an IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber controls
 * the whole prefix. Every unparsable `clientAddress` counts as one network.
 */
export function getClientNetwork(clientAddress = ''): string {
  const ipAddress = removePort(clientAddress);
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return `${address.toNormalizedString().split(':', 4).join(':')}::/64`;
}

/** Some proxies write "203.0.113.7:51000" or "[2001:db8::1]:51000" in X-Forwarded-For. */
function removePort(clientAddress: string): string {
  return clientAddress
    .replace(/^([\d.]+):\d+$/, '$1')
    .replace(/^\[(.+)\](:\d+)?$/, '$1');
}

/** A limiter keeps its state in PostgreSQL, where `deleteExpiredRows` removes it. */
function createLimiter(
  database: Queryable,
  limitName: LimitName
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[limitName],
    keyPrefix: limitName,
    storeClient: database,
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

function hashSubject(subject: string): string {
  return computeSha256(subject).toString('base64url');
}
