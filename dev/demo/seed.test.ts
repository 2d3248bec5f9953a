import { Client } from 'pg';
import { setUpDevServer } from '../../test/support/devServer';
import { TEST_LOGINS } from '../testLogins';

const server = setUpDevServer();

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

test.each([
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

test('a restart does not bring back a deleted bill', async () => {
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  const { nextBills } = await employee.getHome();
  await employee.http.delete(`/bills/${nextBills[0].id}`);
  await server.restartServer();

  const http = await server.signIn(TEST_LOGINS.main);
  expect((await http.get('/bills')).body.bills).toHaveLength(2);
});

test('a seed interrupted before its last step runs again without duplicates', async () => {
  const client = new Client(server.databaseUrl);
  await client.connect();
  await client.query('DELETE FROM dev_clock; DELETE FROM work_days');
  await client.end();
  await server.restartServer();

  const employee = await server.signInAndLink(TEST_LOGINS.main);
  const { balances } = await employee.getHome();
  expect(balances.map(({ availableCents }) => availableCents)).toEqual([
    50000, 120000, 40000,
  ]);
  expect((await employee.http.get('/bills')).body.bills).toHaveLength(3);
});
