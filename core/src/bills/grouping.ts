import { countDaysBetween } from '../dates';

const DUE_SOON_DAYS = 7;
const BILL_GROUP_NAMES = ['overdue', 'dueSoon', 'later'] as const;
export type BillGroupName = (typeof BILL_GROUP_NAMES)[number];

function getGroupName(dueDate: string, today: string): BillGroupName {
  if (dueDate < today) return 'overdue';
  return countDaysBetween(today, dueDate) <= DUE_SOON_DAYS
    ? 'dueSoon'
    : 'later';
}

/** Returns the non-empty groups, and the bills within each, earliest first. */
export function groupBills<Item extends { dueDate: string }>(
  bills: readonly Item[],
  today: string
): { name: BillGroupName; bills: Item[] }[] {
  const sortedBills = [...bills].sort((left, right) =>
    countDaysBetween(right.dueDate, left.dueDate)
  );
  return BILL_GROUP_NAMES.map((name) => ({
    name,
    bills: sortedBills.filter(
      ({ dueDate }) => getGroupName(dueDate, today) === name
    ),
  })).filter((group) => group.bills.length > 0);
}
