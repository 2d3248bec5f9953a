import { focusManager, onlineManager } from '@tanstack/react-query';
import { createRequestTracker } from '../../app/src/components/withdrawal/utils/requestTracker';
import { createQueryClient } from '../../app/src/services/queryClient';
import { RequestError } from '../../app/src/services/requestError';
import { createRevocableServices } from '../../app/src/services/session/revocableServices';
import { createMemoryStore } from '../../dev/standIns/storage';

const NETWORK_ERROR = new RequestError('NETWORK_ERROR', null);

/** `arrivalMs` is absent for a call that the server does not handle. Both delays start at the call. */
export const NETWORK_MODES = {
  normal: { arrivalMs: 0 },
  slow: { arrivalMs: 2000, responseMs: 14_000 },
  dropsRequest: { error: NETWORK_ERROR },
  dropsResponse: { arrivalMs: 0, error: NETWORK_ERROR },
  arrivesAfterTimeout: {
    arrivalMs: 44_000,
    responseMs: 15_000,
    error: NETWORK_ERROR,
  },
  status401: { error: new RequestError('UNAUTHENTICATED', 401) },
  status422: { error: new RequestError('FEE_CHANGED', 422) },
  status426: { error: new RequestError('APP_UPDATE_REQUIRED', 426) },
  status429: { error: new RequestError('RATE_LIMITED', 429) },
  status503: { error: new RequestError('SERVICE_UNAVAILABLE', 503) },
};

export const ADVANCE_REQUEST = {
  kind: 'advance',
  body: {
    employmentId: '3f2c1a90-0000-4000-8000-000000000002',
    type: 'salary',
    amountCents: 20_000,
    expectedFeeCents: 500,
    destination: 'pix',
  },
};

async function waitForDelay(delayMs) {
  if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A request tracker, a faulty network and an idempotent server, on fake timers that start at 0. */
export class NetworkSimulation {
  /** Keys of `NETWORK_MODES`. */
  modes = { get: 'normal', post: 'normal' };
  /** The server's withdrawal statuses, by id. */
  statuses = new Map();
  /** `{ name, options, time }` of each call that left the device, oldest first. */
  calls = { get: [], post: [] };
  keyValueStore = createMemoryStore();

  constructor() {
    jest.useFakeTimers({ now: 0 });
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
  }

  async launchApp() {
    let isRunning = true;
    const api = {
      callEndpoint: (name, options) =>
        isRunning
          ? this.sendCall(name, options)
          : Promise.reject(NETWORK_ERROR),
    };
    const { keyValueStore } = this;
    const { services, revokeWrites } = createRevocableServices({
      keyValueStore,
    });
    const queryClient = createQueryClient();
    queryClient.mount();
    this.queryClient = queryClient;
    this.tracker = createRequestTracker({ api, services, queryClient });
    const stopPolling = this.tracker.startPolling();

    this.terminateApp = () => {
      isRunning = false;
      void revokeWrites();
      stopPolling();
      queryClient.unmount();
    };
    await this.advanceTime(0);
  }

  async restartApp(downtimeMs = 0) {
    this.terminateApp();
    await this.advanceTime(downtimeMs);
    await this.launchApp();
  }

  /** Does not wait for a delayed response. */
  submitRequest(id, request = ADVANCE_REQUEST) {
    void this.tracker.submitRequest(id, request);
    return this.advanceTime(0);
  }

  advanceTime(durationMs) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  findRequest(id) {
    return this.tracker.getRequests().find((request) => request.id === id);
  }

  async sendCall(name, options) {
    const { idempotencyKey, params } = options;
    const method = idempotencyKey ? 'post' : 'get';
    const id = idempotencyKey ?? params.id;
    const { arrivalMs, responseMs, error } = NETWORK_MODES[this.modes[method]];
    this.calls[method].push({ name, options, time: Date.now() });

    let status;
    if (arrivalMs !== undefined) {
      void waitForDelay(arrivalMs).then(() => {
        if (method === 'post' && !this.statuses.has(id))
          this.statuses.set(id, 'processing');
        status = this.statuses.get(id);
      });
    }
    await waitForDelay(responseMs);
    if (error) throw error;
    if (!status) throw new RequestError('NOT_FOUND', 404);
    return { id, status };
  }
}
