import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';
import { useStoredDrafts } from './hooks/useBillDrafts';
import { useBills } from './hooks/useBills';
import { needsSync } from './utils/draftStorage';
import { createSyncQuery } from './utils/draftSync';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the stored drafts whenever the device is online. */
export function BillDraftSync() {
  // Caches the list for offline use, even if the Bills tab is never opened online.
  useBills();
  const isOnline = useIsOnline();
  const hasUnsentDrafts = useStoredDrafts().some(needsSync);
  useQuery({
    ...createSyncQuery(useSession()),
    enabled: isOnline && hasUnsentDrafts,
    refetchInterval: RETRY_INTERVAL_MS,
  });
  return null;
}
