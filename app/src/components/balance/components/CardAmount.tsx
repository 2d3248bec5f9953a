import { formatMoney } from '@folego/core';
import type { ColorName } from '../../../theme';
import { AppText } from '../../ui';

/** The largest font scale at which R$ 99.999,99 fits a card on a 320 pt screen. */
export const MAX_CARD_AMOUNT_SCALE = 1.75;

interface CardAmountProps {
  cents: number;
  color?: ColorName;
}

/** The amount of a card that is not the screen's main one. */
export function CardAmount({ cents, color }: CardAmountProps) {
  return (
    <AppText
      variant="subtitle"
      maxFontSizeMultiplier={MAX_CARD_AMOUNT_SCALE}
      color={color}
    >
      {formatMoney(cents)}
    </AppText>
  );
}
