import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';
import { colors, radii, sizes, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { InlineError } from './InlineError';

interface TextFieldProps extends Omit<MaskInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  prefix?: string;
  /** Drawn inside the field after the text, typically an `IconButton`. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.editable === false;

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
        {prefix ? <AppText color="secondaryText">{prefix}</AppText> : null}
        <MaskInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isReadOnly && styles.readOnlyInput]}
        />
        {accessory}
      </View>
      <InlineError message={error} />
      {hint && !error ? <AppText variant="detail">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  readOnlyBox: { borderColor: colors.card },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  readOnlyInput: { color: colors.secondaryText },
});
