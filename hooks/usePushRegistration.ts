import { useEffect, useRef } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { ignorePushFailure, syncPushDevice } from '../services/push';
import { useConnectivity } from './useConnectivity';
import { usePushPermission } from './usePushPermission';

/** Registers the phone at launch, sign-in and reconnection. It never asks for permission. */
export function usePushRegistration(): void {
  const { push } = useAdapters();
  const userId = useSession().user?.id;
  const permission = usePushPermission();
  const { isOffline } = useConnectivity();
  const hadSessionRef = useRef(false);

  useEffect(() => {
    if (!userId || permission !== 'granted' || isOffline) return;
    syncPushDevice(push).catch(ignorePushFailure);
  }, [push, userId, permission, isOffline]);

  // The server never learns of an offline sign-out, so the phone invalidates its own token too.
  useEffect(() => {
    if (hadSessionRef.current && !userId) push.unregister().catch(ignorePushFailure);
    hadSessionRef.current = userId !== undefined;
  }, [push, userId]);
}
