import {
  countDaysInMonth,
  countMonthDaysInRange,
  shiftDate,
  shiftMonth,
} from './dates';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('shiftDate(%s, %i) returns %s', (date, dayCount, expectedDate) => {
  expect(shiftDate(date, dayCount)).toBe(expectedDate);
});

test('shiftMonth crosses the end of a year', () => {
  expect(shiftMonth('2027-12', 1)).toBe('2028-01');
});

test('February of a leap year has 29 days', () => {
  expect(countDaysInMonth('2028-02')).toBe(29);
});

test.each([
  ['2025-03-03', '2027-09-10', 10],
  ['2027-09-08', '2027-09-10', 3],
  ['2025-03-03', '2027-12-01', 30],
  ['2027-10-01', '2027-12-01', 0],
  ['2025-03-03', '2027-08-31', 0],
])(
  'the range from %s to %s has %i days in September 2027',
  (startDate, endDate, expectedCount) => {
    expect(countMonthDaysInRange('2027-09', startDate, endDate)).toBe(
      expectedCount
    );
  }
);
