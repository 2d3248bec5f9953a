import type { PoolClient } from 'pg';
import type { Clock, ServerContext } from '../context';
import { runInTransaction, type Queryable } from '../database/pool';
import { ApiError } from '../errors/apiError';
import { lockEmployer } from './locks';

export interface EmployerScope {
  client: Queryable;
  employerId: number;
}

/** A transaction in which nothing else can withdraw from or write to the employer. */
export interface EmployerTransaction extends EmployerScope {
  client: PoolClient;
  clock: Clock;
  firstPayrollMonth: string;
  maxMonthlyPayCents: number;
  now: Date;
  /** In the employer's time zone. */
  today: string;
}

/** For reads, which take no lock. */
export async function loadEmployerScope(
  client: Queryable,
  externalId: string
): Promise<EmployerScope> {
  return { client, employerId: await requireEmployerId(client, externalId) };
}

export async function requireEmployerId(
  database: Queryable,
  externalId: string
): Promise<number> {
  const { rows } = await database.query<{ id: number }>(
    'SELECT id FROM employers WHERE external_id = $1',
    [externalId]
  );
  if (rows[0]) return rows[0].id;
  throw new ApiError(
    'NOT_FOUND',
    `Employer "${externalId}" is unknown; send its agreement first`
  );
}

export function runEmployerTransaction<Result>(
  { pool, clock }: ServerContext,
  externalId: string,
  callback: (transaction: EmployerTransaction) => Promise<Result>
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    const employerId = await requireEmployerId(client, externalId);
    await lockEmployer(client, employerId);
    const now = clock.getTime();
    const { rows } = await client.query<{
      firstPayrollMonth: string;
      maxMonthlyPayCents: number;
      today: string;
    }>(
      `SELECT first_payroll_month AS "firstPayrollMonth", max_monthly_pay_cents AS "maxMonthlyPayCents",
              timezone(time_zone, $2::timestamptz)::date AS today
       FROM employers WHERE id = $1`,
      [employerId, now]
    );
    return callback({ client, clock, employerId, now, ...rows[0]! });
  });
}
