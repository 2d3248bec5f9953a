import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const SALE = {
  id: 'S1',
  employmentId: 'E1',
  saleDate: '2027-09-08',
  payrollMonth: '2027-09',
  amountCents: 80000,
  status: 'confirmed',
};

let employee;
let employer;

beforeEach(async () => {
  employee = await createEmployee(server, { employment: { id: 'E1' } });
  employer = employee.employer;
});

async function putSale(overrides) {
  return (await employer.putCommissions([{ ...SALE, ...overrides }])).body;
}

test('a sale above maxMonthlyPayCents is refused', async () => {
  expect((await putSale({ amountCents: 5000001 })).errors).toEqual([
    {
      index: 0,
      field: 'amountCents',
      reason: '5000001 exceeds maxMonthlyPayCents 5000000',
    },
  ]);
});

test('a sale above maxMonthlyPayCents can be cancelled', async () => {
  expect(
    (await putSale({ amountCents: 5000001, status: 'cancelled' })).storedCount
  ).toBe(1);
});

test.each([
  ['2027-12', []],
  ['2028-01', [{ index: 0, field: 'payrollMonth' }]],
])(
  'in September 2027, payrollMonth %s gives the warnings %j',
  async (payrollMonth, warnings) => {
    expect(await putSale({ payrollMonth })).toMatchObject({
      storedCount: 1,
      warnings,
    });
  }
);

test.each([
  ['pending', [{ index: 0, field: 'payrollMonth' }]],
  ['confirmed', []],
])(
  'confirming a sale that was %s when its payroll closed gives the warnings %j',
  async (status, warnings) => {
    await putSale({ status });
    await employer.completeRun({ kind: 'monthly', month: '2027-09' });

    expect(await putSale()).toMatchObject({ storedCount: 1, warnings });
  }
);

test('a sale confirmed twice after its payroll closed does not raise that paycheck', async () => {
  await employer.completeRun({ kind: 'monthly', month: '2027-09' });

  await putSale();
  await putSale();

  expect((await employee.getHome()).upcomingPayments[0]).toEqual({
    kind: 'monthly',
    month: '2027-09',
    estimatedCents: 300000,
  });
});

test('a row with an equal updatedAt does not undo a cancellation', async () => {
  const updatedAt = '2027-09-10T00:00:00-03:00';
  await putSale({ updatedAt });
  await putSale({ updatedAt, status: 'cancelled' });

  expect((await putSale({ updatedAt })).ignoredCount).toBe(1);
});

test('a stored sale above a lowered maxMonthlyPayCents does not count', async () => {
  await putSale({ amountCents: 2000000 });

  await employer.updateAgreement({ maxMonthlyPayCents: 1000000 });

  expect((await employee.getBalance('commission')).availableCents).toBe(0);
});
