import {
  createAuthClient,
  generateCredentials,
} from '../../../test/support/authClient';
import {
  createBill,
  listBills,
  requestBillPayment,
} from '../../../test/support/billFactories';
import { findTablesContaining } from '../../../test/support/databaseSearch';
import {
  buildQuizAnswers,
  changePhone,
  createEmployeeWithHistory,
  linkWithPhone,
} from '../../../test/support/employeeWithHistory';
import {
  createAccount,
  createEmployee,
  generateIdentity,
} from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitUntil } from '../../../test/support/waitUntil';

const server = setUpTestServer();
let auth;
let employee;

beforeEach(async () => {
  auth = createAuthClient(server);
  employee = await createEmployeeWithHistory(server);
});

const getAccount = ({ http }) => requireSuccess(http.get('/account'));

async function listPayees(account) {
  return (await listBills(account)).map(({ payee }) => payee).sort();
}

async function listReadArticleIds({ http }) {
  const { articles } = await requireSuccess(http.get('/articles'));
  return articles
    .filter(({ readAt }) => readAt)
    .map(({ id }) => id)
    .sort();
}

async function getSignedInPhone(credentials) {
  return (await auth.openAccount(credentials)).phone;
}

describe('an empty account that links with the new phone', () => {
  test('gets the e-mail, quiz result, Pix choice and settings', async () => {
    await employee.updateEmployment({ pixKey: null, bankAccount: null });
    await employee.http.put('/account/cpf-pix-key');
    await employee.http.put('/account/notifications', { billReminders: false });

    const account = await linkWithPhone(server, employee);

    expect(await getAccount(account)).toMatchObject({
      email: employee.credentials.email,
      profileType: 'saver',
      notifications: { billReminders: false, paymentUpdates: true },
      employment: { destinations: [{ kind: 'pix', keyType: 'cpf' }] },
    });
  });

  test('gets the history', async () => {
    const { http } = await linkWithPhone(server, employee);

    expect((await http.get('/activity')).body.items).toMatchObject([
      { id: employee.billPayment.id },
      { id: employee.advance.id },
    ]);
  });

  test('is the one that the password opens', async () => {
    const account = await linkWithPhone(server, employee);

    expect(await getSignedInPhone(employee.credentials)).toBe(account.phone);
  });

  test("leaves the old account's id in no table", async () => {
    const { id } = await getAccount(employee);

    await linkWithPhone(server, employee);

    expect(await findTablesContaining(server.pool, id)).toEqual([]);
  });

  test('gets the successor of a monthly bill that was being paid', async () => {
    const { openBill, http } = employee;
    await requireSuccess(
      http.put(`/bills/${openBill.id}`, { ...openBill, recurrence: 'monthly' })
    );
    server.paymentGateway.mode = 'unreachable';
    const payment = await requireSuccess(
      requestBillPayment(employee, openBill)
    );

    const account = await linkWithPhone(server, employee);
    server.paymentGateway.mode = 'accepting';
    await waitUntil(
      async () =>
        (await account.http.get(`/bill-payments/${payment.id}`)).body.settledAt
    );

    expect(await listBills(account)).toMatchObject([
      { payee: 'Curso', dueDate: '2027-10-20' },
    ]);
  });

  test('merges once for 5 concurrent requests', async () => {
    const account = await changePhone(server, employee);
    const { employmentId } = employee;

    await Promise.all(
      [1, 2, 3, 4, 5].map(() =>
        requireSuccess(account.http.post('/employment/link', { employmentId }))
      )
    );

    expect(await listPayees(account)).toEqual(['Curso']);
  });
});

