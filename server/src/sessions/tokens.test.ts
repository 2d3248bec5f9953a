import { createAuthClient } from '../../../test/support/authClient';
import {
  createAccount,
  generateIdentity,
} from '../../../test/support/factories';
import { createHttpClient } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let auth;
let identity;
let tokens;

beforeEach(async () => {
  auth = createAuthClient(server);
  identity = generateIdentity();
  tokens = await auth.signInBySms(identity);
});

test.each([
  ['09:55:50', 200],
  ['09:56:10', 401],
])(
  'an access token of 09:41:00 used at %s gets %i',
  async (time, expectedStatus) => {
    server.clock.setTime(`2027-09-10T${time}-03:00`);

    expect((await auth.requestAccount(tokens)).status).toBe(expectedStatus);
  }
);

test('a refresh keeps the refresh token', async () => {
  const { body: newTokens } = await auth.refreshTokens(tokens);

  expect(newTokens.refreshToken).toBe(tokens.refreshToken);
});

test('a refresh replaces the access token', async () => {
  const { body: newTokens } = await auth.refreshTokens(tokens);

  expect((await auth.requestAccount(newTokens)).status).toBe(200);
  expect((await auth.requestAccount(tokens)).status).toBe(401);
});

test("a delayed refresh leaves its retry's access token valid", async () => {
  server.clock.setTime('2027-09-10T12:00:00-03:00');
  const { body: retryTokens } = await auth.refreshTokens(tokens);
  server.clock.setTime('2027-09-10T12:00:20-03:00');

  await auth.refreshTokens(tokens);

  expect((await auth.requestAccount(retryTokens)).status).toBe(200);
});

test('an expired access token stays invalid after a later refresh', async () => {
  const { body: expiredTokens } = await auth.refreshTokens(tokens);
  server.clock.setTime('2027-09-10T09:57:00-03:00');

  await auth.refreshTokens(tokens);

  expect((await auth.requestAccount(expiredTokens)).status).toBe(401);
});

test.each([
  ['2027-12-31T11:59:00Z', 200],
  ['2027-12-31T12:01:00Z', 401],
])(
  'a refresh token last used at 2027-11-01T12:00Z gets, at %s, %i',
  async (time, expectedStatus) => {
    server.clock.setTime('2027-11-01T12:00:00Z');
    await auth.refreshTokens(tokens);
    server.clock.setTime(time);

    expect((await auth.refreshTokens(tokens)).status).toBe(expectedStatus);
  }
);

test('an access token is refused as a refresh token', async () => {
  const response = await auth.refreshTokens({
    refreshToken: tokens.accessToken,
  });

  expect(response.body.code).toBe('UNAUTHENTICATED');
});

test('a refreshed password session still needs SMS verification', async () => {
  const account = await createAccount(server, identity, 'password');
  const { body } = await auth.refreshTokens(account.tokens);

  const response = await createHttpClient(server.url, body.accessToken).put(
    '/account/credentials',
    { email: 'ana@example.com', password: 'uma senha longa' }
  );

  expect(response.body.code).toBe('SMS_VERIFICATION_REQUIRED');
});

test('signing out revokes both tokens of that session only', async () => {
  const { tokens: otherTokens } = await createAccount(
    server,
    identity,
    'password'
  );

  await auth.signOut(tokens);

  expect((await auth.requestAccount(tokens)).status).toBe(401);
  expect((await auth.refreshTokens(tokens)).status).toBe(401);
  expect((await auth.requestAccount(otherTokens)).status).toBe(200);
});

test('a repeated sign-out gets 204', async () => {
  await auth.signOut(tokens);

  expect((await auth.signOut(tokens)).status).toBe(204);
});
