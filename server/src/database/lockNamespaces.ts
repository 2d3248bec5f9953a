/** The first key of each two-key advisory lock. The SQL function `lock_employer` uses 1. */
export const LOCK_NAMESPACES = { email: 2, ledger: 3 } as const;
