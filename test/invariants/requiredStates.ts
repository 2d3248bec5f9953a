/** The property says nothing about a state that no history reaches. */
export const REQUIRED_STATES = [
  'salary takes a whole balance',
  'thirteenth takes a whole balance',
  'commission takes a whole balance',
  'billPayment takes a whole balance',
  'concurrent request refused',
  'paid request repeated',
  'failed request repeated',

  'refused with BENEFIT_DISABLED',
  'refused with BENEFITS_PAUSED',
  'refused with PAYROLL_CUTOFF',
  'refused with LIMIT_REACHED',
  'refused with INSUFFICIENT_BALANCE',

  'salary breakdown has prepaid',
  'salary breakdown has carriedOver',
  'salary breakdown has commissionDebt',
  'salary breakdown has paycheckCoverage',
  'salary breakdown has overdrawn',
  'salary breakdown has unavailable',
  'thirteenth breakdown has instalmentsPaid',
  'thirteenth breakdown has instalmentCoverage',
  'thirteenth breakdown has overdrawn',
  'thirteenth breakdown has unavailable',
  'commission breakdown has otherDebt',

  'slow payout paid',
  'slow payout failed',
  'order expired',
  'unanswered payout resolved as paid',
  'unanswered payout resolved as failed',
  'failed payout resolved as paid',
  'returned payout resolved as paid',
  'resolution refused',
  'reversal refused',
  'reversal during an open run',

  'deduction leaves a credit',
  'reversal leaves a credit',
  'repayment leaves a credit',
  'deduction undoes a writeOff',
  'reversal undoes a writeOff',
  'repayment undoes a writeOff',
  'repayment refused',
  'writeOff refused',
  'refund refused',
  'repayment voided',
  'writeOff voided',
  'refund voided',
  'void restores a writeOff',

  'run opened before the cutoff',
  'run opened in a later month',
  'run of a future month refused',
  'open monthly run cancelled',
  'closed monthly run cancelled',
  'closed thirteenthFinal run cancelled',
  'cancellation of a run with results refused',
  'cancellation of an earlier month refused',
  'result raised',
  'result lowered',
  'monthly run leaves a remainder',
  'monthly run freezes a withdrawal with a later part',
  'monthly run freezes carried-over salary',
  'monthly run freezes carried-over thirteenth',
  'monthly run freezes carried-over commission',
  'monthly run freezes carried-over billPayment',
  'vacation run freezes thirteenth',
  'thirteenthFirst run freezes thirteenth',
  'thirteenthFirst run leaves a remainder',
  'thirteenthFinal run freezes thirteenth',
  'thirteenthFinal run leaves a remainder',
  'termination run freezes thirteenth',
  'termination run leaves a remainder',
  'termination run during another run refused',
  'termination run with an unsettled payout refused',
];

/** Lists the states that the entries of a withdrawal went through. */
export function listEntryStates({ entries }) {
  let totalCents = 0;
  return entries.flatMap(({ kind, amountCents, adjustment }, index) => {
    totalCents += amountCents;
    if (amountCents > 0) return [];
    if (kind === 'writeOff')
      return adjustment ? [] : 'void restores a writeOff';
    if (totalCents >= 0) return [];
    return entries[index + 1]?.kind === 'writeOff'
      ? `${kind} undoes a writeOff`
      : `${kind} leaves a credit`;
  });
}
