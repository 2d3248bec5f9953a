import type { limit as portuguese } from '../pt-BR/limit';

export const limit: typeof portuguese = {
  label: 'How much do you want to be able to advance each month?',
  pause: 'Pause',
  unlimited: 'No limit',
  save: 'Save limit',
  offline: 'Go online to change your limit.',
  tooHigh: 'The limit can be at most {{maximum}}',
  hints: {
    empty: 'Enter an amount or choose an option below.',
    current: 'This is your limit today.',
    paused: 'Your advances are paused.',
    unlimited:
      "Only your employer's cap applies today. Tap above to enter your own limit.",
    alreadyScheduled: 'This increase is already scheduled.',
    decrease: 'Applies as soon as you save.',
    pause: 'Pauses your advances as soon as you save.',
    increase: 'Applies only {{hours}} hours after you save.',
    belowMinimum: 'Below {{minimum}}, no advance is possible.',
    replacesIncrease: 'Replaces the scheduled increase.',
  },
  pending: {
    title: 'Increase scheduled',
    increase: 'Your limit becomes {{amount}} on {{time}}.',
    removal: 'Your limit stops applying on {{time}}.',
    cancel: 'Cancel the increase',
  },
  usage: {
    title: 'In {{month}}',
    advanced: 'Already advanced',
    remaining: 'Would still fit',
  },
  rules: {
    title: 'Take your time to decide',
    delay:
      'Lowering the limit applies at once. Raising or removing it applies only after {{hours}} hours, and you can cancel until then.',
    bills: 'Bill payments do not count toward this limit.',
  },
  outcomes: {
    limited: 'Done. Your limit is {{amount}} a month.',
    paused: 'Done. Your advances are paused.',
    increase: 'Done. The increase is scheduled.',
    unknown:
      'We could not confirm that the change was saved. Check your internet and try again.',
  },
  unsavedChange: {
    title: 'Leave without saving?',
    message: 'The limit that you chose applies only once it is saved.',
    confirmLabel: 'Leave without saving',
    cancelLabel: 'Stay here',
  },
};
