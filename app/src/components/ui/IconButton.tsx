import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import {
  colors,
  pressedStyle,
  radii,
  sizes,
  type ColorName,
} from '../../theme';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Renders the icon on a disc of `color`. */
  filled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'accent',
  filled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        filled && { backgroundColor: colors[color] },
        pressed && pressedStyle,
      ]}
    >
      <Icon color={colors[filled ? 'onAccent' : color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
