import {
  getNextThirteenthIncrease,
  type Balance,
  type Home,
  type ThirteenthIncrease,
} from '@folego/core';

/** Returns the next increase of a 13th balance, unless another counted month cannot change it. */
export function findBalanceIncrease(
  home: Home,
  { type, limitedBy, zeroReason }: Balance
): ThirteenthIncrease | null {
  const dependsOnMonths =
    type === 'thirteenth' &&
    limitedBy !== 'personalLimit' &&
    home.personalLimit.monthlyLimitCents !== 0 &&
    zeroReason !== 'PAYROLL_DATA_INVALID' &&
    zeroReason !== 'NO_FIXED_PAY';
  return dependsOnMonths ? getNextThirteenthIncrease(home) : null;
}
