// Writes releasedHistory.ts as version 1.0 stored it.
import { hash, randomUUID } from 'node:crypto';
import { createAccount } from '../support/factories';
import { createHttpClient } from '../support/httpClient';
import { PROVIDER_API_KEY } from '../support/testServer';
import {
  EMPLOYMENTS,
  FIRST_PAYROLL_MONTHS,
  RUNS,
  WITHDRAWALS,
} from './releasedHistory';

const REPORT_TIME = '2027-09-10 08:00';

/** The server's id of each employment and withdrawal, by its name. */
export const IDS = generateIds({ ...EMPLOYMENTS, ...WITHDRAWALS });
/** By the name of the withdrawal that pays the bill. */
export const BILL_IDS = generateIds(WITHDRAWALS);

function generateIds(rowsByName) {
  return Object.fromEntries(
    Object.keys(rowsByName).map((name) => [name, randomUUID()])
  );
}

function getIdentity(employmentId) {
  const { cpf } = EMPLOYMENTS[employmentId];
  return { cpf, phone: `+55119${cpf.slice(0, 8)}` };
}

export async function createEmployeeClient(server, employmentId) {
  const { http } = await createAccount(server, getIdentity(employmentId));
  return http;
}

export function createEmployerClient({ url }, employerId) {
  return createHttpClient(
    `${url}/provider/employers/${employerId}`,
    PROVIDER_API_KEY
  );
}

export async function insertReleasedHistory(client) {
  await client.query("SET TIME ZONE 'America/Sao_Paulo'");
  const employerIds = {};
  for (const [name, month] of Object.entries(FIRST_PAYROLL_MONTHS))
    employerIds[name] = await insertEmployer(client, name, month);
  for (const [name, employment] of Object.entries(EMPLOYMENTS)) {
    const employerId = employerIds[employment.employerId];
    await insertLinkedEmployment(client, {
      id: IDS[name],
      employer_id: employerId,
      external_id: name,
      status: employment.status ?? 'active',
      ...getIdentity(name),
    });
    if (employment.commissionCents)
      await insertCommission(client, employerId, name);
  }
  for (const name of Object.keys(WITHDRAWALS))
    await insertWithdrawal(client, name);
  for (const [name, run] of Object.entries(RUNS))
    await insertRun(client, employerIds[run.employerId], name);
  // The migrations run in this session, and must not depend on its time zone.
  await client.query("SET TIME ZONE 'UTC'");
}

/** Returns the row's id. */
async function insertRow(client, table, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map((_column, index) => `$${index + 1}`);
  const { rows } = await client.query(
    `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) RETURNING *`,
    Object.values(row)
  );
  return rows[0].id;
}

export function insertEmployer(client, name, firstPayrollMonth) {
  return insertRow(client, 'employers', {
    external_id: name,
    name,
    benefits: ['salary', 'thirteenth', 'commission', 'billPay'],
    advance_cap_pct: 50,
    fee_per_advance_cents: 500,
    monthly_advance_limit: 3,
    payroll_cutoff_day: 25,
    first_payroll_month: firstPayrollMonth,
    time_zone: 'America/Sao_Paulo',
  });
}

/** Inserts an employment with its work days and the account that has linked it. */
export async function insertLinkedEmployment(client, columns) {
  const { cpf, phone } = columns;
  const id = await insertRow(client, 'employments', {
    name: 'Pessoa Exemplo',
    pix_key: { type: 'cpf', value: cpf },
    gross_monthly_salary_cents: 360000,
    net_monthly_salary_cents: 300000,
    admission_date: '2025-03-03',
    status: 'active',
    updated_at: '2027-07-01',
    ...columns,
  });
  await client.query(
    `INSERT INTO work_days
     SELECT $1, to_char(day, 'YYYY-MM'), count(*) FILTER (WHERE day <= $2), count(*), 0, 0, least(max(day), $2)
     FROM generate_series(timestamptz '2027-01-01', '2027-09-30', '1 day') day
     GROUP BY 2`,
    [id, REPORT_TIME]
  );
  await insertRow(client, 'accounts', {
    cpf,
    phone,
    linked_employment_id: id,
    created_at: '2027-07-01',
  });
}

