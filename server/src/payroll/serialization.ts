import {
  formatCpf,
  sumAmounts,
  withdrawalTypeSchema,
  type WithdrawalType,
} from '@folego/core';
import type { RunDeduction, RunHeader } from '@folego/core/provider';
import { formatCsv, formatCsvId } from '../http/csv';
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
      amountCents,
      ...types.map((type) =>
        sumAmounts(withdrawals.filter((item) => item.type === type))
      ),
      deductedCents,
    ]
  );
  return formatCsv(rows, headings);
}
