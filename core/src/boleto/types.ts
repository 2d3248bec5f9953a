export type BoletoKind = 'bank' | 'utility';

export interface Boleto {
  valid: true;
  kind: BoletoKind;
  /** 47 digits for `bank`, 48 for `utility`. */
  line: string;
  /** Null when the line encodes no amount. */
  amountCents: number | null;
  /** Null when the line encodes no due date. */
  dueDate: string | null;
}

export type BoletoFailureReason = 'LENGTH' | 'FORMAT' | 'CHECK_DIGIT';

export type BoletoResult =
  Boleto | { valid: false; reason: BoletoFailureReason };
