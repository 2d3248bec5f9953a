import {
  getYear,
  type MaskedDestination,
  type PayrollReference,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';

/** Names for payrolls and destinations, shared by every screen that shows them. */
export function useWithdrawalTexts() {
  const { t } = useTranslation('withdrawal');
  const { formatMonth } = useDateFormatter();

  return {
    /** "na folha de setembro", for use inside a sentence. */
    formatPayrollPhrase: ({ kind, month }: PayrollReference) =>
      t(`payrollPhrases.${kind}`, {
        month: formatMonth(month),
        year: getYear(month),
      }),
    formatDestinationKind: ({ kind }: MaskedDestination) =>
      t(`destinationKinds.${kind}`),
    formatDestination: (destination: MaskedDestination) =>
      destination.kind === 'pix'
        ? `${t(`pixKeyTypes.${destination.keyType}`)} ${destination.maskedKey}`
        : t('bankAccount', destination),
  };
}
