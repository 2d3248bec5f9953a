import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AppNavigation } from '../../navigation/routes';
import { useRequestTracker } from './hooks/useRequestTracker';
import {
  getWithdrawalReference,
  isUnacknowledgedRequest,
} from './utils/trackedRequest';

/** Opens the receipt of a request that an earlier launch left unacknowledged. */
export function InterruptedRequestRedirect() {
  const navigation = useNavigation<AppNavigation>();
  const tracker = useRequestTracker();

  useEffect(() => {
    void tracker.restoration.then(() => {
      const request = tracker.getRequests().find(isUnacknowledgedRequest);
      if (request)
        navigation.navigate('Receipt', getWithdrawalReference(request));
    });
  }, [navigation, tracker]);
  return null;
}
