import { randomBytes } from 'node:crypto';
import { argon2id, hash } from 'argon2';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import type { Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';

/**
 * In the notation of a stored hash: memory in KiB, passes and lanes. This is OWASP's minimum.
 * After it rises, each stored hash is replaced at its next sign-in.
 */
const CURRENT_COST = 'm=19456,t=2,p=1';
const SALT_BYTES = 16;
/** Half of libuv's threads. A new database connection needs one for DNS and authentication. */
const MAX_RUNNING_TASKS = 2;
const MAX_WAITING_TASKS = 500;

export interface Credentials {
  email: string;
  password: string;
}

export interface HashedCredentials {
  email: string;
  salt: Buffer;
  currentHash: string;
  /** `currentHash`, and the hash at each other cost that is stored for `email`. */
  hashes: string[];
}

const hashingQueue = pLimit(MAX_RUNNING_TASKS);

/** Runs `task` in its turn, so that a burst of password requests cannot exhaust the pool or the CPU. */
export function runInHashingQueue<Result>(
  task: () => Promise<Result>
): Promise<Result> {
  if (hashingQueue.pendingCount >= MAX_WAITING_TASKS) {
    throw new ApiError(
      'SERVICE_UNAVAILABLE',
      `${MAX_WAITING_TASKS} password requests are waiting; repeat the request`
    );
  }
  return hashingQueue(task);
}

/** Accounts with one `email` share a salt, so a sign-in computes a hash per cost, not per account. */
export async function selectHashParameters(
  database: Queryable,
  email: string
): Promise<{ salt: Buffer | undefined; costs: string[] }> {
  const { rows } = await database.query<{ salt: Buffer; cost: string }>(
    `SELECT DISTINCT password_salt AS salt, split_part(password_hash, '$', 4) AS cost
     FROM accounts WHERE email = $1`,
    [email]
  );
  return { salt: rows[0]?.salt, costs: rows.map(({ cost }) => cost) };
}

/** An unknown `email` gets a new salt, so it takes as long as a known one. */
export async function hashCredentials(
  pool: Pool,
  { email, password }: Credentials
): Promise<HashedCredentials> {
  const { salt = randomBytes(SALT_BYTES), costs } = await selectHashParameters(
    pool,
    email
  );
  const hashes = await Promise.all(
    [...new Set([CURRENT_COST, ...costs])].map((cost) =>
      hashPassword(password, salt, cost)
    )
  );
  return { email, salt, currentHash: hashes[0]!, hashes };
}

function hashPassword(
  password: string,
  salt: Buffer,
  cost: string
): Promise<string> {
  const [memoryCost, timeCost, parallelism] = cost.match(/\d+/g)!.map(Number);
  // Keyboards encode an accented letter as either one or two code points.
  return hash(password.normalize('NFKC'), {
    type: argon2id,
    memoryCost,
    timeCost,
    parallelism,
    salt,
  });
}
