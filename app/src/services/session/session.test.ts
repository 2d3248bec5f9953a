import { createDeviceStandIn } from '../../../../dev/standIns/device';
import { createMemoryStore } from '../../../../dev/standIns/storage';
import { setUpFakeServer } from '../../../../test/fakeServer/fakeServer';
import { TOKENS } from '../../../../test/fakeServer/fixtures';
import { createSession } from './session';
import { readStoredSession, writeStoredSession } from './sessionStorage';

const REMINDER = {
  id: 'reminder',
  title: 'Energia',
  body: '',
  data: {},
  timestamp: 4e12,
};

const server = setUpFakeServer();
let storage;
let device;

beforeEach(async () => {
  storage = new Map();
  device = createDeviceStandIn({
    keyValueStore: createMemoryStore(storage),
    secureStore: createMemoryStore(),
  });
  await writeStoredSession(device.services, TOKENS);
});

function startSession(onSignOut = () => {}) {
  return createSession({
    apiUrl: server.url,
    deviceServices: device.services,
    tokens: TOKENS,
    onSignOut,
  });
}

async function writeUserData({ keyValueStore, tokenStore, notifications }) {
  await keyValueStore.setItem('draft', 'Energia');
  await tokenStore.writeTokens(TOKENS);
  await notifications.replaceSchedule([REMINDER]);
}

async function readDeviceState() {
  return {
    keys: [...storage.keys()],
    tokens: await device.services.tokenStore.readTokens(),
    reminders: device.notifications.scheduled,
  };
}

const EMPTY_DEVICE_STATE = { keys: [], tokens: null, reminders: [] };

describe('signOut', () => {
  test('clears storage, tokens and reminders while the server is unreachable', async () => {
    server.mode = 'unreachable';
    const session = startSession();
    await writeUserData(session.services);

    await session.signOut('requested');

    expect(await readDeviceState()).toEqual(EMPTY_DEVICE_STATE);
  });

  test('ignores the writes that start after it', async () => {
    const session = startSession();
    await session.signOut('requested');

    await writeUserData(session.services);

    expect(await readDeviceState()).toEqual(EMPTY_DEVICE_STATE);
  });

  test('also clears a write that was in progress', async () => {
    device.services.keyValueStore.setItem = async (key, value) => {
      await new Promise((resolve) => setImmediate(resolve));
      storage.set(key, value);
    };
    const session = startSession();

    await Promise.all([
      session.services.keyValueStore.setItem('draft', 'Energia'),
      session.signOut('requested'),
    ]);

    expect(await readDeviceState()).toEqual(EMPTY_DEVICE_STATE);
  });

  test('reports only the first reason when called twice', async () => {
    const onSignOut = jest.fn();
    const session = startSession(onSignOut);

    await Promise.all([
      session.signOut('accountDeleted'),
      session.signOut('expired'),
    ]);

    expect(onSignOut.mock.calls).toEqual([['accountDeleted']]);
  });

  test('leaves no session to restore if the token store fails', async () => {
    device.services.tokenStore.clearTokens = () =>
      Promise.reject(new Error('Keychain failure'));
    await startSession().signOut('requested');
    expect(await readStoredSession(device.services)).toBeNull();
  });
});

test('writeStoredSession clears the storage that a failed sign-out left', async () => {
  await writeUserData(device.services);

  await writeStoredSession(device.services, TOKENS);

  expect(await device.services.keyValueStore.getItem('draft')).toBeNull();
});

describe('readStoredSession', () => {
  test('returns the tokens of the last sign-in', async () => {
    expect(await readStoredSession(device.services)).toEqual(TOKENS);
  });

  test('clears tokens that outlived an uninstall', async () => {
    storage.clear();

    expect(await readStoredSession(device.services)).toBeNull();
    expect(await readDeviceState()).toEqual(EMPTY_DEVICE_STATE);
  });

  test('clears storage that was restored from a backup without the tokens', async () => {
    await writeUserData(device.services);
    await device.services.tokenStore.clearTokens();

    expect(await readStoredSession(device.services)).toBeNull();
    expect(await readDeviceState()).toEqual(EMPTY_DEVICE_STATE);
  });
});
