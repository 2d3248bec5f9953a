import { getNetPayout, type AlertSchedule } from '@folego/core';
import type { AlertSources, WithdrawalRow } from './repository';

const MIN_HISTORY_MS = 24 * 60 * 60_000;

export function getStartTime(now: Date, since: string | undefined): Date {
  const defaultTime = now.getTime() - MIN_HISTORY_MS;
  return new Date(
    since ? Math.min(Date.parse(since), defaultTime) : defaultTime
  );
}

export function buildSchedule(
  { reminders, withdrawals, hasPaymentUpdates }: AlertSources,
  startTime: Date,
  now: Date
): AlertSchedule {
  const outcomeAlerts = withdrawals.map(buildOutcomeAlert);
  return {
    currency: 'BRL',
    serverTime: now.toISOString(),
    alerts: listAlertsAfter(
      startTime,
      hasPaymentUpdates ? [...reminders, ...outcomeAlerts] : reminders
    ),
    corrections: listAlertsAfter(startTime, [
      ...outcomeAlerts.filter(({ isCorrection }) => isCorrection),
      ...withdrawals.flatMap(buildCreditAlerts),
    ]),
  };
}

function buildOutcomeAlert(withdrawal: WithdrawalRow) {
  const { id, type, revisedAt } = withdrawal;
  return {
    kind: 'withdrawalOutcome',
    // Each correction needs an id of its own, because the app shows an id once.
    id: revisedAt ? `${id}:outcome:${Date.parse(revisedAt)}` : `${id}:outcome`,
    triggerAt: revisedAt ?? withdrawal.settledAt,
    withdrawalId: id,
    type,
    outcome: withdrawal.status === 'failed' ? 'failed' : 'paid',
    isCorrection: revisedAt !== null,
    netCents: getNetPayout(withdrawal.amountCents, withdrawal.feeCents),
  } as const;
}

function buildCreditAlerts({
  id,
  type,
  ledgerTotalCents,
  creditedAt,
}: WithdrawalRow) {
  if (creditedAt === null || ledgerTotalCents >= 0) return [];
  return {
    kind: 'credit',
    id: `${id}:credit:${Date.parse(creditedAt)}`,
    triggerAt: creditedAt,
    withdrawalId: id,
    type,
    creditCents: -ledgerTotalCents,
  } as const;
}

/** Earliest first. Also converts `triggerAt` from the database's time zone to UTC. */
function listAlertsAfter<Item extends { triggerAt: string }>(
  startTime: Date,
  alerts: Item[]
): Item[] {
  return alerts
    .filter(({ triggerAt }) => new Date(triggerAt) > startTime)
    .map((alert) => ({
      ...alert,
      triggerAt: new Date(alert.triggerAt).toISOString(),
    }))
    .sort((first, second) => first.triggerAt.localeCompare(second.triggerAt));
}
