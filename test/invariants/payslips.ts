import { indexAmountsById } from './ledger';

/** `run` must not be among the calendar's runs yet. `frozenWithdrawals` are oldest first. */
export function calculatePayslip(ledger, run, frozenWithdrawals) {
  return {
    run,
    amountCents: Math.floor(calculatePay(ledger, run)),
    frozenCentsById: indexAmountsById(frozenWithdrawals),
    withheldCentsById: {},
  };
}

function calculatePay(ledger, { kind, month }) {
  const { grossMonthlySalaryCents, admissionDate } = ledger.contract;
  if (kind === 'termination') return grossMonthlySalaryCents;
  if (kind === 'monthly') {
    return (
      ledger.getUnpaidCents({ kind: 'wages', period: month }) +
      ledger.getUnpaidCents({ kind: 'commissions', period: month })
    );
  }

  const source = { kind: 'thirteenth', period: month.slice(0, 4) };
  if (kind === 'thirteenthFinal') return ledger.getUnpaidCents(source);
  // The first instalment is half a salary, even before that much is earned, except in the year of admission.
  return admissionDate > `${source.period}-01-01`
    ? ledger.getEarnedCents(source) / 2
    : grossMonthlySalaryCents / 2;
}

/** Withholds `withheldPct` of the frozen total, oldest first, and never more than the payslip pays. */
export function calculateWithholdings(
  { amountCents, frozenCentsById },
  withheldPct
) {
  const targetCents = Math.floor(
    (sumValues(frozenCentsById) * withheldPct) / 100
  );
  let remainingCents = Math.min(targetCents, amountCents);
  const withheldCentsById = {};
  for (const [id, frozenCents] of Object.entries(frozenCentsById)) {
    withheldCentsById[id] = Math.min(frozenCents, remainingCents);
    remainingCents -= withheldCentsById[id];
  }
  return withheldCentsById;
}

export function buildRunResult({ externalId, payslip, withheldCentsById }) {
  const isInstalment = payslip.run.kind.startsWith('thirteenth');
  return {
    employmentId: externalId,
    deductedCents: sumValues(withheldCentsById),
    thirteenthPaidCents: isInstalment ? payslip.amountCents : undefined,
  };
}

function sumValues(centsById) {
  return Object.values(centsById).reduce((total, cents) => total + cents, 0);
}
