import type { payments as portuguese } from '../pt-BR/payments';

export const payments: typeof portuguese = {
  next: {
    title: 'Next payment',
    showAll: 'All payments',
    paycheck: '{{dueDate}}, about',
    instalment: '13th instalment {{dueDate}}, about',
  },
  earnings: {
    netSalary: 'Net salary',
    daysNotWorked: 'Days not worked',
    prepaid: 'Mid-month or vacation pay',
    commissions: 'Confirmed commissions',
    commissionTaxes: 'INSS and income tax on commissions',
    otherEarnings: 'Other earnings',
    thirteenthHalf: 'Half of the 13th',
    thirteenthRemainder: 'Rest of the 13th',
    thirteenthTaxes: 'Taxes and deductions',
  },
  deductions: {
    salary: 'Salary advanced',
    thirteenth: '13th advanced',
    commission: 'Commissions advanced',
    billPayment: 'Bills paid',
    carriedOver: 'Left to deduct from earlier months',
    previousShortfall: 'Not covered by the previous payment',
    thisWithdrawal: 'This advance',
  },
  shortfall:
    'This payment does not cover {{amount}}, which will be deducted later.',
  fees_zero: 'Fees in {{year}}',
  fees_one: 'Fees in {{year}} ({{count}} advance)',
  fees_other: 'Fees in {{year}} ({{count}} advances)',
  disclaimer:
    'These are estimates, with no further absences. Your payslip has the exact amount.',
  offline: 'The amounts may have changed.',
  warnings: {
    suspended:
      'Your contract is suspended, so you may receive less than we estimate here.',
    staleData: "Your employer's data is late, so the estimates may be wrong.",
  },
  empty: {
    title: 'No payment to estimate',
    terminated:
      'Your contract has ended. HR can tell you the amount and date of your severance.',
    invalidData:
      'The salary that your employer reported looks wrong. Estimates return once it is corrected.',
    beforeAdmission:
      'Your payments appear here from the month in which you join.',
  },
};
