import {
  createAuthClient,
  generateCredentials,
} from '../../../test/support/authClient';
import { requestBillPayment } from '../../../test/support/billFactories';
import {
  blockEmployment,
  changePhone,
  createEmployeeWithHistory,
  unblockEmployment,
} from '../../../test/support/employeeWithHistory';
import { createAccount, createEmployee } from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let auth;
let employee;

beforeEach(async () => {
  auth = createAuthClient(server);
  employee = await createEmployeeWithHistory(server);
});

async function signInAgain() {
  return { ...employee, ...(await createAccount(server, employee)) };
}

async function getSecurityHold({ http }) {
  return (await requireSuccess(http.get('/account'))).securityHold;
}

describe('blocking', () => {
  test('it deletes the password', async () => {
    await requireSuccess(blockEmployment(employee));

    expect((await auth.submitPassword(employee.credentials)).status).toBe(401);
  });

  test('it also revokes the account whose phone payroll has replaced', async () => {
    await changePhone(server, employee);

    await requireSuccess(blockEmployment(employee));

    expect((await auth.refreshTokens(employee.tokens)).status).toBe(401);
    expect((await auth.submitPassword(employee.credentials)).status).toBe(401);
  });

  test('it leaves an account with the same CPF and another phone signed in', async () => {
    const other = await createEmployee(server, {
      employment: { cpf: employee.cpf },
    });

    await requireSuccess(blockEmployment(employee));

    expect(await getSecurityHold(other)).toBeNull();
  });

  test.each([
    [
      'a bill payment',
      (account) => requestBillPayment(account, account.openBill),
    ],
    [
      'a new password',
      ({ http }) => http.put('/account/credentials', generateCredentials()),
    ],
    ['a deletion', ({ http }) => http.delete('/account')],
  ])(
    'after a new sign-in, %s gets a hold with no end',
    async (_action, sendRequest) => {
      await requireSuccess(blockEmployment(employee));

      const response = await sendRequest(await signInAgain());

      expect(response.body).toMatchObject({
        code: 'SECURITY_HOLD',
        holdUntil: null,
      });
    }
  );

  test('a batch that restores the previous phone does not lift it', async () => {
    await requireSuccess(blockEmployment(employee));
    await changePhone(server, employee);

    const account = await changePhone(server, employee, employee.phone);

    expect(await getSecurityHold(account)).toEqual({ holdUntil: null });
  });

  test('it stores the reason and the operator', async () => {
    await requireSuccess(blockEmployment(employee));

    const { rows } = await server.pool.query(
      'SELECT block_reason, block_operator FROM employments WHERE id = $1',
      [employee.employmentId]
    );
    expect(rows).toEqual([
      { block_reason: 'Stolen phone', block_operator: 'support' },
    ]);
  });
});

describe('unblocking', () => {
  describe('a session from during the block', () => {
    let account;

    beforeEach(async () => {
      await requireSuccess(blockEmployment(employee));
      account = await signInAgain();
      await requireSuccess(unblockEmployment(employee));
    });

    test("can advance to payroll's destination", async () => {
      const response = await employee
        .requestAdvance({ amountCents: 5000 })
        .auth(account.tokens.accessToken, { type: 'bearer' });

      expect(response.status).toBe(201);
    });

    test('cannot pay a boleto without the SMS step', async () => {
      const response = await requestBillPayment(account, employee.openBill);

      expect(response.body.code).toBe('SMS_VERIFICATION_REQUIRED');
    });

    test('pays a boleto after the SMS step', async () => {
      await account.http.post('/auth/sms/step-up', {
        code: await auth.receiveCode(account),
      });

      expect(
        (await requestBillPayment(account, employee.openBill)).status
      ).toBe(201);
    });
  });

  test('with no block, it leaves the session able to pay a boleto', async () => {
    await requireSuccess(unblockEmployment(employee));

    expect((await requestBillPayment(employee, employee.openBill)).status).toBe(
      201
    );
  });

  test('it leaves the hold of a phone change', async () => {
    await requireSuccess(blockEmployment(employee));
    const account = await changePhone(server, employee);

    await requireSuccess(unblockEmployment(employee));

    expect((await getSecurityHold(account)).holdUntil).toMatch(
      /^2027-09-11T12:41/
    );
  });
});

describe.each([
  ['PUT', blockEmployment],
  ['DELETE', unblockEmployment],
])('%s', (_method, sendRequest) => {
  test('a repeated request gets 204', async () => {
    await requireSuccess(sendRequest(employee));

    expect((await sendRequest(employee)).status).toBe(204);
  });

  test("another employer's employment gets 404", async () => {
    const { employer } = await createEmployee(server);

    expect((await sendRequest({ ...employee, employer })).status).toBe(404);
  });
});
