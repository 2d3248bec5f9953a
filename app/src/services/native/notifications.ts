import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { displayName } from '../../../app.json';
import type {
  LocalNotification,
  NotificationService,
  ScheduledNotification,
} from '../deviceServices';
import { createPressDispatcher } from './notificationPresses';

const CHANNEL = {
  id: 'alerts',
  name: displayName,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** iOS keeps 64 pending triggers at most. */
const MAX_TRIGGER_COUNT = 40;

/** Notifee throws if a timestamp has passed by the time it validates it. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** Notifee renders text as HTML on Android, and a payee's name is user input. */
function escapeText(text: string) {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

function buildNotification({
  id,
  title,
  body,
  data,
}: LocalNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Without a pressAction, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export function createNotificationService(): NotificationService {
  const presses = createPressDispatcher();
  let lastOperation = Promise.resolve();

  /** Serializes writes, so that a slow one cannot restore cancelled triggers. */
  function enqueueOperation(operation: () => Promise<void>) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function displayNotification(notification: LocalNotification) {
    await notifee.createChannel(CHANNEL);
    presses.resetDeduplication(notification.id);
    await notifee.displayNotification(buildNotification(notification));
  }

  async function createTrigger(notification: ScheduledNotification) {
    presses.resetDeduplication(notification.id);
    await notifee.createTriggerNotification(buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(
        notification.timestamp,
        Date.now() + MIN_TRIGGER_DELAY_MS
      ),
      // Inexact, because exact alarms need a special permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }

  async function replaceSchedule(schedule: ScheduledNotification[]) {
    const now = Date.now();
    const upcoming = schedule
      .filter(({ timestamp }) => timestamp > now)
      .sort((left, right) => left.timestamp - right.timestamp)
      .slice(0, MAX_TRIGGER_COUNT);
    const overdue = schedule.filter(({ timestamp }) => timestamp <= now);

    // Notifee lists a trigger until it is displayed, so an overdue one is late or was dropped.
    for (const pendingId of await notifee.getTriggerNotificationIds()) {
      if (upcoming.some(({ id }) => id === pendingId)) continue;
      await notifee.cancelTriggerNotification(pendingId);
      const notification = overdue.find(({ id }) => id === pendingId);
      if (notification) await displayNotification(notification);
    }
    await notifee.createChannel(CHANNEL);
    for (const notification of upcoming) await createTrigger(notification);
  }

  return {
    displayNotification: (notification) =>
      enqueueOperation(() => displayNotification(notification)),
    replaceSchedule: (schedule) =>
      enqueueOperation(() => replaceSchedule(schedule)),
    cancelAllNotifications: () =>
      enqueueOperation(() => notifee.cancelAllNotifications()),
    onNotificationPress: presses.addListener,
  };
}
