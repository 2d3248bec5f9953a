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
import { SplitRow } from './SplitRow';

interface CardProps {
  title?: string;
  /** Shown beside `title`, typically a compact `TextLink`. */
  action?: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  /** The larger card that holds a screen's main amount. */
  prominent?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  action,
  onPress,
  prominent = false,
  style,
  children,
}: CardProps) {
  const cardStyle = [styles.card, prominent && styles.prominent, style];
  const content = (
    <>
      {title ? (
        <SplitRow>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </SplitRow>
      ) : null}
      {children}
    </>
  );
  if (!onPress) return <View style={cardStyle}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && pressedStyle]}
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
  prominent: { padding: spacing.page, borderRadius: radii.hero },
  title: { flexShrink: 1 },
});
