import { createContext, useContext } from 'react';
import type { DeviceAdapters } from '../types/adapters';

const AdaptersContext = createContext<DeviceAdapters | null>(null);

export const AdaptersProvider = AdaptersContext.Provider;

export function useAdapters(): DeviceAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersProvider ancestor');
  return adapters;
}
