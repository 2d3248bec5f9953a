import { createContext } from 'react';
import type { AppSettings } from '../services/deviceServices';
import { useRequiredContext } from './useRequiredContext';

export const SettingsContext = createContext<AppSettings | null>(null);

export function useSettings(): AppSettings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
