import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppScreenProps } from '../../navigation/routes';
import { SupportLink } from '../auth';
import { Button, IconButton, QueryPlaceholder, Screen } from '../ui';
import { ReceiptDetails } from './components/ReceiptDetails';
import { ShareReceiptButton } from './components/ShareReceiptButton';
import { StoredRequestStatus } from './components/StoredRequestStatus';
import { useRequestStore, useStoredRequest } from './hooks/useRequestStore';
import { useWithdrawalPolling } from './hooks/useWithdrawalPolling';

export function ReceiptScreen({
  navigation,
  route,
}: AppScreenProps<'Receipt'>) {
  const { t } = useTranslation('withdrawal');
  const { id } = route.params;
  const { query, hasPollingEnded } = useWithdrawalPolling(route.params);
  const store = useRequestStore();
  const storedRequest = useStoredRequest();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => (
        <IconButton
          icon={X}
          label={t('close')}
          color="text"
          onPress={navigation.goBack}
        />
      ),
    });
  }, [navigation, t]);

  // A request that was not sent is kept until the employee has seen that and closed the receipt.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (store.getRequest()?.state === 'notSent') store.removeRequest(id);
      }),
    [navigation, store, id]
  );

  function renderContent() {
    if (query.data)
      return (
        <ReceiptDetails
          withdrawal={query.data}
          hasPollingEnded={hasPollingEnded}
        />
      );
    if (storedRequest?.id === id && storedRequest.state !== 'accepted') {
      return (
        <StoredRequestStatus
          storedRequest={storedRequest}
          hasPollingEnded={hasPollingEnded}
        />
      );
    }
    return <QueryPlaceholder query={query} />;
  }

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        <>
          {query.data && <ShareReceiptButton withdrawal={query.data} />}
          <Button
            label={t('backToHome')}
            onPress={() => navigation.popTo('MainTabs', { screen: 'Home' })}
          />
        </>
      }
    >
      {renderContent()}
      <SupportLink />
    </Screen>
  );
}
