import { createContext, useSyncExternalStore } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import type { RequestStore } from '../utils/requestStore';
import type { StoredRequest } from '../utils/storedRequest';

export const RequestStoreContext = createContext<RequestStore | null>(null);

export function useRequestStore(): RequestStore {
  return useRequiredContext(RequestStoreContext, 'RequestStoreContext');
}

export function useStoredRequest(): StoredRequest | null {
  const store = useRequestStore();
  return useSyncExternalStore(store.onRequestChange, store.getRequest);
}
