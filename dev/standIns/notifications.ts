import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../../app/src/services/deviceServices';
import { createEmitter } from './emitter';

export interface NotificationStandIn {
  service: NotificationService;
  /** Pending triggers, earliest first. None fires by itself. */
  scheduled: ScheduledNotification[];
  /** One entry for each time that a notification was shown, oldest first. */
  displayed: LocalNotification[];
  /** Fires the triggers due at or before `timestamp`, and returns their notifications. */
  deliverUntil(timestamp: number): LocalNotification[];
  /** A press is held until the app listens, as on a cold start. */
  pressNotification(notification: LocalNotification): void;
}

export function createNotificationStandIn(): NotificationStandIn {
  const presses = createEmitter<LocalNotification['data']>();
  const pendingPresses: LocalNotification['data'][] = [];

  const standIn: NotificationStandIn = {
    scheduled: [],
    displayed: [],

    deliverUntil(timestamp) {
      const due = standIn.scheduled.filter(
        (trigger) => trigger.timestamp <= timestamp
      );
      standIn.scheduled = standIn.scheduled.slice(due.length);
      standIn.displayed.push(...due);
      return due;
    },

    pressNotification({ data }) {
      if (presses.hasListeners()) presses.emitEvent(data);
      else pendingPresses.push(data);
    },

    service: {
      async displayNotification(notification) {
        standIn.displayed.push(notification);
      },
      async replaceSchedule(notifications) {
        const now = Date.now();
        const pendingIds = new Set(standIn.scheduled.map(({ id }) => id));
        standIn.displayed.push(
          ...notifications.filter(
            ({ id, timestamp }) => timestamp <= now && pendingIds.has(id)
          )
        );
        standIn.scheduled = notifications
          .filter(({ timestamp }) => timestamp > now)
          .sort((first, second) => first.timestamp - second.timestamp);
      },
      async cancelAllNotifications() {
        standIn.scheduled = [];
        standIn.displayed = [];
      },
      onNotificationPress(listener) {
        pendingPresses.splice(0).forEach((data) => listener(data));
        return presses.addListener(listener);
      },
    },
  };
  return standIn;
}
