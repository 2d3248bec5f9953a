import { randomUUID } from 'node:crypto';
import {
  buildBill,
  createBill,
  LINE_143,
  LINE_300,
  LINE_WITH_DATE_ONLY,
  listBills,
  listRecentlyPaidBills,
  markPaid,
  requestBillPayment,
  UTILITY_LINE,
} from '../support/billFactories';
import { createAccount } from '../support/factories';
import { requireSuccess } from '../support/httpClient';
import { setUpMigratedServer } from '../support/releasedDatabase';
import { waitUntil } from '../support/waitUntil';

const PAID = { status: 'paid', paymentStatus: 'paid' };
const MARKED = { status: 'paid', recurrence: 'monthly' };

/** Each key is one employee of the version 1.0 database. */
const BILLS_BY_EMPLOYEE = {
  withOpenBill: [
    {
      status: 'open',
      recurrence: 'monthly',
      boletoLine: UTILITY_LINE,
      amountCents: 21437,
    },
  ],
  firstPayer: [{ ...PAID, boletoLine: LINE_143 }],
  secondPayer: [{ ...PAID, boletoLine: LINE_143 }],
  repeatPayer: [
    { ...PAID, boletoLine: LINE_WITH_DATE_ONLY },
    { ...PAID, boletoLine: LINE_WITH_DATE_ONLY },
  ],
  withMarkedLine: [
    { ...MARKED, boletoLine: LINE_WITH_DATE_ONLY, paymentStatus: 'failed' },
  ],
  withSuccessor: [
    MARKED,
    { status: 'open', recurrence: 'monthly', dueDate: '2027-10-20' },
  ],
  withProcessingPayment: [
    {
      status: 'paying',
      paymentStatus: 'processing',
      recurrence: 'monthly',
      boletoLine: LINE_300,
      amountCents: 30000,
    },
  ],
};

const identities = Object.fromEntries(
  Object.keys(BILLS_BY_EMPLOYEE).map((name, index) => [
    name,
    {
      cpf: `1000000000${index}`,
      phone: `+551198000000${index}`,
      accountId: randomUUID(),
      employmentId: randomUUID(),
    },
  ])
);

async function insertEmployee(client, { cpf, phone, accountId, employmentId }) {
  await client.query(
    `INSERT INTO employments (id, employer_id, external_id, cpf, name, phone, gross_monthly_salary_cents,
                              net_monthly_salary_cents, admission_date, status, updated_at)
     VALUES ($1, 1, $2, $3, 'Ana', $4, 360000, 300000, '2025-01-01', 'active', '2027-09-10')`,
    [employmentId, cpf, cpf, phone]
  );
  await client.query(
    `INSERT INTO accounts (id, cpf, phone, linked_employment_id, created_at)
     VALUES ($1, $2, $3, $4, '2027-09-01')`,
    [accountId, cpf, phone, employmentId]
  );
}

function insertBill(client, { accountId }, bill) {
  const { id, amountCents, dueDate, boletoLine, recurrence, status } = bill;
  return client.query(
    `INSERT INTO bills (id, account_id, payee, category, amount_cents, due_date, due_day,
                        boleto_line, recurrence, remind_days_before, status)
     VALUES ($1, $2, 'Energia', 'utilities', $3, $4, 20, $5, $6, 3, $7)`,
    [id, accountId, amountCents, dueDate, boletoLine, recurrence, status]
  );
}

