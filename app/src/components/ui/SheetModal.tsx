import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';

interface SheetModalProps {
  visible: boolean;
  title: string;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export function SheetModal({
  visible,
  title,
  onClose,
  children,
}: SheetModalProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable
          accessible={false}
          onPress={() => onClose()}
          style={styles.dismissArea}
        />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.sheet}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.page },
          ]}
        >
          <AppText variant="subtitle" role="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexGrow: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.page,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xl,
  },
});
