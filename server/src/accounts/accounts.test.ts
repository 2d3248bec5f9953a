import { createAuthClient } from '../../../test/support/authClient';
import {
  payBill,
  requestBillPayment,
} from '../../../test/support/billFactories';
import { findTablesContaining } from '../../../test/support/databaseSearch';
import { createEmployeeWithHistory } from '../../../test/support/employeeWithHistory';
import { createAccount, createEmployee } from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';

const server = setUpTestServer();

const getAccount = ({ http }) => requireSuccess(http.get('/account'));

describe('reading and changing the account', () => {
  test('a new account has no e-mail, profile or employment', async () => {
    const account = await createAccount(server);

    expect(await getAccount(account)).toEqual({
      id: expect.any(String),
      cpf: account.cpf,
      phone: account.phone,
      email: null,
      profileType: 'unknown',
      notifications: { billReminders: true, paymentUpdates: true },
      currency: 'BRL',
      employment: null,
    });
  });

  test('a linked account has its agreement and masked destinations', async () => {
    const employee = await createEmployee(server, {
      employment: { cpf: '12345678909' },
    });

    expect((await getAccount(employee)).employment).toEqual({
      id: employee.employmentId,
      employeeName: 'Ana Souza',
      status: 'active',
      agreement: expect.objectContaining({
        employerName: 'Mercado Exemplo',
        feePerAdvanceCents: 500,
      }),
      destinations: [
        { kind: 'pix', keyType: 'cpf', maskedKey: '•••.456.789-••' },
        {
          kind: 'bankAccount',
          bank: '001',
          branch: '0001',
          maskedNumber: '••••21-0',
        },
      ],
    });
  });

  test('registering the CPF as a Pix key allows an advance by Pix', async () => {
    const employee = await createEmployee(server, {
      employment: { pixKey: null },
    });

    await employee.http.put('/account/cpf-pix-key');

    expect((await employee.drawAdvance()).status).toBe('paid');
  });

  test('notification settings are stored', async () => {
    const account = await createAccount(server);
    const notifications = { billReminders: false, paymentUpdates: true };

    await account.http.put('/account/notifications', notifications);

    expect((await getAccount(account)).notifications).toEqual(notifications);
  });
});

describe('deleting the account', () => {
  let employee;

  const deleteAccount = () => requireSuccess(employee.http.delete('/account'));

  async function signUpAgain() {
    const { http } = await createAccount(server, employee);
    await requireSuccess(
      http.post('/employment/link', { employmentId: employee.employmentId })
    );
    return http;
  }

  function waitForFinalStatus(payment) {
    return waitUntil(async () => {
      const { rows } = await server.pool.query(
        'SELECT status FROM withdrawals WHERE id = $1 AND settled_at IS NOT NULL',
        [payment.id]
      );
      return rows[0]?.status;
    });
  }

  beforeEach(async () => {
    employee = await createEmployeeWithHistory(server);
  });

  test('its tokens and its password stop working', async () => {
    const auth = createAuthClient(server);

    await deleteAccount();

    expect((await auth.requestAccount(employee.tokens)).status).toBe(401);
    expect((await auth.refreshTokens(employee.tokens)).status).toBe(401);
    expect((await auth.submitPassword(employee.credentials)).status).toBe(401);
  });

  test('no table keeps its id, its e-mail or a bill with no payment', async () => {
    const { id, email } = await getAccount(employee);

    await deleteAccount();

    for (const text of [id, email, employee.openBill.id])
      expect(await findTablesContaining(server.pool, text)).toEqual([]);
  });

  test('a bill with a payment stays, and payroll is still owed', async () => {
    await deleteAccount();

    expect(
      await findTablesContaining(server.pool, employee.paidBill.id)
    ).toEqual(['bills', 'withdrawals']);
    expect(
      (await employee.employer.getOutstanding()).outstanding
    ).toMatchObject([{ amountCents: 34327 }]);
  });

  test('a bill whose payment failed is erased', async () => {
    server.paymentGateway.mode = 'refusing';
    await payBill(employee, employee.openBill);

    await deleteAccount();

    expect(
      await findTablesContaining(server.pool, employee.openBill.id)
    ).toEqual([]);
  });

  test('a bill payment in progress still settles', async () => {
    server.paymentGateway.mode = 'unreachable';
    const payment = await requireSuccess(
      requestBillPayment(employee, employee.openBill)
    );

    await deleteAccount();
    server.paymentGateway.mode = 'accepting';

    expect(await waitForFinalStatus(payment)).toBe('paid');
  });

  test('signing up again resets neither the balance nor the monthly limit', async () => {
    await employee.employer.updateAgreement({ monthlyAdvanceLimit: 1 });
    await deleteAccount();

    const { body: home } = await (await signUpAgain()).get('/home');

    expect(home.balances[0]).toMatchObject({
      type: 'salary',
      availableCents: 15673,
      blockedReason: 'LIMIT_REACHED',
    });
  });

  test('signing up again starts with no bills and no guidance state', async () => {
    await deleteAccount();

    const http = await signUpAgain();

    const { body: feed } = await http.get('/articles');
    expect((await http.get('/bills')).body.bills).toEqual([]);
    expect(feed.profileType).toBe('unknown');
    expect(feed.articles.filter(({ readAt }) => readAt)).toEqual([]);
  });
});
