import {
  formatCpf,
  formatDecimal,
  sumAmounts,
  withdrawalTypeSchema,
  type WithdrawalType,
} from '@folego/core';
import type { RunDeduction, RunHeader } from '@folego/core/provider';
import { stringify } from 'csv-stringify/sync';
import type { RunRow } from './runRepository';

const CSV_HEADING_BY_TYPE: Record<WithdrawalType, string> = {
  salary: 'Antecipação de salário',
  thirteenth: 'Antecipação de 13º',
  commission: 'Antecipação de comissões',
  billPayment: 'Pagamento de contas',
};

export function serializeRunHeader({
  externalId,
  kind,
  month,
  isOpen,
}: RunRow): RunHeader {
  return {
    id: externalId,
    kind,
    month,
    status: isOpen ? 'open' : 'closed',
    currency: 'BRL',
  };
}

/** Formats deductions for a spreadsheet with Brazilian regional settings. */
export function formatDeductionsCsv(deductions: RunDeduction[]): string {
  const types = withdrawalTypeSchema.options;
  const headings = [
    'Matrícula',
    'CPF',
    'Nome',
    'Total a descontar',
    ...types.map((type) => CSV_HEADING_BY_TYPE[type]),
    'Total descontado',
  ];
  const rows = deductions.map(
    ({ employmentId, cpf, name, amountCents, deductedCents, withdrawals }) => [
      formatCsvId(employmentId),
      // The punctuation makes a spreadsheet read the CPF as text and keep its leading zeros.
      formatCpf(cpf),
      name,
      formatCsvAmount(amountCents),
      ...types.map((type) =>
        formatCsvAmount(
          sumAmounts(withdrawals.filter((item) => item.type === type))
        )
      ),
      deductedCents === null ? '' : formatCsvAmount(deductedCents),
    ]
  );
  return stringify([headings, ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[\r\n]/,
  });
}

/** Prefixes an apostrophe where a spreadsheet would alter `id`, as with 000123, 12-3 or 1E5. */
function formatCsvId(id: string): string {
  const resemblesNumberOrDate = /^\d[\d.,:/e -]*$/i.test(id);
  const isShortInteger = /^[1-9]\d{0,10}$/.test(id);
  return resemblesNumberOrDate && !isShortInteger ? `'${id}` : id;
}

function formatCsvAmount(cents: number): string {
  return formatDecimal(cents).replaceAll('.', '');
}
