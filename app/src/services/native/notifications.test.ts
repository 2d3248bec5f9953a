import notifee, { AlarmType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);

const NOW = 1_820_000_000_000;
const HOUR_MS = 3_600_000;
const pendingTriggers = new Map();
let service;

function buildAlert(id, delayMs = HOUR_MS) {
  return {
    id,
    title: 'Energia',
    body: 'Vence hoje',
    data: { billId: '7' },
    timestamp: NOW + delayMs,
  };
}

function getPendingIds() {
  return [...pendingTriggers.keys()];
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  pendingTriggers.clear();
  Object.assign(notifee, {
    createTriggerNotification: async ({ id }, trigger) =>
      pendingTriggers.set(id, trigger),
    getTriggerNotificationIds: async () => getPendingIds(),
    cancelTriggerNotification: async (id) => pendingTriggers.delete(id),
    cancelAllNotifications: async () => pendingTriggers.clear(),
  });
  service = createNotificationService();
});

test('a notification has a channel, a small icon and a press action', async () => {
  await service.displayNotification(buildAlert('due'));

  expect(notifee.createChannel.mock.lastCall[0].id).toBe('alerts');
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'due',
    data: { billId: '7' },
    android: {
      channelId: 'alerts',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

test('markup in a title is escaped on Android only', async () => {
  await service.displayNotification({
    ...buildAlert('due'),
    title: 'C&A <loja>',
  });

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    Platform.select({ android: 'C&amp;A &lt;loja>', ios: 'C&A <loja>' })
  );
});

test('replaceSchedule creates inexact alarms that fire while idle', async () => {
  await service.replaceSchedule([buildAlert('due')]);

  expect(pendingTriggers.get('due')).toMatchObject({
    timestamp: 1_820_003_600_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('replaceSchedule cancels triggers that are no longer listed', async () => {
  await service.replaceSchedule([buildAlert('paid'), buildAlert('open')]);

  await service.replaceSchedule([buildAlert('open')]);

  expect(getPendingIds()).toEqual(['open']);
});

test('replaceSchedule creates no trigger for a past timestamp', async () => {
  await service.replaceSchedule([buildAlert('past', -1), buildAlert('future')]);

  expect(getPendingIds()).toEqual(['future']);
});

test('replaceSchedule delays a trigger that is 1 ms away to 2 seconds', async () => {
  await service.replaceSchedule([buildAlert('due', 1)]);

  expect(pendingTriggers.get('due').timestamp).toBe(1_820_000_002_000);
});

describe("after a trigger's timestamp", () => {
  beforeEach(async () => {
    await service.replaceSchedule([buildAlert('due')]);
    jest.setSystemTime(NOW + HOUR_MS + 1);
    notifee.displayNotification.mockClear();
  });

  test('two replaceSchedule calls display it once if it has not fired', async () => {
    await service.replaceSchedule([buildAlert('due')]);
    await service.replaceSchedule([buildAlert('due')]);

    expect(notifee.displayNotification.mock.calls).toMatchObject([
      [{ id: 'due' }],
    ]);
  });

  test('replaceSchedule displays nothing if it has fired', async () => {
    pendingTriggers.delete('due');

    await service.replaceSchedule([buildAlert('due')]);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('replaceSchedule displays nothing if it is no longer listed', async () => {
    await service.replaceSchedule([]);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

test('replaceSchedule keeps the earliest 40 of 50 notifications', async () => {
  const hours = Array.from({ length: 50 }, (_, index) => 50 - index);

  await service.replaceSchedule(
    hours.map((hour) => buildAlert(`hour-${hour}`, hour * HOUR_MS))
  );

  expect(getPendingIds()).toHaveLength(40);
  expect(getPendingIds().at(-1)).toBe('hour-40');
});

test('cancelAllNotifications during replaceSchedule leaves no trigger', async () => {
  await Promise.all([
    service.replaceSchedule([buildAlert('due')]),
    service.cancelAllNotifications(),
  ]);

  expect(getPendingIds()).toEqual([]);
});

test('a rejected operation does not block the next one', async () => {
  notifee.createChannel.mockRejectedValueOnce(new Error('Channel failure'));
  await expect(service.replaceSchedule([])).rejects.toThrow('Channel failure');

  await service.replaceSchedule([buildAlert('due')]);

  expect(getPendingIds()).toEqual(['due']);
});
