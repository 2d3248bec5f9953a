import type { errors as portuguese } from '../pt-BR/errors';

export const errors: typeof portuguese = {
  VALIDATION_FAILED:
    'Some details were not accepted. Check them and try again.',
  UNAUTHENTICATED: 'Your sign-in has expired. Sign in again to continue.',
  INVALID_CREDENTIALS:
    'Wrong e-mail or password. Check them, or sign in with an SMS code.',
  SMS_CODE_INVALID: 'Wrong code. Check the SMS and try again.',
  SMS_CODE_EXPIRED: 'This code is no longer valid. Ask for a new one.',
  SMS_VERIFICATION_REQUIRED: 'To continue, confirm it is you with an SMS code.',
  SMS_UNAVAILABLE: 'We could not send the SMS. Try again in a few minutes.',
  NOT_FOUND: 'We could not find this item. It may have been deleted.',
  IDEMPOTENCY_CONFLICT:
    'This request was already sent with other details. Check Activity before trying again.',
  PAYROLL_CONFLICT: 'Your employer is updating payroll. Try again later.',
  BILL_NOT_EDITABLE: 'This bill is paid or being paid, and cannot be changed.',
  BILL_NOT_PAYABLE: 'This bill is already paid or being paid.',
  BOLETO_ALREADY_PAID:
    'This boleto is already paid, is being paid, or you marked it as paid.',
  BOLETO_REQUIRED: 'Enter the boleto line to pay this bill.',
  AMOUNT_CHANGED:
    'The bill amount has changed. Check the new amount and confirm again.',
  PAYLOAD_TOO_LARGE: 'The text is too long. Shorten it and try again.',
  EMPLOYMENT_NOT_LINKED: 'Your account is no longer linked to this employer.',
  BENEFIT_DISABLED: 'Your employer does not offer this benefit at the moment.',
  BENEFITS_PAUSED: 'Benefits paused by your employer',
  PAYROLL_CUTOFF:
    'Payroll is closing. Try again once your employer has closed it.',
  LIMIT_REACHED: "Limit reached: you have used all of this month's advances.",
  AMOUNT_TOO_LOW: 'The amount must be at least R$ 20,00 and more than the fee.',
  INSUFFICIENT_BALANCE: 'Insufficient balance: the amount exceeds available.',
  DESTINATION_MISSING:
    'This Pix key or account is no longer registered. Choose where to receive.',
  FEE_CHANGED: 'The fee has changed. Check the new amount and confirm again.',
  LEDGER_CONFLICT: 'This amount is already settled. Check Activity.',
  BILL_LIMIT_REACHED:
    'You have reached the maximum of open bills. Delete one or mark it as paid to save another.',
  SECURITY_HOLD:
    'For your security, this action is blocked for now. If you do not know why, contact support.',
  PAYROLL_DATA_STALE:
    'Your employer has sent no payroll data for over 7 days. Advances and payments return as soon as it does.',
  PAYROLL_DATA_INVALID:
    'The salary that your employer reported looks wrong. Advances and payments return as soon as it is corrected.',
  PERSONAL_LIMIT_REACHED:
    'The amount is above the monthly limit that you chose.',
  DESTINATION_CHANGED:
    'Your employer changed the Pix key or account. Check where you will receive and confirm again.',
  APP_UPDATE_REQUIRED: 'Update Fôlego to continue.',
  PAYOUT_RETURNED:
    'The bank returned the payment. You owe neither this amount nor a fee.',
  RATE_LIMITED: 'Too many attempts in a row. Wait up to an hour and try again.',
  INTERNAL_ERROR: 'Something failed on our side. Try again in a moment.',
  SERVICE_UNAVAILABLE:
    'Fôlego is unavailable right now. Try again in a few minutes.',
  PROVIDER_REJECTED:
    'The provider rejected the payment. Nothing will be deducted from your pay.',
  NETWORK_ERROR: 'We could not connect. Check your internet and try again.',
  INVALID_RESPONSE:
    "The app could not read Fôlego's answer. Check the store for an update, or try again later.",
  UNKNOWN_ERROR: 'Something went wrong. Try again.',
};
