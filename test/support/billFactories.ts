// The boleto lines are synthetic.
import { randomUUID } from 'node:crypto';
import { parseBoleto } from '@folego/core';
import { computeBankMod11 } from '../../core/src/boleto/checkDigits';
import { requireSuccess } from './httpClient';
import { waitUntil } from './waitUntil';

/** R$ 143.27, due 2027-09-10. */
export const LINE_143 = '34191091233456788005871234570019719300000014327';
export const BARCODE_143 = '34197193000000143271091234567880057123457001';
/** R$ 300.00, due 2027-09-15. */
export const LINE_300 = '34191091233456788005871234570027119350000030000';
/** R$ 600.00, due 2027-09-15. */
export const LINE_600 = '34191091233456788005871234570035119350000060000';
/** R$ 214.37, with no due date. */
export const UTILITY_LINE = '836400000029143787117702059134752035294924997793';
/** Due 2027-09-20, with no amount. */
export const LINE_WITH_DATE_ONLY =
  '34192340616892417840032127928995919400000000000';
/** Encodes neither an amount nor a due date. */
export const LINE_WITHOUT_AMOUNT =
  '34191091233456788005871234570043100000000000000';
export const LINE_WITH_WRONG_DIGIT =
  '34191091243456788005871234570019719300000014327';

let generatedLineCount = 0;

/**
 * Returns a new bank line with the amount and the due date of `templateLine`. A line with an amount
 * is paid once per database, which the tests of a file share.
 */
export function generateUniqueLine(templateLine = LINE_143) {
  generatedLineCount += 1;
  const prefix = templateLine.slice(0, 4);
  const suffix =
    templateLine.slice(33) + String(generatedLineCount).padStart(25, '0');
  const barcode = prefix + computeBankMod11(prefix + suffix) + suffix;
  return parseBoleto(barcode, '2027-09-10').line;
}

export function buildBill(overrides = {}) {
  return {
    id: randomUUID(),
    payee: 'Energia',
    category: 'utilities',
    amountCents: 14327,
    dueDate: '2027-09-20',
    boletoLine: null,
    recurrence: 'none',
    remindDaysBefore: 3,
    ...overrides,
  };
}

export function createBill(employee, overrides) {
  return requireSuccess(employee.http.post('/bills', buildBill(overrides)));
}

export async function listBills(employee) {
  const { bills } = await requireSuccess(employee.http.get('/bills'));
  return bills;
}

export async function listRecentlyPaidBills(employee) {
  const lists = await requireSuccess(employee.http.get('/bills'));
  return lists.recentlyPaidBills;
}

/** Marks `bill` as paid and returns the first unpaid bill. */
export async function markPaid(employee, bill, body) {
  await requireSuccess(employee.http.post(`/bills/${bill.id}/mark-paid`, body));
  return (await listBills(employee))[0];
}

/** Stores open bills directly, so `billCount` can exceed the limit. */
export async function insertBills({ pool }, { cpf }, billCount) {
  await pool.query(
    `INSERT INTO bills (id, account_id, payee, category, amount_cents, due_date, due_day,
                        recurrence, remind_days_before)
     SELECT gen_random_uuid(), accounts.id, 'Curso', 'other', 100, '2027-12-01', 1, 'none', 3
     FROM accounts, generate_series(1, $2) WHERE cpf = $1`,
    [cpf, billCount]
  );
}

/** Returns the HTTP response. */
export function requestBillPayment(
  { http, employmentId },
  bill,
  overrides = {},
  idempotencyKey = randomUUID()
) {
  return http
    .post(`/bills/${bill.id}/pay`, {
      employmentId,
      expectedAmountCents: bill.amountCents,
      ...overrides,
    })
    .set('Idempotency-Key', idempotencyKey);
}

/** Requests a payment and returns it once it is paid or has failed. */
export async function payBill(employee, bill, overrides) {
  const { id } = await requireSuccess(
    requestBillPayment(employee, bill, overrides)
  );
  return waitUntil(async () => {
    const { body } = await employee.http.get(`/bill-payments/${id}`);
    return body.settledAt && body;
  });
}
