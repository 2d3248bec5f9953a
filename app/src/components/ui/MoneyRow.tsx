import { formatMoney } from '@folego/core';
import type { ColorName } from '../../theme';
import { ValueRow } from './ValueRow';

interface MoneyRowProps {
  label: string;
  cents: number;
  variant?: 'plain' | 'total';
  color?: ColorName;
}

export function MoneyRow({ cents, ...rowProps }: MoneyRowProps) {
  return <ValueRow {...rowProps} value={formatMoney(cents)} />;
}
