import { formatDecimal, parseMoney } from '@folego/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../../theme';
import { AppText, InlineError, useAmountFontSize } from '../../ui';
import type { AmountFeedback } from '../hooks/useAmountFeedback';

const PLACEHOLDER = 'R$ 0,00';

/** The field's own "R$ ", whole or partly deleted, and one that was pasted with the amount. */
const CURRENCY_SYMBOL_PATTERN = /r?\$\s*|^r\s*/gi;

interface AmountFieldProps {
  /** The amount as typed, with no currency symbol. */
  value: string;
  onChangeText: (text: string) => void;
  feedback: AmountFeedback;
}

export function AmountField({
  value,
  onChangeText,
  feedback,
}: AmountFieldProps) {
  const { t } = useTranslation('advance');
  const [isFocused, setIsFocused] = useState(false);
  const displayText = value && `R$ ${value}`;
  const fontSize = useAmountFontSize(displayText.padEnd(PLACEHOLDER.length));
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
        {t('amount.label')}
      </AppText>
      <TextInput
        aria-label={t('amount.label')}
        accessibilityHint={error ?? hint}
        value={displayText}
        onChangeText={(text) =>
          onChangeText(text.replace(CURRENCY_SYMBOL_PATTERN, ''))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholder={PLACEHOLDER}
        placeholderTextColor={colors.outline}
        selectionColor={colors.accent}
        inputMode="decimal"
        enterKeyHint="done"
        keyboardAppearance="dark"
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
    outlineWidth: 0,
    outlineStyle: 'solid',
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
