import { REQUEST_WINDOW_MS } from '@folego/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  isInRequestWindow,
  type WithdrawalReference,
} from '../utils/trackedRequest';
import { getPaymentStatus } from '../utils/withdrawalStatus';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useRequestTracker, useTrackedRequests } from './useRequestTracker';
import { useUnseenCorrections } from './useUnseenCorrections';

/** Loads what a receipt shows, and marks its outcome and its correction as seen. */
export function useReceipt(reference: WithdrawalReference) {
  const { id } = reference;
  const tracker = useRequestTracker();
  const query = useQuery(tracker.getQueryOptions(reference));
  const request = useTrackedRequests().find((tracked) => tracked.id === id);
  const isVisible = useIsScreenVisible();

  const shownState = query.data ? getPaymentStatus(query.data) : 'notSent';
  const showsOutcome = isVisible && request?.state === shownState;
  useEffect(() => {
    if (showsOutcome && !request.isSeen) tracker.markOutcomeSeen(request.id);
  }, [showsOutcome, request, tracker]);

  const { corrections, updateCorrections } = useUnseenCorrections();
  // A cached receipt can be from before the correction.
  const isCurrent = query.isFetchedAfterMount && query.isSuccess;
  const showsCorrection = isVisible && isCurrent && id in corrections;
  useEffect(() => {
    if (showsCorrection) updateCorrections({ [id]: undefined });
  }, [showsCorrection, id, updateCorrections]);

  const isDelayed = useHasWindowEnded(request?.confirmedAt);
  return { query, request, isDelayed };
}

/** Counts from the first render when `confirmedAt` is unknown. */
function useHasWindowEnded(confirmedAt: number | undefined): boolean {
  const [mountedAt] = useState(Date.now);
  const startedAt = confirmedAt ?? mountedAt;
  const [hasEnded, setHasEnded] = useState(false);
  useEffect(() => {
    const remainingMs = isInRequestWindow(startedAt)
      ? startedAt + REQUEST_WINDOW_MS - Date.now()
      : 0;
    const timer = setTimeout(() => setHasEnded(true), remainingMs);
    return () => clearTimeout(timer);
  }, [startedAt]);
  return hasEnded;
}
