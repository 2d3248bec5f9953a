import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, pressedStyle, sizes, spacing } from '../../theme';
import { RowLabel } from './RowLabel';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because the native switch is smaller than a touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  disabled,
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <RowLabel label={label} description={description} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={disabled}
          thumbColor={colors.text}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  indicator: { pointerEvents: 'none' },
});
