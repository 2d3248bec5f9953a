import { waitUntil } from '../support/waitUntil';
import { SERVER_INDEXES } from './cluster';
import { createFaultInjector } from './faultInjector';
import { onboardEmployees, planAdvances, submitAdvance } from './workload';

const BATCH_COUNT = 24;
const BATCH_SIZE = 100;
const CLIENT_COUNT = 16;
/** One client request in this many is repeated although it was answered, as after a lost response. */
const LOST_RESPONSE_INTERVAL = 7;
const SETTLEMENT_TIMEOUT_MS = 90_000;

/** During a batch that is not listed, the database connections are terminated instead. */
const KILL_BY_BATCH_INDEX = {
  3: { outcome: 'paid' },
  7: { outcome: 'pending' },
  11: { outcome: 'rejected' },
  15: { outcome: 'paid', killsBothServers: true },
  19: { outcome: 'pending', killsBothServers: true },
  23: { outcome: 'paid' },
};

/** Sends every advance under faults, then waits for the payment queue to empty. */
export async function runFaultScenario(cluster) {
  const { pool, servers } = cluster;
  await Promise.all(SERVER_INDEXES.map(cluster.startServer));
  const advances = planAdvances(BATCH_COUNT * BATCH_SIZE);
  const clock = { getTime: () => new Date() };
  const employees = await onboardEmployees(
    { url: servers[0].url, pool, clock },
    advances
  );
  const injector = createFaultInjector(cluster, advances);

  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex += 1) {
    const batch = advances.slice(
      batchIndex * BATCH_SIZE,
      (batchIndex + 1) * BATCH_SIZE
    );
    const kill = KILL_BY_BATCH_INDEX[batchIndex];
    await Promise.all([
      submitBatch(servers, employees, batch),
      kill
        ? injector.killDuringPayout(kill)
        : injector.terminateConnectionsAfter(batch[BATCH_SIZE / 4]),
    ]);
  }
  await waitForEmptyQueue(pool);
  return { advances, employees, faultLog: injector.log };
}

async function submitBatch(servers, employees, batch) {
  const sharedIterator = batch.values();
  async function runClient() {
    for (const advance of sharedIterator) {
      const employee = employees[advance.employeeIndex];
      await submitAdvance(servers, employee, advance);
      if (advance.index % LOST_RESPONSE_INTERVAL === 0)
        await submitAdvance(servers, employee, advance);
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
}

/** Also returns at the deadline, so that the tests can name the unsettled payouts. */
function waitForEmptyQueue(pool) {
  const deadline = Date.now() + SETTLEMENT_TIMEOUT_MS;
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      'SELECT FROM withdrawals WHERE settled_at IS NULL LIMIT 1'
    );
    return rowCount === 0 || Date.now() > deadline;
  }, 2 * SETTLEMENT_TIMEOUT_MS);
}
