import {
  countConcurrentOutcomes,
  createAuthClient,
} from '../../../test/support/authClient';
import { unblockEmployment } from '../../../test/support/employeeWithHistory';
import {
  createEmployee,
  generateIdentity,
} from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const HOUR_MS = 60 * 60 * 1000;

const server = setUpTestServer();
let auth;
let employee;

beforeEach(async () => {
  await server.pool.query('TRUNCATE rate_limits');
  auth = createAuthClient(server);
  employee = await createEmployee(server);
});
afterEach(() => jest.restoreAllMocks());

const generateUnmatchedPair = () => ({
  ...generateIdentity(),
  phone: employee.phone,
});

function requestUnmatchedCodes(requestCount) {
  return countConcurrentOutcomes(requestCount, () =>
    auth.requestCode(generateUnmatchedPair())
  );
}

function countDeliveredSms() {
  return server.smsGateway.messages.filter(
    ({ phone }) => phone === employee.phone
  ).length;
}

/** Stands in for the requests that leave the test's IP address one of its 1,000 codes. */
async function leaveOneNetworkCode() {
  await requireSuccess(auth.requestCode(generateIdentity()));
  await server.pool.query(
    "UPDATE rate_limits SET points = 999 WHERE key LIKE 'smsCodesPerNetwork:%'"
  );
}

describe("requests for an employee's phone under other CPFs", () => {
  test('after 5, the owner signs in', async () => {
    await requestUnmatchedCodes(5);

    const tokens = await auth.signInBySms(employee);

    expect((await auth.requestAccount(tokens)).status).toBe(200);
  });

  test('8 get 202 and send 5 SMS', async () => {
    expect(await requestUnmatchedCodes(8)).toEqual({ 202: 8 });
    expect(countDeliveredSms()).toBe(5);
  });

  test('a pair whose code was not sent gets the 5 attempts of any other', async () => {
    await requestUnmatchedCodes(5);
    const pair = generateUnmatchedPair();
    await auth.requestCode(pair);

    const counts = await countConcurrentOutcomes(6, () =>
      auth.verifyCode(pair, '123456')
    );

    expect(counts).toEqual({ SMS_CODE_INVALID: 5, SMS_CODE_EXPIRED: 1 });
  });

  test('a pair whose codes are not sent gets the 5 requests of any other', async () => {
    await requestUnmatchedCodes(5);
    const pair = generateUnmatchedPair();

    const counts = await countConcurrentOutcomes(6, () =>
      auth.requestCode(pair)
    );

    expect(counts).toEqual({ 202: 5, RATE_LIMITED: 1 });
  });
});

test("a request that the pair's limit refuses does not count against the IP address", async () => {
  await countConcurrentOutcomes(5, () => auth.requestCode(employee));
  await leaveOneNetworkCode();
  await auth.requestCode(employee).expect(429);

  expect((await auth.requestCode(generateIdentity())).status).toBe(202);
});

describe('wrong codes', () => {
  async function submitWrongCodes(attemptCountsByCode) {
    for (const attemptCount of attemptCountsByCode)
      await auth.submitWrongCodes(employee, attemptCount);
  }

  async function getSignInStatus() {
    const code = await auth.receiveCode(employee);
    return (await auth.verifyCode(employee, code)).status;
  }

  test.each([
    [[5, 5, 5, 4], 200],
    [[5, 5, 5, 5], 429],
    // Only 5 attempts at one code are checked.
    [[30], 200],
  ])(
    'after %j, a right code gets %i',
    async (attemptCounts, expectedStatus) => {
      await submitWrongCodes(attemptCounts);

      expect(await getSignInStatus()).toBe(expectedStatus);
    }
  );

  test.each([
    [23, 429],
    [25, 200],
  ])(
    '%i hours after 20, a right code gets %i',
    async (elapsedHours, expectedStatus) => {
      await submitWrongCodes([5, 5, 5, 5]);

      const laterTimestamp = Date.now() + elapsedHours * HOUR_MS;
      jest.spyOn(Date, 'now').mockReturnValue(laterTimestamp);

      expect(await getSignInStatus()).toBe(expectedStatus);
    }
  );

  test('unblocking the employment resets the count', async () => {
    await submitWrongCodes([5, 5, 5, 5]);

    await requireSuccess(unblockEmployment(employee));

    expect(await getSignInStatus()).toBe(200);
  });
});

describe('an SMS gateway failure', () => {
  function failSmsGateway() {
    const error = Object.assign(new Error('refused'), { code: 'ECONNREFUSED' });
    jest.spyOn(server.logger, 'error').mockImplementation(() => {});
    return jest.spyOn(server.smsGateway, 'sendSms').mockRejectedValue(error);
  }

  test('is a 503 that names the gateway', async () => {
    failSmsGateway();

    const response = await auth.requestCode(employee);

    expect(response.status).toBe(503);
    expect(response.body).toEqual({
      code: 'SMS_UNAVAILABLE',
      message: 'The SMS gateway did not accept the message; repeat the request',
    });
  });

  test.each([
    ['an employee', () => employee],
    ['an unmatched pair', generateUnmatchedPair],
  ])('does not count toward the limit of %s', async (_name, getPair) => {
    const pair = getPair();
    const failure = failSmsGateway();
    await countConcurrentOutcomes(5, () => auth.requestCode(pair));
    failure.mockRestore();

    await auth.requestCode(pair);

    expect(countDeliveredSms()).toBe(1);
  });

  test('for 200 colleagues does not count against their IP address', async () => {
    await leaveOneNetworkCode();
    const failure = failSmsGateway();
    await countConcurrentOutcomes(200, () =>
      auth.requestCode(generateIdentity())
    );
    failure.mockRestore();

    expect((await auth.requestCode(employee)).status).toBe(202);
  });

  test('leaves the previous code valid', async () => {
    const code = await auth.receiveCode(employee);
    failSmsGateway();
    await auth.requestCode(employee);

    expect((await auth.verifyCode(employee, code)).status).toBe(200);
  });

  test('grants no attempt', async () => {
    failSmsGateway();
    await auth.requestCode(employee);

    expect((await auth.verifyCode(employee, '123456')).body.code).toBe(
      'SMS_CODE_EXPIRED'
    );
  });
});
