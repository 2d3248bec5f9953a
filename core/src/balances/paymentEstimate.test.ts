import { buildSummary } from '../../../test/support/summaryFactory';
import { estimatePayment } from './paymentEstimate';

test('the paycheck estimate itemizes absences, a prepaid amount, commissions and deductions', () => {
  const summary = buildSummary({
    workDays: { daysWorked: 8, prepaidCents: 120000 },
    commissions: { dueCents: 80000 },
    withdrawals: { paycheckDeductionCents: 15000 },
  });
  expect(estimatePayment(summary, 'salary', 20000)).toEqual({
    payroll: { kind: 'monthly', month: '2027-09' },
    lines: [
      { kind: 'netSalary', amountCents: 300000 },
      { kind: 'daysNotWorked', amountCents: -20000 },
      { kind: 'prepaid', amountCents: -120000 },
      { kind: 'commissionsDue', amountCents: 80000 },
      { kind: 'otherDeductions', amountCents: -15000 },
      { kind: 'thisAdvance', amountCents: -20000 },
    ],
    estimatedCents: 205000,
    shortfallCents: 0,
  });
});

test('a late payroll report does not lower the paycheck estimate', () => {
  const summary = buildSummary({
    workDays: { daysWorked: 5, reportedOn: '2027-09-05' },
  });
  expect(estimatePayment(summary, 'salary', 20000).estimatedCents).toBe(280000);
});

test("after this month's run closes, the estimate is of next month's paycheck", () => {
  const summary = buildSummary({
    payroll: { oldestUnclosedMonth: '2027-10' },
    workDays: { prepaidCents: 120000 },
  });
  expect(estimatePayment(summary, 'commission', 20000)).toMatchObject({
    payroll: { month: '2027-10' },
    estimatedCents: 280000,
  });
});

test('deductions above the payment give a shortfall', () => {
  const summary = buildSummary({
    withdrawals: { paycheckDeductionCents: 290000 },
  });
  expect(estimatePayment(summary, 'salary', 20000)).toMatchObject({
    estimatedCents: 0,
    shortfallCents: 10000,
  });
});

test('the first instalment is half of the projected 13th salary', () => {
  expect(estimatePayment(buildSummary(), 'thirteenth', 50000)).toMatchObject({
    payroll: { kind: 'thirteenthFirst' },
    estimatedCents: 130000,
  });
});

test('the final instalment is the projected 13th salary less what was paid', () => {
  const summary = buildSummary({
    payroll: { hasThirteenthFirstRun: true, thirteenthPaidCents: 150000 },
    withdrawals: { thirteenthOutstandingCents: 10000 },
  });
  expect(estimatePayment(summary, 'thirteenth', 20000)).toMatchObject({
    payroll: { kind: 'thirteenthFinal' },
    estimatedCents: 180000,
  });
});
