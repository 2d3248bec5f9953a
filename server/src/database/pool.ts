import {
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type QueryResultRow,
} from 'pg';
import type { Logger } from 'pino';
import { isConnectionFailure } from './errors';

export const DEFAULT_POOL_SIZE = 10;
export const LOCK_TIMEOUT_MS = 10_000;
/** Several times the longest statement of a run with 100,000 deductions. */
const STATEMENT_TIMEOUT_MS = 30_000;
/** PostgreSQL would have reported its own timeout by now, so the connection is dead. */
const RESPONSE_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 2_000;
/** With the wait for a connection, still under Prometheus' default scrape timeout of 10 s. */
const MONITORING_TIMEOUT_MS = 3_000;

/** The pool, or the client of an open transaction. */
export type Queryable = Pick<PoolClient, 'query'>;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  poolSize = DEFAULT_POOL_SIZE
): Pool {
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.INT8, Number);
  typeOverrides.setTypeParser(types.builtins.DATE, String);

  const pool = new Pool({
    connectionString: databaseUrl,
    types: typeOverrides,
    max: poolSize,
    // One large employer inflates the cost estimates, and compiling takes longer than the queries.
    options: '-c jit=off',
    // These bound how long after its arrival a request can still move money.
    connectionTimeoutMillis: 5_000,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: 30_000,
    // A failover can leave a connection open with nothing at its other end.
    query_timeout: RESPONSE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5_000,
  });
  // Without both listeners, a dropped connection would terminate the process.
  const logConnectionError = (error: Error) =>
    logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** For a health check or a metrics scrape, whose caller does not wait for the pool's own timeout. */
export function runMonitoringQuery<Row extends QueryResultRow>(
  pool: Pool,
  text: string,
  values?: unknown[]
) {
  const query = { text, values, query_timeout: MONITORING_TIMEOUT_MS };
  return pool.query<Row>(query);
}

export async function runInTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error destroys the connection, which also ends the transaction.
    if (isConnectionFailure(error as Error)) client.release(error as Error);
    else
      await client
        .query('ROLLBACK')
        .then(() => client.release(), client.release);
    throw error;
  }
}
