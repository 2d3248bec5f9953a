import { formatMoney, type Withdrawal } from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useWithdrawalTexts } from './useWithdrawalTexts';

/** Describes the deductions ahead of a withdrawal, for its receipt and its item in Activity. */
export function useUpcomingDeductions(withdrawal: Withdrawal) {
  const { t } = useTranslation('withdrawal');
  const { formatDatedPayrollPhrase } = useWithdrawalTexts();
  const { deductions, upcomingDeductions, paySchedule, pendingCreditCents } =
    withdrawal;
  const labelKey = deductions.length > 0 ? 'remainder' : 'next';

  return {
    rows: upcomingDeductions.map((deduction) => ({
      label: t(`deductions.${labelKey}`, {
        payroll: formatDatedPayrollPhrase(deduction, paySchedule),
      }),
      cents: deduction.amountCents,
    })),
    pendingCreditNote:
      pendingCreditCents > 0
        ? t('deductions.excess', { amount: formatMoney(pendingCreditCents) })
        : null,
  };
}
