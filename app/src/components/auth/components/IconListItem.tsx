import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { RowLabel } from '../../ui';

interface IconListItemProps {
  icon: LucideIcon;
  label: string;
  description: string;
}

export function IconListItem({
  icon: Icon,
  label,
  description,
}: IconListItemProps) {
  return (
    <View accessible style={styles.item}>
      <Icon size={sizes.icon} color={colors.accent} />
      <RowLabel label={label} description={description} />
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
