import { formatDecimal, parseMoney } from '@folego/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../../theme';
import {
  AppText,
  AppTextInput,
  InlineError,
  useAmountFontSize,
} from '../../ui';

/** The field's own "R$ ", whole or partly deleted, and one that was pasted with the amount. */
const CURRENCY_SYMBOL_PATTERN = /r?\$\s*|^r\s*/gi;

export interface AmountFeedback {
  error?: string;
  hint?: string;
  /** More digits can clear the error, as "2" becomes "200". */
  isProvisional?: boolean;
}

interface AmountFieldProps {
  label: string;
  placeholder?: string;
  /** The amount as typed, with no currency symbol. */
  value: string;
  onChangeText: (text: string) => void;
  feedback: AmountFeedback;
  selectTextOnFocus?: boolean;
}

export function AmountField({
  label,
  placeholder = 'R$ 0,00',
  value,
  onChangeText,
  feedback,
  selectTextOnFocus,
}: AmountFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const displayText = value && `R$ ${value}`;
  const fontSize = useAmountFontSize(displayText.padEnd(placeholder.length));
  const { error, hint }: AmountFeedback =
    isFocused && feedback.isProvisional ? { hint: feedback.error } : feedback;

  function handleBlur() {
    setIsFocused(false);
    const cents = parseMoney(value);
    if (cents !== null) onChangeText(formatDecimal(cents));
  }

  return (
    <View style={styles.field}>
      <AppText variant="detail" centered>
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={displayText}
        onChangeText={(text) =>
          onChangeText(text.replace(CURRENCY_SYMBOL_PATTERN, ''))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholder={placeholder}
        placeholderTextColor={colors.outline}
        inputMode="decimal"
        selectTextOnFocus={selectTextOnFocus}
        autoComplete="off"
        allowFontScaling={false}
        style={[styles.input, { fontSize }, isFocused && styles.focusedInput]}
      />
      <View style={styles.feedback}>
        <InlineError message={error} centered />
        {hint ? (
          <AppText variant="detail" centered>
            {hint}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: sizes.touchTarget + spacing.lg,
    padding: 0,
    marginBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    color: colors.text,
    fontWeight: typography.balance.fontWeight,
    textAlign: 'center',
  },
  focusedInput: { borderBottomColor: colors.accent },
  // Two lines are reserved so that the controls below stay in place while the employee types.
  feedback: {
    justifyContent: 'center',
    minHeight: 2 * typography.detail.lineHeight,
  },
});
