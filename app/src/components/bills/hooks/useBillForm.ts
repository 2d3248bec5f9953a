import { formatMoney, MAX_AMOUNT_CENTS, type BillFields } from '@folego/core';
import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import {
  buildFormValues,
  parseBillForm,
  type BillFormErrors,
  type BillFormValues,
} from '../utils/billForm';

interface BillFormOptions {
  initialFields?: BillFields;
  today: string;
  onSubmit: (fields: BillFields) => void;
}

export type BillFormState = ReturnType<typeof useBillForm>;

export function useBillForm({
  initialFields,
  today,
  onSubmit,
}: BillFormOptions) {
  const { t } = useTranslation('bills');
  const formik = useFormik({
    initialValues: buildFormValues(initialFields),
    onSubmit: async (values) => {
      const { fields } = parseBillForm(values, today);
      if (fields) onSubmit(fields);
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
    boleto,
    hasInvalidBoleto,
    hasVisibleErrors: Object.keys(visibleErrors).length > 0,
    submitForm: formik.submitForm,
    setValue<Name extends keyof BillFormValues>(
      name: Name,
      value: BillFormValues[Name]
    ) {
      void formik.setFieldValue(name, value);
    },
    getErrorText(name: keyof BillFormErrors): string | undefined {
      const errorKey = visibleErrors[name];
      const maximum = formatMoney(MAX_AMOUNT_CENTS);
      return errorKey && t(`fieldErrors.${errorKey}`, { maximum });
    },
  };
}
