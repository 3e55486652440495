import { createContext } from 'react';
import type { DeviceAdapters } from '../types/adapters';
import { useRequiredContext } from './useRequiredContext';

const AdaptersContext = createContext<DeviceAdapters | null>(null);

export const AdaptersProvider = AdaptersContext.Provider;

export function useAdapters(): DeviceAdapters {
  return useRequiredContext(AdaptersContext, 'AdaptersProvider');
}
