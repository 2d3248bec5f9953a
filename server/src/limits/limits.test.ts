import {
  createBill,
  generateUniqueLine,
  payBill,
} from '../../../test/support/billFactories';
import { createAccount, createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const BEFORE_48_HOURS = '2027-09-12T09:40:00-03:00';
const AFTER_48_HOURS = '2027-09-12T09:45:00-03:00';

let employee;

/** The employee has set a limit of R$ 300. */
beforeEach(async () => {
  employee = await createEmployee(server);
  await setLimit(30000);
});

async function setLimit(monthlyLimitCents) {
  return (
    await employee.http.put('/account/advance-limit', { monthlyLimitCents })
  ).body;
}

async function getAvailableCents() {
  return (await employee.getBalance()).availableCents;
}

test('a balance shows the limit and names it as the cause', async () => {
  expect(await employee.getBalance()).toMatchObject({
    availableCents: 30000,
    limitedBy: 'personalLimit',
  });
});

test('advances of all types count toward the limit', async () => {
  await employee.drawAdvance({ type: 'thirteenth', amountCents: 25000 });
  expect(await getAvailableCents()).toBe(5000);
});

test("last month's advances do not count", async () => {
  await employee.drawAdvance({ type: 'thirteenth', amountCents: 25000 });
  server.clock.setTime('2027-10-10T12:00:00Z');
  expect((await employee.getBalance('thirteenth')).availableCents).toBe(30000);
});

test.each([
  [30001, 'PERSONAL_LIMIT_REACHED'],
  [50001, 'INSUFFICIENT_BALANCE'],
])('an advance of %i cents gets %s', async (amountCents, expectedCode) => {
  expect((await employee.requestAdvance({ amountCents })).body.code).toBe(
    expectedCode
  );
});

test('a pause applies at once', async () => {
  await setLimit(0);
  expect(await employee.getBalance()).toMatchObject({
    availableCents: 0,
    zeroReason: 'PERSONAL_LIMIT_REACHED',
  });
});

test('a bill is paid during a pause', async () => {
  await setLimit(0);
  const bill = await createBill(employee, { boletoLine: generateUniqueLine() });
  expect((await payBill(employee, bill)).status).toBe('paid');
});

test.each([
  [40000, BEFORE_48_HOURS, 30000],
  [40000, AFTER_48_HOURS, 40000],
  [null, BEFORE_48_HOURS, 30000],
  [null, AFTER_48_HOURS, 50000],
])(
  'after an increase to %s, the balance at %s is %i cents',
  async (limitCents, now, expectedCents) => {
    await setLimit(limitCents);
    server.clock.setTime(now);
    expect(await getAvailableCents()).toBe(expectedCents);
  }
);

test('sending the current limit withdraws a pending increase', async () => {
  await setLimit(40000);
  expect(await setLimit(30000)).toEqual({
    monthlyLimitCents: 30000,
    pendingIncrease: null,
  });
});

test('a repeated increase keeps its time', async () => {
  const firstResult = await setLimit(40000);
  server.clock.setTime(BEFORE_48_HOURS);
  expect(await setLimit(40000)).toEqual(firstResult);
});

test('the limit survives the deletion of the account', async () => {
  await employee.http.delete('/account').expect(204);
  const { http } = await createAccount(server, employee);

  await http.post('/employment/link', { employmentId: employee.employmentId });

  expect((await http.get('/home')).body.personalLimit.monthlyLimitCents).toBe(
    30000
  );
});
