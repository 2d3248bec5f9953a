import { setUpDevServer } from '../../test/support/devServer';
import { waitUntil } from '../../test/support/waitUntil';
import { TEST_LOGINS } from '../testLogins';

const server = setUpDevServer();

const setClock = (now) => server.http.put('/dev/clock', { now }).expect(204);

async function getHome() {
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  return employee.getHome();
}

test('after a jump of 14 days, 24 days of salary can be drawn', async () => {
  await setClock('2027-09-24T10:00:00-03:00');
  expect((await getHome()).balances[0]).toMatchObject({
    availableCents: 120000,
    blockedReason: null,
  });
});

test('after a jump back to the 4th, later work days and sales are gone', async () => {
  await setClock('2027-09-04T10:00:00-03:00');
  expect(await getHome()).toMatchObject({
    workDays: { daysWorked: 4 },
    commissions: { dueCents: 45000, pendingCents: 0 },
  });
});

test('when the clock runs past midnight, the new day is reported', async () => {
  await setClock('2027-09-10T23:59:59-03:00');
  const employee = await server.signInAndLink(TEST_LOGINS.main);
  const workDays = await waitUntil(async () => {
    const home = await employee.getHome();
    return home.workDays.reportedOn !== '2027-09-10' && home.workDays;
  });
  expect(workDays).toMatchObject({ daysWorked: 11, reportedOn: '2027-09-11' });
});

test('a sale that a developer cancelled stays cancelled on later days', async () => {
  const sale = {
    id: 'ana-2027-09-02',
    employmentId: 'ana',
    saleDate: '2027-09-02',
    payrollMonth: '2027-09',
    amountCents: 45000,
    status: 'cancelled',
    updatedAt: '2027-09-10T09:41:00-03:00',
  };
  await server.mainEmployer.put('/commissions', { commissions: [sale] });
  await setClock('2027-09-15T10:00:00-03:00');
  expect((await getHome()).commissions.dueCents).toBe(35000);
});

test("in November, only that month's sale is pending", async () => {
  await setClock('2027-11-12T10:00:00-03:00');
  expect((await getHome()).commissions.pendingCents).toBe(25000);
});
