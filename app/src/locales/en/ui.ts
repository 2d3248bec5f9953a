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
  update: {
    title: 'Update Fôlego',
    message:
      'Version {{version}} no longer works. Your data is still saved. If you made a request, its result appears after the update.',
    openStore: 'Update in the store',
    storeFailure:
      "We could not open the store. Search for Fôlego in your phone's app store.",
  },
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
