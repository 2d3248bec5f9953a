import {
  BARCODE_143,
  buildBill,
  createBill,
  LINE_143,
  LINE_WITH_WRONG_DIGIT,
  listBills,
  UTILITY_LINE,
} from '../../../test/support/billFactories';
import { createAccount, createEmployee } from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
let employee;

beforeEach(async () => {
  employee = await createEmployee(server, {
    agreement: { benefits: ['salary'] },
  });
});

/** Marks `bill` as paid and returns the first unpaid bill. */
async function markPaid(bill) {
  await requireSuccess(employee.http.post(`/bills/${bill.id}/mark-paid`));
  return (await listBills(employee))[0];
}

describe('POST /bills', () => {
  test('10 concurrent requests with one id save one bill', async () => {
    const body = buildBill();
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => employee.http.post('/bills', body))
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(201));
    expect(await listBills(employee)).toEqual([
      { ...body, currency: 'BRL', status: 'open' },
    ]);
  });

  test('a repeated request does not revert a later edit', async () => {
    const bill = await createBill(employee);
    await employee.http.put(`/bills/${bill.id}`, { ...bill, payee: 'Luz' });
    expect((await createBill(employee, bill)).payee).toBe('Luz');
  });

  test("the id of another account's bill gives NOT_FOUND and changes nothing", async () => {
    const bill = await createBill(employee);
    const { http } = await createEmployee(server);
    const { body } = await http.post('/bills', { ...bill, payee: 'Outra' });
    expect(body.code).toBe('NOT_FOUND');
    expect(await listBills(employee)).toEqual([bill]);
  });

  test('a barcode is stored as its line, with the due date that it encodes', async () => {
    expect(
      await createBill(employee, { boletoLine: BARCODE_143 })
    ).toMatchObject({ boletoLine: LINE_143, dueDate: '2027-09-10' });
  });

  test('a utility line keeps the requested due date', async () => {
    const bill = await createBill(employee, {
      boletoLine: UTILITY_LINE,
      amountCents: 21437,
    });
    expect(bill.dueDate).toBe('2027-09-20');
  });

  test.each([
    [{ boletoLine: LINE_143, amountCents: 100 }, 'amountCents'],
    [{ boletoLine: LINE_WITH_WRONG_DIGIT }, 'boletoLine'],
    [{ boletoLine: '123' }, 'boletoLine'],
    [{ amountCents: 0 }, 'amountCents'],
    [{ payee: '  ' }, 'payee'],
    [{ dueDate: '2027-02-30' }, 'dueDate'],
    [{ remindDaysBefore: 11 }, 'remindDaysBefore'],
  ])('%j is refused, naming %s', async (overrides, field) => {
    const { body } = await employee.http.post('/bills', buildBill(overrides));
    expect(body).toMatchObject({
      code: 'VALIDATION_FAILED',
      errors: [{ field }],
    });
  });
});

describe('listing', () => {
  test('a bill becomes overdue at midnight in São Paulo, not in UTC', async () => {
    await createBill(employee, { dueDate: '2027-09-10' });
    server.clock.setTime('2027-09-11T02:59:00Z');
    expect(await listBills(employee)).toMatchObject([{ status: 'open' }]);
    server.clock.setTime('2027-09-11T03:00:00Z');
    expect(await listBills(employee)).toMatchObject([{ status: 'overdue' }]);
  });

  test('Home has the 3 earliest unpaid bills', async () => {
    for (const day of ['30', '09', '20', '15'])
      await createBill(employee, { dueDate: `2027-09-${day}` });
    await markPaid(await createBill(employee, { dueDate: '2027-09-11' }));
    expect((await employee.getHome()).nextBills).toMatchObject([
      { dueDate: '2027-09-09', status: 'overdue' },
      { dueDate: '2027-09-15', status: 'open' },
      { dueDate: '2027-09-20', status: 'open' },
    ]);
  });

  test('an account with no link gets EMPLOYMENT_NOT_LINKED', async () => {
    const { http } = await createAccount(server);
    expect((await http.get('/bills')).body.code).toBe('EMPLOYMENT_NOT_LINKED');
  });
});

describe('editing and deleting', () => {
  test('an edit whose amount contradicts the line changes nothing', async () => {
    const bill = await createBill(employee, { boletoLine: LINE_143 });
    const { status } = await employee.http.put(`/bills/${bill.id}`, {
      ...bill,
      amountCents: 100,
    });
    expect(status).toBe(400);
    expect(await listBills(employee)).toEqual([bill]);
  });

  test('a deleted bill leaves the list', async () => {
    const bill = await createBill(employee, { recurrence: 'monthly' });
    await requireSuccess(employee.http.delete(`/bills/${bill.id}`));
    expect(await listBills(employee)).toEqual([]);
  });

  test.each(['put', 'delete'])(
    '%s on a paid bill gives BILL_NOT_EDITABLE',
    async (method) => {
      const bill = await createBill(employee);
      await markPaid(bill);
      const { body } = await employee.http[method](`/bills/${bill.id}`, bill);
      expect(body.code).toBe('BILL_NOT_EDITABLE');
    }
  );
});

describe('POST /bills/:id/mark-paid', () => {
  test('a one-off bill leaves the list and the balance is unchanged', async () => {
    await markPaid(await createBill(employee));
    expect(await listBills(employee)).toEqual([]);
    expect((await employee.getBalance()).availableCents).toBe(50000);
  });

  test('5 concurrent requests for a monthly bill create one successor', async () => {
    const { id } = await createBill(employee, { recurrence: 'monthly' });
    await Promise.all(
      Array.from({ length: 5 }, () =>
        employee.http.post(`/bills/${id}/mark-paid`)
      )
    );
    expect(await listBills(employee)).toMatchObject([
      { dueDate: '2027-10-20' },
    ]);
  });

  test.each([
    [{ amountCents: 15000 }, '2027-03-31'],
    [{ dueDate: '2027-02-15' }, '2027-03-15'],
  ])(
    'a bill of 31 January whose February successor gets %j is next due %s',
    async (changes, expectedDate) => {
      const february = await markPaid(
        await createBill(employee, {
          dueDate: '2027-01-31',
          recurrence: 'monthly',
        })
      );
      await requireSuccess(
        employee.http.put(`/bills/${february.id}`, { ...february, ...changes })
      );
      expect((await markPaid(february)).dueDate).toBe(expectedDate);
    }
  );
});
