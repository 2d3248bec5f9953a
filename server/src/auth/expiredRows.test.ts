import { createAuthClient } from '../../../test/support/authClient';
import { generateIdentity } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';
import { startExpiredRowCleanup } from './expiredRows';

const MINUTE_MS = 60 * 1000;
const server = setUpTestServer();

beforeEach(() =>
  server.pool.query('TRUNCATE sms_codes, sessions, ended_sessions, rate_limits')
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
  [4, { codes: 1, limits: 4, sessions: 1, endedSessions: 1 }],
  [6, { codes: 0, limits: 4, sessions: 1, endedSessions: 1 }],
  [61, { codes: 0, limits: 1, sessions: 1, endedSessions: 1 }],
  [61 * 24 * 60, { codes: 0, limits: 0, sessions: 0, endedSessions: 0 }],
])(
  'a cleanup %i minutes after two sign-ins to one account leaves %j',
  async (elapsedMinutes, expectedCounts) => {
    const auth = createAuthClient(server);
    const identity = generateIdentity();
    await auth.signInBySms(identity);
    await auth.signInBySms(identity);

    await runCleanupAfter(elapsedMinutes);

    const { rows } = await server.pool.query(
      `SELECT (SELECT count(*) FROM sms_codes) AS codes,
            (SELECT count(*) FROM rate_limits) AS limits,
            (SELECT count(*) FROM sessions) AS sessions,
            (SELECT count(*) FROM ended_sessions) AS "endedSessions"`
    );
    expect(rows).toEqual([expectedCounts]);
  }
);
