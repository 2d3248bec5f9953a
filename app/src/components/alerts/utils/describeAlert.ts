import { getRequestKind } from '../../withdrawal';
import type { WithdrawalAlert } from './planDelivery';

const CORRECTIONS = { paid: 'corrected', failed: 'returned' } as const;

/** Returns the withdrawal that `alert` is about, with what happened and the amount to announce. */
export function describeAlert(alert: WithdrawalAlert) {
  const reference = {
    id: alert.withdrawalId,
    kind: getRequestKind(alert.type),
  };
  if (alert.kind === 'credit')
    return {
      ...reference,
      reason: 'credit' as const,
      amountCents: alert.creditCents,
    };
  const reason = alert.isCorrection
    ? CORRECTIONS[alert.outcome]
    : alert.outcome;
  return { ...reference, reason, amountCents: alert.netCents };
}
