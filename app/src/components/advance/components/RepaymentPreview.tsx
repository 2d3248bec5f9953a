import {
  formatMoney,
  listUpcomingPayments,
  planDeductions,
  previewPayments,
  sumAmounts,
  type AdvanceRequest,
  type Home,
  type UpcomingPayment,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { usePayrollTexts } from '../../balance';
import { PaymentBar, PaymentLines } from '../../payments';
import { AppText, Card, MoneyRow } from '../../ui';
import { AuthorizationNotice } from '../../withdrawal';

interface RepaymentPreviewProps {
  home: Home;
  /** An eligible request. */
  request: AdvanceRequest;
}

/** The deduction that confirming authorises, and each payment as it would be afterwards. */
export function RepaymentPreview({
  home,
  request: { type, amountCents },
}: RepaymentPreviewProps) {
  const { t } = useTranslation('advance');
  const { formatPayrollName, formatDueDate } = usePayrollTexts(home);
  const nextPaycheck = listUpcomingPayments(home).find(
    ({ kind }) => kind === 'monthly'
  );

  function describeRepayment(payment: UpcomingPayment): string {
    const isNextPaycheck =
      payment.kind === 'monthly' && payment.month === nextPaycheck?.month;
    const partCents = sumAmounts(
      payment.deductions.filter(({ kind }) => kind === 'thisWithdrawal')
    );
    return t(
      isNextPaycheck ? 'repayment.nextPaycheck' : 'repayment.laterPayment',
      { amount: formatMoney(partCents), dueDate: formatDueDate(payment) }
    );
  }

  return (
    <>
      <AuthorizationNotice
        deductions={planDeductions(home, type, amountCents)}
        agreement={home.agreement}
      />
      {previewPayments(home, type, amountCents).map((payment) => (
        <Card key={payment.month} title={formatPayrollName(payment)}>
          <AppText variant="detail">{describeRepayment(payment)}</AppText>
          <PaymentBar payment={payment} />
          <PaymentLines payment={payment} />
          <MoneyRow
            label={t('repayment.total')}
            cents={payment.estimatedCents}
            variant="total"
          />
        </Card>
      ))}
    </>
  );
}
