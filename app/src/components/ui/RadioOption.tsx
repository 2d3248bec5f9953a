import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radii, sizes, spacing } from '../../theme';
import { RowLabel } from './RowLabel';

interface RadioOptionProps {
  label: string;
  description?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function RadioOption({
  label,
  description,
  selected,
  onPress,
  disabled,
}: RadioOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.option,
        selected && styles.selected,
        pressed && pressedStyle,
      ]}
    >
      <View style={[styles.ring, selected && styles.selected]}>
        {selected && <View style={styles.dot} />}
      </View>
      <RowLabel label={label} description={description} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    borderRadius: radii.pill,
  },
  selected: { borderColor: colors.accent },
  dot: {
    width: sizes.icon / 2,
    height: sizes.icon / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
