import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, pressedStyle, radii, spacing } from '../../theme';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** Shown beside `title`, typically a compact `TextLink`. */
  action?: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, action, onPress, style, children }: CardProps) {
  const content = (
    <>
      {title ? (
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={[styles.card, style]}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, style, pressed && pressedStyle]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
