import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, type ColorName } from '../../theme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** Read by screen readers. Omit it where the text beside the bar says the same. */
  label?: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  value,
  max,
  label,
  color = 'accent',
  trackColor = 'divider',
}: ProgressBarProps) {
  const percentage = max > 0 ? Math.round((100 * value) / max) : 0;
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%' },
});
