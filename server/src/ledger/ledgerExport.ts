import { dateSchema, type LedgerEntryKind } from '@folego/core';
import {
  ledgerSummarySchema,
  type LedgerPage,
  type ProviderEntry,
} from '@folego/core/provider';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { EmployerScope } from '../employers/employerTransaction';
import { formatCsv, formatCsvId, type CsvRow } from '../http/csv';
import { buildPage, parseCursor } from '../http/paging';
import {
  selectEntryPage,
  selectLedgerSummary,
  type EntryRange,
} from './entryRepository';
import { selectLastCommittedEntryId } from './ledgerLock';

const PAGE_SIZE = 1000;

type DateRange = Pick<EntryRange, 'from' | 'to'>;

/** The cursor carries the first page's range and summary, so that all pages add up to that summary. */
export async function loadLedgerPage(
  pool: Pool,
  scope: EmployerScope,
  { from, to, cursor }: DateRange & { cursor?: string }
): Promise<LedgerPage> {
  const position = parseCursor(
    cursor,
    z.object({
      range: z.object({
        from: z.literal(from),
        to: z.literal(to),
        lastEntryId: z.int(),
      }),
      summary: ledgerSummarySchema,
      after: z.object({ date: dateSchema, id: z.int() }),
    })
  );
  const range =
    position?.range ?? (await loadCommittedRange(pool, scope, { from, to }));
  const summary =
    position?.summary ?? (await selectLedgerSummary(scope, range));
  const rows = await selectEntryPage(
    scope,
    range,
    position?.after,
    PAGE_SIZE + 1
  );
  const { items, nextCursor } = buildPage(rows, PAGE_SIZE, ({ date, id }) => ({
    range,
    summary,
    after: { date, id },
  }));
  return { currency: 'BRL', ...summary, entries: items, nextCursor };
}

/** Returns the whole range as CSV chunks, each read when it is needed. */
export async function exportLedgerCsv(
  pool: Pool,
  scope: EmployerScope,
  dates: DateRange
): Promise<AsyncIterable<string>> {
  return generateCsvChunks(scope, await loadCommittedRange(pool, scope, dates));
}

async function loadCommittedRange(
  pool: Pool,
  { employerId }: EmployerScope,
  { from, to }: DateRange
): Promise<EntryRange> {
  return {
    from,
    to,
    lastEntryId: await selectLastCommittedEntryId(pool, employerId),
  };
}

async function* generateCsvChunks(scope: EmployerScope, range: EntryRange) {
  let entries = await selectEntryPage(scope, range, undefined, PAGE_SIZE);
  yield formatCsv(entries.map(buildCsvRow), CSV_HEADINGS);
  while (entries.length === PAGE_SIZE) {
    entries = await selectEntryPage(scope, range, entries.at(-1), PAGE_SIZE);
    yield formatCsv(entries.map(buildCsvRow));
  }
}

const CSV_HEADINGS = [
  'Data',
  'Registrado em (UTC)',
  'Tipo',
  'Matrícula',
  'Transação',
  'Valor',
  'Tarifa',
  'Líquido',
  'Referência do banco',
  'Folha',
  'Ajuste',
  'Motivo',
  'Operador',
];

const CSV_LABEL_BY_KIND: Record<LedgerEntryKind, string> = {
  payout: 'Pagamento',
  deduction: 'Desconto em folha',
  reversal: 'Devolução do banco',
  repayment: 'Quitação direta',
  writeOff: 'Baixa de dívida',
  refund: 'Reembolso',
};

function buildCsvRow(entry: ProviderEntry): CsvRow {
  return [
    entry.date,
    entry.createdAt,
    CSV_LABEL_BY_KIND[entry.kind],
    formatCsvId(entry.employmentId),
    entry.withdrawalId,
    entry.amountCents,
    entry.feeCents,
    entry.netCents,
    ...[entry.reference, entry.runId, entry.adjustmentId].map(
      (id) => id && formatCsvId(id)
    ),
    entry.reason,
    entry.operator,
  ];
}
