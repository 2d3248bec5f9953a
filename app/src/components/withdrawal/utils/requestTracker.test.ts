import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  ADVANCE_REQUEST,
  NetworkSimulation,
} from '../../../../../test/support/networkSimulation';

const ID = 'request-1';
let simulation;

beforeEach(async () => {
  simulation = new NetworkSimulation();
  await simulation.launchApp();
});
afterEach(() => simulation.terminateApp());

function submitWithModes(modes) {
  Object.assign(simulation.modes, modes);
  return simulation.submitRequest(ID);
}

function getState() {
  return simulation.findRequest(ID)?.state;
}

function listCallSeconds(method) {
  return simulation.calls[method].map(({ time }) => time / 1000);
}

describe('the first POST', () => {
  test.each([
    ['normal', 'accepted'],
    ['dropsRequest', 'unacknowledged'],
    ['dropsResponse', 'unacknowledged'],
    ['status503', 'unacknowledged'],
    ['status422', 'notSent'],
    ['status429', 'notSent'],
  ])('in mode %s leaves the request %s', async (post, expectedState) => {
    await submitWithModes({ post, get: 'dropsRequest' });

    expect(getState()).toBe(expectedState);
  });

  test('is not sent when the request cannot be stored', async () => {
    simulation.keyValueStore.setItem = () =>
      Promise.reject(new Error('Disk full.'));

    await expect(
      simulation.tracker.submitRequest(ID, ADVANCE_REQUEST)
    ).rejects.toThrow('Disk full.');
    expect(simulation.calls.post).toEqual([]);
  });

  test('interrupted by a restart leaves the request unacknowledged', async () => {
    await submitWithModes({ post: 'slow', get: 'dropsRequest' });
    await simulation.restartApp();

    expect(getState()).toBe('unacknowledged');
  });
});

describe('an unacknowledged request', () => {
  test('is resent every 10 s for 2 minutes', async () => {
    await submitWithModes({ post: 'dropsRequest' });
    await simulation.advanceTime(600_000);

    expect(listCallSeconds('post')).toEqual([
      0, 0, 10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110,
    ]);
  });

  test('has one resend in flight when its query is removed from the cache', async () => {
    await submitWithModes({ post: 'dropsRequest', get: 'dropsRequest' });
    simulation.modes = { post: 'arrivesAfterTimeout', get: 'normal' };
    await simulation.advanceTime(10_000);
    simulation.queryClient.removeQueries();
    await simulation.advanceTime(30_000);

    expect(listCallSeconds('post')).toEqual([0, 10, 35]);
  });

  test('is not resent when the server has it', async () => {
    await submitWithModes({ post: 'dropsResponse' });
    await simulation.advanceTime(60_000);

    expect(listCallSeconds('post')).toEqual([0]);
  });

  test.each([
    [150_000, 'unacknowledged'],
    [160_000, 'notSent'],
  ])('last resent at 110 s is, at %i ms, %s', async (time, expectedState) => {
    await submitWithModes({ post: 'dropsRequest' });
    await simulation.advanceTime(time);

    expect(getState()).toBe(expectedState);
  });

  test.each([
    'dropsRequest',
    'status401',
    'status426',
    'status429',
    'status503',
  ])('stays unacknowledged for an hour with GET in mode %s', async (get) => {
    await submitWithModes({ post: 'dropsResponse', get });
    await simulation.advanceTime(3_600_000);

    expect(getState()).toBe('unacknowledged');
  });

  test('is notSent 10 s after an outage of 130 s ends', async () => {
    await submitWithModes({ post: 'dropsRequest', get: 'dropsRequest' });
    await simulation.advanceTime(130_000);
    simulation.modes = { post: 'normal', get: 'normal' };
    await simulation.advanceTime(10_000);

    expect(getState()).toBe('notSent');
  });

  test('stays unacknowledged at 130 s when a restart interrupted its resend at 110 s', async () => {
    await submitWithModes({ post: 'dropsRequest', get: 'dropsRequest' });
    await simulation.advanceTime(105_000);
    simulation.modes = { post: 'arrivesAfterTimeout', get: 'normal' };
    await simulation.advanceTime(5000);
    await simulation.restartApp(20_000);

    expect(getState()).toBe('unacknowledged');
  });

  test('is notSent after the clock is set back an hour', async () => {
    await submitWithModes({ post: 'dropsRequest', get: 'dropsRequest' });
    simulation.modes = { post: 'normal', get: 'normal' };
    jest.setSystemTime(-3_600_000);
    await simulation.advanceTime(10_000);

    expect(getState()).toBe('notSent');
  });

  test.each(['status401', 'status422', 'status426', 'status429', 'status503'])(
    'stays unacknowledged after a resend in mode %s while the first POST can still arrive',
    async (mode) => {
      await submitWithModes({ post: 'arrivesAfterTimeout' });
      simulation.modes.post = mode;
      await simulation.advanceTime(43_000);

      expect(getState()).toBe('unacknowledged');
    }
  );

  describe('whose resend is refused', () => {
    beforeEach(async () => {
      await submitWithModes({ post: 'dropsRequest', get: 'dropsRequest' });
      simulation.modes = { post: 'status422', get: 'normal' };
      await simulation.advanceTime(50_000);
    });

    test('is notSent with that code once the first POST cannot arrive', () => {
      expect(simulation.findRequest(ID)).toMatchObject({
        state: 'notSent',
        refusalCode: 'FEE_CHANGED',
      });
    });

    test('is not resent again', () => {
      expect(listCallSeconds('post')).toEqual([0, 10]);
    });
  });
});

