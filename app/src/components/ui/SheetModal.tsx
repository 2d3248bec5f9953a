import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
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
  /** Called for the backdrop, Android's back button, VoiceOver's escape and the screen's blur. */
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
  // Undefined outside a navigator, as on the lock screen.
  const navigation = useContext(NavigationContext);
  const [isScreenCovered, setIsScreenCovered] = useState(false);

  // A Modal stays above a screen that an alert opens. It is also hidden, as a busy one ignores onClose.
  const handleBlur = useEffectEvent(() => {
    setIsScreenCovered(true);
    if (visible) onClose();
  });
  useEffect(
    () => navigation?.addListener('blur', () => handleBlur()),
    [navigation]
  );
  useEffect(
    () => navigation?.addListener('focus', () => setIsScreenCovered(false)),
    [navigation]
  );

  return (
    <Modal
      visible={visible && !isScreenCovered}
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
