import { useEffect, useState, type PropsWithChildren } from 'react';
import { useSession } from '../../hooks/useSession';
import { RequestTrackerContext } from './hooks/useRequestTracker';
import { createRequestTracker } from './utils/requestTracker';

export function RequestTrackerProvider({ children }: PropsWithChildren) {
  const session = useSession();
  const [tracker] = useState(() => createRequestTracker(session));
  useEffect(() => tracker.startPolling(), [tracker]);
  return (
    <RequestTrackerContext value={tracker}>{children}</RequestTrackerContext>
  );
}
