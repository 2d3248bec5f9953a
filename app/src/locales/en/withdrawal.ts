import type { withdrawal as portuguese } from '../pt-BR/withdrawal';

export const withdrawal: typeof portuguese = {
  close: 'Close',
  backToHome: 'Back to Home',
  offline: 'The status updates once you are back online.',
  failureAdvice: 'You can try again. If that fails too, contact support.',
  prompt: {
    advance: 'Confirm the advance of {{amount}}',
    billPayment: 'Confirm the payment of {{amount}}',
  },
  types: {
    salary: 'Salary advance',
    thirteenth: '13th salary advance',
    commission: 'Commission advance',
    billPayment: 'Bill payment',
  },
  statuses: {
    processing: 'Processing',
    paid: 'Paid',
    failed: 'Failed',
    returned: 'Returned',
  },
  headlines: {
    processing: 'Processing your request',
    failed: 'Payment rejected',
    returned: 'Payment returned',
  },
  paidHeadlines: {
    pix: 'Pix sent',
    bankAccount: 'Transfer sent',
    bill: 'Bill paid',
  },
  repaidCaption: '{{typeName}} · repaid',
  requestedAmount: {
    advance: 'Amount requested, before the fee',
    billPayment: 'Bill amount',
  },
  timeline: {
    received: 'Request received',
    bankConfirmation: 'Bank confirmation',
  },
  rows: {
    status: 'Status',
    net: 'Amount',
    date: 'Date',
    amount: 'Amount advanced',
    fee: 'Fee',
    feeNotCharged: 'Not charged',
    payee: 'Payee',
    boletoLine: 'Boleto line',
    employee: 'Name',
    employer: 'Employer',
    authCode: 'Authentication code',
  },
  deductions: {
    next: 'To be deducted {{payroll}}',
    remainder: 'Left to deduct {{payroll}}',
    excess:
      'This deduction had already gone to your employer. If it is made, we will pay {{amount}} back to you.',
  },
  ledger: {
    title: 'History of this amount',
    entries: {
      payout: 'Advanced',
      deduction: 'Deducted {{payroll}}',
      reversal: 'Returned by the bank',
      repayment: 'Paid back to Fôlego',
      writeOff: 'Written off',
      refund: 'Credit paid to you',
    },
    corrections: {
      deduction: 'Correction of the deduction {{payroll}}',
      repayment: 'Payment to Fôlego voided',
      writeOff: 'Write-off voided',
      refund: 'Payment of the credit voided',
    },
  },
  debt: {
    outstanding: 'You owe',
    credit: 'Credit due to you',
    unscheduled: 'You still owe',
    settlementAdvice:
      'No payroll will deduct this amount. Contact us to agree on how to pay it.',
  },
  credit: {
    title: 'You have a credit of {{amount}}',
    message:
      'We received this amount in excess and will pay it back to you. It does not add to your balance for advances.',
  },
  payrollPhrases: {
    monthly: 'from the {{month}} payroll',
    thirteenthFirst: 'from the first instalment of the {{year}} 13th',
    thirteenthFinal: 'from the final instalment of the {{year}} 13th',
    termination: 'from your severance',
  },
  dueDates: {
    payday: 'on {{date}}',
    deadline: 'by {{date}}',
    fifthBusinessDay: 'by the 5th business day of {{month}}',
  },
  authorization: {
    text: 'By confirming, you authorise {{employer}} to deduct {{deductions}}. Anything left is deducted from later pay or from your severance.',
    lastSeparator: ' and ',
  },
  destinationKinds: { pix: 'Pix', bankAccount: 'Bank account' },
  pixKeyTypes: {
    cpf: 'CPF',
    cnpj: 'CNPJ',
    email: 'E-mail',
    phone: 'Phone',
    evp: 'Random key',
  },
  bankAccount: 'Branch {{branch}} · account {{maskedNumber}}',
  unacknowledged: {
    title: 'No need to ask again',
    message: 'There is no answer yet. We are checking your request.',
  },
  delayed: {
    title: "We'll notify you",
    accepted:
      'The bank is taking longer than usual. We have your request, and you can close the app.',
    unacknowledged:
      'Your request may not have arrived. Open the app again online to check.',
  },
  notSent: {
    title: 'Request not sent',
    noMoneyMoved: 'Nothing was paid and nothing will be deducted',
    expired:
      'The request did not reach us in time. Make a new one if you still need it.',
  },
  notices: {
    sending: 'We are sending your request for {{amount}}.',
    unacknowledged:
      'We are checking whether your request for {{amount}} arrived.',
    accepted: 'Your request for {{amount}} is processing.',
    notSent: 'Your request for {{amount}} was not sent.',
    paid: 'All done: your request for {{amount}} was paid.',
    failed: 'Your request for {{amount}} was rejected by the bank.',
    returned: 'The bank returned your payment of {{amount}}.',
    corrected: 'Correction: your payment of {{amount}} was made.',
    credit: 'You were left with a credit of {{amount}}.',
  },
  openRequest: 'View request',
  blocked:
    'We are still checking your request for {{amount}}. Wait for its result before confirming another.',
  sharing: {
    button: 'Share',
    title: 'Fôlego receipt',
    failed: "We couldn't share the receipt. Try again.",
  },
};
