import notifee, { EventType } from '@notifee/react-native';
import { createPressDispatcher } from './notificationPresses';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock')
);

const notification = { id: 'due', data: { billId: '7' } };
const listener = jest.fn();
let dispatcher;

function emitEvent(source, type = EventType.PRESS) {
  const [handleEvent] = notifee[source].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

async function addListener(initialNotification = null) {
  const response = Promise.resolve(initialNotification);
  notifee.getInitialNotification.mockReturnValue(response);
  const unsubscribe = dispatcher.addListener(listener);
  await response;
  return unsubscribe;
}

beforeEach(() => {
  listener.mockClear();
  dispatcher = createPressDispatcher();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reaches the listener',
  async (source) => {
    await addListener();

    await emitEvent(source);

    expect(listener.mock.calls).toEqual([[{ billId: '7' }]]);
  }
);

test('the press that launched the app reaches the listener', async () => {
  await addListener({ notification });

  expect(listener.mock.calls).toEqual([[{ billId: '7' }]]);
});

test('a press before any subscription reaches the first listener', async () => {
  await emitEvent('onBackgroundEvent');

  await addListener();

  expect(listener.mock.calls).toEqual([[{ billId: '7' }]]);
});

test('a press reported by two sources is dispatched once', async () => {
  await addListener({ notification });

  await emitEvent('onForegroundEvent');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a press after resetDeduplication is dispatched again', async () => {
  await addListener({ notification });
  dispatcher.resetDeduplication('due');

  await emitEvent('onForegroundEvent');

  expect(listener).toHaveBeenCalledTimes(2);
});

test('a delivery event is not dispatched', async () => {
  await addListener();

  await emitEvent('onForegroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives no press', async () => {
  const unsubscribe = await addListener();
  unsubscribe();

  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});
