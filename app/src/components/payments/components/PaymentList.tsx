import type { Home } from '@folego/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { PendingCreditBanner } from '../../balance';
import { AppText, Banner, EmptyState } from '../../ui';
import { CreditBanner } from '../../withdrawal';
import { useUpcomingPayments } from '../hooks/useUpcomingPayments';
import { FeesCard } from './FeesCard';
import { MainPaymentCard } from './MainPaymentCard';
import { PaymentCard } from './PaymentCard';

interface PaymentListProps {
  home: Home;
}

export function PaymentList({ home }: PaymentListProps) {
  const { t } = useTranslation('payments');
  const { nextPayment, otherPayments } = useUpcomingPayments(home);

  if (!nextPayment && otherPayments.length === 0) {
    return (
      <>
        <EmptyState
          icon={CalendarOff}
          title={t('empty.title')}
          message={t(`empty.${getEmptyReason(home)}`)}
        />
        <FeesCard home={home} />
      </>
    );
  }
  return (
    <>
      {home.employment.status === 'suspended' && (
        <Banner tone="warning" message={t('warnings.suspended')} />
      )}
      {home.isPayrollDataStale && (
        <Banner tone="warning" message={t('warnings.staleData')} />
      )}
      {nextPayment && <MainPaymentCard home={home} payment={nextPayment} />}
      <PendingCreditBanner debt={home.debt} />
      <CreditBanner creditCents={home.debt.creditCents} />
      {otherPayments.map((payment) => (
        <PaymentCard
          key={payment.kind + payment.month}
          home={home}
          payment={payment}
        />
      ))}
      <FeesCard home={home} />
      <AppText variant="detail">{t('disclaimer')}</AppText>
    </>
  );
}

function getEmptyReason({ employment, isPayrollDataInvalid }: Home) {
  if (employment.status === 'terminated') return 'terminated';
  return isPayrollDataInvalid ? 'invalidData' : 'beforeAdmission';
}
