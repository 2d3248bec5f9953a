import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import MaskInput, { type MaskInputProps } from 'react-native-mask-input';
import { colors, sizes, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends Omit<MaskInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  prefix?: string;
  /** Large, spaced digits for a one-time code. */
  isCode?: boolean;
  /** Drawn inside the field after the text, typically an `IconButton`. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  isCode = false,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.editable === false;

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      isReadOnly={isReadOnly}
    >
      <View style={styles.row}>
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
          style={[
            styles.input,
            isCode && styles.codeInput,
            inputProps.multiline && styles.multilineInput,
            isReadOnly && styles.readOnlyInput,
          ]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
  },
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
  codeInput: {
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: spacing.sm,
  },
  multilineInput: { minHeight: sizes.touchTarget + spacing.lg },
  readOnlyInput: { color: colors.secondaryText },
});
