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

/** Loads what a receipt shows, and tells the tracker once the outcome is on screen. */
export function useReceipt(reference: WithdrawalReference) {
  const { id } = reference;
  const tracker = useRequestTracker();
  const query = useQuery(tracker.getQueryOptions(reference));
  const request = useTrackedRequests().find((tracked) => tracked.id === id);

  const shownState = query.data ? getPaymentStatus(query.data) : 'notSent';
  const showsOutcome = useIsScreenVisible() && request?.state === shownState;
  useEffect(() => {
    if (showsOutcome && !request.isSeen) tracker.markOutcomeSeen(request.id);
  }, [showsOutcome, request, tracker]);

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
