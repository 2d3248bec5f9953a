import {
  createAuthClient,
  generateCredentials,
  getWrongCode,
} from '../support/authClient';
import { requestBillPayment } from '../support/billFactories';
import {
  blockEmployment,
  createEmployeeWithHistory,
  linkWithPhone,
} from '../support/employeeWithHistory';
import { createAccount, generateIdentity } from '../support/factories';
import { requireSuccess } from '../support/httpClient';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let auth;
let employee;

beforeEach(async () => {
  auth = createAuthClient(server);
  employee = await createEmployeeWithHistory(server);
});

const createSecondSession = (signInMethod) =>
  createAccount(server, employee, signInMethod);
const requestStepUp = ({ http }, code) =>
  http.post('/auth/sms/step-up', { code });

describe.each([
  ['an SMS sign-in', 'signedInElsewhere', () => auth.signInBySms(employee)],
  [
    'an SMS step-up',
    'signedInElsewhere',
    async () =>
      requestStepUp(
        await createSecondSession('password'),
        await auth.receiveCode(employee)
      ),
  ],
  ['a block', 'blocked', () => blockEmployment(employee)],
  [
    'a link with a new phone',
    'phoneChanged',
    () => linkWithPhone(server, employee),
  ],
  [
    'a password change',
    'passwordChanged',
    async () =>
      (await createSecondSession('sms')).http.put(
        '/account/credentials',
        generateCredentials()
      ),
  ],
  [
    'a deletion',
    'accountDeleted',
    async () => (await createSecondSession('sms')).http.delete('/account'),
  ],
])('after %s from elsewhere', (_event, expectedReason, sendRequest) => {
  beforeEach(async () => {
    await sendRequest();
  });

  test('the first session cannot pay a boleto', async () => {
    const response = await requestBillPayment(employee, employee.openBill);

    expect(response.body.code).toBe('UNAUTHENTICATED');
  });

  test(`its refresh is refused with the reason ${expectedReason}`, async () => {
    const response = await auth.refreshTokens(employee.tokens);

    expect(response.body).toMatchObject({
      code: 'UNAUTHENTICATED',
      sessionEndReason: expectedReason,
    });
  });
});

test.each([
  [
    'a password sign-in',
    () => requireSuccess(auth.submitPassword(employee.credentials)),
  ],
  [
    'a wrong SMS code',
    async () =>
      auth.verifyCode(employee, getWrongCode(await auth.receiveCode(employee))),
  ],
  [
    'an SMS sign-in with the same CPF and another phone',
    () => auth.signInBySms({ ...generateIdentity(), cpf: employee.cpf }),
  ],
])('%s leaves the first session valid', async (_event, sendRequest) => {
  await sendRequest();

  expect((await auth.requestAccount(employee.tokens)).status).toBe(200);
});

describe('the SMS step-up of a password session', () => {
  let session;

  beforeEach(async () => {
    session = await createSecondSession('password');
  });

  const requestPayment = () =>
    requestBillPayment({ ...employee, ...session }, employee.openBill);

  test('with the right code lets the same token pay a boleto', async () => {
    await requestStepUp(session, await auth.receiveCode(employee));

    expect((await requestPayment()).ok).toBe(true);
  });

  test('gets 204 when repeated with the used code', async () => {
    const code = await auth.receiveCode(employee);
    await requireSuccess(requestStepUp(session, code));

    expect((await requestStepUp(session, code)).status).toBe(204);
  });

  test('with a wrong code grants nothing', async () => {
    await requestStepUp(
      session,
      getWrongCode(await auth.receiveCode(employee))
    );

    expect((await requestPayment()).body.code).toBe(
      'SMS_VERIFICATION_REQUIRED'
    );
  });

  test('with the code of the same CPF and another phone grants nothing', async () => {
    const otherPair = { ...generateIdentity(), cpf: employee.cpf };

    await requestStepUp(session, await auth.receiveCode(otherPair));

    expect((await requestPayment()).body.code).toBe(
      'SMS_VERIFICATION_REQUIRED'
    );
  });
});
