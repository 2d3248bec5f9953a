// Checks that what Activity tells an employee agrees with the simulation's records.
import { sumAmounts } from '@folego/core';
import { requireSuccess } from '../support/httpClient';
import { indexAmounts } from './ledgerInvariants';
import {
  getCreditCents,
  getOutstandingCents,
  getWithheldCents,
  getWrittenOffCents,
  sumCents,
} from './ledgerModel';

const FAILURE_CODES = {
  failed: 'PROVIDER_REJECTED',
  returned: 'PAYOUT_RETURNED',
};

/** Reads all of Activity, checks every item and total in it, and returns the items. */
export async function verifyActivity({ http, model }) {
  let page = await requireSuccess(http.get('/activity'));
  const { items, upcomingDeductions, debts } = page;
  while (page.nextCursor) {
    page = await requireSuccess(
      http.get(`/activity?cursor=${page.nextCursor}`)
    );
    items.push(...page.items);
  }

  expect(items.map(summarizeItem)).toEqual(
    model.withdrawals
      .map((withdrawal) => buildExpectedSummary(model, withdrawal))
      .reverse()
  );
  expect(items.filter(hasCreditFromWriteOff)).toEqual([]);
  expect(sumByPayroll(upcomingDeductions)).toEqual(
    sumByPayroll(items.flatMap((item) => item.upcomingDeductions))
  );
  for (const field of ['outstandingCents', 'unscheduledCents', 'creditCents'])
    expect(debts[0]).toHaveProperty(
      field,
      sumCents(items.map((item) => item[field]))
    );
  return items;
}

function hasCreditFromWriteOff({ creditCents, entries }) {
  return (
    creditCents > 0 &&
    sumAmounts(entries.filter(({ kind }) => kind === 'writeOff')) !== 0
  );
}

function summarizeItem(item) {
  const {
    id,
    status,
    failureCode,
    outstandingCents,
    creditCents,
    unscheduledCents,
  } = item;
  return {
    id,
    status,
    failureCode,
    outstandingCents,
    creditCents,
    unscheduledCents,
    pendingCreditCents: item.pendingCreditCents,
    scheduledCents: sumAmounts(item.upcomingDeductions),
    entries: formatEntries(item.entries),
    deductions: formatDeductions(item.deductions),
  };
}

function buildExpectedSummary(model, withdrawal) {
  const frozenCents = model.findFrozenItem(withdrawal)?.amountCents ?? 0;
  const unfrozenCents = model.getUnfrozenCents(withdrawal);
  const unscheduledCents = model.hasTerminationPayslip() ? unfrozenCents : 0;
  const deductions = model.payslips
    .filter(({ run }) => withdrawal.entries.some((entry) => entry.run === run))
    .map(({ run }) => ({
      ...run,
      amountCents: getWithheldCents(withdrawal, run),
    }))
    .filter(({ amountCents }) => amountCents > 0);
  return {
    id: withdrawal.id,
    status: getExpectedStatus(withdrawal),
    failureCode: FAILURE_CODES[withdrawal.status] ?? null,
    outstandingCents: getOutstandingCents(withdrawal),
    creditCents: getCreditCents(withdrawal),
    unscheduledCents,
    pendingCreditCents: Math.max(
      0,
      frozenCents - getUnrecoveredCents(withdrawal)
    ),
    scheduledCents: frozenCents + unfrozenCents - unscheduledCents,
    entries: formatEntries(withdrawal.entries),
    deductions: formatDeductions(deductions),
  };
}

function getUnrecoveredCents(withdrawal) {
  return getOutstandingCents(withdrawal) + getWrittenOffCents(withdrawal);
}

function getExpectedStatus(withdrawal) {
  const { type, status } = withdrawal;
  if (status === 'returned') return 'failed';
  const isRecovered = getUnrecoveredCents(withdrawal) === 0;
  return status === 'paid' && type !== 'billPayment' && isRecovered
    ? 'repaid'
    : status;
}

function formatEntries(entries) {
  return entries
    .map(({ kind, amountCents }) => `${kind} ${amountCents}`)
    .join();
}

function formatDeductions(deductions) {
  return deductions
    .map(({ kind, month, amountCents }) => `${kind} ${month} ${amountCents}`)
    .join();
}

/** `activityItems` were read just before `run` was opened. */
export function expectFrozenAsAnnounced(
  model,
  run,
  activityItems,
  frozenWithdrawals
) {
  // Activity names the termination run; the server cannot know that another opens before or after it.
  const isAnnounced =
    model.contract.status !== 'terminated' ||
    (run.kind === 'termination' && !model.hasTerminationPayslip());
  if (!isAnnounced) return;

  const announcedDeductions = model.withdrawals
    .filter(
      (withdrawal) =>
        withdrawal.status !== 'processing' && !model.findFrozenItem(withdrawal)
    )
    .map(({ id }) => ({
      id,
      ...activityItems.find((item) => item.id === id).upcomingDeductions[0],
    }))
    .filter(({ kind }) => kind === run.kind)
    // Only a monthly run has a month that is known before it opens.
    .filter(({ kind, month }) => kind !== 'monthly' || month === run.month);
  expect(indexAmounts(frozenWithdrawals, 'id')).toEqual(
    indexAmounts(announcedDeductions, 'id')
  );
}

function sumByPayroll(deductions) {
  const totals = {};
  for (const { kind, month, amountCents } of deductions) {
    const key = `${kind} ${month}`;
    totals[key] = (totals[key] ?? 0) + amountCents;
  }
  return totals;
}
