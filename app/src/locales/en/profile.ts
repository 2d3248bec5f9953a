import type { profile as portuguese } from '../pt-BR/profile';

export const profile: typeof portuguese = {
  offline: 'Connect to change your details.',
  personal: {
    title: 'Personal data',
    hint: 'To change your name or phone, talk to HR.',
  },
  employer: {
    noBenefits: 'No benefit is enabled at the moment.',
    benefits: {
      salary: 'Salary advance',
      thirteenth: '13th-salary advance',
      commission: 'Commission advance',
      billPay: 'Boleto payment, with no fee',
    },
    cap: "Employer's cap",
    capValue: '{{percentage}}% of earnings',
    fee: 'Fee per advance',
    monthlyLimit: 'Advances per month',
    cutoff: 'Payroll cutoff',
    cutoffValue: 'Day {{day}}',
    payDay: 'Payday and deductions',
    payDayValues: {
      sameMonth: 'Day {{day}}',
      lastDay: 'Last day of the month',
      nextMonth: 'Day {{day}} of the next month',
      legalDeadline: "By the next month's 5th business day",
    },
    personalLimit: 'Choose the most you want to advance in a month',
    unlinked: 'Link my employer',
    unlinkedDescription: 'To get advances and pay bills',
  },
  destination: {
    title: 'Destination account',
    hint: 'For your safety, only HR can change these details.',
    empty: 'No account or Pix key is registered. Talk to HR, or use your CPF.',
  },
  notifications: {
    title: 'Notifications',
    billReminders: {
      label: 'Bill due dates',
      description: 'At 09:00 on the reminder day and the due date',
    },
    paymentUpdates: {
      label: 'Advances and payments',
      description: 'When a request is paid or rejected',
    },
  },
  credentials: {
    notSet: 'Set a password to sign in without SMS',
    message:
      'With an e-mail and password you can sign in without waiting for an SMS. Saving signs out every other phone.',
    newPassword: 'New password',
    passwordHint: 'At least {{length}} characters.',
    submit: 'Save',
    savedTitle: 'E-mail and password saved',
    savedMessage: 'You can now also sign in with {{email}}.',
    close: 'Back to Profile',
  },
  privacy: {
    message: 'Fôlego handles five kinds of data linked to you.',
    kinds: {
      financial: {
        label: 'Financial',
        description:
          'Salary, days worked, commissions, bills, requests, deduction authorisations, your limit and your destination account. They are used to calculate balances, make payments and give you support.',
      },
      contact: {
        label: 'Contact',
        description:
          'Name, e-mail, phone and your previous number, if it changed. They are used to sign you in, send alerts and protect your account.',
      },
      identifiers: {
        label: 'Identifiers',
        description:
          'Your CPF and the codes of your account and this phone. They are used to find you on payroll and deliver alerts.',
      },
      usage: {
        label: 'Usage',
        description:
          'Your financial profile and the articles you have read. They are used to choose the next ones.',
      },
      diagnostics: {
        label: 'Diagnostics',
        description:
          'Records of sign-ins, blocks and failures. They are used to stop abuse and fix errors.',
      },
    },
    employerTitle: 'What your employer sees',
    employerMessage:
      'The amounts that payroll must deduct, with the type of each request. It does not see whom you paid or your financial profile.',
  },
  deletion: {
    action: 'Delete my account',
    offline: 'Connect to delete your account.',
    owedTitle: 'Deleting does not clear what you owe',
    outstanding: 'You still owe',
    processing: 'Processing',
    owedMessage:
      'It is deducted from your next payments or your severance. You settle any remainder with support.',
    processingMessage:
      'A request that is processing is not cancelled. If the bank pays it, it is deducted too.',
    unknownAmount:
      'We cannot show on this number whether you owe anything. If you do, the debt remains.',
    showDates: 'See the dates in Activity',
    erasedTitle: 'What is erased',
    erasedMessage:
      'Your e-mail and password, your alerts, your financial profile, the articles you read and the bills that you did not pay through Fôlego.',
    keptTitle: 'What stays',
    keptMessage:
      'The data that your employer sends, advances and paid boletos stay on record, and payroll still deducts what is outstanding. Signing up again resets no balance or limit.',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'This cannot be undone. You will be signed out on every phone.',
    confirmOwed: 'You will still owe {{amount}}.',
    confirm: 'Delete permanently',
    unconfirmed: 'The deletion was not confirmed. {{reason}}',
  },
};
