import { formatMoney } from '@folego/core';
import { ValueRow } from './ValueRow';

interface MoneyRowProps {
  label: string;
  cents: number;
  variant?: 'plain' | 'total';
}

export function MoneyRow({ label, cents, variant }: MoneyRowProps) {
  return (
    <ValueRow label={label} value={formatMoney(cents)} variant={variant} />
  );
}
