import type { LucideIcon } from 'lucide-react-native';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { colors, pressedStyle, sizes, spacing } from '../../../theme';
import { AppText, FieldFrame, type FieldFrameProps } from '../../ui';

interface SelectionFieldProps extends Omit<FieldFrameProps, 'children'> {
  valueText?: string;
  placeholder?: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function SelectionField({
  valueText,
  placeholder,
  icon: Icon,
  onPress,
  ...frameProps
}: SelectionFieldProps) {
  const { label, error, hint, isReadOnly } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityHint={error ?? hint}
        disabled={isReadOnly}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [styles.control, pressed && pressedStyle]}
      >
        <AppText
          color={valueText && !isReadOnly ? 'text' : 'secondaryText'}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </AppText>
        {!isReadOnly && <Icon size={sizes.icon} color={colors.accent} />}
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  value: { flex: 1 },
});
