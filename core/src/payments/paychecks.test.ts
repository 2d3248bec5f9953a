import { countExpectedDays } from './paychecks';

test.each([
  ['10 of 30 days on 10 February', 30, '2027-02-10', { daysWorked: 10 }],
  [
    '14 of 30 days and 1 absence on 15 January',
    29,
    '2027-01-15',
    { daysWorked: 14, absences: 1 },
  ],
  ['10 days on 11 September', 30, '2027-09-11', { daysWorked: 10 }],
  [
    '7 days and no absence on 11 September',
    27,
    '2027-09-11',
    { daysWorked: 7 },
  ],
  [
    '6 days and 18 absences on 24 September',
    12,
    '2027-09-24',
    { daysWorked: 6, absences: 18 },
  ],
  [
    '31 absences in a month of 30',
    0,
    '2027-01-31',
    { daysWorked: 0, absences: 31 },
  ],
])(
  'a report of %s gives %i expected days',
  (_condition, expectedDays, reportedOn, report) => {
    const workDays = { daysInMonth: 30, absences: 0, reportedOn, ...report };
    expect(
      countExpectedDays(reportedOn.slice(0, 7), workDays, '2025-03-03')
    ).toBe(expectedDays);
  }
);

test('28 of 30 days of February, reported in March, give 30 expected days', () => {
  const workDays = {
    daysWorked: 28,
    daysInMonth: 30,
    absences: 0,
    reportedOn: '2027-03-01',
  };
  expect(countExpectedDays('2027-02', workDays, '2025-03-03')).toBe(30);
});

test('admission on 6 September gives 25 expected days', () => {
  const workDays = {
    daysWorked: 5,
    daysInMonth: 30,
    absences: 0,
    reportedOn: '2027-09-10',
  };
  expect(countExpectedDays('2027-09', workDays, '2027-09-06')).toBe(25);
});
