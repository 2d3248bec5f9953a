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
    void tracker.restoration.then((restoredRequests) => {
      const interruptedId = restoredRequests.find(isUnacknowledgedRequest)?.id;
      const request = tracker
        .getRequests()
        .find(({ id }) => id === interruptedId);
      // This runs again when the linked employment changes.
      if (request && !request.isSeen)
        navigation.navigate('Receipt', getWithdrawalReference(request));
    });
  }, [navigation, tracker]);
  return null;
}
