// An entry dated before midnight can commit after it. A reader therefore waits for the appends in
// progress, and an append reads the clock only once it holds the lock, so an ended day never changes.
import type { Pool, PoolClient } from 'pg';
import { LOCK_NAMESPACES } from '../database/lockNamespaces';
import { runInTransaction } from '../database/pool';

export async function lockLedgerForAppend(
  client: PoolClient,
  employerId: number
): Promise<void> {
  await client.query({
    name: 'lock-ledger-for-append',
    text: 'SELECT pg_advisory_xact_lock_shared($1, $2)',
    values: [LOCK_NAMESPACES.ledger, employerId],
  });
}

/** Returns an id up to which all of the employer's entries are committed. */
export function selectLastCommittedEntryId(
  pool: Pool,
  employerId: number
): Promise<number> {
  return runInTransaction(pool, async (client) => {
    await client.query('SELECT pg_advisory_xact_lock($1, $2)', [
      LOCK_NAMESPACES.ledger,
      employerId,
    ]);
    const { rows } = await client.query<{ id: number }>(
      'SELECT coalesce(max(id), 0) AS id FROM ledger_entries'
    );
    return rows[0]!.id;
  });
}
