import { act, renderAsync, waitFor } from '@testing-library/react-native';
import { App } from '../../app/src/App';
import { QUERY_CACHE_KEY } from '../../app/src/services/queryPersistence';
import { createRevocableServices } from '../../app/src/services/session/revocableServices';
import { writeStoredSession } from '../../app/src/services/session/sessionStorage';
import { createDeviceStandIn } from '../../dev/standIns/device';
import { createMemoryStore } from '../../dev/standIns/storage';
import { installAppStateStandIn } from './appState';
import { createDatePickerStandIn } from './datePicker';
import { createNetwork } from './network';

export const SUPPORT_URL = 'mailto:suporte@example.com';
export const STORE_URL = 'https://store.example.com/folego';

/** At most one app runs at a time, because react-query's online and focus state is global. */
let runningApp = null;

async function terminateApp() {
  if (!runningApp) return;
  const { view, proxy, revokeWrites } = runningApp;
  runningApp = null;
  // The unmounted app's promises keep running, and must reach neither storage nor the server.
  await revokeWrites();
  await view.unmountAsync();
  await proxy.stop();
}

async function launchApp(device, network) {
  await terminateApp();
  // Responses arrive over real sockets at any time, so their updates cannot be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const setAppState = installAppStateStandIn();
  const proxy = await network.startProxy();
  const { services, revokeWrites } = createRevocableServices(device.services);
  const settings = {
    apiUrl: proxy.url,
    supportUrl: SUPPORT_URL,
    storeUrl: STORE_URL,
  };
  const view = await renderAsync(
    <App services={services} settings={settings} />
  );
  runningApp = { view, proxy, revokeWrites, setAppState };
}

afterEach(terminateApp);

/**
 * Launches the real app against `server.url` on a stand-in device. With `tokens` it starts signed in.
 * The other options set the device's initial state: `isOnline` and the fields of `DeviceBehavior`.
 */
export async function renderApp(
  server,
  { tokens, locale = 'pt-BR', ...deviceState } = {}
) {
  const storage = new Map();
  const datePicker = createDatePickerStandIn();
  const device = createDeviceStandIn({
    locale,
    keyValueStore: createMemoryStore(storage),
    secureStore: createMemoryStore(),
    DatePicker: datePicker.DatePicker,
  });
  Object.assign(device, deviceState);
  if (tokens) await writeStoredSession(device.services, tokens);
  const network = createNetwork(server.url, () => device.isOnline);
  await launchApp(device, network);

  return {
    device,
    network,
    storage,
    datePicker,
    terminateApp,
    /** A cold start with the same storage. */
    restartApp: () => launchApp(device, network),
    setAppState: (status) => act(async () => runningApp.setAppState(status)),
    setOnline: (isOnline) => act(async () => device.setOnline(isOnline)),
    pressNotification: (notification) =>
      act(async () => device.notifications.pressNotification(notification)),

    async readBarcode(barcode) {
      await waitFor(() => expect(device.camera.isOpen()).toBe(true));
      await act(async () => device.camera.readBarcode(barcode));
    },

    async failCamera() {
      await waitFor(() => expect(device.camera.isOpen()).toBe(true));
      await act(async () => device.camera.reportError());
    },

    async failDatePicker() {
      await waitFor(() => expect(datePicker.props).not.toBeNull());
      await act(async () => datePicker.props.onError());
    },

    async pickDate(date) {
      await waitFor(() => expect(datePicker.props).not.toBeNull());
      await act(async () => datePicker.props.onConfirm(date));
    },

    /** The app writes its cache at most once a second. `name` is the first element of a query key. */
    waitForPersistedQuery: (name) =>
      waitFor(() => {
        const { queries } = JSON.parse(
          storage.get(QUERY_CACHE_KEY)
        ).clientState;
        expect(queries.map(({ queryKey }) => queryKey[0])).toContain(name);
      }),
  };
}