function insertPayment(client, { cpf, employmentId }, bill) {
  const { id, amountCents, boletoLine: line, paymentStatus } = bill;
  const isProcessing = paymentStatus === 'processing';
  return client.query(
    `INSERT INTO withdrawals (id, request_hash, type, fee_cents, request_month, payroll_month,
                              created_at, employment_id, bill_id, status, amount_cents, destination,
                              single_use_boleto_key, auth_code, settled_at, next_attempt_at)
     VALUES (gen_random_uuid(), '', 'billPayment', 0, '2027-09', '2027-09', '2027-09-10T10:00Z',
             $1, $2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      employmentId,
      id,
      paymentStatus,
      amountCents,
      { kind: 'boleto', line, payee: 'Energia' },
      line === LINE_WITH_DATE_ONLY ? null : `${cpf}:${line}`,
      paymentStatus === 'paid' ? '7K2M-9QXD-4TBW' : null,
      isProcessing ? null : '2027-09-10T10:01Z',
      isProcessing ? new Date() : null,
    ]
  );
}

const server = setUpMigratedServer(async (client) => {
  await client.query(
    `INSERT INTO employers (external_id, name, benefits, advance_cap_pct, fee_per_advance_cents,
                            monthly_advance_limit, payroll_cutoff_day, first_payroll_month, time_zone)
     VALUES ('mercado', 'Mercado', '{salary,billPay}', 50, 500, 4, 25, '2027-09', 'America/Sao_Paulo')`
  );
  for (const [name, identity] of Object.entries(identities)) {
    await insertEmployee(client, identity);
    for (const bill of BILLS_BY_EMPLOYEE[name].map(buildBill)) {
      await insertBill(client, identity, bill);
      if (bill.paymentStatus) await insertPayment(client, identity, bill);
    }
  }
});

async function signIn(name) {
  const identity = identities[name];
  return { ...identity, ...(await createAccount(server, identity)) };
}

test('an open bill keeps every field', async () => {
  expect(await listBills(await signIn('withOpenBill'))).toMatchObject([
    {
      payee: 'Energia',
      category: 'utilities',
      amountCents: 21437,
      dueDate: '2027-09-20',
      boletoLine: UTILITY_LINE,
      recurrence: 'monthly',
      remindDaysBefore: 3,
      status: 'open',
    },
  ]);
});

test.each([
  ['firstPayer', [LINE_143]],
  ['secondPayer', [LINE_143]],
  ['repeatPayer', [LINE_WITH_DATE_ONLY, LINE_WITH_DATE_ONLY]],
])(
  '%s keeps the payments of a line that was paid twice',
  async (name, expectedLines) => {
    const { http } = await signIn(name);
    expect((await http.get('/activity')).body.items).toMatchObject(
      expectedLines.map((boletoLine) => ({
        boletoLine,
        status: 'paid',
        amountCents: 14327,
      }))
    );
  }
);

test.each([
  ['other CPFs paid', 'repeatPayer', LINE_143],
  ['the same CPF paid', 'repeatPayer', LINE_WITH_DATE_ONLY],
  ['the account marked', 'withMarkedLine', LINE_WITH_DATE_ONLY],
])(
  'a line that %s before the migration gives BOLETO_ALREADY_PAID',
  async (_history, name, boletoLine) => {
    const employee = await signIn(name);
    const bill = await createBill(employee, { boletoLine });
    const { body } = await requestBillPayment(employee, bill);
    expect(body.code).toBe('BOLETO_ALREADY_PAID');
  }
);

test.each([
  ['a paid', false, 'firstPayer'],
  ['only a failed', true, 'withMarkedLine'],
])(
  'a paid bill with %s payment has isMarkedPaid %s',
  async (_status, isMarkedPaid, name) => {
    expect(await listRecentlyPaidBills(await signIn(name))).toMatchObject([
      { isMarkedPaid },
    ]);
  }
);

test('a paid monthly bill that is reopened and paid again creates no second successor', async () => {
  const employee = await signIn('withSuccessor');
  const [bill] = await listRecentlyPaidBills(employee);
  await requireSuccess(employee.http.post(`/bills/${bill.id}/mark-unpaid`));
  await markPaid(employee, bill);
  expect(await listBills(employee)).toMatchObject([{ dueDate: '2027-10-20' }]);
});

test('a monthly bill that was being paid creates its successor on settlement', async () => {
  const employee = await signIn('withProcessingPayment');
  await waitUntil(
    async () => (await listRecentlyPaidBills(employee)).length === 1
  );
  expect(await listBills(employee)).toMatchObject([{ dueDate: '2027-10-20' }]);
});
