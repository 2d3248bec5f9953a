// Every expected value is what version 1.0 answers on the same rows.
import { setUpMigratedServer } from '../support/releasedDatabase';
import { WITHDRAWALS } from './releasedHistory';
import {
  BILL_IDS,
  createEmployeeClient,
  createEmployerClient,
  IDS,
  insertReleasedHistory,
} from './releasedRows';

const server = setUpMigratedServer(insertReleasedHistory);

async function getAsEmployee(employmentId, path) {
  const http = await createEmployeeClient(server, employmentId);
  return (await http.get(path).expect(200)).body;
}

async function getAsProvider(employerId, path) {
  return (await createEmployerClient(server, employerId).get(path).expect(200))
    .body;
}

function getReceipt(name) {
  const { employmentId, type } = WITHDRAWALS[name];
  const resource = type === 'billPayment' ? 'bill-payments' : 'advances';
  return getAsEmployee(employmentId, `/${resource}/${IDS[name]}`);
}

const formatDeduction = ({ kind, month, amountCents }) =>
  `${kind} ${month} ${amountCents}`;

test.each([
  ['ana', 'salary', 17673],
  ['ana', 'thirteenth', 80000],
  ['ana', 'commission', 25000],
  ['bruno', 'salary', 8000],
  ['diego', 'salary', 50000],
  ['diego', 'thirteenth', 120000],
])('%s has a %s balance of %i', async (employmentId, type, availableCents) => {
  const { balances } = await getAsEmployee(employmentId, '/home');
  expect(balances).toContainEqual(
    expect.objectContaining({ type, availableCents })
  );
});

test.each([
  ['ana', null],
  ['carla', 'BENEFITS_PAUSED'],
  ['diego', 'PAYROLL_CUTOFF'],
])('%s has blockedReason %s', async (employmentId, blockedReason) => {
  const { balances } = await getAsEmployee(employmentId, '/home');
  expect(balances[0].blockedReason).toBe(blockedReason);
});

// prettier-ignore
test.each([
  ['requested', 'requested', [], 'monthly 2027-09 5000'],
  ['processing', 'processing', [], 'monthly 2027-09 7000'],
  ['failed', 'failed', [], null],
  ['repaid', 'repaid', ['monthly 2027-07 30000'], null],
  ['partlyDeducted', 'paid', ['monthly 2027-07 12000', 'monthly 2027-08 20000'], 'monthly 2027-09 18000'],
  ['inOpenRun', 'paid', [], 'monthly 2027-08 25000'],
  ['commission', 'paid', [], 'monthly 2027-09 15000'],
  ['thirteenth', 'paid', [], 'thirteenthFirst 2027-11 40000'],
  ['vacationThirteenth', 'repaid', ['thirteenthFirst 2027-08 60000'], null],
  ['processingBill', 'processing', [], 'monthly 2027-09 30000'],
  ['paidBill', 'paid', [], 'monthly 2027-09 14327'],
  ['deductedBill', 'paid', ['monthly 2027-07 21437'], null],
])('the receipt of %s is %s, deducted by %j and next by %s', async (name, status, deductions, nextDeduction) => {
  const receipt = await getReceipt(name);
  expect({
    status: receipt.status,
    deductions: receipt.deductions.map(formatDeduction),
    nextDeduction: receipt.nextDeduction && formatDeduction(receipt.nextDeduction),
  }).toEqual({ status, deductions, nextDeduction });
});

test('a receipt after a termination keeps its amounts, times, code and deduction', async () => {
  expect(await getReceipt('afterTermination')).toMatchObject({
    type: 'salary',
    status: 'paid',
    amountCents: 80000,
    feeCents: 500,
    netCents: 79500,
    authCode: 'ABCD-EFGH-JKLM',
    createdAt: '2027-08-18T13:00:00.000Z',
    processingAt: '2027-08-18T13:00:01.000Z',
    settledAt: '2027-08-18T13:00:30.000Z',
    destination: { kind: 'pix', keyType: 'cpf' },
    deductions: [{ kind: 'termination', month: '2027-08', amountCents: 50000 }],
  });
});

test('a failed advance has failureCode PROVIDER_REJECTED', async () => {
  expect((await getReceipt('failed')).failureCode).toBe('PROVIDER_REJECTED');
});

test('Activity lists the withdrawals newest first', async () => {
  const { items } = await getAsEmployee('ana', '/activity');
  expect(items.map(({ amountCents }) => amountCents)).toEqual([
    14327, 15000, 10000, 40000, 50000, 21437, 30000,
  ]);
});

test('Activity totals what each payroll will deduct', async () => {
  const { upcomingDeductions } = await getAsEmployee('ana', '/activity');
  expect(upcomingDeductions.map(formatDeduction)).toEqual([
    'monthly 2027-09 47327',
    'thirteenthFirst 2027-11 40000',
  ]);
});

test('GET /outstanding gives the debts and the unsettled payments', async () => {
  expect(await getAsProvider('mercado', '/outstanding')).toMatchObject({
    outstanding: [
      { employmentId: 'ana', amountCents: 87327 },
      { employmentId: 'carla', amountCents: 30000 },
    ],
    processing: [
      { id: IDS.processing, amountCents: 7000 },
      { id: IDS.processingBill, amountCents: 30000 },
      { id: IDS.requested, amountCents: 5000 },
    ],
  });
});

test.each([
  ['mercado', 'july', 'closed', 101437, 63437],
  ['mercado', 'vacation', 'closed', 60000, 60000],
  ['mercado', 'severance', 'closed', 80000, 50000],
  ['mercado', 'august', 'closed', 38000, 20000],
  ['padaria', 'open', 'open', 25000, null],
])(
  'at %s, run %s is %s with %i frozen and %s deducted',
  async (employerId, runId, status, amountCents, deductedCents) => {
    expect(
      await getAsProvider(employerId, `/payroll-runs/${runId}`)
    ).toMatchObject({
      status,
      deductions: [{ amountCents, deductedCents }],
    });
  }
);

describe('a stored Idempotency-Key', () => {
  async function resendRequest(name, path, body) {
    const http = await createEmployeeClient(server, 'ana');
    const response = await http
      .post(path, { employmentId: IDS.ana, ...body })
      .set('Idempotency-Key', IDS[name]);
    return response.body;
  }

  const resendAdvance = (amountCents) =>
    resendRequest('commission', '/advances', {
      type: 'commission',
      amountCents,
      expectedFeeCents: 500,
      destination: 'pix',
    });

  test('with the same body returns its advance', async () => {
    expect(await resendAdvance(15000)).toMatchObject({
      status: 'paid',
      createdAt: '2027-09-08T13:00:00.000Z',
    });
  });

  test('with the same body returns its bill payment', async () => {
    const path = `/bills/${BILL_IDS.paidBill}/pay`;
    expect(
      await resendRequest('paidBill', path, { expectedAmountCents: 14327 })
    ).toMatchObject({
      status: 'paid',
      createdAt: '2027-09-09T13:00:00.000Z',
    });
  });

  test('with another amount gives IDEMPOTENCY_CONFLICT', async () => {
    expect((await resendAdvance(16000)).code).toBe('IDEMPOTENCY_CONFLICT');
  });
});
