import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';

const server = setUpTestServer();
const OCTOBER = { kind: 'monthly', month: '2027-10' };

let employee;
let olderAdvance;
let newerAdvance;

/** September's run is open with R$ 800 frozen: an advance of R$ 300, then one of R$ 500. */
beforeEach(async () => {
  employee = await createEmployee(server, {
    employment: {
      id: 'E1',
      grossMonthlySalaryCents: 720000,
      netMonthlySalaryCents: 600000,
    },
  });
  olderAdvance = await employee.drawAdvance({ amountCents: 30000 });
  newerAdvance = await employee.drawAdvance({ amountCents: 50000 });
  await employee.employer.openRun('september', {
    kind: 'monthly',
    month: '2027-09',
  });
});

function closeSeptember(deductedCents) {
  return employee.employer.closeRun('september', [
    { employmentId: 'E1', deductedCents },
  ]);
}

function completeOctober(results) {
  server.clock.setTime('2027-10-26T12:00:00Z');
  return employee.employer.completeRun(OCTOBER, results);
}

async function getOutstandingCents() {
  const { outstanding } = await employee.employer.getOutstanding();
  return outstanding[0]?.amountCents ?? 0;
}

test('a full deduction leaves nothing outstanding', async () => {
  expect((await closeSeptember(80000)).body).toMatchObject({
    status: 'closed',
    deductedCents: 80000,
    remainderCents: 0,
  });
  expect(await getOutstandingCents()).toBe(0);
});

test('a partial deduction repays the oldest withdrawal first', async () => {
  await closeSeptember(42000);

  expect(await employee.getAdvance(olderAdvance.id)).toMatchObject({
    status: 'repaid',
    nextDeduction: null,
  });
  expect(await employee.getAdvance(newerAdvance.id)).toMatchObject({
    status: 'paid',
    deductions: [{ kind: 'monthly', month: '2027-09', amountCents: 12000 }],
    nextDeduction: { kind: 'monthly', month: '2027-10', amountCents: 38000 },
  });
});

test('R$ 420 withheld of R$ 800 leaves R$ 380 for the next run', async () => {
  await closeSeptember(42000);

  const { deductions } = await completeOctober();

  expect(deductions).toMatchObject([{ amountCents: 38000 }]);
  expect((await employee.getAdvance(newerAdvance.id)).status).toBe('repaid');
});

test("a remainder lowers next month's salary balance", async () => {
  await closeSeptember(42000);
  server.clock.setTime('2027-10-10T12:00:00Z');

  await employee.reportWorkDays('2027-10', 10);

  expect((await employee.getBalance()).breakdown.lines).toEqual([
    { kind: 'limit', amountCents: 96774 },
    { kind: 'advanced', amountCents: 0 },
    { kind: 'carriedOver', amountCents: -38000 },
  ]);
});

test('repaid advances still count in their own month', async () => {
  await closeSeptember(80000);
  expect((await employee.getHome()).withdrawals).toMatchObject({
    advanceCount: 2,
    salaryAdvancedCents: 80000,
  });
});

test('a close sent twice deducts once', async () => {
  const responses = await Promise.all([
    closeSeptember(30000),
    closeSeptember(30000),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await getOutstandingCents()).toBe(50000);
});

test('a close repeated after a reversal appends nothing', async () => {
  await closeSeptember(42000);
  await employee.employer.reverseWithdrawal(olderAdvance);

  await closeSeptember(42000);

  expect((await employee.employer.listEntries()).at(-1)).toEqual([
    'reversal',
    -30000,
  ]);
});

test('a close skips a withdrawal that was repaid while the run was open', async () => {
  await employee.recordAdjustment('repayment', 30000);

  await closeSeptember(50000);

  expect(await employee.getDebt()).toMatchObject({
    outstandingCents: 0,
    creditCents: 0,
  });
});

test('a close recovers a write-off instead of giving a credit', async () => {
  await employee.recordAdjustment('writeOff', 30000);

  await closeSeptember(80000);

  expect(await employee.getAdvance(olderAdvance.id)).toMatchObject({
    status: 'repaid',
    creditCents: 0,
  });
});

describe('a correction', () => {
  test('to a lower result makes a repaid advance outstanding again', async () => {
    await closeSeptember(80000);

    await closeSeptember(10000);

    expect((await employee.getAdvance(olderAdvance.id)).status).toBe('paid');
    expect(await getOutstandingCents()).toBe(70000);
  });

  test('to a higher result clears the debt', async () => {
    await closeSeptember(42000);
    await closeSeptember(80000);
    expect(await getOutstandingCents()).toBe(0);
  });

  test.each([
    [0, 0],
    [72000, 72000],
  ])(
    'from R$ 80 to R$ 800, after October withheld %i cents, leaves a credit of %i',
    async (deductedCents, creditCents) => {
      await closeSeptember(8000);
      await completeOctober([{ employmentId: 'E1', deductedCents }]);

      await closeSeptember(80000);

      expect(await employee.getDebt()).toMatchObject({
        outstandingCents: 0,
        creditCents,
      });
    }
  );

  test('to zero nine months later leaves both closes in the ledger, each with its date', async () => {
    await closeSeptember(30000);
    server.clock.setTime('2028-06-10T12:00:00Z');

    await closeSeptember(0);

    expect(
      (await employee.employer.getLedger()).entries.slice(2)
    ).toMatchObject([
      {
        kind: 'deduction',
        amountCents: -30000,
        runId: 'september',
        date: '2027-09-10',
      },
      {
        kind: 'deduction',
        amountCents: 30000,
        runId: 'september',
        date: '2028-06-10',
      },
    ]);
  });

  test("to a lower result keeps a later run's deduction", async () => {
    await closeSeptember(42000);
    await completeOctober();

    await closeSeptember(40000);

    expect(await getOutstandingCents()).toBe(2000);
  });
});

const RESULT = { employmentId: 'E1', deductedCents: 100 };

test.each([
  [[], 'results: omits employment "E1"'],
  [
    [{ ...RESULT, deductedCents: 80001 }],
    'row 0, deductedCents: 80001 exceeds the 80000 frozen for "E1"; the employer owes the employee the excess of 1',
  ],
  [[RESULT, RESULT], 'row 1, employmentId: "E1" is repeated'],
  [
    [RESULT, { ...RESULT, employmentId: 'E2' }],
    'row 1, employmentId: employment "E2" is unknown',
  ],
  [
    [{ ...RESULT, thirteenthPaidCents: 1 }],
    'row 0, thirteenthPaidCents: is not allowed in a monthly run',
  ],
])(
  'results %j leave the run open with the refusal %j',
  async (results, expectedMessage) => {
    const { body } = await employee.employer.closeRun('september', results);

    expect(body.message).toContain(expectedMessage);
    expect(
      (await employee.employer.http.get('/payroll-runs/september')).body.status
    ).toBe('open');
    expect(await getOutstandingCents()).toBe(80000);
  }
);
