import {
  formatMoney,
  getYear,
  type Deduction,
  type Home,
  type PayrollReference,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useWithdrawalTexts } from '../../withdrawal';

/** Names and due dates of the payrolls of `home`. No text gives a due date that has passed. */
export function usePayrollTexts(home: Home) {
  const { t } = useTranslation('balance');
  const { formatMonth, formatMonthAndYear } = useDateFormatter();
  const texts = useWithdrawalTexts();
  const { today, agreement } = home;

  const isPastDue = (payroll: PayrollReference) =>
    texts.isPastDue(payroll, agreement);

  /** "na folha de setembro (em 05/10)", for use inside a sentence. */
  const formatPayrollPhrase = (payroll: PayrollReference) =>
    texts.formatDatedPayrollPhrase(payroll, agreement);

  return {
    isPastDue,
    formatPayrollPhrase,
    /** "Folha de setembro", with the year unless it is the current one. */
    formatPayrollName: ({ kind, month }: PayrollReference) =>
      t(`payrollNames.${kind}`, {
        month:
          getYear(month) === getYear(today)
            ? formatMonth(month)
            : formatMonthAndYear(month),
      }),
    formatDueDate: (payroll: PayrollReference) =>
      isPastDue(payroll)
        ? t('pastDue')
        : (texts.formatDueDate(payroll, agreement) ?? ''),
    describeDeduction: (deduction: Deduction) =>
      t('deduction', {
        amount: formatMoney(deduction.amountCents),
        payroll: formatPayrollPhrase(deduction),
      }),
  };
}
