import {
  billCategorySchema,
  formatDecimal,
  MAX_PAYEE_LENGTH,
  MAX_REMIND_DAYS_BEFORE,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { SwitchRow, TextField } from '../../ui';
import type { BillFormState } from '../hooks/useBillForm';
import { BoletoField } from './BoletoField';
import { DueDateField } from './DueDateField';
import { PickerField } from './PickerField';

interface BillFormFieldsProps {
  form: BillFormState;
  today: string;
}

export function BillFormFields({ form, today }: BillFormFieldsProps) {
  const { t } = useTranslation('bills');
  const { values, boleto, setValue, getErrorText } = form;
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

  return (
    <>
      <BoletoField
        digits={values.boletoDigits}
        today={today}
        emptyHint={t('boleto.optionalHint')}
        onChange={(digits) => setValue('boletoDigits', digits)}
      />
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
        hint={t('editor.reminderHint')}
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
    </>
  );
}
