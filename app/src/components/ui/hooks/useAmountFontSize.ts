import { useWindowDimensions } from 'react-native';
import { spacing, typography } from '../../../theme';

/** An upper bound on the mean glyph width of an amount in the bold system fonts, in em. */
const GLYPH_WIDTH_EM = 0.58;

/** The page's margins and the main balance card's padding. */
const HORIZONTAL_INSET = 4 * spacing.page;

export function estimateAmountWidth(text: string, fontSize: number): number {
  return text.length * GLYPH_WIDTH_EM * fontSize;
}

/** Returns the largest font size, up to the scaled balance size, that keeps `text` on one line. */
export function useAmountFontSize(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingSize = (width - HORIZONTAL_INSET) / estimateAmountWidth(text, 1);
  return Math.floor(
    Math.min(typography.balance.fontSize * fontScale, fittingSize)
  );
}
