import { createI18n } from '../locales/createI18n';
import { createDateFormatter } from './dateFormatter';

const LOCAL_TIMESTAMP = new Date(2027, 2, 5, 23, 7, 9).toISOString();

function createFormatter(locale) {
  return createDateFormatter(createI18n(locale).getFixedT(null, 'ui'));
}

test.each([
  ['formatDate', '2027-03-05', '05/03/2027', '05 Mar 2027'],
  ['formatDayAndMonth', '2027-12-24', '24/12', '24 Dec'],
  ['formatMonth', '2027-03', 'março', 'March'],
  ['formatShortMonth', '2027-02', 'fev', 'Feb'],
  ['formatMonthAndYear', '2028-01', 'janeiro de 2028', 'January 2028'],
  ['formatTimeWithSeconds', LOCAL_TIMESTAMP, '23:07:09', '23:07:09'],
  [
    'formatDateTime',
    LOCAL_TIMESTAMP,
    '05/03/2027, 23:07',
    '05 Mar 2027, 23:07',
  ],
])(
  '%s(%s) gives "%s" in Portuguese and "%s" in English',
  (method, input, portuguese, english) => {
    expect(createFormatter('pt-BR')[method](input)).toBe(portuguese);
    expect(createFormatter('en-US')[method](input)).toBe(english);
  }
);
