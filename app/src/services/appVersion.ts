import { version } from '../../package.json';
import type { Unsubscribe } from './deviceServices';

export const APP_VERSION = version;

// The version belongs to the process, so every API client reports to the same listeners.
const listeners = new Set<() => void>();

/** Calls `listener` whenever the server refuses `APP_VERSION` as too old. */
export function onUpdateRequired(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function reportUpdateRequired(): void {
  listeners.forEach((listener) => listener());
}
