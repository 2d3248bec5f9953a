import type { employment as portuguese } from '../pt-BR/employment';

export const employment: typeof portuguese = {
  offline: 'Connect to confirm your employer.',
  status: {
    active: 'Active employment',
    suspended: 'Suspended employment',
    terminated: 'Employment ended',
  },
  linkedStatus: '{{status}} · in use now',
  link: {
    title: 'Confirm your employer',
    oneMatch: "We found your CPF and phone on this employer's payroll.",
    severalMatches:
      'You are on more than one payroll. Choose one now; you can switch later in Profile.',
    submit: 'Confirm employer',
  },
  notPartner: {
    title: 'Your employer is not a partner yet',
    message:
      'Advances and bill payments need your employer to offer Fôlego. Guidance is already open to you.',
    identityTitle: 'Does your employer already offer Fôlego?',
    openGuidance: 'Open Guidance',
  },
  lost: {
    title: "Your number changed in your employer's records",
    message:
      'Your employer no longer has this phone number on your record, so your balances and bills do not appear here.',
    newPhoneTitle: 'Did you change numbers?',
    newPhoneMessage:
      'Sign in with your CPF and the new number. Your bills, password and Activity move with you.',
    signInAgain: 'Use the new number',
    identityTitle: 'If you did not, tell HR now',
    otherEmployer:
      'The employer that you were using no longer has this phone number on your record. To use it, sign in with the new number. If you did not change numbers, tell HR now.',
  },
  identity: {
    message: 'Check with HR that this is the phone number on your record.',
    lastCheck: 'Last checked',
    checkAgain: 'Check again',
    checking: 'Checking…',
  },
  offer: {
    title: 'You have an active employment',
    message:
      'We found an active employment of yours at {{employerName}}. You can return to the previous one in Profile.',
    submit: 'Use the active one',
  },
  switch: {
    message:
      'Each employer has its own balances and limits. This list and Activity show only those that have this phone number on your record.',
    identityTitle: 'Is an employer missing?',
    submit: 'Use this employer',
  },
};
