import {
  billCategorySchema,
  formatDecimal,
  MAX_PAYEE_LENGTH,
  MAX_REMIND_DAYS_BEFORE,
  parseMoney,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { spacing } from '../../../theme';
import { SwitchRow, TextField } from '../../ui';
import type { BillFormState } from '../hooks/useBillForm';
import { BoletoField } from './BoletoField';
import { DueDateField } from './DueDateField';
import { DuplicateBoletoBanner } from './DuplicateBoletoBanner';
import { PickerField } from './PickerField';

interface BillFormFieldsProps {
  billId: string;
  form: BillFormState;
  today: string;
}

export function BillFormFields({ billId, form, today }: BillFormFieldsProps) {
  const { t } = useTranslation('bills');
  const { values, boleto, setValue, getErrorText } = form;
  const hasReminders = useAccount().data?.notifications.billReminders;
  const encodedAmount = boleto?.amountCents
    ? formatDecimal(boleto.amountCents)
    : null;
  const categoryOptions = billCategorySchema.options.map((value) => ({
    value,
    label: t(`categories.${value}`),
  }));
  const reminderOptions = Array.from(
    { length: MAX_REMIND_DAYS_BEFORE + 1 },
    (_, count) => ({ value: count, label: t('editor.reminderDays', { count }) })
  );

  // Bank apps read "14327" as R$ 143,27, so the field shows how this one read it.
  function normalizeAmount() {
    const cents = parseMoney(values.amountText);
    if (cents !== null) setValue('amountText', formatDecimal(cents));
  }

  return (
    <View style={[styles.fields, form.isReadOnly && styles.readOnlyFields]}>
      <BoletoField
        digits={values.boletoDigits}
        today={today}
        emptyHint={t('boleto.optionalHint')}
        onChange={(digits) => setValue('boletoDigits', digits)}
      />
      {boleto && <DuplicateBoletoBanner billId={billId} boleto={boleto} />}
      <TextField
        label={t('editor.payee')}
        placeholder={t('editor.payeePlaceholder')}
        value={values.payee}
        error={getErrorText('payee')}
        maxLength={MAX_PAYEE_LENGTH}
        returnKeyType="done"
        onChangeText={(text) => setValue('payee', text)}
      />
      <TextField
        label={t('editor.amount')}
        prefix="R$"
        placeholder={formatDecimal(0)}
        value={encodedAmount ?? values.amountText}
        editable={encodedAmount === null}
        hint={encodedAmount === null ? undefined : t('editor.encoded')}
        error={getErrorText('amountText')}
        keyboardType="decimal-pad"
        onChangeText={(text) => setValue('amountText', text)}
        onBlur={normalizeAmount}
      />
      <DueDateField
        date={boleto?.dueDate ?? values.dueDate}
        today={today}
        isEncoded={Boolean(boleto?.dueDate)}
        error={getErrorText('dueDate')}
        onChange={(date) => setValue('dueDate', date)}
      />
      <PickerField
        label={t('editor.category')}
        options={categoryOptions}
        value={values.category}
        onChange={(category) => setValue('category', category)}
      />
      <PickerField
        label={t('editor.reminder')}
        hint={t(hasReminders ? 'editor.reminderHint' : 'editor.remindersOff')}
        options={reminderOptions}
        value={values.remindDaysBefore}
        onChange={(dayCount) => setValue('remindDaysBefore', dayCount)}
      />
      <SwitchRow
        label={t('editor.recurrence')}
        description={t('editor.recurrenceHint')}
        value={values.recurrence === 'monthly'}
        onValueChange={(isMonthly) =>
          setValue('recurrence', isMonthly ? 'monthly' : 'none')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  readOnlyFields: { opacity: 0.6, pointerEvents: 'none' },
});
