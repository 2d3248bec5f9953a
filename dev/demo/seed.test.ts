import { Client } from 'pg';
import { setUpDevServer } from '../../test/support/devServer';
import { TEST_LOGINS } from '../testLogins';

const server = setUpDevServer();

async function runSql(sql) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

test('the main login has three balances and three bills on 2027-09-10', async () => {
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  expect(await employee.getHome()).toMatchObject({
    today: '2027-09-10',
    balances: [
      { type: 'salary', availableCents: 50000, blockedReason: null },
      { type: 'thirteenth', availableCents: 120000, blockedReason: null },
      { type: 'commission', availableCents: 40000, blockedReason: null },
    ],
    commissions: { pendingCents: 25000 },
    nextBills: [
      { payee: 'Energia', amountCents: 14327, dueDate: '2027-09-11' },
      { payee: 'Internet', amountCents: 9990, dueDate: '2027-09-15' },
      { payee: 'Aluguel', amountCents: 95000, dueDate: '2027-10-05' },
    ],
    guidanceCard: { title: 'Qual dívida pagar primeiro' },
  });
});

test("the salesperson's August sales are paid in September, and September's in October", async () => {
  const employee = await server.signInAndLink(TEST_LOGINS.salesperson);
  expect((await employee.getHome()).commissions.confirmedCentsByMonth).toEqual({
    '2027-09': 400000,
    '2027-10': 240000,
  });
});

test.each([
  ['main', { agreement: { payDayOfMonth: 5 } }],
  ['salesperson', { agreement: { payDayOfMonth: null } }],
  ['salesperson', { employment: { thirteenthBaseCents: 562100 } }],
  ['salaryOnly', { balances: [{ type: 'salary' }], destinations: [] }],
  ['thirteenthOnly', { balances: [{ type: 'thirteenth' }] }],
  ['suspended', { employment: { status: 'suspended' } }],
])('Home of the %s login has %j', async (loginName, expected) => {
  const employee = await server.signInAndLink(TEST_LOGINS[loginName]);
  expect(await employee.getHome()).toMatchObject(expected);
});

test.each([
  ['main', 1],
  ['twoEmployers', 2],
  ['noPartner', 0],
])(
  'the %s login starts unlinked, with %i matches',
  async (loginName, matchCount) => {
    const login = TEST_LOGINS[loginName];
    const http = await server.signIn(login);
    const { body } = await http.post('/employment/match', { cpf: login.cpf });
    expect(body.employments).toHaveLength(matchCount);
    expect((await http.get('/account')).body.employment).toBeNull();
  }
);

test('a restart does not recreate a deleted bill', async () => {
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  const { nextBills } = await employee.getHome();
  await employee.http.delete(`/bills/${nextBills[0].id}`);
  await server.restartServer();

  const http = await server.signIn(TEST_LOGINS.main);
  expect((await http.get('/bills')).body.bills).toHaveLength(2);
});

test('a seed interrupted before its last step runs again without duplicates', async () => {
  await runSql('DELETE FROM dev_clock; DELETE FROM work_days');
  await server.restartServer();

  const employee = await server.signInAndLink(TEST_LOGINS.main);
  const { balances } = await employee.getHome();
  expect(balances.map(({ availableCents }) => availableCents)).toEqual([
    50000, 120000, 40000,
  ]);
  expect((await employee.http.get('/bills')).body.bills).toHaveLength(3);
});

test('a restart adds the salesperson to a database that was seeded without her', async () => {
  await runSql(`
    DELETE FROM work_days;
    DELETE FROM commissions;
    DELETE FROM accounts WHERE cpf = '67890123469';
    DELETE FROM employments WHERE cpf = '67890123469';
    DELETE FROM employers WHERE external_id = 'loja-ficticia'`);
  await server.restartServer();

  const employee = await server.signInAndLink(TEST_LOGINS.salesperson);
  expect((await employee.getHome()).balances[2].availableCents).toBe(320000);
});
