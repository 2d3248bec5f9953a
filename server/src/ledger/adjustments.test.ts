import { randomUUID } from 'node:crypto';
import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitForSms } from '../../../test/support/waitForSms';

const server = setUpTestServer();

let employee;
let employer;
let olderAdvance;
let newerAdvance;

/** The employee owes R$ 500: an advance of R$ 200, then one of R$ 300. */
beforeEach(async () => {
  employee = await createEmployee(server, { employment: { id: 'E1' } });
  employer = employee.employer;
  olderAdvance = await employee.drawAdvance({ amountCents: 20000 });
  newerAdvance = await employee.drawAdvance({ amountCents: 30000 });
});

const REPAYMENT = { employmentId: 'E1', kind: 'repayment', amountCents: 5000 };

function listAmounts({ entries }) {
  return entries.map(({ kind, amountCents }) => [kind, amountCents]);
}

test('a repayment applies to the oldest withdrawal first', async () => {
  const { entries } = await employee.recordAdjustment('repayment', 25000);
  expect(entries).toMatchObject([
    { withdrawalId: olderAdvance.id, amountCents: -20000 },
    { withdrawalId: newerAdvance.id, amountCents: -5000 },
  ]);
});

test.each([
  ['repayment', 'repaid'],
  ['writeOff', 'paid'],
])(
  'a %s of all that is outstanding leaves the advance %s',
  async (kind, status) => {
    await employee.recordAdjustment(kind, 20000);
    expect(await employee.getAdvance(olderAdvance.id)).toMatchObject({
      status,
      outstandingCents: 0,
      nextDeduction: null,
    });
  }
);

test('a run deducts what a repayment left', async () => {
  await employee.recordAdjustment('repayment', 25000);
  expect(
    (await employer.completeRun({ kind: 'monthly', month: '2027-09' }))
      .deductions
  ).toMatchObject([{ amountCents: 25000 }]);
});

test("a repayment does not restore this month's salary balance", async () => {
  await employee.recordAdjustment('repayment', 50000);
  expect((await employee.getBalance()).availableCents).toBe(0);
});

test.each([
  ['repayment', 50001, 'exceeds the 50000 outstanding'],
  ['writeOff', 50001, 'exceeds the 50000 outstanding'],
  ['refund', 1, 'exceeds the 0 in credit'],
])(
  'a %s of %i cents is a conflict',
  async (kind, amountCents, expectedReason) => {
    const { body } = await employer.putAdjustment({
      ...REPAYMENT,
      kind,
      amountCents,
    });
    expect(body).toMatchObject({
      code: 'LEDGER_CONFLICT',
      message: expect.stringContaining(expectedReason),
    });
  }
);

describe('a repayment of R$ 250 that names the advance of R$ 200', () => {
  beforeEach(() =>
    employee.recordAdjustment('repayment', 25000, olderAdvance.id)
  );

  test('leaves a credit that is not netted against the other advance', async () => {
    expect(await employee.getDebt()).toMatchObject({
      outstandingCents: 30000,
      creditCents: 5000,
    });
  });

  test('announces the credit by SMS', async () => {
    expect(await waitForSms(server, employee.phone)).toEqual([
      'Fôlego: você tem um crédito de R$ 50,00, que vamos devolver. Veja no Extrato do app.',
    ]);
  });

  test('is settled by a refund', async () => {
    await employee.recordAdjustment('refund', 5000);
    expect((await employer.getOutstanding()).credits).toEqual([]);
  });
});

test('a repeated adjustment is applied once', async () => {
  const first = await employer.putAdjustment(REPAYMENT, 'A1');
  const second = await employer.putAdjustment(REPAYMENT, 'A1');

  expect(second.body).toEqual(first.body);
  expect((await employee.getDebt()).outstandingCents).toBe(45000);
});

