import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui';

interface SwipeToDeleteProps {
  label: string;
  /** Called by a completed swipe, after which the row slides back. It must ask for confirmation. */
  onDelete: () => void;
  onSwipingChange: (isSwiping: boolean) => void;
  children: ReactNode;
}

export function SwipeToDelete({
  label,
  onDelete,
  onSwipingChange,
  children,
}: SwipeToDeleteProps) {
  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableClose={() => onSwipingChange(false)}
      onSwipeableOpen={(_direction, swipeable) => {
        swipeable.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Trash size={sizes.icon} color={colors.onAccent} />
          <AppText variant="label" color="onAccent">
            {label}
          </AppText>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
});
