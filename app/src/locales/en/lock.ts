import type { lock as portuguese } from '../pt-BR/lock';

export const lock: typeof portuguese = {
  title: 'App locked',
  message: "Use biometrics or your phone's PIN to continue.",
  unlock: 'Unlock',
  promptTitle: 'Unlock Fôlego',
  usePasscode: 'Use passcode',
  failures: {
    lockedOut:
      "Too many attempts. Lock the screen, unlock it with your phone's PIN and try again.",
    noScreenLock:
      "Your phone has no screen lock. Set a PIN in the phone's settings, under Security (Passcode on an iPhone), and try again.",
    unavailable:
      "We could not ask for biometrics or your phone's PIN. Try again.",
  },
};
