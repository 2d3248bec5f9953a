import {
  createAuthClient,
  generateCredentials,
  getWrongCode,
} from '../support/authClient';
import {
  buildEmployment,
  createAccount,
  createEmployer,
  generateIdentity,
} from '../support/factories';
import { createHttpClient, requireSuccess } from '../support/httpClient';
import { waitUntil } from '../support/waitUntil';
import { setUpProductionEnvironment } from './productionEnvironment';

const environment = setUpProductionEnvironment();
let server;
let auth;
let identity;

beforeEach(async () => {
  environment.gateways.sms.responseStatus = 202;
  server = await environment.startServer();
  auth = createAuthClient(server);
  identity = generateIdentity();
});

/** Stops the server, and lists which of `secrets`, the identity and the API keys it logged. */
async function findLoggedSecrets(...secrets) {
  await server.sendSignal('SIGTERM');
  // These fields could contain any 6 digits by chance.
  const output = server.output.replace(
    /"(time|pid|hostname|requestId)":[^,]+/g,
    ''
  );
  const { settings } = environment;
  return [
    ...secrets,
    identity.cpf,
    identity.phone.slice(-9),
    settings.PROVIDER_API_KEY,
    settings.SMS_GATEWAY_API_KEY,
  ].filter((secret) => output.includes(secret));
}

function waitForLogLine(fields) {
  return waitUntil(() =>
    server.output
      .split('\n')
      .slice(0, -1)
      .map((line) => JSON.parse(line))
      .find((line) => expect.objectContaining(fields).asymmetricMatch(line))
  );
}

/** Makes each write to `tableName` fail with an error that quotes the row, during `sendRequest`. */
async function sendWithFailingWrites(tableName, sendRequest) {
  await environment.pool.query(`
    CREATE FUNCTION reject_row() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN RAISE EXCEPTION 'Rejected %', NEW USING DETAIL = NEW::text, HINT = NEW::text; END $$;
    CREATE TRIGGER reject_row BEFORE INSERT OR UPDATE ON ${tableName}
      FOR EACH ROW EXECUTE FUNCTION reject_row()`);
  const response = await sendRequest();
  await environment.pool.query('DROP FUNCTION reject_row CASCADE');
  return response;
}

test('a request is logged by route pattern, under the id in its X-Request-Id', async () => {
  const { headers } = await createHttpClient(server.url).get('/advances/1?a=2');

  expect(await waitForLogLine({ msg: 'request completed' })).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: expect.any(Number),
    hostname: expect.any(String),
    requestId: headers['x-request-id'],
    method: 'GET',
    route: '/advances/:id',
    status: 401,
    durationMs: expect.any(Number),
    msg: 'request completed',
  });
});

test('a UUID in the X-Request-Id of a request becomes its id', async () => {
  const { headers } = await createHttpClient(server.url)
    .get('/health')
    .set('X-Request-Id', '0b0e6f0e-3c1b-4f5a-9d55-0d6f8f1c2a10');

  expect(headers['x-request-id']).toBe('0b0e6f0e-3c1b-4f5a-9d55-0d6f8f1c2a10');
});

test("a failure is logged with its request's id", async () => {
  const { headers } = await sendWithFailingWrites('sms_codes', () =>
    auth.requestCode(identity)
  );

  expect(await waitForLogLine({ msg: 'Request failed' })).toMatchObject({
    requestId: headers['x-request-id'],
    error: { code: 'P0001' },
  });
});

test('accepted, refused and malformed requests log no secret', async () => {
  const credentials = generateCredentials();
  const code = await auth.receiveCode(identity);
  await auth.verifyCode(identity, getWrongCode(code));
  const tokens = await requireSuccess(auth.verifyCode(identity, code));
  const http = createHttpClient(server.url, tokens.accessToken);
  await requireSuccess(http.put('/account/credentials', credentials));
  await auth.submitPassword({ ...credentials, email: 'unknown@example.com' });
  await http
    .post('/employment/match')
    .type('json')
    .send(`{"cpf":x${identity.cpf}}`);
  await http.get(`/advances/${identity.cpf}?phone=${identity.phone}`);
  await http.get(`/${identity.cpf}`).set('X-Request-Id', identity.cpf);
  const { accessToken } = await requireSuccess(auth.refreshTokens(tokens));
  await auth.signOut(tokens);
  await auth.requestAccount(tokens);

  expect(
    await findLoggedSecrets(
      code,
      accessToken,
      ...Object.values(tokens),
      ...Object.values(credentials)
    )
  ).toEqual([]);
});

test('database errors that quote a row are logged without it', async () => {
  const credentials = generateCredentials();
  const employer = await createEmployer(server);
  const { http, tokens } = await createAccount(server, identity);
  const code = await auth.receiveCode(identity);

  const responses = [
    await sendWithFailingWrites('sms_codes', () =>
      auth.verifyCode(identity, code)
    ),
    await sendWithFailingWrites('accounts', () =>
      http.put('/account/credentials', credentials)
    ),
    await sendWithFailingWrites('employments', () =>
      employer.putEmployments([buildEmployment(identity)])
    ),
  ];

  expect(responses.map(({ body }) => body)).toEqual(
    Array(3).fill({
      code: 'INTERNAL_ERROR',
      message: 'The request failed unexpectedly',
    })
  );
  expect(
    await findLoggedSecrets(
      code,
      tokens.accessToken,
      credentials.email,
      '$argon2id$'
    )
  ).toEqual([]);
  expect(server.output.match(/"Request failed"/g)).toHaveLength(3);
});

test('a refused sign-in SMS is logged with the status and without the message', async () => {
  environment.gateways.sms.responseStatus = 500;

  const { status, body } = await auth.requestCode(identity);

  expect([status, body.code]).toEqual([503, 'SMS_UNAVAILABLE']);
  expect(await findLoggedSecrets('seu código')).toEqual([]);
  expect(server.output).toContain('"gatewayStatus":500');
});

test('a failed background job is logged without its payload', async () => {
  environment.gateways.sms.responseStatus = 500;

  await environment.pool.query(
    `INSERT INTO sms_outbox (phone, text) VALUES ($1, 'R$ 195,00')`,
    [identity.phone]
  );
  await waitUntil(() => server.output.includes('Job failed'));

  expect(await findLoggedSecrets('R$ 195,00')).toEqual([]);
});
