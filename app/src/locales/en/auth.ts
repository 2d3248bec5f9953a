import type { auth as portuguese } from '../pt-BR/auth';

export const auth: typeof portuguese = {
  signIn: 'Sign in',
  offline: 'Connect to sign in.',
  securityHold:
    'Your employer changed the phone number on your record. For your safety, this is blocked until {{time}}.',
  welcome: {
    headline: 'You have earned it.\nGet it when you need it.',
    summary:
      'A benefit from your employer for when a bill arrives before payday.',
    features: {
      advance: {
        label: 'Advance salary, 13th and commissions',
        description: 'You see the fee first, and payroll deducts the amount.',
      },
      bills: {
        label: 'Organise and pay your bills',
        description: 'With an alert before the due date.',
      },
      guidance: {
        label: 'Look after your money',
        description: 'Short articles for your situation.',
      },
    },
    signInWithSms: 'Sign in with CPF and phone',
    signInWithPassword: 'Sign in with password',
    signOutReasons: {
      accountDeleted: 'Your account was deleted.',
      signedInElsewhere:
        'Your account was opened on another phone. If that was not you, contact support now.',
      passwordChanged:
        'Your password was changed on another phone. If that was not you, contact support now.',
      phoneChanged:
        'Your account moved to the new number that your employer reported. Sign in with it. If you did not change numbers, contact HR or support now.',
      blocked:
        'Support ended your session for your safety. Sign in again with your CPF and phone.',
    },
  },
  fields: {
    cpf: 'CPF',
    phone: 'Mobile number',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
  },
  validation: {
    cpfIncomplete: 'Enter the 11 digits of your CPF.',
    cpfInvalid: 'Invalid CPF. Check the digits.',
    phoneInvalid: 'Enter the area code and the 9 digits of your mobile number.',
    codeIncomplete: 'Enter the 6 digits of the code.',
    emailInvalid: 'Enter a full e-mail address, such as name@example.com.',
    passwordMissing: 'Enter your password.',
    passwordTooShort: 'The password needs at least {{length}} characters.',
    passwordTooLong: 'The password can have up to {{length}} characters.',
  },
  sms: {
    instructions:
      'We will send you a code by SMS. This is also how you sign in for the first time.',
    phoneHint: 'With the area code. Use the number that you gave to HR.',
    submit: 'Send code',
  },
  code: {
    sentTo: 'We sent an SMS to',
    changePhone: 'Change the number',
    label: '6-digit code',
    hint: 'The code lasts 5 minutes. Do not share it with anyone.',
    sentHint: 'Code sent. It lasts 5 minutes.',
    dailyLimitReached:
      'Too many wrong codes. Wait up to 24 hours, or contact support.',
    resend: 'Resend code',
    resendDelay: 'Resend code in {{seconds}} s',
  },
  password: {
    forgottenTitle: 'Forgot your password, or have none yet?',
    forgottenMessage:
      'Sign in with an SMS code, then set a new password in Profile.',
    ambiguous:
      'More than one account has saved this e-mail and password. Sign in with an SMS code and set another password.',
    useSms: 'Sign in with an SMS code',
  },
  verification: {
    title: 'Confirm it is you',
    message: 'For your safety, we need the code sent by SMS to {{phone}}.',
    submit: 'Confirm code',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out on this phone?',
    message:
      'Reminders stop and drafts are erased. Your bills and your Activity are kept.',
    confirm: 'Yes, sign out',
  },
  support: {
    action: 'Contact support',
    failure: 'We could not open support. The address is {{supportUrl}}',
  },
};
