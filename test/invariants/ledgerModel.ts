// The simulation's own record of cash. Each withdrawal has `entries` of `{ kind, amountCents, date }`,
// with the `run` or `adjustment` that caused each, and the `writeOff` that it makes or undoes.
import { sumAmounts } from '@folego/core';

/** Sums the entries that have every field of `filter`. */
function sumEntries({ entries }, filter = {}) {
  const fields = Object.entries(filter);
  return sumAmounts(
    entries.filter((entry) =>
      fields.every(([key, value]) => entry[key] === value)
    )
  );
}

export function getOutstandingCents(withdrawal) {
  return Math.max(0, sumEntries(withdrawal));
}

export function getCreditCents(withdrawal) {
  return Math.max(0, -sumEntries(withdrawal));
}

export function getWrittenOffCents(withdrawal) {
  return Math.abs(sumEntries(withdrawal, { kind: 'writeOff' }));
}

export function getWithheldCents(withdrawal, run) {
  return Math.abs(sumEntries(withdrawal, { kind: 'deduction', run }));
}

/** An unsettled withdrawal is owed in full, although it has no entry yet. */
export function getOwedCents(withdrawal) {
  return withdrawal.status === 'processing'
    ? withdrawal.amountCents
    : getOutstandingCents(withdrawal);
}

/** Splits `totalCents` in order, giving each index at most its limit. */
export function allocateCents(totalCents, limits) {
  let remainingCents = totalCents;
  return limits.map((limitCents) => {
    const cents = Math.min(remainingCents, limitCents);
    remainingCents -= cents;
    return cents;
  });
}

export function sumCents(amounts) {
  return amounts.reduce((total, cents) => total + cents, 0);
}

/** Records `newEntries`. Cents recovered after a write-off undo it before they become a credit. */
export function recordEntries(withdrawal, date, ...newEntries) {
  const { entries } = withdrawal;
  const pushEntry = (entry) =>
    entry.amountCents !== 0 && entries.push({ ...entry, date });
  newEntries.forEach(pushEntry);
  for (const writeOff of new Set(
    entries.flatMap((entry) => entry.writeOff ?? [])
  )) {
    const amountCents = Math.min(
      getCreditCents(withdrawal),
      -sumEntries(withdrawal, { writeOff })
    );
    pushEntry({ ...newEntries[0], kind: 'writeOff', amountCents, writeOff });
  }
}

/** Undoes what remains of `adjustment` in `withdrawal`, and restores the write-offs that it undid. */
export function recordVoid(withdrawal, adjustment, date) {
  const { kind } = adjustment;
  if (kind === 'writeOff') {
    const amountCents = -sumEntries(withdrawal, { writeOff: adjustment });
    return recordEntries(withdrawal, date, {
      kind,
      amountCents,
      writeOff: adjustment,
    });
  }
  const oppositeEntries = withdrawal.entries
    .filter(
      (entry) => entry.adjustment === adjustment && !entry.writeOff?.isVoided
    )
    .map(({ kind, amountCents, writeOff }) => ({
      kind,
      amountCents: -amountCents,
      writeOff,
    }));
  recordEntries(withdrawal, date, ...oppositeEntries);
}

/** Records that `payslip` withheld `withheldCents`: of outstanding cents first, then of written-off ones, then as a credit. */
export function recordWithholding(payslip, withheldCents, date) {
  if (withheldCents === payslip.withheldCents) return;
  payslip.withheldCents = withheldCents;

  const { run, frozenItems } = payslip;
  const tiers = [[], [], []];
  for (const { withdrawal, amountCents: frozenCents } of frozenItems) {
    const clampToFrozen = (cents) => Math.max(0, Math.min(frozenCents, cents));
    const totalCents =
      sumEntries(withdrawal) + getWithheldCents(withdrawal, run);
    const outstandingCents = clampToFrozen(totalCents);
    const unrecoveredCents = clampToFrozen(
      totalCents + getWrittenOffCents(withdrawal)
    );
    tiers[0].push({ withdrawal, limitCents: outstandingCents });
    tiers[1].push({
      withdrawal,
      limitCents: unrecoveredCents - outstandingCents,
    });
    tiers[2].push({ withdrawal, limitCents: frozenCents - unrecoveredCents });
  }

  const slots = tiers.flat();
  const amounts = allocateCents(
    withheldCents,
    slots.map(({ limitCents }) => limitCents)
  );
  for (const { withdrawal } of frozenItems) {
    const allocatedCents = sumCents(
      amounts.filter((_cents, index) => slots[index].withdrawal === withdrawal)
    );
    const amountCents = getWithheldCents(withdrawal, run) - allocatedCents;
    recordEntries(withdrawal, date, { kind: 'deduction', amountCents, run });
  }
}
