import type { KeyValueStore } from '../../../services/deviceServices';
import { trackedRequestSchema, type TrackedRequest } from './trackedRequest';

const STORAGE_KEY = 'storedRequest';

// The schema's output is not used: a default or a transform would change the body of a resend.
function isTrackedRequest(value: unknown): value is TrackedRequest {
  return trackedRequestSchema.safeParse(value).success;
}

export function createRequestStorage(keyValueStore: KeyValueStore) {
  let lastWrite = Promise.resolve();

  return {
    /** Omits what is unreadable: it cannot be resent, and Activity has its outcome. */
    async readRequests(): Promise<TrackedRequest[]> {
      try {
        const json = (await keyValueStore.getItem(STORAGE_KEY)) ?? '[]';
        // The first release stored one request instead of an array.
        return [JSON.parse(json)].flat().filter(isTrackedRequest);
      } catch {
        return [];
      }
    },

    /** Writes are serialized, so that a slow one cannot overwrite a later one. */
    writeRequests(requests: TrackedRequest[]): Promise<void> {
      const writeItem = () =>
        keyValueStore.setItem(STORAGE_KEY, JSON.stringify(requests));
      lastWrite = lastWrite.then(writeItem, writeItem);
      return lastWrite;
    },
  };
}
