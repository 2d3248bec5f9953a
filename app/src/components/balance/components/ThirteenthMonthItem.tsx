import {
  THIRTEENTH_MIN_DAYS,
  type ThirteenthMonth,
  type ThirteenthMonthState,
} from '@folego/core';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { colors, radii, sizes, spacing, type ColorName } from '../../../theme';
import { AppText } from '../../ui';

/** The window width, divided by the font scale, at which "10/15" fits one of six columns. */
const MIN_SIX_COLUMN_WIDTH = 320;

const TEXT_COLORS: Record<ThirteenthMonthState, ColorName> = {
  counted: 'onAccent',
  inProgress: 'accent',
  tooFewDays: 'warning',
  notReported: 'warning',
  beforeAdmission: 'secondaryText',
  future: 'secondaryText',
};

export function ThirteenthMonthItem({
  month,
  daysWorked,
  state,
}: ThirteenthMonth) {
  const { t } = useTranslation('balance');
  const { formatMonth, formatShortMonth } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const color = TEXT_COLORS[state];

  return (
    <View
      accessible
      aria-label={`${formatMonth(month)}: ${t(`monthStates.${state}`, { daysWorked })}`}
      style={[
        styles.month,
        width / fontScale < MIN_SIX_COLUMN_WIDTH && styles.wide,
        state === 'counted' && styles.counted,
        state === 'inProgress' && styles.inProgress,
      ]}
    >
      <AppText variant="caption" color={color}>
        {formatShortMonth(month)}
      </AppText>
      {state === 'counted' ? (
        <Check size={sizes.smallIcon} color={colors[color]} />
      ) : (
        <AppText variant="caption" color={color}>
          {getMarker(state, daysWorked)}
        </AppText>
      )}
    </View>
  );
}

function getMarker(state: ThirteenthMonthState, daysWorked: number): string {
  if (state === 'inProgress' || state === 'tooFewDays')
    return `${daysWorked}/${THIRTEENTH_MIN_DAYS}`;
  return state === 'notReported' ? '?' : '–';
}

const styles = StyleSheet.create({
  // Six months to a row, or three with large text.
  month: {
    flexGrow: 1,
    flexBasis: '14%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.raised,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  wide: { flexBasis: '30%' },
  counted: { borderColor: colors.accent, backgroundColor: colors.accent },
  inProgress: { borderColor: colors.accent },
});
