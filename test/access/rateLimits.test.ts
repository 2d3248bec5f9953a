// Two production processes share one database. Each request has the X-Forwarded-For header that one
// reverse proxy would send: whatever the client supplied, then the client's own address.
import {
  countConcurrentOutcomes,
  createAuthClient,
  generateCredentials,
  getWrongCode,
} from '../support/authClient';
import { createAccount, generateIdentity } from '../support/factories';
import { createHttpClient, requireSuccess } from '../support/httpClient';
import { setUpProductionEnvironment } from './productionEnvironment';

const environment = setUpProductionEnvironment();
let servers;

beforeEach(async () => {
  await environment.pool.query('TRUNCATE rate_limits');
  const startServer = () =>
    environment.startServer({ TRUSTED_PROXY_COUNT: '1' });
  servers = await Promise.all([startServer(), startServer()]);
});

/** `index` selects the process and, by default, a distinct client address. */
function postThroughProxy(
  index,
  path,
  body,
  clientAddress = `203.0.113.${index}`
) {
  return createHttpClient(servers[index % 2].url)
    .post(path, body)
    .set('X-Forwarded-For', `198.51.100.${index % 256}, ${clientAddress}`);
}

/** Sends the requests in concurrent batches of 50, and throws if any is refused. */
async function sendSuccessfully(requestCount, sendRequest) {
  for (let start = 0; start < requestCount; start += 50) {
    await Promise.all(
      Array.from({ length: 50 }, (_, offset) =>
        requireSuccess(sendRequest(start + offset))
      )
    );
  }
}

describe('SMS codes', () => {
  test('a CPF and phone get 5 an hour, whatever the address or formatting', async () => {
    const { cpf, phone } = generateIdentity();

    const counts = await countConcurrentOutcomes(12, (index) =>
      postThroughProxy(index, '/auth/sms/request', {
        cpf,
        phone: index < 6 ? phone : phone.slice(3),
      })
    );

    expect(counts).toEqual({ 202: 5, RATE_LIMITED: 7 });
    expect(
      environment.gateways.sms.messages.filter(
        (message) => message.phone === phone
      )
    ).toHaveLength(5);
  });

  test('a refusal is a 429 with Retry-After in seconds', async () => {
    const identity = generateIdentity();
    const requestCode = (index) =>
      postThroughProxy(index, '/auth/sms/request', identity);
    await countConcurrentOutcomes(5, requestCode);

    const { status, headers } = await requestCode(5);

    expect(status).toBe(429);
    expect(headers['retry-after']).toMatch(/^(3[45]\d\d|3600)$/);
  });

  test.each([
    [
      'an IPv4 address on any port',
      (index) => `203.0.113.1:${50000 + index}`,
      '203.0.113.2:50000',
    ],
    ['an IPv6 /64', (index) => `2001:db8:0:1::${index}`, '2001:db8:0:2::1'],
  ])(
    '%s has its own 1,000 an hour despite forged headers',
    async (_name, getAddress, neighbourAddress) => {
      const requestCode = (index, address = getAddress(index)) =>
        postThroughProxy(
          index,
          '/auth/sms/request',
          generateIdentity(),
          address
        );

      await sendSuccessfully(1000, requestCode);

      expect((await requestCode(1000)).status).toBe(429);
      expect((await requestCode(1001)).status).toBe(429);
      expect((await requestCode(1002, neighbourAddress)).status).toBe(202);
    }
  );

  test('with no trusted proxy, X-Forwarded-For does not avoid the limit', async () => {
    const http = createHttpClient((await environment.startServer()).url);
    const requestCode = (index) =>
      http
        .post('/auth/sms/request', generateIdentity())
        .set('X-Forwarded-For', `2001:db8:${index}::1`);

    await sendSuccessfully(1000, requestCode);

    expect((await requestCode(1000)).status).toBe(429);
  });

  test('a code allows 5 attempts in all', async () => {
    const identity = generateIdentity();
    const code = getWrongCode(
      await createAuthClient(servers[0]).receiveCode(identity)
    );

    const counts = await countConcurrentOutcomes(20, (index) =>
      postThroughProxy(index, '/auth/sms/verify', { ...identity, code })
    );

    expect(counts).toEqual({ SMS_CODE_INVALID: 5, SMS_CODE_EXPIRED: 15 });
  });
});

describe('passwords', () => {
  test.each([
    ['a known', true],
    ['an unknown', false],
  ])(
    '%s e-mail gets 10 attempts an hour, whatever the address or case',
    async (_name, isKnown) => {
      const credentials = generateCredentials();
      const { http } = await createAccount(servers[0]);
      if (isKnown)
        await requireSuccess(http.put('/account/credentials', credentials));

      const counts = await countConcurrentOutcomes(16, (index) =>
        postThroughProxy(index, '/auth/login', {
          email:
            index < 8 ? credentials.email : credentials.email.toUpperCase(),
          password: 'wrong password',
        })
      );

      expect(counts).toEqual({ INVALID_CREDENTIALS: 10, RATE_LIMITED: 6 });
    }
  );

  test('an address gets 1,000 attempts an hour, whatever the e-mail', async () => {
    const submitPassword = (index) =>
      postThroughProxy(
        index,
        '/auth/login',
        generateCredentials(),
        '203.0.113.1'
      );
    await submitPassword(0);
    // Stands in for 998 more attempts, each of which would compute a hash.
    await environment.pool.query('UPDATE rate_limits SET points = 999');

    expect(await countConcurrentOutcomes(4, submitPassword)).toEqual({
      INVALID_CREDENTIALS: 1,
      RATE_LIMITED: 3,
    });
  });
});

test('a token from one process works on the other', async () => {
  const [firstAuth, secondAuth] = servers.map(createAuthClient);

  const tokens = await firstAuth.signInBySms(generateIdentity());

  expect((await secondAuth.requestAccount(tokens)).status).toBe(200);
});

test('a token revoked on one process is refused by another that had accepted it', async () => {
  const [firstAuth, secondAuth] = servers.map(createAuthClient);
  const tokens = await firstAuth.signInBySms(generateIdentity());
  await requireSuccess(secondAuth.requestAccount(tokens));

  await firstAuth.signOut(tokens);

  expect((await secondAuth.requestAccount(tokens)).status).toBe(401);
});
