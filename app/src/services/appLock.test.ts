import { createAppLock } from './appLock';

const PROMPT = {
  title: 'Unlock',
  cancelLabel: 'Cancel',
  passcodeLabel: 'Use passcode',
};

function createUnlockedLock() {
  let resolvePrompt;
  const authenticateUser = () =>
    new Promise((resolve) => (resolvePrompt = resolve));
  const appLock = createAppLock({ authenticateUser }, false);

  function openPrompt() {
    const authentication = appLock.authenticateUser(PROMPT);
    return function closePrompt(result) {
      resolvePrompt(result);
      return authentication;
    };
  }
  return { appLock, openPrompt };
}

function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
}

function simulateAppState(appLock, status, elapsedMs) {
  appLock.handleAppStateChange(status);
  shiftClock(elapsedMs);
  appLock.handleAppStateChange('active');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['background', 299_999, false],
  ['background', 300_000, true],
  ['background', -1, true],
  ['inactive', 600_000, false],
])('%s for %i ms gives isLocked %s', (status, elapsedMs, expected) => {
  const { appLock } = createUnlockedLock();
  simulateAppState(appLock, status, elapsedMs);
  expect(appLock.isLocked()).toBe(expected);
});

test('two background intervals of 4 minutes do not add up to a lock', () => {
  const { appLock } = createUnlockedLock();
  simulateAppState(appLock, 'background', 240_000);
  simulateAppState(appLock, 'background', 240_000);
  expect(appLock.isLocked()).toBe(false);
});

test('a short background interval does not unlock a locked app', () => {
  const { appLock } = createUnlockedLock();
  simulateAppState(appLock, 'background', 300_000);
  simulateAppState(appLock, 'background', 1000);
  expect(appLock.isLocked()).toBe(true);
});

test('5 background minutes during an unanswered prompt lock the app', () => {
  const { appLock, openPrompt } = createUnlockedLock();
  openPrompt();

  simulateAppState(appLock, 'background', 300_000);

  expect(appLock.isLocked()).toBe(true);
});

test.each([
  ['success', false],
  ['cancelled', true],
])(
  'the prompt result %s after 6 background minutes gives isLocked %s',
  async (result, expected) => {
    const { appLock, openPrompt } = createUnlockedLock();

    const closePrompt = openPrompt();
    simulateAppState(appLock, 'background', 360_000);
    await closePrompt(result);

    expect(appLock.isLocked()).toBe(expected);
  }
);

test('a success that precedes the active event restarts the interval', async () => {
  const { appLock, openPrompt } = createUnlockedLock();

  const closePrompt = openPrompt();
  appLock.handleAppStateChange('background');
  shiftClock(360_000);
  await closePrompt('success');
  appLock.handleAppStateChange('active');

  expect(appLock.isLocked()).toBe(false);
});

test.each([
  ['success', false],
  ['cancelled', true],
  ['lockedOut', true],
  ['noScreenLock', true],
])(
  'the prompt result %s on a locked app gives isLocked %s',
  async (result, expected) => {
    const appLock = createAppLock(
      { authenticateUser: async () => result },
      true
    );
    await appLock.authenticateUser(PROMPT);
    expect(appLock.isLocked()).toBe(expected);
  }
);
