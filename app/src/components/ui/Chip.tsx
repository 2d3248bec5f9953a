import { Pressable, StyleSheet } from 'react-native';
import { colors, pressedStyle, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** For a row of chips that must fit a narrow screen. */
  compact?: boolean;
}

export function Chip({
  label,
  onPress,
  selected = false,
  disabled = false,
  compact = false,
}: ChipProps) {
  const enabledColor = selected ? 'onAccent' : 'text';
  return (
    <Pressable
      role="button"
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        compact && styles.compact,
        disabled ? styles.disabled : selected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      <AppText color={disabled ? 'outline' : enabledColor} centered>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  compact: { paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { borderColor: colors.divider },
});
