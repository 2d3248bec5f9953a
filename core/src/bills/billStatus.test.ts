import { getBillStatus } from './billStatus';

test.each([
  ['open', '2027-09-10', 'open'],
  ['open', '2027-09-09', 'overdue'],
  ['paying', '2027-09-09', 'paying'],
  ['paid', '2027-09-09', 'paid'],
])(
  'on 2027-09-10, a bill stored as %s and due %s is %s',
  (status, dueDate, expectedStatus) => {
    expect(getBillStatus({ status, dueDate }, '2027-09-10')).toBe(
      expectedStatus
    );
  }
);
