// Each is counted from the employee's request.
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** A payment with no outcome by then is logged and counted as overdue. */
export const OVERDUE_AFTER_MS = 10 * MINUTE_MS;
/** A payment that leaves much later may no longer have a paycheck to repay it. */
const ORDER_LIFETIME_MS = DAY_MS;
/** The worker then stops sending the order, and only the provider can resolve it. */
export const RETRY_PERIOD_MS = 7 * DAY_MS;

export function getOrderExpiry({ createdAt }: { createdAt: Date }): Date {
  return new Date(createdAt.getTime() + ORDER_LIFETIME_MS);
}
