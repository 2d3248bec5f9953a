import {
  estimateDueDate,
  getLater,
  getThirteenthDeadline,
  isAwaitingFirstInstalment,
  MAX_REPORT_AGE_DAYS,
  type BlockedReason,
  type Home,
  type WithdrawalType,
} from '@folego/core';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useHomeToday } from '../../../hooks/useHome';
import { getRenewalDate } from '../utils/getRenewalDate';

/** Returns a function that gives the cause of a `BlockedReason`, and when it ends if that is known. */
export function useBlockDescriber(home: Home) {
  const { t } = useTranslation('balance');
  const { formatDateTime, formatDayAndMonth, formatMonth } = useDateFormatter();
  const today = useHomeToday(home);
  const { agreement, employment, payroll, securityHold } = home;
  const unclosedMonth = payroll.oldestUnclosedMonth;

  const awaitsFirstInstalment = (type: WithdrawalType) =>
    type === 'thirteenth' && isAwaitingFirstInstalment(home);

  function describeCutoffEnd(type: WithdrawalType): string | null {
    // After a payday within its own month, no salary accrues until the next month begins.
    const endDate = getLater(
      estimateDueDate({ kind: 'monthly', month: unclosedMonth }, agreement),
      getRenewalDate(unclosedMonth)
    );
    if (endDate < today) return t('cutoffEnd.overdue');
    if (type === 'thirteenth' && endDate > getThirteenthDeadline(today))
      return null;
    return agreement.payDayOfMonth === null
      ? t('cutoffEnd.businessDay', { month: formatMonth(endDate) })
      : t('cutoffEnd.date', { date: formatDayAndMonth(endDate) });
  }

  function describeCutoff(type: WithdrawalType): string {
    const month = formatMonth(unclosedMonth);
    if (type === 'billPayment')
      return t('blockedMessages.billCutoff', { month });
    if (type === 'thirteenth' && payroll.isThirteenthRunOpen)
      return t('blockedMessages.thirteenthCutoff');
    if (awaitsFirstInstalment(type))
      return t('blockedMessages.firstInstalmentUnreported');
    return [
      t('blockedMessages.advanceCutoff', { month }),
      describeCutoffEnd(type),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function describeCause(reason: BlockedReason, type: WithdrawalType): string {
    switch (reason) {
      case 'BENEFITS_PAUSED':
        return employment.status === 'terminated'
          ? t('blockedMessages.terminated')
          : t('blockedMessages.suspended');
      case 'SECURITY_HOLD':
        return securityHold?.holdUntil
          ? t('blockedMessages.phoneChanged', {
              time: formatDateTime(securityHold.holdUntil),
            })
          : t('blockedMessages.blockedBySupport');
      case 'PAYROLL_CUTOFF':
        return describeCutoff(type);
      case 'PAYROLL_DATA_STALE':
        return t('blockedMessages.PAYROLL_DATA_STALE', {
          dayCount: MAX_REPORT_AGE_DAYS,
        });
      case 'PAYROLL_DATA_INVALID':
        return t('blockedMessages.PAYROLL_DATA_INVALID');
      case 'LIMIT_REACHED':
        return t('blockedMessages.LIMIT_REACHED', {
          count: agreement.monthlyAdvanceLimit,
          renewalDate: formatDayAndMonth(getRenewalDate(home.today)),
        });
    }
  }

  return (reason: BlockedReason, type: WithdrawalType) => ({
    title:
      reason === 'PAYROLL_CUTOFF' && awaitsFirstInstalment(type)
        ? t('blockedTitles.firstInstalmentUnreported')
        : t(`blockedTitles.${reason}`),
    message: describeCause(reason, type),
  });
}
