import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors/apiError';
import { computeSha256 } from '../hashing';

const WINDOW_SECONDS = 60 * 60;
/** The limits per network are high because a whole workplace can share one address. */
const HOURLY_LIMITS = {
  smsCodesPerPhone: 5,
  smsCodesPerNetwork: 1000,
  passwordAttemptsPerEmail: 10,
  passwordAttemptsPerNetwork: 1000,
  passwordChangesPerAccount: 10,
};
type LimitName = keyof typeof HOURLY_LIMITS;

/** Counts one request by `subject`, and throws RATE_LIMITED if it is over the limit. */
export async function consumeRateLimit(
  pool: Pool,
  limitName: LimitName,
  subject: string
): Promise<void> {
  try {
    await createLimiter(pool, limitName).consume(hashSubject(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'RATE_LIMITED',
      `${limitName} is limited to ${HOURLY_LIMITS[limitName]} an hour`,
      { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) }
    );
  }
}

export async function refundRateLimit(
  pool: Pool,
  limitName: LimitName,
  subject: string
): Promise<void> {
  await createLimiter(pool, limitName).reward(hashSubject(subject));
}

/**
 * Returns an IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber controls
 * the whole prefix. Every unparsable `ipAddress` counts as one network.
 */
export function getClientNetwork(ipAddress = ''): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return `${address.toNormalizedString().split(':', 4).join(':')}::/64`;
}

/** A limiter keeps its state in PostgreSQL, where `deleteExpiredRows` removes it. */
function createLimiter(pool: Pool, limitName: LimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limitName,
    points: HOURLY_LIMITS[limitName],
    duration: WINDOW_SECONDS,
  });
}

function hashSubject(subject: string): string {
  return computeSha256(subject).toString('base64url');
}
