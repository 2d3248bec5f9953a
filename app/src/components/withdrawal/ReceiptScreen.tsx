import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppNavigation, AppScreenProps } from '../../navigation/routes';
import { SupportLink } from '../auth';
import { Button, IconButton, QueryPlaceholder, Screen } from '../ui';
import { ReceiptDetails } from './components/ReceiptDetails';
import { RequestStatus } from './components/RequestStatus';
import { ShareReceiptButton } from './components/ShareReceiptButton';
import { useReceipt } from './hooks/useReceipt';
import type { WithdrawalReference } from './utils/trackedRequest';

export function ReceiptScreen({
  navigation,
  route,
}: AppScreenProps<'Receipt'>) {
  const { t } = useTranslation('withdrawal');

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

  // A pressed alert can replace the route's id.
  return <Receipt key={route.params.id} {...route.params} />;
}

function Receipt(reference: WithdrawalReference) {
  const { t } = useTranslation('withdrawal');
  const navigation = useNavigation<AppNavigation>();
  const { query, request, isDelayed } = useReceipt(reference);

  function renderContent() {
    if (query.data)
      return <ReceiptDetails withdrawal={query.data} isDelayed={isDelayed} />;
    if (request?.state === 'unacknowledged' || request?.state === 'notSent')
      return <RequestStatus trackedRequest={request} isDelayed={isDelayed} />;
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
