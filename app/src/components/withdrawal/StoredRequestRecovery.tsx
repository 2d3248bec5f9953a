import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AppNavigation } from '../../navigation/routes';
import { useRequestStore, useStoredRequest } from './hooks/useRequestStore';
import { useWithdrawalPolling } from './hooks/useWithdrawalPolling';
import {
  getWithdrawalReference,
  type WithdrawalReference,
} from './utils/storedRequest';

/** Opens the receipt of a request left by an earlier launch, and polls while no receipt is open. */
export function StoredRequestRecovery() {
  const navigation = useNavigation<AppNavigation>();
  const store = useRequestStore();
  const storedRequest = useStoredRequest();

  useEffect(() => {
    void store.restoration.then(() => {
      const restoredRequest = store.getRequest();
      if (restoredRequest)
        navigation.navigate('Receipt', getWithdrawalReference(restoredRequest));
    });
  }, [navigation, store]);

  const isAwaitingOutcome =
    storedRequest?.state === 'unacknowledged' ||
    storedRequest?.state === 'accepted';
  if (!isAwaitingOutcome) return null;
  return (
    <BackgroundPolling
      key={storedRequest.id}
      {...getWithdrawalReference(storedRequest)}
    />
  );
}

function BackgroundPolling(reference: WithdrawalReference) {
  useWithdrawalPolling(reference);
  return null;
}
