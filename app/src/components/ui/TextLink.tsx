import { Pressable, StyleSheet } from 'react-native';
import { pressedStyle, sizes, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  centered?: boolean;
  /** Takes the height of a text row; the touch target extends over the gaps around it. */
  compact?: boolean;
  disabled?: boolean;
}

export function TextLink({
  label,
  onPress,
  color = 'accent',
  centered = false,
  compact = false,
  disabled = false,
}: TextLinkProps) {
  return (
    <Pressable
      role="link"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.link,
        centered && styles.centered,
        compact && styles.compact,
        pressed && pressedStyle,
      ]}
    >
      <AppText
        variant="label"
        color={disabled ? 'secondaryText' : color}
        centered={centered}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  centered: { alignSelf: 'center' },
  compact: { marginVertical: -spacing.md, paddingVertical: spacing.md },
});
