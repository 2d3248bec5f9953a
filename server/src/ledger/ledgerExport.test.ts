import { createEmployee } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/testServer';
import { waitForLockWaiter } from '../../../test/support/waitForLockWaiter';
import { runEmployerTransaction } from '../employers/employerTransaction';
import { appendEntries } from './appendEntries';

const server = setUpTestServer();

let employee;
let employer;
let advance;

beforeEach(async () => {
  employee = await createEmployee(server, { employment: { id: '000123' } });
  employer = employee.employer;
  advance = await employee.drawAdvance({ amountCents: 20000 });
});

/** Appends `entryCount` deductions of 1 cent, and calls `beforeCommit` in the same transaction. */
function appendDeductions(entryCount, beforeCommit = async () => {}) {
  return runEmployerTransaction(server, employer.id, async (transaction) => {
    const run = { externalId: 'run', kind: 'monthly', month: '2027-09' };
    const entry = {
      withdrawalId: advance.id,
      kind: 'deduction',
      amountCents: -1,
    };
    await appendEntries(transaction, { run }, Array(entryCount).fill(entry));
    await beforeCommit();
  });
}

function requestSeptember(query) {
  return employer.http
    .get('/ledger')
    .query({ from: '2027-09-01', to: '2027-09-30', ...query });
}

test("a payout has its fee, its net and the bank's reference", async () => {
  expect((await employer.getLedger()).entries).toMatchObject([
    {
      kind: 'payout',
      amountCents: 20000,
      feeCents: 500,
      netCents: 19500,
      reference: `stand-in-${advance.id}`,
      employmentId: '000123',
      withdrawalId: advance.id,
    },
  ]);
});

test('a reversal negates the fee and the net', async () => {
  await employer.reverseWithdrawal(advance);
  expect(await employer.getLedger()).toMatchObject({
    feeCents: 0,
    entries: [
      { kind: 'payout' },
      {
        kind: 'reversal',
        amountCents: -20000,
        feeCents: -500,
        netCents: -19500,
      },
    ],
  });
});

test('a range opens with the total of all earlier entries', async () => {
  server.clock.setTime('2027-10-02T12:00:00Z');
  await employee.recordWithheld('2027-09', 15000);

  expect(await employer.getLedger('2027-10-01', '2027-10-31')).toMatchObject({
    openingCents: 20000,
    closingCents: 5000,
    totals: {
      payout: 0,
      deduction: -15000,
      reversal: 0,
      repayment: 0,
      writeOff: 0,
      refund: 0,
    },
  });
});

test("02:30 UTC on 1 October is in September in the employer's time zone", async () => {
  server.clock.setTime('2027-10-01T02:30:00Z');
  await employee.recordWithheld('2027-09', 20000);
  expect((await requestSeptember()).body.closingCents).toBe(0);
});

test('a new time zone moves no entry out of an ended range', async () => {
  server.clock.setTime('2027-10-01T02:30:00Z');
  await employee.recordWithheld('2027-09', 20000);

  await employer.updateAgreement({ timeZone: 'America/Noronha' });

  expect((await requestSeptember()).body.closingCents).toBe(0);
});

test('a read waits for an append that has not committed', async () => {
  let response;

  await appendDeductions(1, async () => {
    response = employer.getLedger();
    await waitForLockWaiter(server);
  });

  expect((await response).closingCents).toBe(19999);
});

test('a later page has the totals and entries of the time of the first page', async () => {
  await appendDeductions(1004);
  const firstPage = (await requestSeptember()).body;
  await employee.recordAdjustment('repayment', 100);

  const { body } = await requestSeptember({ cursor: firstPage.nextCursor });

  expect([firstPage.entries.length, body.entries.length]).toEqual([1000, 5]);
  expect(body).toMatchObject({ closingCents: 18996, nextCursor: null });
});

test.each([
  ['to', { to: '2027-08-31' }],
  ['from', { from: '01/09/2027' }],
  ['cursor', { cursor: 'abc' }],
])('an invalid %s is refused by name', async (field, query) => {
  expect((await requestSeptember(query)).body.errors[0].field).toBe(field);
});

describe('the CSV', () => {
  async function downloadRows() {
    const { text } = await requestSeptember().accept('text/csv');
    return text
      .trimEnd()
      .split('\r\n')
      .map((line) => line.split(';'));
  }

  test('has every page under one heading', async () => {
    await appendDeductions(1004);
    expect(await downloadRows()).toHaveLength(1006);
  });

  test('keeps negative amounts as numbers and free text as text', async () => {
    await employer.putAdjustment(
      {
        employmentId: '000123',
        kind: 'repayment',
        amountCents: 12345,
        reason: '=1+1',
        operator: '-x',
      },
      'A1'
    );

    expect((await downloadRows())[2].slice(2)).toEqual([
      'Quitação direta',
      "'000123",
      advance.id,
      '-123,45',
      '',
      '',
      '',
      '',
      'A1',
      "'=1+1",
      "'-x",
    ]);
  });
});

test.each([
  'UPDATE ledger_entries SET amount_cents = 1',
  'DELETE FROM ledger_entries',
  'TRUNCATE ledger_entries',
])('the database refuses %s', async (statement) => {
  await expect(server.pool.query(statement)).rejects.toThrow(
    'ledger_entries is append-only'
  );
});
