import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet } from 'react-native';
import { colors, pressedStyle, sizes, spacing } from '../../theme';
import { RowLabel } from './RowLabel';

interface NavigationRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  onPress: () => void;
  destructive?: boolean;
}

export function NavigationRow({
  label,
  description,
  icon: Icon,
  onPress,
  destructive = false,
}: NavigationRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {Icon && (
        <Icon
          size={sizes.icon}
          color={destructive ? colors.error : colors.accent}
        />
      )}
      <RowLabel
        label={label}
        description={description}
        color={destructive ? 'error' : 'text'}
      />
      <ChevronRight size={sizes.icon} color={colors.secondaryText} />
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
});
