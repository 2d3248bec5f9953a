import { countConcurrentOutcomes } from '../../../test/support/authClient';
import {
  BARCODE_143,
  buildBill,
  createBill,
  generateUniqueLine,
  insertBills,
  LINE_143,
  LINE_WITH_WRONG_DIGIT,
  listBills,
  markPaid,
  UTILITY_LINE,
} from '../../../test/support/billFactories';
import {
  blockEmployment,
  linkWithPhone,
} from '../../../test/support/employeeWithHistory';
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
    await markPaid(
      employee,
      await createBill(employee, { dueDate: '2027-09-11' })
    );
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
      await markPaid(employee, bill);
      const { body } = await employee.http[method](`/bills/${bill.id}`, bill);
      expect(body.code).toBe('BILL_NOT_EDITABLE');
    }
  );
});

describe('the limit of 200 unpaid bills', () => {
  test('of 10 concurrent requests with 197 bills stored, 3 are accepted', async () => {
    await insertBills(server, employee, 197);
    const outcomes = await countConcurrentOutcomes(10, () =>
      employee.http.post('/bills', buildBill())
    );
    expect(outcomes).toEqual({ 201: 3, BILL_LIMIT_REACHED: 7 });
  });

  test('above the limit, a repeated id returns its bill', async () => {
    const bill = await createBill(employee);
    await insertBills(server, employee, 200);
    expect(await createBill(employee, bill)).toEqual(bill);
  });

  test.each([
    [400, 400],
    [2000, 500],
  ])('of %i stored bills, %i are listed', async (billCount, expectedCount) => {
    await insertBills(server, employee, billCount);
    expect(await listBills(employee)).toHaveLength(expectedCount);
  });
});

describe('a password session', () => {
  let http;

  beforeEach(async () => {
    ({ http } = await createAccount(server, employee, 'password'));
  });

  test('creates a bill with no line', async () => {
    expect((await http.post('/bills', buildBill())).status).toBe(201);
  });

  test('cannot create a bill with a line', async () => {
    const { body } = await http.post(
      '/bills',
      buildBill({ boletoLine: LINE_143 })
    );
    expect(body.code).toBe('SMS_VERIFICATION_REQUIRED');
    expect(await listBills(employee)).toEqual([]);
  });

  test.each([
    ['add a line', null],
    ['replace a line with one of the same amount', LINE_143],
  ])('cannot %s', async (_action, boletoLine) => {
    const bill = await createBill(employee, { boletoLine });
    const { body } = await http.put(`/bills/${bill.id}`, {
      ...bill,
      boletoLine: generateUniqueLine(LINE_143),
    });
    expect(body.code).toBe('SMS_VERIFICATION_REQUIRED');
    expect(await listBills(employee)).toEqual([bill]);
  });

  test.each([
    ['keeps the line', LINE_143],
    ['gives the stored line as a barcode', BARCODE_143],
    ['removes the line', null],
  ])('saves an edit that %s', async (_change, boletoLine) => {
    const bill = await createBill(employee, { boletoLine: LINE_143 });
    const { status } = await http.put(`/bills/${bill.id}`, {
      ...bill,
      boletoLine,
    });
    expect(status).toBe(200);
  });
});

describe.each([
  ['a phone change', () => linkWithPhone(server, employee)],
  [
    'a block',
    () => blockEmployment(employee).then(() => createAccount(server, employee)),
  ],
])('after %s', (_cause, signInDuringHold) => {
  test.each([
    ['a line', 'SECURITY_HOLD', LINE_143],
    ['no line', 201, null],
  ])(
    'a new bill with %s gives %s',
    async (_line, expectedOutcome, boletoLine) => {
      const { http } = await signInDuringHold();
      const { body, status } = await http.post(
        '/bills',
        buildBill({ boletoLine })
      );
      expect(body.code ?? status).toBe(expectedOutcome);
    }
  );

  test.each(['put', 'delete'])(
    '%s on a bill gives SECURITY_HOLD',
    async (method) => {
      const bill = await createBill(employee);
      const { http } = await signInDuringHold();
      const { body } = await http[method](`/bills/${bill.id}`, {
        ...bill,
        boletoLine: LINE_143,
      });
      expect(body.code).toBe('SECURITY_HOLD');
    }
  );
});
