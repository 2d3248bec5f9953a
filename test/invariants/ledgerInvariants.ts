// Invariants 3 and 4 of docs/money-rules.md.
import { sumAmounts } from '@folego/core';
import { requireSuccess } from '../support/httpClient';
import { getCreditCents, getOutstandingCents, sumCents } from './ledgerModel';

const FEE_SIGNS = { payout: 1, reversal: -1 };

/** Invariant 3: the gateway has paid each confirmation once, net of its fee, and nothing else. */
export function expectPaidOnce(simulation) {
  const expectedPayments = simulation
    .listWithdrawals()
    .filter(({ isPaidByGateway }) => isPaidByGateway)
    .map(({ id, netCents }) => `${id} ${netCents}`);
  const payments = simulation.server.paymentGateway.payments.map(
    ({ id, amountCents }) => `${id} ${amountCents}`
  );
  expect(payments.sort()).toEqual(expectedPayments.sort());
}

/** Invariant 4: the range has the cash movements of the simulation, which lead from its opening total to its closing one. Returns its entries. */
export async function verifyLedgerRange(simulation, from, to) {
  const { openingCents, closingCents, totals, feeCents, entries } =
    await readLedger(simulation, from, to);
  expect(openingCents + sumAmounts(entries)).toBe(closingCents);
  for (const [kind, cents] of Object.entries(totals))
    expect(cents).toBe(
      sumAmounts(entries.filter((entry) => entry.kind === kind))
    );

  const movements = simulation.listWithdrawals().flatMap((withdrawal) =>
    withdrawal.entries.map((entry) => ({
      ...entry,
      withdrawalId: withdrawal.id,
      feeCents: withdrawal.feeCents,
    }))
  );
  const expectedEntries = movements.filter(
    ({ date }) => from <= date && date <= to
  );
  expect(formatEntries(entries)).toEqual(formatEntries(expectedEntries));
  expect(openingCents).toBe(
    sumAmounts(movements.filter(({ date }) => date < from))
  );
  expect(feeCents).toBe(
    sumCents(
      expectedEntries.map(
        (entry) => entry.feeCents * (FEE_SIGNS[entry.kind] ?? 0)
      )
    )
  );
  return entries;
}

async function readLedger({ employer }, from, to) {
  const path = `/ledger?from=${from}&to=${to}`;
  const ledger = await requireSuccess(employer.http.get(path));
  for (let page = ledger; page.nextCursor; ledger.entries.push(...page.entries))
    page = await requireSuccess(
      employer.http.get(`${path}&cursor=${page.nextCursor}`)
    );
  return ledger;
}

function formatEntries(entries) {
  return entries
    .map(
      ({ date, withdrawalId, kind, amountCents }) =>
        `${date} ${withdrawalId} ${kind} ${amountCents}`
    )
    .sort();
}

/** Invariant 4: a range that has ended has the entries that were read on its own days, field for field. */
export async function expectRangeUnchanged(simulation, from, to) {
  const expectedEntries = [...simulation.entriesByDate]
    .filter(([date]) => from <= date && date <= to)
    .flatMap(([, entries]) => entries);
  expect(await verifyLedgerRange(simulation, from, to)).toEqual(
    expectedEntries
  );
}

/** Invariant 4: the stored totals are the sums of the entries, and no credit is netted against a debt. */
export async function expectTotalsReported(simulation) {
  const listTotals = (getCents) =>
    simulation.employees
      .map(({ externalId, model }) => ({
        employmentId: externalId,
        amountCents: sumCents(model.withdrawals.map(getCents)),
      }))
      .filter(({ amountCents }) => amountCents > 0);
  const indexReport = ({ outstanding, credits, processing }) => ({
    outstanding: indexAmounts(outstanding, 'employmentId'),
    credits: indexAmounts(credits, 'employmentId'),
    processing: indexAmounts(processing, 'id'),
  });

  expect(indexReport(await simulation.employer.getOutstanding())).toEqual(
    indexReport({
      outstanding: listTotals(getOutstandingCents),
      credits: listTotals(getCreditCents),
      processing: simulation
        .listWithdrawals()
        .filter(({ status }) => status === 'processing'),
    })
  );
}

export function indexAmounts(items, key) {
  return Object.fromEntries(items.map((item) => [item[key], item.amountCents]));
}
