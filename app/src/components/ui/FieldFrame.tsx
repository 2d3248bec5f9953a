import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { InlineError } from './InlineError';

export interface FieldFrameProps {
  label: string;
  error?: string | null;
  /** Shown below the control while there is no `error`. */
  hint?: string;
  isFocused?: boolean;
  isReadOnly?: boolean;
  children: ReactNode;
}

/** The label, outline, error and hint around a form control. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused,
  isReadOnly,
  children,
}: FieldFrameProps) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          isReadOnly && styles.readOnlyBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        {children}
      </View>
      <InlineError message={error} />
      {hint && !error ? <AppText variant="detail">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  readOnlyBox: { borderColor: colors.card },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
});
