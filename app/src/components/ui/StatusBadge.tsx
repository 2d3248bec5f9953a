import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { TONES, type Tone } from './tones';

interface StatusBadgeProps {
  label: string;
  tone: Tone;
  /** Replaces the icon of `tone`. */
  icon?: LucideIcon;
}

export function StatusBadge({
  label,
  tone,
  icon: Icon = TONES[tone].icon,
}: StatusBadgeProps) {
  const { color } = TONES[tone];
  return (
    <View style={styles.badge}>
      <Icon size={sizes.smallIcon} color={colors[color]} />
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
