import { formatDecimal, getMinimumAdvance } from '@folego/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AppNavigation, AppScreenProps } from '../../navigation/routes';
import {
  AmountField,
  BalanceLoader,
  StaleBalancesBanner,
  UnavailableScreen,
  useBalanceTexts,
  type LoadedBalance,
} from '../balance';
import { Button, InlineError, Screen, useHeaderTitle } from '../ui';
import { UnresolvedRequestBanner } from '../withdrawal';
import { AdvanceTermsCard } from './components/AdvanceTermsCard';
import { AmountShortcuts } from './components/AmountShortcuts';
import { CpfPixKeyOffer } from './components/CpfPixKeyOffer';
import { DestinationList } from './components/DestinationList';
import { useAdvanceForm } from './hooks/useAdvanceForm';
import { useAmountFeedback } from './hooks/useAmountFeedback';

export function AdvanceRequestScreen({
  route,
}: AppScreenProps<'AdvanceRequest'>) {
  const { t } = useTranslation('balance');
  const { type } = route.params;
  useHeaderTitle(t(`actions.${type}`));

  return (
    <BalanceLoader type={type} requiresAdvance>
      {(loadedBalance) => <AdvanceForm {...loadedBalance} />}
    </BalanceLoader>
  );
}

function AdvanceForm({ home, balance, homeQuery }: LoadedBalance) {
  const { t } = useTranslation('advance');
  const navigation = useNavigation<AppNavigation>();
  const isOnline = useIsOnline();
  const { restriction } = useBalanceTexts(home, balance);
  const form = useAdvanceForm(home, balance.type, (selection) => {
    Keyboard.dismiss();
    navigation.navigate('AdvanceConfirm', selection);
  });
  const feedback = useAmountFeedback(
    home,
    balance,
    form.amountCents,
    form.errorCode
  );

  if (restriction) return <UnavailableScreen {...restriction} />;
  return (
    <Screen
      footer={
        <>
          {form.errorCode === 'DESTINATION_MISSING' && (
            <InlineError message={t('destination.required')} centered />
          )}
          <Button
            label={t('continue')}
            disabled={form.errorCode !== null || !isOnline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <StaleBalancesBanner query={homeQuery} />
      <UnresolvedRequestBanner />
      {home.destinations.length === 0 && <CpfPixKeyOffer />}
      <AmountField
        label={t('amount.label')}
        value={form.amountText}
        onChangeText={form.setAmountText}
        feedback={feedback}
      />
      <AmountShortcuts
        minimumCents={getMinimumAdvance(home)}
        availableCents={balance.availableCents}
        selectedCents={form.amountCents}
        onSelect={(cents) => form.setAmountText(formatDecimal(cents))}
      />
      <AdvanceTermsCard home={home} balance={balance} />
      <DestinationList
        destinations={home.destinations}
        selectedKind={form.destination}
        onSelect={form.setDestination}
      />
    </Screen>
  );
}
