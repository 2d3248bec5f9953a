import type { AlertSchedule, Bill } from '@folego/core';
import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../../services/queryKeys';

/** Shows a change before the refetch returns. A null or paid `bill` leaves the list. */
export function replaceCachedBill(
  queryClient: QueryClient,
  id: string,
  bill: Bill | null
): void {
  queryClient.setQueryData<{ bills: Bill[] }>(queryKeys.bills, (data) => {
    if (!data) return undefined;
    const bills = data.bills.filter((cachedBill) => cachedBill.id !== id);
    if (bill && bill.status !== 'paid') bills.push(bill);
    return { ...data, bills };
  });
}

/** Cancels the bill's triggers even if the connection drops before the schedule is refetched. */
export function removeCachedReminders(
  queryClient: QueryClient,
  billId: string
): void {
  const state = queryClient.getQueryState<AlertSchedule>(queryKeys.alerts);
  if (!state?.data) return;
  const alerts = state.data.alerts.filter(
    (alert) => alert.kind !== 'billReminder' || alert.billId !== billId
  );
  // The clock offset is derived from dataUpdatedAt and serverTime, so both stay unchanged.
  queryClient.setQueryData(
    queryKeys.alerts,
    { ...state.data, alerts },
    { updatedAt: state.dataUpdatedAt }
  );
}

export function invalidateBillQueries(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.bills, queryKeys.home, queryKeys.alerts]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
