import { getNextDueDate } from './recurrence';

test.each([
  ['2027-09-10', 10, '2027-10-10'],
  ['2027-12-05', 5, '2028-01-05'],
  ['2027-01-31', 31, '2027-02-28'],
  ['2027-02-28', 31, '2027-03-31'],
  ['2027-02-28', 28, '2027-03-28'],
  ['2028-01-30', 30, '2028-02-29'],
])(
  'the bill after %s with due day %i is due %s',
  (dueDate, dueDay, expectedDate) => {
    expect(getNextDueDate(dueDate, dueDay)).toBe(expectedDate);
  }
);
