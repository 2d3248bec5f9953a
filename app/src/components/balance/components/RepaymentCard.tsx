import { planDeductions, type Balance, type Home } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { AppNavigation } from '../../../navigation/routes';
import { AppText, Card, TextLink } from '../../ui';
import { usePayrollTexts } from '../hooks/usePayrollTexts';
import { DeductionList } from './DeductionList';

const BALANCE_TYPE_BY_SOURCE = {
  salary: 'salary',
  billPayment: 'salary',
  carriedOver: 'salary',
  thirteenth: 'thirteenth',
  commission: 'commission',
};

interface RepaymentCardProps {
  home: Home;
  balance: Balance;
}

/** Says when what was drawn from `balance` will be deducted, and when a new withdrawal would be. */
export function RepaymentCard({ home, balance }: RepaymentCardProps) {
  const { t } = useTranslation('balance');
  const navigation = useNavigation<AppNavigation>();
  const { formatPayrollPhrase } = usePayrollTexts(home);
  const { type, availableCents, blockedReason, zeroReason } = balance;
  const scheduledDeductions = home.withdrawals.upcomingDeductions.filter(
    ({ source }) => BALANCE_TYPE_BY_SOURCE[source] === type
  );
  const canWithdraw = !blockedReason && !zeroReason;
  if (!canWithdraw && scheduledDeductions.length === 0) return null;

  return (
    <Card title={t('repayment.title')}>
      <DeductionList home={home} deductions={scheduledDeductions} />
      {canWithdraw && (
        <AppText variant="detail">
          {t('repayment.newWithdrawal', {
            payrolls: planDeductions(home, type, availableCents)
              .map(formatPayrollPhrase)
              .join(t('repayment.separator')),
          })}
        </AppText>
      )}
      <TextLink
        label={t('repayment.showPayments')}
        onPress={() => navigation.navigate('UpcomingPayments')}
        compact
      />
    </Card>
  );
}
