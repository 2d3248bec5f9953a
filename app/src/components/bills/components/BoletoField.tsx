import {
  BOLETO_LINE_LENGTHS,
  formatMoney,
  getBoletoKind,
  parseBoleto,
  parseBoletoLine,
} from '@folego/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { selectBoletoMask } from '../../../utils/boletoMask';
import { SplitRow, TextField, TextLink } from '../../ui';
import { BoletoInputButtons } from './BoletoInputButtons';
import { CopyLineLink } from './CopyLineLink';

interface BoletoFieldProps {
  digits: string;
  today: string;
  emptyHint: string;
  onChange: (digits: string) => void;
}

export function BoletoField({
  digits,
  today,
  emptyHint,
  onChange,
}: BoletoFieldProps) {
  const { t } = useTranslation('bills');
  const [isTyping, setIsTyping] = useState(false);
  const result = parseBoletoLine(digits, today);
  const counts = {
    digitCount: digits.length,
    expectedCount: BOLETO_LINE_LENGTHS[getBoletoKind(digits)],
  };

  function getFeedback() {
    if (digits === '') return { hint: emptyHint };
    if (isTyping && counts.digitCount < counts.expectedCount)
      return { hint: t('boleto.progress', counts) };
    if (!result.valid)
      return { error: t(`boleto.errors.${result.reason}`, counts) };
    if (result.amountCents === null)
      return { hint: t('boleto.validWithoutAmount') };
    return {
      hint: t('boleto.valid', { amount: formatMoney(result.amountCents) }),
    };
  }

  /** Takes a pasted or scanned code, and shows a barcode as its line. */
  function replaceDigits(newDigits: string) {
    const newResult = parseBoleto(newDigits, today);
    setIsTyping(false);
    onChange(newResult.valid ? newResult.line : newDigits);
  }

  function handleTextChange(_maskedText: string, newDigits: string) {
    // Any other edit can leave 44 digits of a line, which can pass as another boleto's barcode.
    const isPasteIntoEmptyField = digits === '' && newDigits.length > 1;
    if (isPasteIntoEmptyField) return replaceDigits(newDigits);
    setIsTyping(true);
    onChange(newDigits);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('boleto.label')}
        placeholder={t('boleto.placeholder')}
        value={digits}
        mask={selectBoletoMask}
        keyboardType="number-pad"
        multiline
        textAlignVertical="top"
        onChangeText={handleTextChange}
        onBlur={() => setIsTyping(false)}
        {...getFeedback()}
      />
      {digits !== '' && (
        <SplitRow>
          <TextLink
            label={t('boleto.clear')}
            compact
            onPress={() => onChange('')}
          />
          {result.valid && <CopyLineLink line={result.line} />}
        </SplitRow>
      )}
      {!result.valid && (
        <BoletoInputButtons today={today} onInput={replaceDigits} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md, marginBottom: spacing.sm },
});
