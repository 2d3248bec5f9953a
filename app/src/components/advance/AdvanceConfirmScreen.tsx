import { checkEligibility, formatMoney } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorTranslator } from '../../hooks/useErrorTranslator';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppScreenProps } from '../../navigation/routes';
import {
  BalanceLoader,
  StaleBalancesBanner,
  UnavailableScreen,
  useBalanceTexts,
  type LoadedBalance,
} from '../balance';
import { AppText, Banner, Button, Screen } from '../ui';
import { useWithdrawalSubmission } from '../withdrawal';
import { PaymentEstimateCard } from './components/PaymentEstimateCard';
import { PayoutSummary } from './components/PayoutSummary';
import {
  buildAdvanceRequest,
  type AdvanceSelection,
} from './utils/buildAdvanceRequest';

export function AdvanceConfirmScreen({
  route,
}: AppScreenProps<'AdvanceConfirm'>) {
  return (
    <BalanceLoader type={route.params.type} requiresAdvance>
      {(loadedBalance) => (
        <AdvanceConfirmation {...loadedBalance} selection={route.params} />
      )}
    </BalanceLoader>
  );
}

interface AdvanceConfirmationProps extends LoadedBalance {
  selection: AdvanceSelection;
}

function AdvanceConfirmation({
  home,
  balance,
  homeQuery,
  selection,
}: AdvanceConfirmationProps) {
  const { t } = useTranslation('advance');
  const navigation = useNavigation();
  const translateError = useErrorTranslator();
  const isOnline = useIsOnline();
  const { restriction } = useBalanceTexts(home, balance);
  const { submitWithdrawal, isSubmitting, errorMessage, serverRefusalCode } =
    useWithdrawalSubmission();

  // The same object is drawn and sent, so the confirmed fee is always the one on screen.
  const request = buildAdvanceRequest(home, selection);
  const [initialFeeCents] = useState(request.expectedFeeCents);
  // During a submission, a refetched balance can already include this advance.
  const refusalCode = isSubmitting ? null : checkEligibility(home, request);

  function renderNotice() {
    if (refusalCode) {
      const message =
        refusalCode === 'INSUFFICIENT_BALANCE'
          ? t('confirm.balanceChanged', {
              available: formatMoney(balance.availableCents),
            })
          : translateError(refusalCode);
      return (
        <Banner
          tone="error"
          message={message}
          action={{ label: t('confirm.edit'), onPress: navigation.goBack }}
        />
      );
    }
    const hasFeeChanged = request.expectedFeeCents !== initialFeeCents;
    if (
      errorMessage &&
      !(hasFeeChanged && serverRefusalCode === 'FEE_CHANGED')
    ) {
      return <Banner tone="error" message={errorMessage} />;
    }
    if (!hasFeeChanged) return null;
    const fees = {
      previous: formatMoney(initialFeeCents),
      current: formatMoney(request.expectedFeeCents),
    };
    return (
      <Banner
        tone="warning"
        message={t('confirm.feeChanged', fees)}
        announced
      />
    );
  }

  if (refusalCode && restriction) return <UnavailableScreen {...restriction} />;
  return (
    <Screen
      footer={
        <>
          {renderNotice()}
          <Button
            label={t('confirm.button')}
            icon={Lock}
            busy={isSubmitting}
            disabled={refusalCode !== null || !isOnline}
            onPress={() => submitWithdrawal({ kind: 'advance', body: request })}
          />
          <AppText variant="detail" centered>
            {t('confirm.promptNote')}
          </AppText>
        </>
      }
    >
      <StaleBalancesBanner query={homeQuery} />
      <PayoutSummary request={request} destinations={home.destinations} />
      <PaymentEstimateCard home={home} request={request} />
    </Screen>
  );
}
