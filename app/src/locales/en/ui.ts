import type { ui as portuguese } from '../pt-BR/ui';

export const ui: typeof portuguese = {
  loading: 'Loading',
  retry: 'Try again',
  cancel: 'Cancel',
  keypadButton: 'Done',
  loadFailed: "We couldn't load this",
  refreshFailed: "We couldn't refresh this",
  offlineTitle: 'No connection',
  offlineMessage: 'This screen loads by itself once you are back online.',
  dates: {
    full: '{{day}} {{shortMonthName}} {{year}}',
    dayAndMonth: '{{day}} {{shortMonthName}}',
    monthAndYear: '{{monthName}} {{year}}',
    monthNames: [
      'January',
      'February',
      'March',
      'April',
      'May',
      'June',
      'July',
      'August',
      'September',
      'October',
      'November',
      'December',
    ],
  },
};
