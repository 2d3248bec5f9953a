import type { Request } from 'express';
import createLimiter, { type Limit } from 'p-limit';
import type { Pool } from 'pg';

type Task = () => Promise<void>;

/**
 * Returns a function that runs a provider request's `task` in its turn: one write per employer at a
 * time, and on at most half of the pool in all. Until then the request holds no connection, and its
 * body stays unread. Correctness across processes is the job of the employer's lock in PostgreSQL.
 */
export function createProviderQueue(pool: Pool) {
  const runOnPoolShare = createLimiter(Math.ceil(pool.options.max / 2));
  const writeLimiterByEmployerId = new Map<string, Limit>();

  async function runWrite(employerId: string, task: Task): Promise<void> {
    const limiter =
      writeLimiterByEmployerId.get(employerId) ?? createLimiter(1);
    writeLimiterByEmployerId.set(employerId, limiter);
    await limiter(() =>
      runOnPoolShare(task).finally(() => {
        if (limiter.pendingCount === 0)
          writeLimiterByEmployerId.delete(employerId);
      })
    );
  }

  return ({ method, params }: Request, task: Task): Promise<void> =>
    method !== 'GET' && typeof params.employerId === 'string'
      ? runWrite(params.employerId, task)
      : runOnPoolShare(task);
}
