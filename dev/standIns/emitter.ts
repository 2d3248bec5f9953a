import type { Unsubscribe } from '../../app/src/services/deviceServices';

export function createEmitter<Event>() {
  const listeners = new Set<(event: Event) => void>();
  return {
    hasListeners: () => listeners.size > 0,
    addListener(listener: (event: Event) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(event: Event) {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}
