import type { home as portuguese } from '../pt-BR/home';

export const home: typeof portuguese = {
  greeting: 'Hello, {{name}}',
  updatedToday: 'last updated {{time}}',
  updatedEarlier: 'last updated {{dateTime}}',
  lastUpdated: 'Balances as of {{dateTime}}.',
  offline: 'Go online to request an advance or pay a bill.',
  requestBy: 'Request by {{date}}',
  explanationHint: 'Shows how we calculate this amount',
  captions: {
    thirteenth: '{{months}} of 12 months',
    pendingCommissions: '{{amount}} pending',
    confirmedCommissions: '{{amount}} confirmed',
    nextIncrease: 'Unlocks {{amount}} on {{date}}',
    personalLimit: 'Set by your monthly limit',
    paused: 'Paused',
  },
  debt: {
    title: 'You still owe',
    owedAtSeverance: 'Owed at your severance',
    deducted: 'Deducted from your severance',
    other: 'Payments and other settlements',
    contactSupport: 'Contact us to arrange how to pay.',
    scheduled:
      'There is nothing to do now. If the deduction does not cover it all, the rest appears here.',
  },
  settlement: {
    expectedDeduction: 'Expected deduction',
    nothingOwed: {
      title: 'Nothing to pay',
      message: 'You owe Fôlego nothing for this contract.',
    },
    credit: {
      title: 'We owe you',
      message:
        'We received this amount in excess and will return it. Contact us to arrange how.',
    },
  },
  noBenefits: {
    title: 'No advances enabled',
    message:
      'Your employer offers no advances at the moment. You can organise your bills and read the guidance.',
  },
};
