import {
  estimateDueDate,
  getDueDate,
  getYear,
  shiftMonth,
  type Home,
  type MaskedDestination,
  type PayrollReference,
  type PaySchedule,
} from '@folego/core';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useToday } from '../../../hooks/useToday';
import { queryKeys } from '../../../services/queryKeys';

/** Names for payrolls and destinations, shared by every screen that shows them. */
export function useWithdrawalTexts() {
  const { t } = useTranslation('withdrawal');
  const { formatDayAndMonth, formatMonth } = useDateFormatter();
  const home = useQueryClient().getQueryData<Home>(queryKeys.home);
  // Until Home has loaded, the employer's date is unknown and nothing is past due.
  const today = useToday(home?.today ?? '', queryKeys.home);

  function isPastDue(payroll: PayrollReference, schedule: PaySchedule) {
    return estimateDueDate(payroll, schedule) < today;
  }

  /** "na folha de setembro", for use inside a sentence. */
  function formatPayrollPhrase({ kind, month }: PayrollReference) {
    return t(`payrollPhrases.${kind}`, {
      month: formatMonth(month),
      year: getYear(month),
    });
  }

  /** "em 05/10", "até 30/11" or "até o 5º dia útil de outubro". Null for a severance. */
  function formatDueDate(payroll: PayrollReference, schedule: PaySchedule) {
    if (payroll.kind === 'termination') return null;
    const dueDate = getDueDate(payroll, schedule);
    if (dueDate === null) {
      const month = formatMonth(shiftMonth(payroll.month, 1));
      return t('dueDates.fifthBusinessDay', { month });
    }
    return t(
      payroll.kind === 'monthly' ? 'dueDates.payday' : 'dueDates.deadline',
      {
        date: formatDayAndMonth(dueDate),
      }
    );
  }

  /** "na folha de setembro (em 05/10)", for every deduction ahead. A date that has passed is left out. */
  function formatDatedPayrollPhrase(
    payroll: PayrollReference,
    schedule: PaySchedule
  ) {
    const phrase = formatPayrollPhrase(payroll);
    const dueDate = formatDueDate(payroll, schedule);
    return dueDate && !isPastDue(payroll, schedule)
      ? `${phrase} (${dueDate})`
      : phrase;
  }

  return {
    isPastDue,
    formatPayrollPhrase,
    formatDueDate,
    formatDatedPayrollPhrase,
    formatDestinationKind: ({ kind }: MaskedDestination) =>
      t(`destinationKinds.${kind}`),
    formatDestination: (destination: MaskedDestination) =>
      destination.kind === 'pix'
        ? `${t(`pixKeyTypes.${destination.keyType}`)} ${destination.maskedKey}`
        : t('bankAccount', destination),
  };
}
