import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBillDrafts } from './hooks/useBillDrafts';
import { useBillMutation } from './hooks/useBillMutation';
import { useBills } from './hooks/useBills';
import { syncDrafts } from './utils/billOperations';
import { isPendingDraft } from './utils/draftStorage';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the stored drafts whenever the device is online. */
export function BillDraftSync() {
  // Caches the list for offline use, even if the Bills tab is never opened online.
  useBills();
  const isOnline = useIsOnline();
  const hasPendingDrafts = useBillDrafts().some(isPendingDraft);
  const synchronization = useBillMutation(syncDrafts);
  const startSync = useEffectEvent(() => {
    if (!synchronization.isPending) synchronization.mutate();
  });

  useEffect(() => {
    if (!isOnline || !hasPendingDrafts) return undefined;
    startSync();
    const timer = setInterval(startSync, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, hasPendingDrafts]);

  return null;
}
