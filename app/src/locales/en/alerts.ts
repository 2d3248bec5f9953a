import type { alerts as portuguese } from '../pt-BR/alerts';

export const alerts: typeof portuguese = {
  reminder: {
    titles: {
      due_zero: '{{payee}} is due today',
      due_one: '{{payee}} is due tomorrow',
      due_other: '{{payee}} is due in {{count}} days',
      overdue: '{{payee}} is overdue',
      paying: '{{payee}}: check the payment',
    },
    bodies: {
      unpaid: '{{amount}}, due {{date}}. Tap to see the bill.',
      paying:
        'Your payment of {{amount}}, due {{date}}, was processing. Check the app before paying again.',
    },
  },
  advance: {
    paid: {
      title: 'Advance sent',
      body: 'We sent {{amount}}. Tap to see the receipt.',
    },
    failed: {
      title: 'Advance not sent',
      body: 'The bank rejected the transfer of {{amount}}. Nothing will be deducted.',
    },
    returned: {
      title: 'Advance returned',
      body: 'The bank returned the transfer of {{amount}}. You owe neither that nor the fee.',
    },
    corrected: {
      title: 'Correction: advance sent',
      body: 'The bank confirmed the transfer of {{amount}}. Tap to see the deduction.',
    },
  },
  billPayment: {
    paid: {
      title: 'Bill paid',
      body: 'We paid your boleto of {{amount}}. Tap to see the receipt.',
    },
    failed: {
      title: 'The bill was not paid',
      body: 'The bank rejected the boleto of {{amount}}. The bill is still open.',
    },
    returned: {
      title: 'Bill payment returned',
      body: 'The bank returned the payment of your boleto of {{amount}}. Check whether the bill is open.',
    },
    corrected: {
      title: 'Correction: bill paid',
      body: 'The bank confirmed the payment of your boleto of {{amount}}. Do not pay it again.',
    },
  },
  credit: {
    title: 'You have a credit',
    body: 'We will pay {{amount}} back to you. Tap to see why.',
  },
  permission: {
    title: 'Notifications are off',
    message: "Without them, we can't remind you when a bill is due.",
    action: 'Turn on notifications',
  },
};