describe('an account with data of its own that links with the new phone', () => {
  let account;

  beforeEach(async () => {
    account = await createEmployee(server, {
      employment: { cpf: employee.cpf },
    });
  });

  test('has the bills of both', async () => {
    await createBill(account, { payee: 'Aluguel' });

    await linkWithPhone(server, employee, account.phone);

    expect(await listPayees(account)).toEqual(['Aluguel', 'Curso']);
  });

  test('loses no bill if it already had the maximum of 200', async () => {
    for (let billCount = 0; billCount < 200; billCount++)
      await createBill(account);

    await linkWithPhone(server, employee, account.phone);

    expect(await listBills(account)).toHaveLength(201);
  });

  test('has the read articles of both', async () => {
    await requireSuccess(account.http.put('/articles/monthly-budget/read'));

    await linkWithPhone(server, employee, account.phone);

    expect(await listReadArticleIds(account)).toEqual([
      'emergency-fund',
      'monthly-budget',
    ]);
  });

  test('keeps its password', async () => {
    const credentials = generateCredentials();
    await requireSuccess(account.http.put('/account/credentials', credentials));

    await linkWithPhone(server, employee, account.phone);

    expect(await getSignedInPhone(credentials)).toBe(account.phone);
    expect((await auth.submitPassword(employee.credentials)).status).toBe(401);
  });

  test('keeps its quiz result', async () => {
    await account.http.post('/quiz', { answers: buildQuizAnswers('indebted') });

    await linkWithPhone(server, employee, account.phone);

    expect((await getAccount(account)).profileType).toBe('indebted');
  });

  test('keeps only the settings that it chose, even at their default', async () => {
    await employee.http.put('/account/notifications', {
      billReminders: false,
      paymentUpdates: false,
    });
    await account.http.put('/account/notifications', { billReminders: true });

    await linkWithPhone(server, employee, account.phone);

    expect((await getAccount(account)).notifications).toEqual({
      billReminders: true,
      paymentUpdates: false,
    });
  });
});

describe('accounts that stay separate', () => {
  test('the same CPF at another employer, with another phone, gets nothing', async () => {
    const account = await createEmployee(server, {
      employment: { cpf: employee.cpf },
    });

    expect((await getAccount(account)).email).toBeNull();
    expect(await listPayees(employee)).toEqual(['Curso']);
  });

  test('an old account whose phone another active employment holds keeps its password', async () => {
    await createEmployee(server, {
      employment: { cpf: employee.cpf, phone: employee.phone },
      isLinked: false,
    });

    const account = await linkWithPhone(server, employee);

    expect(await getSignedInPhone(employee.credentials)).toBe(employee.phone);
    expect(await listPayees(account)).toEqual([]);
  });

  test("after payroll corrects an employment's CPF, its owner gets nothing of the other CPF", async () => {
    const wrongCpfEmployee = await createEmployee(server, {
      employment: { cpf: employee.cpf, phone: employee.phone },
    });
    await employee.updateEmployment({ status: 'terminated' });
    const { cpf } = generateIdentity();
    await wrongCpfEmployee.updateEmployment({ cpf, pixKey: null });

    const owner = await linkWithPhone(server, { ...wrongCpfEmployee, cpf });

    expect((await getAccount(owner)).email).toBeNull();
    expect(await listPayees(owner)).toEqual([]);
  });
});

test.each([false, true])(
  'a terminated employment with the old phone (linked: %s) does not prevent the merge',
  async (isLinked) => {
    await createEmployee(server, {
      employment: {
        cpf: employee.cpf,
        phone: employee.phone,
        status: 'terminated',
      },
      isLinked,
    });

    const account = await linkWithPhone(server, employee);

    expect(await listPayees(account)).toEqual(['Curso']);
  }
);

test('a second active employment that follows to the linked new phone completes the merge', async () => {
  const secondJob = await createEmployee(server, {
    employment: { cpf: employee.cpf, phone: employee.phone },
    isLinked: false,
  });
  const account = await linkWithPhone(server, employee);

  await secondJob.updateEmployment({ phone: account.phone });

  expect(await listPayees(account)).toEqual(['Curso']);
});

describe('after payroll restores a phone whose replacement had linked', () => {
  test('the owner has the bills and the password again', async () => {
    await linkWithPhone(server, employee);

    const owner = await linkWithPhone(server, employee, employee.phone);

    expect(await listPayees(owner)).toEqual(['Curso']);
    expect(await getSignedInPhone(employee.credentials)).toBe(employee.phone);
  });

  test('a password set from the replacement opens nothing', async () => {
    const stranger = await createAccount(server, {
      ...generateIdentity(),
      cpf: employee.cpf,
    });
    const credentials = generateCredentials();
    await requireSuccess(
      stranger.http.put('/account/credentials', credentials)
    );
    await linkWithPhone(server, employee, stranger.phone);

    await linkWithPhone(server, employee, employee.phone);

    expect((await auth.submitPassword(credentials)).status).toBe(401);
  });
});
