import { createContext } from 'react';
import type { DeviceServices } from '../services/deviceServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<DeviceServices | null>(null);

/** Storage and notification writes through these services stop at sign-out. */
export function useServices(): DeviceServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
