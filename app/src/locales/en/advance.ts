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
    exceedsPersonalLimit:
      'Amount exceeds what is left of your monthly limit ({{available}})',
    personalLimitTooLow:
      'What is left of your monthly limit is below the minimum of {{minimum}}',
    availableOn: 'With no absences, you reach this amount on {{date}}.',
  },
  terms: {
    personalLimit: 'Your monthly limit',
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
      'The fee changed from {{previousFee}} to {{fee}}. Check the new amount before you confirm.',
    minimumChanged:
      'The fee changed to {{fee}}, and the minimum amount is now {{minimum}}.',
    destinationChanged: {
      pix: 'Your Pix key changed to {{destination}}. Check that it is yours before you confirm.',
      bankAccount:
        'Your bank account changed: {{destination}}. Check that it is yours before you confirm.',
    },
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
    requested: 'Amount requested',
    amount: 'Amount advanced',
    fee: 'Fee ({{percentage}} of the amount)',
    net: 'You receive',
  },
  repayment: {
    nextPaycheck: '{{amount}} will be deducted from next payroll, {{dueDate}}.',
    laterPayment: '{{amount}} will be deducted from this payment, {{dueDate}}.',
    total: 'Estimated pay',
  },
};
