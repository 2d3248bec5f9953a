import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { colors, pressedStyle, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';

const PALETTES = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'raised', foreground: 'accent' },
  destructive: { background: 'raised', foreground: 'error' },
  disabled: { background: 'raised', foreground: 'secondaryText' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busy = false,
  disabled = false,
}: ButtonProps) {
  const { background, foreground } =
    PALETTES[disabled && !busy ? 'disabled' : variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors[background] },
        pressed && pressedStyle,
      ]}
    >
      {busy && <ActivityIndicator color={colors[foreground]} />}
      {Icon && !busy && <Icon size={sizes.icon} color={colors[foreground]} />}
      <AppText
        variant="button"
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
