import {
  createBill,
  generateUniqueLine,
  LINE_143,
  LINE_WITH_DATE_ONLY,
  LINE_WITHOUT_AMOUNT,
  markPaid,
  payBill,
  requestBillPayment,
} from '../../../test/support/billFactories';
import { createEmployee } from '../../../test/support/factories';
import { requireSuccess } from '../../../test/support/httpClient';
import { setUpTestServer } from '../../../test/support/testServer';

const LINE_TEMPLATES = {
  'an amount': LINE_143,
  'only a date': LINE_WITH_DATE_ONLY,
  'no amount or date': LINE_WITHOUT_AMOUNT,
};
// Each test starts at 2027-09-10T12:41Z.
const BEFORE_7_DAYS = '2027-09-17T12:40:00Z';
const AFTER_7_DAYS = '2027-09-17T12:45:00Z';

const server = setUpTestServer();
let employee;

beforeEach(async () => {
  employee = await createEmployee(server);
});

async function payLine(boletoLine) {
  return payBill(employee, await createBill(employee, { boletoLine }));
}

async function markLinePaid(boletoLine) {
  const bill = await createBill(employee, { boletoLine });
  await markPaid(employee, bill);
  return bill;
}

/** Requests a payment of `boletoLine` through a new bill, and returns its error code or status. */
async function requestLinePayment(payer, boletoLine) {
  const bill = await createBill(payer, { boletoLine });
  const { body, status } = await requestBillPayment(payer, bill);
  return body.code ?? status;
}

async function setTime(time) {
  server.clock.setTime(time);
  await employee.employer.reportNoChanges();
}

describe.each([
  ['paid', payLine],
  ['marked as paid', markLinePaid],
])('a line that the employee has %s', (_action, recordLine) => {
  test.each([
    ['an amount', AFTER_7_DAYS, 'BOLETO_ALREADY_PAID'],
    ['only a date', AFTER_7_DAYS, 'BOLETO_ALREADY_PAID'],
    ['no amount or date', BEFORE_7_DAYS, 'BOLETO_ALREADY_PAID'],
    ['no amount or date', AFTER_7_DAYS, 201],
  ])(
    'with %s, at %s, gives %s',
    async (encodedValues, time, expectedOutcome) => {
      const line = generateUniqueLine(LINE_TEMPLATES[encodedValues]);
      await recordLine(line);
      await setTime(time);
      expect(await requestLinePayment(employee, line)).toBe(expectedOutcome);
    }
  );
});

test.each([
  ['an amount', 'BOLETO_ALREADY_PAID'],
  ['only a date', 201],
  ['no amount or date', 201],
])(
  'a paid line with %s gives another CPF %s',
  async (encodedValues, expectedOutcome) => {
    const line = generateUniqueLine(LINE_TEMPLATES[encodedValues]);
    await payLine(line);
    const otherEmployee = await createEmployee(server);
    expect(await requestLinePayment(otherEmployee, line)).toBe(expectedOutcome);
  }
);

test('a line with no amount or date is refused after 7 days if its payment is still processing', async () => {
  server.paymentGateway.mode = 'unreachable';
  await requestLinePayment(employee, LINE_WITHOUT_AMOUNT);
  await setTime(AFTER_7_DAYS);
  expect(await requestLinePayment(employee, LINE_WITHOUT_AMOUNT)).toBe(
    'BOLETO_ALREADY_PAID'
  );
});

test('a line that another account marked as paid is accepted', async () => {
  const line = generateUniqueLine();
  await markLinePaid(line);
  const otherEmployee = await createEmployee(server);
  expect(await requestLinePayment(otherEmployee, line)).toBe(201);
});

test('a line given with a mark is refused for the successor', async () => {
  const body = { boletoLine: generateUniqueLine() };
  const bill = await createBill(employee, { recurrence: 'monthly' });
  const successor = await markPaid(employee, bill, body);
  const response = await requestBillPayment(employee, successor, body);
  expect(response.body.code).toBe('BOLETO_ALREADY_PAID');
});

test('a line whose mark was undone is accepted', async () => {
  const bill = await markLinePaid(generateUniqueLine());
  await requireSuccess(employee.http.post(`/bills/${bill.id}/mark-unpaid`));
  expect((await requestBillPayment(employee, bill)).status).toBe(201);
});
