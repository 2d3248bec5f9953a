import { getDueDate } from './calendar';

test.each([
  ['monthly', '2027-09', 5, '2027-10-05'],
  ['monthly', '2027-12', 24, '2028-01-24'],
  ['monthly', '2027-09', 25, '2027-09-25'],
  ['monthly', '2027-02', 31, '2027-02-28'],
  ['monthly', '2027-09', null, null],
  ['thirteenthFirst', '2027-07', 5, '2027-11-30'],
  ['thirteenthFinal', '2027-12', null, '2027-12-20'],
  ['termination', '2027-09', 5, null],
])(
  'with cutoff 25, the %s payroll of %s and payDayOfMonth %s is due on %s',
  (kind, month, payDayOfMonth, expectedDate) => {
    expect(
      getDueDate({ kind, month }, { payrollCutoffDay: 25, payDayOfMonth })
    ).toBe(expectedDate);
  }
);
