import {
  sumAmounts,
  type LedgerEntryKind,
  type Withdrawal,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { AppText, MoneyRow } from '../../ui';
import { useUpcomingDeductions, useWithdrawalTexts } from '../../withdrawal';

interface RepaymentSummaryProps {
  withdrawal: Withdrawal;
}

/** Says how each part of a withdrawal was, or will be, repaid. */
export function RepaymentSummary({ withdrawal }: RepaymentSummaryProps) {
  const { t } = useTranslation('withdrawal');
  const { formatPayrollPhrase } = useWithdrawalTexts();
  const { rows: upcomingRows, pendingCreditNote } =
    useUpcomingDeductions(withdrawal);

  function buildEntryRow(kind: LedgerEntryKind) {
    const entries = withdrawal.entries.filter((entry) => entry.kind === kind);
    return {
      label: t(`ledger.entries.${kind}`),
      cents: Math.abs(sumAmounts(entries)),
    };
  }

  const rows = [
    ...withdrawal.deductions.map((deduction) => ({
      label: t('ledger.entries.deduction', {
        payroll: formatPayrollPhrase(deduction),
      }),
      cents: deduction.amountCents,
    })),
    buildEntryRow('repayment'),
    buildEntryRow('writeOff'),
    buildEntryRow('refund'),
    ...upcomingRows,
    { label: t('debt.unscheduled'), cents: withdrawal.unscheduledCents },
    { label: t('debt.credit'), cents: withdrawal.creditCents },
  ].filter(({ cents }) => cents > 0);

  return (
    <>
      {rows.map((row, index) =>
        rows.length === 1 && row.cents === withdrawal.amountCents ? (
          <AppText key={index} variant="detail">
            {row.label}
          </AppText>
        ) : (
          <MoneyRow key={index} {...row} />
        )
      )}
      {pendingCreditNote && (
        <AppText variant="detail">{pendingCreditNote}</AppText>
      )}
    </>
  );
}
