import { groupBills } from './grouping';

test.each([
  ['2027-09-09', 'overdue'],
  ['2027-09-10', 'dueSoon'],
  ['2027-09-17', 'dueSoon'],
  ['2027-09-18', 'later'],
])('on 2027-09-10, a bill due %s gives only the group %s', (dueDate, name) => {
  expect(groupBills([{ dueDate }], '2027-09-10')).toEqual([
    { name, bills: [{ dueDate }] },
  ]);
});

test('unsorted bills are returned earliest first', () => {
  const bills = ['2028-01-02', '2027-09-01', '2027-12-31'].map((dueDate) => ({
    dueDate,
  }));
  expect(groupBills(bills, '2027-09-10')).toEqual([
    { name: 'overdue', bills: [{ dueDate: '2027-09-01' }] },
    {
      name: 'later',
      bills: [{ dueDate: '2027-12-31' }, { dueDate: '2028-01-02' }],
    },
  ]);
});