test('the same id with another amount is a conflict', async () => {
  await employer.putAdjustment(REPAYMENT, 'A1');
  const { body } = await employer.putAdjustment(
    { ...REPAYMENT, amountCents: 6000 },
    'A1'
  );
  expect(body).toEqual({
    code: 'IDEMPOTENCY_CONFLICT',
    message: 'Adjustment "A1" was recorded with a different amountCents',
  });
});

test("a coworker's withdrawal is not found", async () => {
  const coworker = await createEmployee(server, { employer });
  const { id } = await coworker.drawAdvance();
  expect(
    (await employer.putAdjustment({ ...REPAYMENT, withdrawalId: id })).status
  ).toBe(404);
});

test.each(['slow', 'refusing'])(
  'a withdrawal sent to a %s gateway cannot be repaid',
  async (mode) => {
    server.paymentGateway.mode = mode;
    const { id } = (await employee.requestAdvance({ type: 'thirteenth' })).body;
    expect(
      (await employer.putAdjustment({ ...REPAYMENT, withdrawalId: id })).body
        .code
    ).toBe('LEDGER_CONFLICT');
  }
);

test('a misspelled withdrawalId is refused instead of adjusting the oldest withdrawal', async () => {
  const { body } = await employer.putAdjustment({
    ...REPAYMENT,
    withdrawalID: randomUUID(),
  });
  expect(body.message).toContain('"withdrawalID"');
});

describe('a void', () => {
  test('appends the opposite entries', async () => {
    const { id } = await employee.recordAdjustment('repayment', 25000);
    expect(listAmounts((await employer.requestVoid(id)).body)).toEqual([
      ['repayment', -20000],
      ['repayment', -5000],
      ['repayment', 20000],
      ['repayment', 5000],
    ]);
  });

  test('sent twice is applied once', async () => {
    const { id } = await employee.recordAdjustment('repayment', 25000);
    await employer.requestVoid(id);

    expect((await employer.requestVoid(id)).status).toBe(200);
    expect((await employee.getDebt()).outstandingCents).toBe(50000);
  });

  test('is not undone by a repeat of the adjustment', async () => {
    await employer.putAdjustment(REPAYMENT, 'A1');
    await employer.requestVoid('A1');

    await employer.putAdjustment(REPAYMENT, 'A1');

    expect((await employee.getDebt()).outstandingCents).toBe(50000);
  });
});

describe('after R$ 200 are written off and R$ 150 of them repaid', () => {
  let writeOff;
  let repayment;

  beforeEach(async () => {
    writeOff = await employee.recordAdjustment(
      'writeOff',
      20000,
      olderAdvance.id
    );
    repayment = await employee.recordAdjustment(
      'repayment',
      15000,
      olderAdvance.id
    );
  });

  async function getOutstandingCents() {
    return (await employee.getAdvance(olderAdvance.id)).outstandingCents;
  }

  test('the repayment undoes R$ 150 of the write-off instead of giving a credit', () => {
    expect(listAmounts(repayment)).toEqual([
      ['repayment', -15000],
      ['writeOff', 15000],
    ]);
  });

  test('voiding the write-off makes the remaining R$ 50 outstanding', async () => {
    await employer.requestVoid(writeOff.id);
    expect(await getOutstandingCents()).toBe(5000);
  });

  test('voiding the repayment restores the write-off', async () => {
    await employer.requestVoid(repayment.id);
    expect(await employee.getAdvance(olderAdvance.id)).toMatchObject({
      status: 'paid',
      outstandingCents: 0,
      creditCents: 0,
    });
  });

  test('voiding the repayment after another of R$ 200 restores no write-off', async () => {
    await employee.recordAdjustment('repayment', 20000, olderAdvance.id);

    await employer.requestVoid(repayment.id);

    expect(await employee.getAdvance(olderAdvance.id)).toMatchObject({
      status: 'repaid',
      creditCents: 0,
    });
  });

  test('voiding both makes all R$ 200 outstanding', async () => {
    await employer.requestVoid(writeOff.id);
    await employer.requestVoid(repayment.id);
    expect(await getOutstandingCents()).toBe(20000);
  });
});
