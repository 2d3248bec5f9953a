// CSV for a spreadsheet with Brazilian regional settings.
import { formatDecimal } from '@folego/core';
import { stringify } from 'csv-stringify/sync';
import type { Request } from 'express';

/** Matches an Accept header with or without the charset parameter. */
const CSV_MEDIA_TYPE = 'text/csv; charset=utf-8';

/** A number is an amount in cents. */
export type CsvRow = (string | number | null | undefined)[];

export function isCsvRequested(request: Request): boolean {
  return request.accepts('json', CSV_MEDIA_TYPE) === CSV_MEDIA_TYPE;
}

/** With `headings` the result starts a file; without, it continues one. */
export function formatCsv(rows: CsvRow[], headings?: string[]): string {
  return stringify(headings ? [headings, ...rows] : rows, {
    bom: headings !== undefined,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\r\n]/,
    // The minus sign of an amount must not be escaped as a formula.
    cast: {
      number: (cents) => ({
        value: formatCsvAmount(cents),
        escape_formulas: false,
      }),
    },
  });
}

/** Prefixes an apostrophe where a spreadsheet would alter `id`, as with 000123, 12-3 or 1E5. */
export function formatCsvId(id: string): string {
  const resemblesNumberOrDate = /^\d[\d.,:/e -]*$/i.test(id);
  const isShortInteger = /^[1-9]\d{0,10}$/.test(id);
  return resemblesNumberOrDate && !isShortInteger ? `'${id}` : id;
}

function formatCsvAmount(cents: number): string {
  const sign = cents < 0 ? '-' : '';
  return sign + formatDecimal(Math.abs(cents)).replaceAll('.', '');
}
