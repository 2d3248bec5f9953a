import type { activity as portuguese } from '../pt-BR/activity';

export const activity: typeof portuguese = {
  title: 'Activity',
  nothingOwed: 'Nothing to deduct from next payroll',
  remainder: '{{amount}} left to deduct {{payroll}}',
  loadMore: 'Show older',
  offline: 'This is the last activity saved on your phone.',
  filters: {
    all: 'All',
    processing: 'Processing',
    paid: 'Paid',
    repaid: 'Repaid',
    failed: 'Failed',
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
