import type { TimedAlert } from '../../../services/pushGateway';

/** Longer than the 24 hours for which the server repeats a past alert. */
const LOG_RETENTION_MS = 48 * 60 * 60_000;

export type Reminder = Extract<TimedAlert, { kind: 'billReminder' }>;
export type WithdrawalAlert = Exclude<TimedAlert, Reminder>;

/** Maps an alert id to a device time: a reminder's trigger, or another alert's last listing. */
export type DeliveryLog = Record<string, number>;

interface DeliveryPlan {
  /** The complete set of triggers. A past one is shown only if the device has not fired it. */
  reminders: Reminder[];
  /** To be shown immediately. */
  dueAlerts: WithdrawalAlert[];
  log: DeliveryLog;
}

/**
 * Assigns each alert one delivery. `alerts` is sorted by time. `previousLog` is null for the
 * first schedule after sign-in.
 */
export function planDelivery(
  alerts: TimedAlert[],
  previousLog: DeliveryLog | null,
  now: number
): DeliveryPlan {
  const futureReminders: Reminder[] = [];
  const latestPastReminders = new Map<Reminder['billId'], Reminder>();
  const dueAlerts: WithdrawalAlert[] = [];
  const log: DeliveryLog = Object.fromEntries(
    Object.entries(previousLog ?? {}).filter(
      ([, timestamp]) => timestamp <= now && timestamp > now - LOG_RETENTION_MS
    )
  );

  for (const alert of alerts) {
    const loggedTimestamp = previousLog?.[alert.id];
    const isLogged = loggedTimestamp !== undefined;

    if (alert.kind === 'billReminder') {
      // Latency or a clock change must not move a fired reminder back into the future.
      const timestamp =
        isLogged && loggedTimestamp <= now ? loggedTimestamp : alert.timestamp;
      if (timestamp > now) futureReminders.push(alert);
      else latestPastReminders.set(alert.billId, { ...alert, timestamp });
      log[alert.id] = timestamp;
    } else {
      if (previousLog && !isLogged) dueAlerts.push(alert);
      log[alert.id] = now;
    }
  }
  const reminders = [...latestPastReminders.values(), ...futureReminders];
  return { reminders, dueAlerts, log };
}
