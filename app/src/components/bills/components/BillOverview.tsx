import { getBlockedReason, type Bill, type Home } from '@folego/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday';
import type { AppNavigation } from '../../../navigation/routes';
import { queryKeys } from '../../../services/queryKeys';
import { BlockedBanner, StaleBalancesBanner } from '../../balance';
import { Banner, Screen, UnsavedChangesGuard, useHeaderTitle } from '../../ui';
import { UnresolvedRequestBanner } from '../../withdrawal';
import { useBillPayment } from '../hooks/useBillPayment';
import { BillActionsCard } from './BillActionsCard';
import { BillHeadline } from './BillHeadline';
import { BillVerificationModal } from './BillVerificationModal';
import { BoletoCard } from './BoletoCard';
import { MarkPaidModal } from './MarkPaidModal';
import { PaymentFields } from './PaymentFields';
import { PaymentFooter } from './PaymentFooter';

interface BillOverviewProps {
  bill: Bill;
  home: Home;
  homeQuery: UseQueryResult<Home>;
}

/** A bill and its actions. Payment is offered only with `billPay`, and while nothing blocks it. */
export function BillOverview({ bill, home, homeQuery }: BillOverviewProps) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation<AppNavigation>();
  // A covered screen cannot present the guard's modal on iOS.
  const isFocused = useIsFocused();
  const today = useToday(home.today, queryKeys.home);
  const payment = useBillPayment(bill, home);
  const [isMarkingPaid, setIsMarkingPaid] = useState(false);

  const hasBillPay = home.agreement.benefits.includes('billPay');
  const isBlocked = getBlockedReason(home, 'billPayment') !== null;
  const isProcessing = bill.status === 'paying' && !payment.isSubmitting;
  const offersPayment = hasBillPay && !isBlocked && !isProcessing;
  useHeaderTitle(t(hasBillPay ? 'payment.title' : 'payment.detailsTitle'));

  return (
    <Screen
      footer={offersPayment && <PaymentFooter home={home} payment={payment} />}
    >
      {offersPayment && <StaleBalancesBanner query={homeQuery} />}
      {offersPayment && <UnresolvedRequestBanner />}
      <BillHeadline
        bill={{
          ...bill,
          amountCents: payment.amountCents,
          dueDate: payment.boleto?.dueDate ?? bill.dueDate,
        }}
        today={today}
      />
      {!hasBillPay && payment.errorMessage && (
        <Banner tone="error" message={payment.errorMessage} />
      )}
      {payment.hasPendingEdit && (
        <Banner tone="warning" message={t('payment.pendingEdit')} />
      )}
      {hasBillPay && !isProcessing && (
        <BlockedBanner home={home} type="billPayment" />
      )}
      {isProcessing && (
        <Banner
          message={t('payment.processing')}
          action={{
            label: t('payment.openActivity'),
            onPress: () => navigation.popTo('MainTabs', { screen: 'Activity' }),
          }}
        />
      )}
      {offersPayment && (
        <PaymentFields bill={bill} today={today} payment={payment} />
      )}
      {bill.boletoLine !== null && <BoletoCard line={bill.boletoLine} />}
      {!isProcessing && !payment.isSubmitting && (
        <BillActionsCard
          onMarkPaid={() => setIsMarkingPaid(true)}
          onEdit={() => navigation.navigate('BillEditor', { billId: bill.id })}
        />
      )}
      {isMarkingPaid && (
        <MarkPaidModal
          bill={{
            ...bill,
            amountCents: payment.amountCents,
            boletoLine: payment.boleto?.line ?? null,
          }}
          onMarked={navigation.goBack}
          onCancel={() => setIsMarkingPaid(false)}
        />
      )}
      <BillVerificationModal
        visible={payment.needsSmsCode}
        onVerified={payment.confirmPayment}
        onCancel={payment.cancelSmsVerification}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={
          isFocused && offersPayment && !isMarkingPaid && payment.hasUnsentLine
        }
        title={t('unsentLine.title')}
        message={t('unsentLine.message')}
        confirmLabel={t('unsentLine.confirm')}
        cancelLabel={t('unsavedChanges.cancel')}
      />
    </Screen>
  );
}
