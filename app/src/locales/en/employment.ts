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
  identity: {
    message: 'Check with HR that this is the phone number on your record.',
    lastCheck: 'Last checked',
    checkAgain: 'Check again',
    checking: 'Checking…',
  },
  switch: {
    message:
      'Each employer has its own balances and limits. Activity shows the requests from all of them.',
    identityTitle: 'Is an employer missing?',
    submit: 'Use this employer',
  },
};
