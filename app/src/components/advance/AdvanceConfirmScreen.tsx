import { checkEligibility, type Home } from '@folego/core';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppScreenProps } from '../../navigation/routes';
import {
  BalanceLoader,
  StaleBalancesBanner,
  UnavailableScreen,
  useBalanceTexts,
  type LoadedBalance,
} from '../balance';
import { AppText, Button, Screen } from '../ui';
import {
  UnresolvedRequestBanner,
  useWithdrawalSubmission,
} from '../withdrawal';
import { ConfirmationNotice } from './components/ConfirmationNotice';
import { PayoutSummary } from './components/PayoutSummary';
import { RepaymentPreview } from './components/RepaymentPreview';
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
  home: latestHome,
  balance,
  homeQuery,
  selection,
}: AdvanceConfirmationProps) {
  const { t } = useTranslation('advance');
  const isOnline = useIsOnline();
  const { restriction } = useBalanceTexts(latestHome, balance);
  const submission = useWithdrawalSubmission();
  const [confirmedHome, setConfirmedHome] = useState<Home>();
  // During a submission, a refetched Home can already include this advance.
  const home =
    submission.isSubmitting && confirmedHome ? confirmedHome : latestHome;

  // The same object is rendered and sent, so the confirmed terms are always those on screen.
  const request = buildAdvanceRequest(home, selection);
  const [initialRequest] = useState(request);
  const refusalCode = checkEligibility(home, request);

  function confirmRequest() {
    setConfirmedHome(home);
    void submission.submitWithdrawal({ kind: 'advance', body: request });
  }

  if (refusalCode && restriction) return <UnavailableScreen {...restriction} />;
  return (
    <Screen
      footer={
        <>
          <ConfirmationNotice
            home={home}
            request={request}
            initialRequest={initialRequest}
            refusalCode={refusalCode}
            submission={submission}
          />
          <Button
            label={t('confirm.button')}
            icon={Lock}
            busy={submission.isSubmitting}
            disabled={refusalCode !== null || submission.isBlocked || !isOnline}
            onPress={confirmRequest}
          />
          <AppText variant="detail" centered>
            {t('confirm.promptNote')}
          </AppText>
        </>
      }
    >
      <StaleBalancesBanner query={homeQuery} />
      <UnresolvedRequestBanner />
      <PayoutSummary request={request} />
      {!refusalCode && <RepaymentPreview home={home} request={request} />}
    </Screen>
  );
}
