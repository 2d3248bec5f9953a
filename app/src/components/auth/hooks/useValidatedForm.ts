import { useFormik, type FormikErrors } from 'formik';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../../hooks/useErrorTranslator';
import type {
  RequestError,
  RequestErrorCode,
} from '../../../services/requestError';
import type { FieldValidator } from '../utils/validators';

interface FormOptions<Field extends string> {
  initialValues: Record<Field, string>;
  validators: Record<Field, FieldValidator>;
  /** A rejection becomes `submitError`. */
  onSubmit: (values: Record<Field, string>) => Promise<unknown>;
  /** Replaces the general text of these codes in `submitError`. */
  errorTexts?: Partial<Record<RequestErrorCode, string>>;
}

/** A form of text fields. A field shows its error after a submission, or once left with text. */
export function useValidatedForm<Field extends string>({
  initialValues,
  validators,
  onSubmit,
  errorTexts = {},
}: FormOptions<Field>) {
  const { t } = useTranslation('auth');
  const translateError = useErrorTranslator();
  const fields = Object.keys(validators) as Field[];

  const formik = useFormik({
    initialValues,
    validate: (values) =>
      Object.fromEntries(
        fields
          .map((field) => [field, validators[field](values[field], t)])
          .filter(([, message]) => message)
      ) as FormikErrors<Record<Field, string>>,
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      await onSubmit(values).catch((error: RequestError) =>
        setStatus(errorTexts[error.code] ?? translateError(error))
      );
    },
  });

  function getFieldProps(field: Field) {
    const { value, touched, error } = formik.getFieldMeta(field);
    return {
      value: value as string,
      error: touched ? error : undefined,
      onChangeText: (text: string) => {
        formik.setStatus(undefined);
        void formik.setFieldValue(field, text);
      },
      onBlur: () => {
        if (value) void formik.setFieldTouched(field);
      },
    };
  }

  return {
    getFieldProps,
    submitForm: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    isSubmitting: formik.isSubmitting,
    submitError: formik.status as string | undefined,
  };
}