function insertCommission(client, employerId, employmentId) {
  return insertRow(client, 'commissions', {
    employer_id: employerId,
    external_id: employmentId,
    employment_id: IDS[employmentId],
    sale_date: '2027-09-02',
    payroll_month: '2027-09',
    amount_cents: EMPLOYMENTS[employmentId].commissionCents,
    status: 'confirmed',
    updated_at: '2027-09-02',
  });
}

async function insertWithdrawal(client, name) {
  const { employmentId, time, type, amountCents, status } = WITHDRAWALS[name];
  const month = time.slice(0, 7);
  const isPaid = status === 'paid' || status === 'repaid';
  const isSettled = isPaid || status === 'failed';
  const deductedCents = Object.values(RUNS).reduce(
    (total, { deductions }) => total + (deductions[name]?.[1] ?? 0),
    0
  );
  if (type === 'billPayment') await insertBill(client, name);
  await insertRow(client, 'withdrawals', {
    id: IDS[name],
    employment_id: IDS[employmentId],
    type,
    status,
    amount_cents: amountCents,
    deducted_cents: deductedCents,
    request_month: month,
    payroll_month: type === 'thirteenth' ? null : month,
    payout_reference: isPaid ? `bank-${name}` : null,
    auth_code: isPaid ? 'ABCD-EFGH-JKLM' : null,
    // The worker leaves an unsettled row alone until a test makes it due.
    next_attempt_at: isSettled ? null : '2099-01-01',
    created_at: time,
    processing_at: status === 'requested' ? null : `${time}:01`,
    settled_at: isSettled ? `${time}:30` : null,
    ...(type === 'billPayment'
      ? buildBillPaymentColumns(name)
      : buildAdvanceColumns(name)),
  });
}

function buildAdvanceColumns(name) {
  const { employmentId, type, amountCents } = WITHDRAWALS[name];
  return {
    request_hash: hashRequest({
      employmentId: IDS[employmentId],
      type,
      amountCents,
      expectedFeeCents: 500,
      destination: 'pix',
    }),
    fee_cents: 500,
    destination: {
      kind: 'pix',
      keyType: 'cpf',
      key: EMPLOYMENTS[employmentId].cpf,
    },
  };
}

function buildBillPaymentColumns(name) {
  const { employmentId, amountCents, line } = WITHDRAWALS[name];
  return {
    request_hash: hashRequest({
      employmentId: IDS[employmentId],
      expectedAmountCents: amountCents,
      billId: BILL_IDS[name],
    }),
    fee_cents: 0,
    destination: { kind: 'boleto', line, payee: 'Energia' },
    bill_id: BILL_IDS[name],
    single_use_boleto_key: `${EMPLOYMENTS[employmentId].cpf}:${line}`,
  };
}

function hashRequest(request) {
  return hash('sha256', JSON.stringify(request), 'buffer');
}

async function insertBill(client, name) {
  const { employmentId, amountCents, status, line } = WITHDRAWALS[name];
  await client.query(
    `INSERT INTO bills
     SELECT $1, id, 'Energia', 'utilities', $2, '2027-09-15', 15, $3, 'none', 3, $4
     FROM accounts WHERE linked_employment_id = $5`,
    [
      BILL_IDS[name],
      amountCents,
      line,
      status === 'paid' ? 'paid' : 'paying',
      IDS[employmentId],
    ]
  );
}

async function insertRun(client, employerId, name) {
  const {
    kind,
    openedAt,
    closedAt,
    employmentId,
    thirteenthPaidCents,
    deductions,
  } = RUNS[name];
  const runId = await insertRow(client, 'payroll_runs', {
    employer_id: employerId,
    external_id: name,
    kind,
    month: openedAt.slice(0, 7),
    covers_all_employments: !employmentId,
    opened_at: openedAt,
    closed_at: closedAt,
  });
  const member = { run_id: runId, employment_id: IDS[employmentId] };
  if (employmentId) await insertRow(client, 'payroll_run_members', member);
  if (thirteenthPaidCents)
    await insertRow(client, 'thirteenth_instalments', {
      ...member,
      year: 2027,
      paid_cents: thirteenthPaidCents,
    });
  for (const [withdrawalName, [frozenCents, deductedCents]] of Object.entries(
    deductions
  ))
    await insertRow(client, 'payroll_deductions', {
      run_id: runId,
      withdrawal_id: IDS[withdrawalName],
      frozen_cents: frozenCents,
      deducted_cents: deductedCents,
    });
}
