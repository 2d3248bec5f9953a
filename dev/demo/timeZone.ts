/** The default time zone of an agreement. */
export const DEMO_TIME_ZONE = 'America/Sao_Paulo';

/** Returns the `YYYY-MM-DD` date of `timestamp` in the demo's time zone. */
export function getDemoDate(timestamp: string | Date): string {
  // The Swedish locale writes dates in ISO order.
  return new Date(timestamp).toLocaleDateString('sv', {
    timeZone: DEMO_TIME_ZONE,
  });
}

/** `timeOfDay` is `HH:MM` in the demo's time zone, which has no DST. */
export function buildDemoTimestamp(date: string, timeOfDay = '00:00'): string {
  return `${date}T${timeOfDay}:00-03:00`;
}
