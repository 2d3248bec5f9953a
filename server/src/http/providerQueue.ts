// These queues only share out one process's memory and connections. Correctness across processes is
// the job of the employer's lock in PostgreSQL.
import type { Endpoint } from '@folego/core';
import createLimiter, { type Limit } from 'p-limit';
import type { Pool } from 'pg';

type Task<Result> = () => Promise<Result>;

/** Each kind has its own queues, so that a block or a lookup never waits behind batches. */
function getRequestKind({ method, path, bodyLimit }: Endpoint) {
  if (method === 'get' || !path.includes(':employerId')) return 'read';
  return bodyLimit ? 'bulkWrite' : 'smallWrite';
}

export function createProviderQueue(pool: Pool) {
  const shareSize = Math.max(1, Math.floor(pool.options.max / 3));
  const poolShares = {
    read: createLimiter(shareSize),
    bulkWrite: createLimiter(shareSize),
  };
  const writeLimiterByKey = new Map<string, Limit>();

  return {
    /** Runs one write of each kind per employer at a time. */
    runInEmployerOrder(
      endpoint: Endpoint,
      employerId: unknown,
      task: Task<void>
    ): Promise<void> {
      const kind = getRequestKind(endpoint);
      if (kind === 'read') return task();

      const key = `${kind} ${employerId}`;
      const limiter = writeLimiterByKey.get(key) ?? createLimiter(1);
      writeLimiterByKey.set(key, limiter);
      return limiter(() =>
        task().finally(() => {
          if (limiter.pendingCount === 0) writeLimiterByKey.delete(key);
        })
      );
    },

    /** Limits the reads, and the bulk writes, of all employers to a third of the pool each. */
    runOnPoolShare<Result>(
      endpoint: Endpoint,
      task: Task<Result>
    ): Promise<Result> {
      const kind = getRequestKind(endpoint);
      return kind === 'smallWrite' ? task() : poolShares[kind](task);
    },
  };
}
