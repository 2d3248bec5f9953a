import {
  getLastRequestDate,
  getThirteenthDeadline,
  type AdvanceType,
  type Home,
} from '@folego/core';

/** Returns the last day to request an advance. In December the 13th can end before the cutoff. */
export function getRequestDeadline(home: Home, type: AdvanceType): string {
  const payrollDeadline = getLastRequestDate(home);
  const thirteenthDeadline = getThirteenthDeadline(home.today);
  return type === 'thirteenth' && thirteenthDeadline < payrollDeadline
    ? thirteenthDeadline
    : payrollDeadline;
}
