import { buildSummary } from '../../../test/support/summaryFactory';
import { getNextThirteenthIncrease } from '../balances/projections';
import { listThirteenthMonths } from './thirteenthMonths';

test('each month of a year with a mid-month admission has its state', () => {
  const summary = buildSummary({
    employment: { admissionDate: '2027-03-20' },
    daysWorkedByMonth: [null, null, 12, 30, null, 14, 15, 31],
  });
  expect(listThirteenthMonths(summary).map(({ state }) => state)).toEqual([
    'beforeAdmission',
    'beforeAdmission',
    'tooFewDays',
    'counted',
    'notReported',
    'tooFewDays',
    'counted',
    'counted',
    'inProgress',
    'future',
    'future',
    'future',
  ]);
});

test.each([
  [
    '10 days on the 10th',
    {},
    { date: '2027-09-15', missingDays: 5, amountCents: 15000 },
  ],
  [
    '3 absences',
    { workDays: { daysWorked: 7 } },
    { date: '2027-09-18', missingDays: 8, amountCents: 15000 },
  ],
  [
    'a month that already counts',
    { today: '2027-09-16', workDays: { daysWorked: 16 } },
    { date: '2027-10-15', missingDays: 15, amountCents: 15000 },
  ],
  [
    'a month that cannot reach 15 days',
    { today: '2027-09-28' },
    { date: '2027-10-15', missingDays: 15, amountCents: 15000 },
  ],
  [
    'the first half of January',
    { today: '2028-01-10', daysWorkedByMonth: [] },
    { date: '2028-01-15', missingDays: 5, amountCents: 15000 },
  ],
  [
    'a counted December',
    {
      today: '2027-12-16',
      daysWorkedByMonth: Array(11).fill(30),
      workDays: { daysWorked: 16 },
    },
    null,
  ],
  ['a terminated employment', { employment: { status: 'terminated' } }, null],
])(
  'the next increase is projected for %s',
  (_condition, overrides, expectedIncrease) => {
    expect(getNextThirteenthIncrease(buildSummary(overrides))).toEqual(
      expectedIncrease
    );
  }
);
