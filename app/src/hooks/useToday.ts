import { countDaysBetween, formatLocalDate, shiftDate } from '@folego/core';
import {
  focusManager,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const DATE_CHECK_INTERVAL_MS = 60_000;

function subscribeToDeviceDate(listener: () => void) {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Advances `fetchedDate`, the `today` of the query `queryKey`, by the days since its last fetch. */
export function useToday(fetchedDate: string, queryKey: QueryKey): string {
  const deviceDate = useSyncExternalStore(subscribeToDeviceDate, () =>
    formatLocalDate(new Date())
  );
  const fetchedAt = useQueryClient().getQueryState(queryKey)?.dataUpdatedAt;
  if (!fetchedAt) return fetchedDate;
  const dayCount = countDaysBetween(
    formatLocalDate(new Date(fetchedAt)),
    deviceDate
  );
  return shiftDate(fetchedDate, Math.max(0, dayCount));
}
