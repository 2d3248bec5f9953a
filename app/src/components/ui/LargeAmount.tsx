import { formatMoney } from '@folego/core';
import type { ColorName } from '../../theme';
import { AppText } from './AppText';
import { useAmountFontSize } from './hooks/useAmountFontSize';

interface LargeAmountProps {
  cents: number;
  color?: ColorName;
  centered?: boolean;
}

export function LargeAmount({ cents, color, centered }: LargeAmountProps) {
  const text = formatMoney(cents);
  const fontSize = useAmountFontSize(text);
  return (
    <AppText
      variant="balance"
      color={color}
      centered={centered}
      allowFontScaling={false}
      style={{ fontSize }}
    >
      {text}
    </AppText>
  );
}
