import argon2 from 'argon2';
import {
  countConcurrentOutcomes,
  createAuthClient,
  generateCredentials,
} from '../../../test/support/authClient';
import { createAccount } from '../../../test/support/factories';
import {
  createHttpClient,
  requireSuccess,
} from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let auth;
let account;
let credentials;

const putCredentials = ({ http }, body) =>
  http.put('/account/credentials', body);

async function getSignedInCpf(body) {
  return (await auth.openAccount(body)).cpf;
}

beforeEach(async () => {
  await server.pool.query('TRUNCATE rate_limits');
  auth = createAuthClient(server);
  account = await createAccount(server);
  credentials = generateCredentials();
  await requireSuccess(putCredentials(account, credentials));
});
afterEach(() => jest.restoreAllMocks());

describe('signing in', () => {
  test('case and spaces around the e-mail make no difference', async () => {
    const email = ` ${credentials.email.toUpperCase()} `;

    expect(await getSignedInCpf({ ...credentials, email })).toBe(account.cpf);
  });

  test('composed and decomposed accents are the same password', async () => {
    const { email } = credentials;
    await putCredentials(account, { email, password: 'pão de açúcar' });

    const password = 'pão de açúcar'.normalize('NFD');
    expect(await getSignedInCpf({ email, password })).toBe(account.cpf);
  });

  test.each([
    ['a wrong password', { password: 'wrong password' }],
    ['an unknown e-mail', { email: 'unknown@example.com' }],
  ])('%s costs one hash and gets the same 401', async (_name, overrides) => {
    const hashSpy = jest.spyOn(argon2, 'hash');

    const response = await auth.submitPassword({
      ...credentials,
      ...overrides,
    });

    expect(hashSpy).toHaveBeenCalledTimes(1);
    expect(response.status).toBe(401);
    expect(response.body).toEqual({
      code: 'INVALID_CREDENTIALS',
      message: 'email or password is wrong',
    });
  });

  test('a success does not reset the count of attempts', async () => {
    await countConcurrentOutcomes(9, () =>
      auth.submitPassword({ ...credentials, password: 'wrong' })
    );
    await requireSuccess(auth.submitPassword(credentials));

    expect((await auth.submitPassword(credentials)).status).toBe(429);
  });

  test("an attempt that the e-mail's limit refuses does not count against the IP address", async () => {
    await countConcurrentOutcomes(10, () => auth.submitPassword(credentials));
    await server.pool.query(
      "UPDATE rate_limits SET points = 999 WHERE key LIKE 'passwordAttemptsPerNetwork:%'"
    );
    await auth.submitPassword(credentials).expect(429);

    expect((await auth.submitPassword(generateCredentials())).status).toBe(401);
  });
});

describe('setting credentials', () => {
  test('a password session gets 403', async () => {
    const { body: tokens } = await auth.submitPassword(credentials);
    const http = createHttpClient(server.url, tokens.accessToken);

    const response = await putCredentials({ http }, generateCredentials());

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('SMS_VERIFICATION_REQUIRED');
  });

  test('a new password invalidates the old one', async () => {
    await putCredentials(account, { ...credentials, password: 'new password' });

    expect((await auth.submitPassword(credentials)).status).toBe(401);
  });

  test("the caller's token stays valid", async () => {
    await requireSuccess(putCredentials(account, generateCredentials()));

    expect((await auth.requestAccount(account.tokens)).status).toBe(200);
  });

  test.each([
    ['email', { email: 'ana.example.com' }],
    ['password', { password: '1234567' }],
  ])('an invalid %s is named in a 400', async (field, overrides) => {
    const response = await putCredentials(account, {
      ...credentials,
      ...overrides,
    });

    expect(response.status).toBe(400);
    expect(response.body.errors).toMatchObject([{ field }]);
  });

  test('the 11th change in an hour is rate limited', async () => {
    const counts = await countConcurrentOutcomes(10, () =>
      putCredentials(account, credentials)
    );

    expect(counts).toEqual({ 204: 9, RATE_LIMITED: 1 });
  });
});

describe('accounts that share an e-mail', () => {
  test('4 concurrent claimants each sign in with one hash', async () => {
    const { email } = generateCredentials();
    const claimants = await Promise.all(
      [1, 2, 3, 4].map(() => createAccount(server))
    );
    const buildCredentials = ({ cpf }) => ({
      email,
      password: `password ${cpf}`,
    });
    await Promise.all(
      claimants.map((claimant) =>
        putCredentials(claimant, buildCredentials(claimant))
      )
    );
    const hashSpy = jest.spyOn(argon2, 'hash');

    const cpfs = await Promise.all(
      claimants.map(buildCredentials).map(getSignedInCpf)
    );

    expect(cpfs).toEqual(claimants.map(({ cpf }) => cpf));
    expect(hashSpy).toHaveBeenCalledTimes(4);
  });

  test('with equal passwords, neither is opened', async () => {
    await putCredentials(await createAccount(server), credentials);

    const response = await auth.submitPassword(credentials);

    expect(response.status).toBe(403);
    expect(response.body.code).toBe('SMS_VERIFICATION_REQUIRED');
  });

  test('with equal passwords, deleting one account does not open the other', async () => {
    await putCredentials(await createAccount(server), credentials);

    await requireSuccess(account.http.delete('/account'));

    expect((await auth.submitPassword(credentials)).status).toBe(403);
  });

  test('after equal passwords, a new password signs in', async () => {
    await putCredentials(await createAccount(server), credentials);
    const newCredentials = { ...credentials, password: 'new password' };

    await putCredentials(account, newCredentials);

    expect(await getSignedInCpf(newCredentials)).toBe(account.cpf);
  });

  test('deleting the first claimant leaves the second able to sign in', async () => {
    const secondAccount = await createAccount(server);
    const secondCredentials = { ...credentials, password: 'second password' };
    await putCredentials(secondAccount, secondCredentials);

    await account.http.delete('/account');

    expect(await getSignedInCpf(secondCredentials)).toBe(secondAccount.cpf);
  });
});

describe('a password stored at a lower Argon2 cost', () => {
  async function selectStoredPassword() {
    const { rows } = await server.pool.query(
      'SELECT password_salt AS salt, password_hash AS hash FROM accounts WHERE cpf = $1',
      [account.cpf]
    );
    return rows[0];
  }

  beforeEach(async () => {
    const { salt } = await selectStoredPassword();
    const hash = await argon2.hash(credentials.password, {
      salt,
      memoryCost: 4096,
      timeCost: 1,
      parallelism: 1,
    });
    await server.pool.query(
      'UPDATE accounts SET password_hash = $2 WHERE cpf = $1',
      [account.cpf, hash]
    );
  });

  test('signs in', async () => {
    expect(await getSignedInCpf(credentials)).toBe(account.cpf);
  });

  test('has the current cost after a sign-in', async () => {
    await requireSuccess(auth.submitPassword(credentials));

    expect((await selectStoredPassword()).hash).toContain('$m=19456,t=2,p=1$');
  });

  test('opens nothing if another account has the same credentials at the current cost', async () => {
    await putCredentials(await createAccount(server), credentials);

    expect((await auth.submitPassword(credentials)).status).toBe(403);
  });
});
