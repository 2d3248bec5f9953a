import { setUpMigratedServer } from '../support/releasedDatabase';
import {
  createEmployeeClient,
  createEmployerClient,
  IDS,
  insertReleasedHistory,
} from './releasedRows';

const server = setUpMigratedServer(insertReleasedHistory);

async function getLedger(employerId, from, to) {
  const http = createEmployerClient(server, employerId);
  return (await http.get(`/ledger?from=${from}&to=${to}`).expect(200)).body;
}

test("each payout and deduction is an entry on its date in the employer's time zone", async () => {
  const { entries } = await getLedger('mercado', '2027-01-01', '2027-12-31');
  expect(
    entries.map((entry) => [
      entry.date,
      entry.kind,
      entry.amountCents,
      entry.withdrawalId,
      entry.runId,
    ])
  ).toEqual([
    ['2027-07-18', 'payout', 30000, IDS.repaid, null],
    ['2027-07-19', 'payout', 21437, IDS.deductedBill, null],
    ['2027-07-24', 'payout', 50000, IDS.partlyDeducted, null],
    ['2027-07-31', 'deduction', -30000, IDS.repaid, 'july'],
    ['2027-07-31', 'deduction', -21437, IDS.deductedBill, 'july'],
    ['2027-07-31', 'deduction', -12000, IDS.partlyDeducted, 'july'],
    ['2027-08-02', 'payout', 60000, IDS.vacationThirteenth, null],
    ['2027-08-06', 'deduction', -60000, IDS.vacationThirteenth, 'vacation'],
    ['2027-08-10', 'payout', 40000, IDS.thirteenth, null],
    ['2027-08-18', 'payout', 80000, IDS.afterTermination, null],
    ['2027-08-23', 'deduction', -50000, IDS.afterTermination, 'severance'],
    ['2027-09-02', 'deduction', -20000, IDS.partlyDeducted, 'august'],
    ['2027-09-08', 'payout', 15000, IDS.commission, null],
    ['2027-09-09', 'payout', 14327, IDS.paidBill, null],
  ]);
});

test.each([
  ['2027-07-01', '2027-07-31', 0, 38000, 1000],
  ['2027-08-01', '2027-08-31', 38000, 108000, 1500],
  ['2027-09-01', '2027-09-30', 108000, 117327, 500],
])(
  '%s to %s opens at %i and closes at %i, with fees of %i',
  async (from, to, openingCents, closingCents, feeCents) => {
    expect(await getLedger('mercado', from, to)).toMatchObject({
      openingCents,
      closingCents,
      feeCents,
    });
  }
);

test("an advance in an open run has only its payout, with the bank's reference", async () => {
  const { entries } = await getLedger('padaria', '2027-01-01', '2027-12-31');
  expect(entries).toMatchObject([
    {
      kind: 'payout',
      employmentId: 'diego',
      createdAt: '2027-08-16T13:00:30.000Z',
      amountCents: 25000,
      feeCents: 500,
      netCents: 24500,
      reference: 'bank-inOpenRun',
    },
  ]);
});

test('the R$ 300 that a severance left unpaid is an unscheduled debt', async () => {
  const http = await createEmployeeClient(server, 'carla');
  expect((await http.get('/home')).body.debt).toMatchObject({
    outstandingCents: 30000,
    unscheduledCents: 30000,
  });
});

test('Home gives what a closed termination run deducted', async () => {
  const http = await createEmployeeClient(server, 'carla');
  expect((await http.get('/home')).body.severance).toMatchObject({
    owedCents: 80000,
    deductedCents: 50000,
  });
});

test.each([
  ['2027-09-17T07:00:00-03:00', null],
  ['2027-09-18T09:00:00-03:00', 'PAYROLL_DATA_STALE'],
])(
  'after a last report on 10 September, blockedReason at %s is %s',
  async (time, blockedReason) => {
    server.clock.setTime(time);
    const http = await createEmployeeClient(server, 'ana');
    expect((await http.get('/home')).body.balances[0].blockedReason).toBe(
      blockedReason
    );
  }
);

test('after an instalment of R$ 1,800, the net accrued 13th lowers the balance from R$ 300 to R$ 200', async () => {
  const http = await createEmployeeClient(server, 'bruno');
  expect((await http.get('/home')).body.balances[1].availableCents).toBe(20000);
});
