import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { useHasLargeText } from './hooks/useHasLargeText';
import { useRefreshControl } from './hooks/useRefreshControl';
import { useScrollOverflow } from './hooks/useScrollOverflow';

interface ScreenProps {
  /** `stack` is below a navigation header, `tab` is above the tab bar, `fullScreen` has neither. */
  variant?: 'stack' | 'tab' | 'fullScreen';
  /** False when `children` is a list, which scrolls and sets its own margins. */
  scrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** The main actions, kept at the bottom and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  variant = 'stack',
  scrollable = true,
  onRefresh,
  footer,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const refreshControl = useRefreshControl(onRefresh);
  const { hasOverflow, measurementProps } = useScrollOverflow();
  // With large text, a fixed footer and the keyboard would leave no room for the content.
  const isFooterInline = useHasLargeText() && scrollable;

  const safeAreaPadding = {
    paddingTop: variant === 'stack' ? 0 : insets.top,
    paddingBottom: variant === 'tab' ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.page, safeAreaPadding]}>
      {/* Edge-to-edge Android does not resize the window, so it needs `padding` as iOS does. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={variant === 'stack' ? headerHeight : 0}
        style={styles.fill}
      >
        {scrollable ? (
          <ScrollView
            {...measurementProps}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            refreshControl={refreshControl}
          >
            {children}
            {footer && isFooterInline ? (
              <View style={styles.inlineFooter}>{footer}</View>
            ) : null}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && !isFooterInline ? (
          <View style={[styles.footer, hasOverflow && styles.dividedFooter]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.page,
  },
  dividedFooter: { borderTopColor: colors.divider },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
});
