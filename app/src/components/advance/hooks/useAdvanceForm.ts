import {
  checkEligibility,
  parseMoney,
  type AdvanceType,
  type DestinationKind,
  type Home,
  type RefusalCode,
} from '@folego/core';
import { useFormik } from 'formik';
import {
  buildAdvanceRequest,
  type AdvanceSelection,
} from '../utils/buildAdvanceRequest';

export type AdvanceFormError =
  RefusalCode | 'AMOUNT_MISSING' | 'AMOUNT_MALFORMED';

interface AdvanceFormValues {
  amountText: string;
  destination: DestinationKind;
}

/**
 * The error is derived on each render instead of through formik's `validate`, because it also
 * changes when `home` is refetched.
 */
export function useAdvanceForm(
  home: Home,
  type: AdvanceType,
  onValidSubmit: (selection: AdvanceSelection) => void
) {
  const formik = useFormik<AdvanceFormValues>({
    initialValues: { amountText: '', destination: 'pix' },
    onSubmit: async (values) => {
      const { amountCents, destination, errorCode } = evaluateValues(
        home,
        type,
        values
      );
      if (amountCents !== null && !errorCode)
        onValidSubmit({ type, amountCents, destination });
    },
    validateOnChange: false,
  });

  return {
    ...evaluateValues(home, type, formik.values),
    amountText: formik.values.amountText,
    setAmountText: (text: string) =>
      void formik.setFieldValue('amountText', text),
    setDestination: (kind: DestinationKind) =>
      void formik.setFieldValue('destination', kind),
    submitForm: formik.submitForm,
  };
}

function evaluateValues(
  home: Home,
  type: AdvanceType,
  values: AdvanceFormValues
): {
  amountCents: number | null;
  destination: DestinationKind;
  errorCode: AdvanceFormError | null;
} {
  const registeredKinds = home.destinations.map(({ kind }) => kind);
  const destination = registeredKinds.includes(values.destination)
    ? values.destination
    : (registeredKinds[0] ?? values.destination);
  const amountCents = parseMoney(values.amountText);
  if (amountCents === null) {
    const errorCode = values.amountText.trim()
      ? 'AMOUNT_MALFORMED'
      : 'AMOUNT_MISSING';
    return { amountCents, destination, errorCode };
  }

  const request = buildAdvanceRequest(home, { type, amountCents, destination });
  return {
    amountCents,
    destination,
    errorCode: checkEligibility(home, request),
  };
}
