import { buildSummary } from '../../../test/support/summaryFactory';
import { findAvailabilityDate } from './projections';

test.each([
  ['salary', 60000, '2027-09-12'],
  ['salary', 120000, '2027-09-24'],
  ['salary', 120001, null],
  ['thirteenth', 135000, '2027-09-15'],
  ['thirteenth', 135001, null],
  ['commission', 2000, null],
])(
  'a %s balance reaches %i cents before the cutoff on %s',
  (type, amountCents, expectedDate) => {
    expect(findAvailabilityDate(buildSummary(), type, amountCents)).toBe(
      expectedDate
    );
  }
);

test("days after payroll's last report count as worked", () => {
  const summary = buildSummary({
    workDays: { daysWorked: 5, reportedOn: '2027-09-05' },
  });
  expect(findAvailabilityDate(summary, 'salary', 60000)).toBe('2027-09-12');
});

test('absences postpone the date', () => {
  const summary = buildSummary({ workDays: { daysWorked: 8, absences: 2 } });
  expect(findAvailabilityDate(summary, 'salary', 60000)).toBe('2027-09-14');
});
