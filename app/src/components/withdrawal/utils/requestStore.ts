import type { KeyValueStore } from '../../../services/deviceServices';
import { storedRequestSchema, type StoredRequest } from './storedRequest';

const STORAGE_KEY = 'storedRequest';

export type RequestStore = ReturnType<typeof createRequestStore>;

/** Holds the latest confirmed request, in memory and on the device, until it is settled. */
export function createRequestStore(keyValueStore: KeyValueStore) {
  const listeners = new Set<() => void>();
  let currentRequest: StoredRequest | null = null;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function publishRequest(request: StoredRequest | null) {
    currentRequest = request;
    listeners.forEach((listener) => listener());
  }

  // Writes are queued so that removing an old request cannot overtake saving a new one.
  function writeRequest(request: StoredRequest | null): Promise<void> {
    const write = lastWrite.then(() =>
      request
        ? keyValueStore.setItem(STORAGE_KEY, JSON.stringify(request))
        : keyValueStore.removeItem(STORAGE_KEY)
    );
    lastWrite = write.catch(() => undefined);
    return write;
  }

  // If this write fails, the next launch finds the earlier state and asks the server again.
  function replaceRequest(request: StoredRequest | null) {
    publishRequest(request);
    void writeRequest(request);
  }

  async function restoreRequest(): Promise<void> {
    const json = await keyValueStore.getItem(STORAGE_KEY);
    if (json === null) return;
    const request = storedRequestSchema.parse(JSON.parse(json));
    const wasInterrupted = request.state === 'sending';
    publishRequest(
      wasInterrupted ? { ...request, state: 'unacknowledged' } : request
    );
  }

  return {
    /** An unreadable entry counts as absent: it cannot be resent, and Activity has the outcome. */
    restoration: restoreRequest().catch(() => undefined),
    getRequest: () => currentRequest,
    onRequestChange(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Resolves once `request` would survive the app being killed. */
    async saveRequest(request: StoredRequest) {
      // From here on, a late response for the previous request cannot overwrite this one.
      publishRequest(null);
      await writeRequest(request);
      publishRequest(request);
    },
    updateRequest(
      id: string,
      changes: Partial<
        Pick<StoredRequest, 'state' | 'refusalCode' | 'lastSentAt'>
      >
    ) {
      if (currentRequest?.id === id)
        replaceRequest({ ...currentRequest, ...changes });
    },
    removeRequest(id: string) {
      if (currentRequest?.id === id) replaceRequest(null);
    },
  };
}
