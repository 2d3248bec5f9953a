import {
  createBill,
  generateUniqueLine,
  insertBills,
  LINE_300,
  LINE_WITH_WRONG_DIGIT,
  listBills,
  listRecentlyPaidBills,
  markPaid,
  payBill,
} from '../../../test/support/billFactories';
import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let employee;
let bill;

beforeEach(async () => {
  employee = await createEmployee(server);
  bill = await createBill(employee);
});

function requestMarkUnpaid() {
  return employee.http.post(`/bills/${bill.id}/mark-unpaid`);
}

describe('POST /bills/:id/mark-paid', () => {
  test('moves the bill to recentlyPaidBills', async () => {
    await markPaid(employee, bill);
    expect((await employee.http.get('/bills')).body).toMatchObject({
      bills: [],
      recentlyPaidBills: [{ ...bill, status: 'paid', isMarkedPaid: true }],
    });
  });

  test('leaves the balance unchanged', async () => {
    await markPaid(employee, bill);
    expect((await employee.getBalance()).availableCents).toBe(50000);
  });

  test('records the amount that the given line encodes', async () => {
    await markPaid(employee, bill, { boletoLine: LINE_300 });
    expect(await listRecentlyPaidBills(employee)).toMatchObject([
      { amountCents: 30000, boletoLine: LINE_300 },
    ]);
  });

  test.each([
    ['a wrong check digit', LINE_WITH_WRONG_DIGIT],
    [
      'an amount of R$ 20,000,000',
      '34191091233456788005871234570068619352000000000',
    ],
  ])('a line with %s gives VALIDATION_FAILED', async (_fault, boletoLine) => {
    const { body } = await employee.http.post(`/bills/${bill.id}/mark-paid`, {
      boletoLine,
    });
    expect(body.code).toBe('VALIDATION_FAILED');
  });
});

describe('POST /bills/:id/mark-unpaid', () => {
  test('restores the bill, without the line and the amount that came with the mark', async () => {
    await markPaid(employee, bill, { boletoLine: LINE_300 });
    await requestMarkUnpaid();
    expect((await employee.http.get('/bills')).body).toMatchObject({
      bills: [bill],
      recentlyPaidBills: [],
    });
  });

  test('a repeat returns the open bill', async () => {
    await markPaid(employee, bill);
    await requestMarkUnpaid();
    expect((await requestMarkUnpaid()).body).toEqual(bill);
  });

  test('a bill paid through Fôlego gives BILL_NOT_EDITABLE', async () => {
    await payBill(employee, bill, { boletoLine: generateUniqueLine() });
    expect((await requestMarkUnpaid()).body.code).toBe('BILL_NOT_EDITABLE');
  });

  test('an account with 200 unpaid bills gets BILL_LIMIT_REACHED', async () => {
    await markPaid(employee, bill);
    await insertBills(server, employee, 200);
    expect((await requestMarkUnpaid()).body.code).toBe('BILL_LIMIT_REACHED');
  });
});

describe('recentlyPaidBills', () => {
  test('has payments and marks, latest first', async () => {
    await payBill(employee, bill, { boletoLine: generateUniqueLine() });
    server.clock.setTime('2027-09-11T12:00:00Z');
    await markPaid(employee, await createBill(employee, { payee: 'Água' }));
    expect(await listRecentlyPaidBills(employee)).toMatchObject([
      { payee: 'Água', isMarkedPaid: true },
      { payee: 'Energia', isMarkedPaid: false },
    ]);
  });

  test.each([
    ['2027-11-09T12:00:00Z', 1],
    ['2027-11-09T13:00:00Z', 0],
  ])(
    'at %s, has %i bills marked at 2027-09-10T12:41Z',
    async (time, expectedCount) => {
      await markPaid(employee, bill);
      server.clock.setTime(time);
      expect(await listRecentlyPaidBills(employee)).toHaveLength(expectedCount);
    }
  );

  test('has 30 of 31 paid bills', async () => {
    await insertBills(server, employee, 30);
    for (const openBill of await listBills(employee))
      await markPaid(employee, openBill);
    expect(await listRecentlyPaidBills(employee)).toHaveLength(30);
  });
});