describe('an accepted request', () => {
  beforeEach(() => simulation.submitRequest(ID));

  test('is polled every 1 s for 5 s, every 10 s until 2 minutes, then every 30 s', async () => {
    await simulation.advanceTime(200_000);

    expect(listCallSeconds('get')).toEqual([
      0, 1, 2, 3, 4, 5, 15, 25, 35, 45, 55, 65, 75, 85, 95, 105, 115, 125, 155,
      185,
    ]);
  });

  test('is not polled after it settles', async () => {
    simulation.statuses.set(ID, 'paid');
    await simulation.advanceTime(60_000);

    expect(listCallSeconds('get')).toEqual([0, 1]);
  });

  test.each([
    ['reconnection', (isOnline) => onlineManager.setOnline(isOnline)],
    ['foreground', (isFocused) => focusManager.setFocused(isFocused)],
  ])('is polled immediately on %s', async (_, setActive) => {
    setActive(false);
    await simulation.advanceTime(600_500);
    setActive(true);
    await simulation.advanceTime(0);

    expect(listCallSeconds('get')).toEqual([0, 600.5]);
  });

  test('is still tracked after a second request is submitted', async () => {
    await simulation.submitRequest('request-2');
    simulation.statuses.set(ID, 'failed');
    await simulation.advanceTime(1000);

    expect(getState()).toBe('failed');
  });

  test('is not resent after a 404', async () => {
    simulation.statuses.clear();
    await simulation.advanceTime(60_000);

    expect(listCallSeconds('post')).toEqual([0]);
  });

  test('is unaffected by markOutcomeSeen', async () => {
    simulation.tracker.markOutcomeSeen(ID);
    await simulation.advanceTime(0);
    await simulation.restartApp();

    expect(getState()).toBe('accepted');
  });
});

describe.each(['paid', 'failed'])('a %s request', (status) => {
  beforeEach(async () => {
    await simulation.submitRequest(ID);
    simulation.statuses.set(ID, status);
    await simulation.advanceTime(1000);
  });

  test('survives an offline restart while unseen', async () => {
    onlineManager.setOnline(false);
    await simulation.restartApp();

    expect(getState()).toBe(status);
  });

  test('is removed from storage once seen', async () => {
    simulation.tracker.markOutcomeSeen(ID);
    await simulation.advanceTime(0);
    await simulation.restartApp();

    expect(simulation.tracker.getRequests()).toEqual([]);
  });
});
