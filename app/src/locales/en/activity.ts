import type { activity as portuguese } from '../pt-BR/activity';

export const activity: typeof portuguese = {
  title: 'Activity',
  nothingOwed: 'Nothing outstanding',
  closedPayrollNote:
    'A deduction from a payroll that has closed shows in that payment.',
  totalDeductions: 'Total to deduct',
  loadMore: 'Show older',
  offline: 'This is the last activity saved on your phone.',
  statuses: {
    processing: 'Processing',
    paid: 'Paid out',
    awaitingDeduction: 'Paid out · to deduct',
    awaitingRepayment: 'Paid out · still owed',
    repaid: 'Repaid',
    failed: 'Failed',
    returned: 'Returned',
  },
  filters: {
    all: 'All',
    processing: 'Processing',
    paid: 'Paid out',
    repaid: 'Repaid',
    failed: 'Failed and returned',
  },
  empty: {
    title: 'Nothing here yet',
    message:
      'Your advances and bill payments appear here, each with its receipt and the payroll that deducts it.',
  },
  emptyFilter: {
    title: 'Nothing with this status',
    message: 'Tap "All" to see your whole activity.',
  },
};
