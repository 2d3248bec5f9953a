import { formatMoney, MAX_AMOUNT_CENTS, type BillFields } from '@folego/core';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  buildFormValues,
  parseBillForm,
  type BillFormErrors,
  type BillFormValues,
} from '../utils/billForm';

interface BillFormOptions {
  initialFields?: BillFields;
  today: string;
  isReadOnly: boolean;
  onSubmit: (fields: BillFields) => void;
}

export type BillFormState = ReturnType<typeof useBillForm>;

export function useBillForm({
  initialFields,
  today,
  isReadOnly,
  onSubmit,
}: BillFormOptions) {
  const { t } = useTranslation('bills');
  const formik = useFormik({
    initialValues: buildFormValues(initialFields),
    onSubmit: async (values, { resetForm }) => {
      const { fields } = parseBillForm(values, today);
      if (!fields) return;
      Keyboard.dismiss();
      // Submitted values are stored, so they no longer count as unsaved changes.
      resetForm({ values });
      onSubmit(fields);
    },
  });
  const { boleto, hasInvalidBoleto, errors } = parseBillForm(
    formik.values,
    today
  );
  const visibleErrors: BillFormErrors = formik.submitCount > 0 ? errors : {};

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isReadOnly,
    boleto,
    hasInvalidBoleto,
    hasVisibleErrors: Object.keys(visibleErrors).length > 0,
    submitForm: formik.submitForm,
    setValue<Name extends keyof BillFormValues>(
      name: Name,
      value: BillFormValues[Name]
    ) {
      if (!isReadOnly) void formik.setFieldValue(name, value);
    },
    getErrorText(name: keyof BillFormErrors): string | undefined {
      const errorKey = visibleErrors[name];
      const maximum = formatMoney(MAX_AMOUNT_CENTS);
      return errorKey && t(`fieldErrors.${errorKey}`, { maximum });
    },
  };
}
