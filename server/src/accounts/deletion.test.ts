import { createAuthClient } from '../../../test/support/authClient';
import {
  payBill,
  requestBillPayment,
} from '../../../test/support/billFactories';
import { findTablesContaining } from '../../../test/support/databaseSearch';
import {
  changePhone,
  createEmployeeWithHistory,
  linkWithPhone,
} from '../../../test/support/employeeWithHistory';
import { createAccount } from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitForLockWaiter } from '../../../test/support/waitForLockWaiter';
import { waitUntil } from '../../../test/support/waitUntil';
import { runInTransaction } from '../database/pool';

const server = setUpTestServer();

const getAccount = ({ http }) => requireSuccess(http.get('/account'));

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

test("a deleted account's tokens and password stop working", async () => {
  const auth = createAuthClient(server);

  await deleteAccount();

  expect((await auth.requestAccount(employee.tokens)).status).toBe(401);
  expect((await auth.refreshTokens(employee.tokens)).status).toBe(401);
  expect((await auth.submitPassword(employee.credentials)).status).toBe(401);
});

test("no table keeps a deleted account's id, e-mail or unpaid bill", async () => {
  const { id, email } = await getAccount(employee);

  await deleteAccount();

  for (const text of [id, email, employee.openBill.id])
    expect(await findTablesContaining(server.pool, text)).toEqual([]);
});

test('a bill with a payment stays', async () => {
  await deleteAccount();

  expect(await findTablesContaining(server.pool, employee.paidBill.id)).toEqual(
    ['bills', 'withdrawals']
  );
});

test('the withdrawals stay outstanding', async () => {
  await deleteAccount();

  expect((await employee.employer.getOutstanding()).outstanding).toMatchObject([
    { amountCents: 34327 },
  ]);
});

test('a bill whose payment failed is erased', async () => {
  server.paymentGateway.mode = 'refusing';
  await payBill(employee, employee.openBill);

  await deleteAccount();

  expect(await findTablesContaining(server.pool, employee.openBill.id)).toEqual(
    []
  );
});

test('a bill whose payment the bank returned is erased', async () => {
  await employee.employer.reverseWithdrawal(employee.billPayment);

  await deleteAccount();

  expect(await findTablesContaining(server.pool, employee.paidBill.id)).toEqual(
    []
  );
});

test('a deletion that waits for a ledger write holds no lock on the bill that the write needs', async () => {
  const { billPayment, paidBill } = employee;
  await employee.employer.reverseWithdrawal(billPayment);
  let deletion;

  await runInTransaction(server.pool, async (client) => {
    await client.query(
      'SELECT FROM withdrawals WHERE id = $1 FOR NO KEY UPDATE',
      [billPayment.id]
    );
    deletion = employee.http.delete('/account').then(({ status }) => status);
    await waitForLockWaiter(server);
    await client.query('SELECT FROM bills WHERE id = $1 FOR KEY SHARE NOWAIT', [
      paidBill.id,
    ]);
  });

  expect(await deletion).toBe(204);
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

test.each([
  ['before', changePhone],
  ['after', linkWithPhone],
])(
  'a deletion %s linking with a new phone leaves the CPF only in payroll data',
  async (_time, createNewAccount) => {
    const account = await createNewAccount(server, employee);
    server.clock.setTime('2027-09-12T12:00:00Z');
    await createAuthClient(server).receiveCode(account);

    await requireSuccess(account.http.delete('/account'));

    expect(await findTablesContaining(server.pool, employee.cpf)).toEqual([
      'employments',
      'withdrawals',
    ]);
    expect(
      await findTablesContaining(server.pool, employee.credentials.email)
    ).toEqual([]);
  }
);

test("the old account's deletion does not deadlock with the new account's link", async () => {
  const { http } = await changePhone(server, employee);
  server.clock.setTime('2027-09-12T12:00:00Z');

  const [deletion, link] = await Promise.all([
    employee.http.delete('/account'),
    http.post('/employment/link', { employmentId: employee.employmentId }),
  ]);

  expect(link.status).toBe(204);
  expect([204, 401]).toContain(deletion.status);
});

test('a deletion after a phone change leaves the old number in no table', async () => {
  const account = await linkWithPhone(server, employee);
  await waitUntil(
    async () =>
      (await server.pool.query('SELECT FROM sms_outbox')).rowCount === 0
  );
  server.clock.setTime('2027-09-12T12:00:00Z');

  await requireSuccess(account.http.delete('/account'));

  expect(await findTablesContaining(server.pool, employee.phone)).toEqual([]);
});

test.each([
  ['active', 403],
  ['suspended', 204],
  ['terminated', 204],
])(
  'a password session whose employment is %s gets %i',
  async (status, expectedStatus) => {
    await employee.updateEmployment({ status });
    const { http } = await createAccount(server, employee, 'password');

    expect((await http.delete('/account')).status).toBe(expectedStatus);
  }
);
