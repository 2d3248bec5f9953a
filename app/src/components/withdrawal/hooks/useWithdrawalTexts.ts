import {
  getYear,
  type MaskedDestination,
  type PayrollReference,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../utils/useDateFormatter';

/** Names for payrolls and destinations, shared by every screen that shows them. */
export function useWithdrawalTexts() {
  const { t } = useTranslation('withdrawal');
  const { formatMonth } = useDateFormatter();
  const getPayrollValues = ({ month }: PayrollReference) => ({
    month: formatMonth(month),
    year: getYear(month),
  });

  return {
    /** "Folha de setembro" */
    formatPayrollName: (payroll: PayrollReference) =>
      t(`payrollNames.${payroll.kind}`, getPayrollValues(payroll)),
    /** "na folha de setembro", for use inside a sentence. */
    formatPayrollPhrase: (payroll: PayrollReference) =>
      t(`payrollPhrases.${payroll.kind}`, getPayrollValues(payroll)),
    formatDestinationKind: ({ kind }: MaskedDestination) =>
      t(`destinationKinds.${kind}`),
    formatDestination: (destination: MaskedDestination) =>
      destination.kind === 'pix'
        ? `${t(`pixKeyTypes.${destination.keyType}`)} ${destination.maskedKey}`
        : t('bankAccount', destination),
  };
}
