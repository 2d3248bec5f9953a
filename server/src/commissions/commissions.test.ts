import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const SEPTEMBER = { kind: 'monthly', month: '2027-09' };
const OCTOBER = { kind: 'monthly', month: '2027-10' };

let employee;

beforeEach(async () => {
  employee = await createEmployee(server);
});

async function listSales() {
  const { body } = await employee.http.get('/commissions');
  return body.commissions.map(({ id, isDue }) => [id, isDue]);
}

describe('the list of a confirmed, a pending and a cancelled September sale', () => {
  beforeEach(async () => {
    await employee.reportCommission(10000, { id: 'a' });
    await employee.reportCommission(20000, { id: 'b', status: 'pending' });
    await employee.reportCommission(40000, { id: 'c', status: 'cancelled' });
  });

  test('counts only the confirmed one', async () => {
    expect(await listSales()).toEqual([
      ['a', true],
      ['b', false],
      ['c', false],
    ]);
  });

  test('keeps all three on 1 October while September is unclosed', async () => {
    server.clock.setTime('2027-10-01T12:00:00Z');
    expect(await listSales()).toEqual([
      ['a', false],
      ['b', false],
      ['c', false],
    ]);
  });

  test('keeps only the pending one after September closes', async () => {
    await employee.employer.completeRun(SEPTEMBER);
    expect(await listSales()).toEqual([['b', false]]);
  });
});

test.each([
  [0, [['a', false]]],
  [40000, []],
])(
  'a cancelled sale of which R$ 400 were drawn, after payroll withheld %i cents, gives the list %j',
  async (deductedCents, expectedSales) => {
    await employee.reportCommission(80000, { id: 'a' });
    await employee.drawAdvance({ type: 'commission', amountCents: 40000 });
    await employee.reportCommission(80000, { id: 'a', status: 'cancelled' });

    await employee.recordWithheld('2027-09', deductedCents);

    expect(await listSales()).toEqual(expectedSales);
  }
);

test("R$ 4,000 confirmed for October's payroll give R$ 2,000 in September", async () => {
  await employee.reportCommission(400000, { payrollMonth: '2027-10' });
  expect((await employee.getBalance('commission')).availableCents).toBe(200000);
});

test('a salary advance is refused after R$ 4,000 were drawn from a sale that is cancelled', async () => {
  await employee.reportCommission(800000, { id: 'a' });
  await employee.drawAdvance({ type: 'commission', amountCents: 400000 });

  await employee.reportCommission(800000, { id: 'a', status: 'cancelled' });

  expect((await employee.requestAdvance({ amountCents: 2000 })).body.code).toBe(
    'INSUFFICIENT_BALANCE'
  );
});

describe('R$ 1,000 drawn from R$ 800 for September and R$ 2,000 for October', () => {
  let advance;

  beforeEach(async () => {
    await employee.reportCommission(80000);
    await employee.reportCommission(200000, {
      id: 'later',
      payrollMonth: '2027-10',
    });
    advance = await employee.drawAdvance({
      type: 'commission',
      amountCents: 100000,
    });
  });

  test('are deducted as R$ 400 and R$ 600', async () => {
    const september = await employee.employer.completeRun(SEPTEMBER);
    server.clock.setTime('2027-10-26T12:00:00Z');
    const october = await employee.employer.completeRun(OCTOBER);

    expect([...september.deductions, ...october.deductions]).toMatchObject([
      { amountCents: 40000 },
      { amountCents: 60000 },
    ]);
  });

  test('keep their split when a sale moves', async () => {
    await employee.reportCommission(200000, {
      id: 'later',
      payrollMonth: '2027-09',
    });

    expect((await employee.getAdvance(advance.id)).upcomingDeductions).toEqual([
      { ...SEPTEMBER, amountCents: 40000 },
      { ...OCTOBER, amountCents: 60000 },
    ]);
  });

  test("leave R$ 400 of October's limit after September closes", async () => {
    await employee.employer.completeRun(SEPTEMBER);
    server.clock.setTime('2027-10-10T12:00:00Z');
    expect((await employee.getBalance('commission')).availableCents).toBe(
      40000
    );
  });
});

test('the list is refused without the benefit', async () => {
  await employee.employer.updateAgreement({ benefits: ['salary'] });
  expect((await employee.http.get('/commissions')).body.code).toBe(
    'BENEFIT_DISABLED'
  );
});
