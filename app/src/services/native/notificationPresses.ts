import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { LocalNotification, Unsubscribe } from '../deviceServices';

type PressData = LocalNotification['data'];
type PressListener = (data: PressData) => void;

/**
 * Merges Notifee's three sources of presses (foreground event, background event
 * and initial notification), two of which can report the same press.
 */
export function createPressDispatcher() {
  const listeners = new Set<PressListener>();
  const pressedIds = new Set<Notification['id']>();
  let pendingPress: PressData | null = null;

  function flushPendingPress() {
    if (pendingPress === null || listeners.size === 0) return;
    const data = pendingPress;
    pendingPress = null;
    listeners.forEach((listener) => listener(data));
  }

  function handlePress(notification: Notification | undefined) {
    if (!notification || pressedIds.has(notification.id)) return;
    pressedIds.add(notification.id);
    pendingPress = { ...notification.data } as PressData;
    flushPendingPress();
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) handlePress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    addListener(listener: PressListener): Unsubscribe {
      listeners.add(listener);
      // Not read earlier: Android can load this module before the activity exists.
      void notifee.getInitialNotification().then((initial) => {
        flushPendingPress();
        handlePress(initial?.notification);
      });
      return () => {
        listeners.delete(listener);
      };
    },

    /** Makes the next press on `notificationId` count as a new one. */
    resetDeduplication(notificationId: string) {
      pressedIds.delete(notificationId);
    },
  };
}
