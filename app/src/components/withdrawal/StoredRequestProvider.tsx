import { useState, type ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';
import { RequestStoreContext } from './hooks/useRequestStore';
import { createRequestStore } from './utils/requestStore';

interface StoredRequestProviderProps {
  children: ReactNode;
}

export function StoredRequestProvider({
  children,
}: StoredRequestProviderProps) {
  const { keyValueStore } = useServices();
  const [store] = useState(() => createRequestStore(keyValueStore));
  return <RequestStoreContext value={store}>{children}</RequestStoreContext>;
}
