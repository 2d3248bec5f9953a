import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useMaskedInputProps,
  type MaskInputProps,
} from 'react-native-mask-input';
import { colors, sizes, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps
  extends
    Omit<AppTextInputProps, 'style' | 'onChangeText'>,
    Pick<MaskInputProps, 'mask' | 'onChangeText'> {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  prefix?: string;
  /** Large, spaced digits for a one-time code. */
  isCode?: boolean;
  /** Rendered inside the field after the text, typically an `IconButton`. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  isCode = false,
  accessory,
  mask,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const maskedProps = useMaskedInputProps({ mask, value, onChangeText });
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
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...maskedProps}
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
