import {
  countConcurrentOutcomes,
  createAuthClient,
  getWrongCode,
} from '../../../test/support/authClient';
import {
  createEmployee,
  generateIdentity,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let auth;
let identity;

beforeEach(() => {
  auth = createAuthClient(server);
  identity = generateIdentity();
});

describe('requesting a code', () => {
  test('the SMS has a 6-digit code and fits in one segment', async () => {
    const response = await auth.requestCode(identity);

    const { phone, text } = server.smsGateway.messages.at(-1);
    expect(response.status).toBe(202);
    expect(phone).toBe(identity.phone);
    expect(text).toMatch(/^\D+\d{6}\D+$/);
    expect(text.length).toBeLessThanOrEqual(70);
  });

  test('a known and an unknown CPF get the same responses', async () => {
    const responses = [];
    for (const caller of [await createEmployee(server), identity]) {
      const request = await auth.requestCode(caller);
      const code = await auth.receiveCode(caller);
      const attempt = await auth.verifyCode(caller, getWrongCode(code));
      responses.push([
        request.status,
        request.text,
        attempt.status,
        attempt.text,
      ]);
    }

    expect(responses[0]).toEqual(responses[1]);
  });

  test.each([
    ['cpf', { cpf: '123.456.789-00' }],
    ['phone', { phone: '(11) 3333-4444' }],
  ])('an invalid %s is named in a 400', async (field, overrides) => {
    const response = await auth.requestCode({ ...identity, ...overrides });

    expect(response.status).toBe(400);
    expect(response.body.errors).toMatchObject([{ field }]);
  });
});

describe('verifying a code', () => {
  test('punctuation in the CPF, phone and code makes no difference', async () => {
    const code = await auth.receiveCode({
      cpf: '012.345.678-90',
      phone: '(55) 99876-5432',
    });

    const { body: tokens } = await auth.verifyCode(
      { cpf: '01234567890', phone: '+55 55 998765432' },
      `${code.slice(0, 3)} ${code.slice(3)}`
    );

    expect((await auth.requestAccount(tokens)).body).toMatchObject({
      cpf: '01234567890',
      phone: '+5555998765432',
    });
  });

  test('a second sign-in reaches the same account', async () => {
    const { body: account } = await auth.requestAccount(
      await auth.signInBySms(identity)
    );

    const secondTokens = await auth.signInBySms(identity);

    expect((await auth.requestAccount(secondTokens)).body).toEqual(account);
  });

  test.each([
    ['09:45:50', undefined],
    ['09:46:10', 'SMS_CODE_EXPIRED'],
  ])(
    'a code of 09:41:00 used at %s gives error %s',
    async (time, expectedError) => {
      const code = await auth.receiveCode(identity);
      server.clock.setTime(`2027-09-10T${time}-03:00`);

      expect((await auth.verifyCode(identity, code)).body.code).toBe(
        expectedError
      );
    }
  );

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts the right code gets %i',
    async (attemptCount, expectedStatus) => {
      const code = await auth.receiveCode(identity);
      await countConcurrentOutcomes(attemptCount, () =>
        auth.verifyCode(identity, getWrongCode(code))
      );

      expect((await auth.verifyCode(identity, code)).status).toBe(
        expectedStatus
      );
    }
  );

  test('of 30 concurrent wrong attempts, 5 are compared', async () => {
    const counts = await auth.submitWrongCodes(identity, 30);

    expect(counts).toEqual({ SMS_CODE_INVALID: 5, SMS_CODE_EXPIRED: 25 });
  });

  test('of 10 concurrent uses of the right code, 1 signs in', async () => {
    const code = await auth.receiveCode(identity);

    const counts = await countConcurrentOutcomes(10, () =>
      auth.verifyCode(identity, code)
    );

    expect(counts).toEqual({ 200: 1, SMS_CODE_EXPIRED: 9 });
  });

  test.each(['cpf', 'phone'])(
    'a code is refused with another %s',
    async (field) => {
      const code = await auth.receiveCode(identity);
      const otherIdentity = { ...identity, [field]: generateIdentity()[field] };

      expect((await auth.verifyCode(otherIdentity, code)).status).toBe(401);
    }
  );

  test('a sign-in with the same CPF and another phone leaves the code valid', async () => {
    const code = await auth.receiveCode(identity);
    await auth.signInBySms({ ...generateIdentity(), cpf: identity.cpf });

    expect((await auth.verifyCode(identity, code)).status).toBe(200);
  });
});
