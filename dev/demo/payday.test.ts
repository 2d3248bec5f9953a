import { setUpDevServer } from '../../test/support/devServer';
import { TEST_LOGINS } from '../testLogins';
import { DEMO_EMPLOYERS } from './employers';
import { runPayday } from './payday';

const SEPTEMBER_RUN = { kind: 'monthly', month: '2027-09' };

const server = setUpDevServer();

/** Payday moves the clock past the expiry of an access token. */
const signIn = () => server.signInAndLink(TEST_LOGINS.main);

test('payday repays a salary advance', async () => {
  const { id } = await (await signIn()).drawAdvance({ amountCents: 20000 });
  await runPayday(server.url);
  expect(await (await signIn()).getAdvance(id)).toMatchObject({
    status: 'repaid',
    deductions: [{ kind: 'monthly', month: '2027-09', amountCents: 20000 }],
  });
});

test('payday starts October with new balances', async () => {
  await runPayday(server.url);
  expect(await (await signIn()).getHome()).toMatchObject({
    today: '2027-10-10',
    balances: [
      { availableCents: 48387, blockedReason: null },
      { availableCents: 135000, blockedReason: null },
      { availableCents: 40000, blockedReason: null },
    ],
  });
});

test("five paydays, up to January's, deduct a 13th advance once, in November", async () => {
  const { id } = await (
    await signIn()
  ).drawAdvance({ type: 'thirteenth', amountCents: 100000 });
  for (let count = 0; count < 5; count += 1) await runPayday(server.url);

  const employee = await signIn();
  expect((await employee.getAdvance(id)).deductions).toEqual([
    { kind: 'thirteenthFirst', month: '2027-11', amountCents: 100000 },
  ]);
});

test('payday also closes the months that a clock change skipped', async () => {
  await server.http.put('/dev/clock', { now: '2027-11-03T12:00:00Z' });
  await runPayday(server.url);

  const employee = await signIn();
  expect((await employee.getHome()).balances[0]).toMatchObject({
    availableCents: 48387,
    blockedReason: null,
  });
});

test('payday closes a run that a developer opened under another id', async () => {
  await server.mainEmployer.put('/payroll-runs/custom', SEPTEMBER_RUN);
  await runPayday(server.url);
  const { body } = await server.mainEmployer.get('/payroll-runs');
  expect(body.items).toMatchObject([{ id: 'custom', status: 'closed' }]);
});

test('payday keeps the result of a run that a developer closed', async () => {
  const { id } = await (await signIn()).drawAdvance({ amountCents: 20000 });
  await server.mainEmployer.put('/payroll-runs/custom', SEPTEMBER_RUN);
  await server.mainEmployer.post('/payroll-runs/custom/close', {
    results: [{ employmentId: 'ana', deductedCents: 5000 }],
  });
  await runPayday(server.url);
  expect((await (await signIn()).getAdvance(id)).outstandingCents).toBe(15000);
});

test("November's payday succeeds after an employee's termination run", async () => {
  const employment = {
    ...DEMO_EMPLOYERS[0].employments[0],
    status: 'terminated',
    updatedAt: '2027-09-10T09:41:00-03:00',
  };
  await server.mainEmployer.put('/employments', { employments: [employment] });
  await server.mainEmployer
    .put('/payroll-runs/severance', {
      kind: 'termination',
      month: '2027-09',
      employmentIds: ['ana'],
    })
    .expect(200);
  await server.http.put('/dev/clock', { now: '2027-11-03T12:00:00Z' });
  expect((await runPayday(server.url)).today).toBe('2027-12-10');
});
