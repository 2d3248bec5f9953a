import type { AlertSchedule, Bill, BillLists, PaidBill } from '@folego/core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeys } from '../../../services/queryKeys';

export function findCachedBill(
  queryClient: QueryClient,
  id: string
): Bill | undefined {
  const lists = queryClient.getQueryData<BillLists>(queryKeys.bills);
  return lists?.bills.find((bill) => bill.id === id);
}

/** Caches the bill that `request` resolves with. It refetches after a failure too. */
export async function cacheBillChange(
  queryClient: QueryClient,
  id: string,
  request: Promise<Bill | PaidBill | null>
): Promise<void> {
  try {
    replaceCachedBill(queryClient, id, await request);
  } finally {
    for (const queryKey of [queryKeys.bills, queryKeys.home, queryKeys.alerts])
      void queryClient.invalidateQueries({ queryKey });
  }
}

/** Applies a change even if the connection drops before the refetch. A null `bill` is deleted. */
function replaceCachedBill(
  queryClient: QueryClient,
  id: string,
  bill: Bill | PaidBill | null
): void {
  const unpaidBill = bill?.status === 'paid' ? null : bill;
  const previousBill = findCachedBill(queryClient, id);
  const keepsReminders =
    unpaidBill !== null &&
    unpaidBill.dueDate === previousBill?.dueDate &&
    unpaidBill.remindDaysBefore === previousBill.remindDaysBefore;
  if (!keepsReminders) removeCachedReminders(queryClient, id);

  updateCachedData<BillLists>(queryClient, queryKeys.bills, (lists) => {
    const isOtherBill = (cachedBill: Bill) => cachedBill.id !== id;
    const bills = lists.bills.filter(isOtherBill);
    const recentlyPaidBills = lists.recentlyPaidBills.filter(isOtherBill);
    if (unpaidBill) bills.push(unpaidBill);
    if (bill && 'isMarkedPaid' in bill) recentlyPaidBills.unshift(bill);
    return { ...lists, bills, recentlyPaidBills };
  });
}

function removeCachedReminders(queryClient: QueryClient, billId: string): void {
  updateCachedData<AlertSchedule>(
    queryClient,
    queryKeys.alerts,
    (schedule) => ({
      ...schedule,
      alerts: schedule.alerts.filter(
        (alert) => alert.kind !== 'billReminder' || alert.billId !== billId
      ),
    })
  );
}

/** Keeps `dataUpdatedAt`, from which the app derives the current date and the clock offset. */
function updateCachedData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (!state?.data) return;
  queryClient.setQueryData(queryKey, update(state.data), {
    updatedAt: state.dataUpdatedAt,
  });
}
