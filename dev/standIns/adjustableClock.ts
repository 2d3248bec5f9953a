import type { Clock } from '../../server/src/context';

/** Late enough in the year for a 13th balance, and 10 days into a 30-day month. */
export const DEMO_START_TIME = '2027-09-10T09:41:00-03:00';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `time`. */
  setTime(time: string | Date): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = Date.parse(DEMO_START_TIME) - Date.now();
  return {
    getTime: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
