import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.iconDisc}>
        <Icon size={spacing.xxl} color={colors.accent} />
      </View>
      <AppText variant="subtitle" role="heading" centered>
        {title}
      </AppText>
      <AppText color="secondaryText" centered>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="secondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xxl,
  },
  iconDisc: {
    alignSelf: 'center',
    padding: spacing.page,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  action: { alignSelf: 'center', marginTop: spacing.md, maxWidth: '100%' },
});
