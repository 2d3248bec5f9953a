import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { RequestTracker } from '../utils/requestTracker';
import type { TrackedRequest } from '../utils/trackedRequest';

export const RequestTrackerContext = createContext<RequestTracker | null>(null);

export function useRequestTracker(): RequestTracker {
  return useRequiredContext(RequestTrackerContext, 'RequestTrackerContext');
}

export function useTrackedRequests(): TrackedRequest[] {
  const tracker = useRequestTracker();
  return useSyncExternalStore(tracker.onRequestsChange, tracker.getRequests);
}
