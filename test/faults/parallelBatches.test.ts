import { setUpProductionEnvironment } from '../access/productionEnvironment';
import {
  buildEmployment,
  createEmployee,
  createEmployer,
} from '../support/factories';
import { waitUntil } from '../support/waitUntil';

const environment = setUpProductionEnvironment();

async function countEmployerLockRequests() {
  const { rowCount } = await environment.pool.query(
    `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
     WHERE locktype = 'advisory' AND classid = 1 AND datname = current_database()`
  );
  return rowCount;
}

describe('during 30 parallel batches of 5,000 rows for one employer', () => {
  const homeStatuses = new Set();
  let maxConnectionCount = 0;
  let batchResponses;

  beforeAll(async () => {
    const server = await environment.startServer();
    const otherEmployee = await createEmployee(server);
    const employer = await createEmployer(server);
    const rows = Array.from({ length: 5000 }, () => buildEmployment());

    const batches = Promise.all(
      Array.from({ length: 30 }, () => employer.putEmployments(rows))
    ).then((responses) => (batchResponses = responses));
    const sampling = waitUntil(async () => {
      homeStatuses.add((await otherEmployee.http.get('/home')).status);
      maxConnectionCount = Math.max(
        maxConnectionCount,
        await countEmployerLockRequests()
      );
      return batchResponses;
    }, 120_000);
    await Promise.all([batches, sampling]);
  });

  test("another employer's Home always answers 200", () => {
    expect([...homeStatuses]).toEqual([200]);
  });

  test('the batches hold one connection at a time', () => {
    expect(maxConnectionCount).toBe(1);
  });

  test('every batch is stored', () => {
    expect(batchResponses.map(({ status }) => status)).toEqual(
      Array(30).fill(200)
    );
  });
});
