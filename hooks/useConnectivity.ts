import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Offline means that the API is unreachable, whatever the state of the phone's radios. */
export function useConnectivity(): { isOffline: boolean } {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  return { isOffline: !isOnline };
}
