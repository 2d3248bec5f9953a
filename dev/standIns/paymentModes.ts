export const PAYMENT_MODES = [
  'accepting',
  'slow',
  'refusing',
  'unreachable',
] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];
