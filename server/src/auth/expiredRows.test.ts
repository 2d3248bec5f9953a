import { createAuthClient } from '../../../test/support/authClient';
import { generateIdentity } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';
import { startExpiredRowCleanup } from './expiredRows';

const MINUTE_MS = 60 * 1000;
const server = setUpTestServer();

beforeEach(() =>
  server.pool.query('TRUNCATE sms_codes, sessions, rate_limits')
);
afterEach(() => jest.restoreAllMocks());

/** Runs the cleanup's interval callback once. The test server's clock follows `Date.now`. */
async function runCleanupAfter(elapsedMinutes) {
  const cleanupTime = Date.now() + elapsedMinutes * MINUTE_MS;
  jest.spyOn(Date, 'now').mockReturnValue(cleanupTime);
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementationOnce((callback) => callback());
  await startExpiredRowCleanup(server).stop();
}

test.each([
  [4, { codes: 1, limits: 2, sessions: 1 }],
  [6, { codes: 0, limits: 2, sessions: 1 }],
  [61, { codes: 0, limits: 0, sessions: 1 }],
  [61 * 24 * 60, { codes: 0, limits: 0, sessions: 0 }],
])(
  'a cleanup %i minutes after a sign-in leaves %j',
  async (elapsedMinutes, expectedCounts) => {
    await createAuthClient(server).signInBySms(generateIdentity());

    await runCleanupAfter(elapsedMinutes);

    const { rows } = await server.pool.query(
      `SELECT (SELECT count(*) FROM sms_codes) AS codes,
            (SELECT count(*) FROM rate_limits) AS limits,
            (SELECT count(*) FROM sessions) AS sessions`
    );
    expect(rows).toEqual([expectedCounts]);
  }
);
