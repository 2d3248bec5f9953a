import type { TimedAlert } from '../../../services/pushGateway';

/** Longer than the 24 hours for which the server lists a past alert. */
const LOG_RETENTION_MS = 48 * 60 * 60_000;

/** Maps an alert id to the device time at which the alert was, or will be, shown. */
export type DeliveryLog = Record<string, number>;

interface DeliveryPlan {
  /** The complete set of triggers. */
  scheduledAlerts: TimedAlert[];
  /** To be shown immediately. */
  dueAlerts: TimedAlert[];
  log: DeliveryLog;
}

/** Assigns each alert one delivery. `previousLog` is null for the first schedule after sign-in. */
export function planDelivery(
  alerts: TimedAlert[],
  previousLog: DeliveryLog | null,
  now: number
): DeliveryPlan {
  const scheduledAlerts: TimedAlert[] = [];
  const dueAlerts: TimedAlert[] = [];
  const log: DeliveryLog = Object.fromEntries(
    Object.entries(previousLog ?? {}).filter(
      ([, timestamp]) => timestamp <= now && timestamp > now - LOG_RETENTION_MS
    )
  );

  for (const alert of alerts) {
    const loggedTimestamp = previousLog?.[alert.id];
    const isLogged = loggedTimestamp !== undefined;

    if (alert.kind === 'withdrawalOutcome') {
      if (previousLog && !isLogged) dueAlerts.push(alert);
      log[alert.id] = now;
    } else if (isLogged && loggedTimestamp <= now) {
      // Still listed, with its past timestamp, so that a late Android alarm is not cancelled.
      scheduledAlerts.push({ ...alert, timestamp: loggedTimestamp });
      log[alert.id] = loggedTimestamp;
    } else if (alert.timestamp > now) {
      scheduledAlerts.push(alert);
      log[alert.id] = alert.timestamp;
    } else if (isLogged) {
      // A clock has changed: the trigger is still pending, but its time has passed on the server.
      dueAlerts.push(alert);
      log[alert.id] = now;
    }
  }
  return { scheduledAlerts, dueAlerts, log };
}
