import type { advance as portuguese } from '../pt-BR/advance';

export const advance: typeof portuguese = {
  continue: 'Continue',
  amount: {
    label: 'How much do you want early?',
    all: 'All',
    range: 'Enter an amount from {{minimum}} to {{available}}.',
    net: 'You receive {{net}} after the {{percentage}} fee.',
    netWithoutFee: 'You receive {{net}}, with no fee.',
    malformed: 'Use a comma only for the cents, as in 1.234,56',
    tooLow: 'The minimum amount is {{minimum}}',
    balanceTooLow: 'Your balance is still below the minimum of {{minimum}}',
    exceedsAvailable: 'Amount exceeds available balance ({{available}})',
    availableOn: 'With no absences, you reach this amount on {{date}}.',
  },
  terms: {
    fee: 'Fee per advance',
    usage: 'Advances this month',
    usageValue: '{{used}} of {{limit}}',
    lastDay: 'Last day to request',
  },
  destination: {
    title: 'Send to',
    missing:
      'Your employer has no Pix key on file for you. If your CPF is a Pix key at your bank, we can send the money there. Otherwise, talk to HR.',
    required: 'Register where to receive the money',
    useCpf: 'Use my CPF as Pix key',
  },
  confirm: {
    button: 'Confirm',
    promptNote: "We'll ask for your biometrics or device PIN.",
    edit: 'Change request',
    feeChanged:
      'The fee changed from {{previous}} to {{current}}. Check the new amount before you confirm.',
    balanceChanged:
      'Your balance changed, and the amount now exceeds available balance ({{available}}).',
  },
  payout: {
    headlines: {
      pix: 'You receive now',
      bankAccount: 'You receive in your bank account',
    },
    captions: {
      pix: 'by Pix · {{destination}}',
      bankAccount: '{{destination}}',
    },
    amount: 'Amount advanced',
    fee: 'Fee ({{percentage}} of the amount)',
    net: 'You receive',
  },
  estimate: {
    paycheckTitle: 'Your next paycheck',
    thirteenthTitle: 'Your next 13th instalment',
    paycheckRepayment:
      '{{amount}} will be deducted from next payroll ({{month}}).',
    thirteenthRepayment: '{{amount}} will be deducted {{payroll}}.',
    lines: {
      commissionTaxes: 'INSS and income tax on commissions',
      otherEarnings: 'Other earnings',
      thirteenthHalf: 'Half of the 13th',
      thirteenthRemainder: 'Rest of the 13th',
      thirteenthTaxes: 'Taxes and deductions',
      salary: 'Salary advanced',
      thirteenth: '13th advanced',
      commission: 'Commissions advanced',
      billPayment: 'Bills paid',
      carriedOver: 'From earlier months',
      previousShortfall: 'Not covered by the previous payment',
      netSalary: 'Net salary',
      daysNotWorked: 'Days not worked',
      prepaid: 'Mid-month or vacation pay',
      commissions: 'Confirmed commissions',
      thisWithdrawal: 'This advance',
    },
    total: 'Estimated pay',
  },
};
