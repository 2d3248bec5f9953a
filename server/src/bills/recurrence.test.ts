import {
  createBill,
  LINE_143,
  LINE_300,
  listBills,
  markPaid,
} from '../../../test/support/billFactories';
import { createEmployee } from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let employee;

beforeEach(async () => {
  employee = await createEmployee(server);
});

function createMonthlyBill(dueDate) {
  return createBill(employee, { dueDate, recurrence: 'monthly' });
}

function editBill(bill, changes) {
  return requireSuccess(
    employee.http.put(`/bills/${bill.id}`, { ...bill, ...changes })
  );
}

test('5 concurrent marks of a monthly bill create one successor', async () => {
  const { id } = await createMonthlyBill('2027-09-20');
  await Promise.all(
    Array.from({ length: 5 }, () =>
      employee.http.post(`/bills/${id}/mark-paid`)
    )
  );
  expect(await listBills(employee)).toMatchObject([{ dueDate: '2027-10-20' }]);
});

test('a bill that is marked again after mark-unpaid creates no second successor', async () => {
  const bill = await createMonthlyBill('2027-09-20');
  await markPaid(employee, bill);
  await requireSuccess(employee.http.post(`/bills/${bill.id}/mark-unpaid`));
  await markPaid(employee, bill);
  expect(await listBills(employee)).toMatchObject([{ dueDate: '2027-10-20' }]);
});

test('a successor has the saved amount, whatever the line given with the mark encodes', async () => {
  const bill = await createMonthlyBill('2027-09-20');
  const successor = await markPaid(employee, bill, { boletoLine: LINE_300 });
  expect(successor.amountCents).toBe(14327);
});

test.each([
  [{ amountCents: 15000 }, '2027-03-31'],
  [{ dueDate: '2027-02-15' }, '2027-03-15'],
])(
  'a bill of 31 January whose February successor gets %j is next due %s',
  async (changes, expectedDate) => {
    const february = await markPaid(
      employee,
      await createMonthlyBill('2027-01-31')
    );
    await editBill(february, changes);
    expect((await markPaid(employee, february)).dueDate).toBe(expectedDate);
  }
);

describe('after an edit that adds a boleto due 2027-09-10', () => {
  test.each([
    ['2027-09-09', '2027-10-09'],
    ['2027-08-31', '2027-09-30'],
    ['2027-10-01', '2027-11-01'],
  ])(
    'a monthly bill that was due %s is next due %s',
    async (dueDate, expectedDate) => {
      const bill = await createMonthlyBill(dueDate);
      await editBill(bill, { boletoLine: LINE_143, dueDate: '2027-09-10' });
      expect((await markPaid(employee, bill)).dueDate).toBe(expectedDate);
    }
  );

  test('a bill of the 31st that returns to 30 September is next due 31 October', async () => {
    const bill = await markPaid(
      employee,
      await createMonthlyBill('2027-08-31')
    );
    await editBill(bill, { boletoLine: LINE_143 });
    await editBill(bill, { boletoLine: null, dueDate: '2027-09-30' });
    expect((await markPaid(employee, bill)).dueDate).toBe('2027-10-31');
  });

  test('a date typed later sets the day of the successor', async () => {
    const bill = await createMonthlyBill('2027-08-31');
    await editBill(bill, { boletoLine: LINE_143 });
    await editBill(bill, { boletoLine: null, dueDate: '2027-09-25' });
    expect((await markPaid(employee, bill)).dueDate).toBe('2027-10-25');
  });

  test("a bill that the same edit makes monthly takes the boleto's day", async () => {
    const bill = await createBill(employee, { dueDate: '2027-09-20' });
    await editBill(bill, { boletoLine: LINE_143, recurrence: 'monthly' });
    expect((await markPaid(employee, bill)).dueDate).toBe('2027-10-10');
  });
});
