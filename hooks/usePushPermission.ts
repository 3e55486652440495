import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { ignorePushFailure, requestPushPermissionOnce } from '../services/push';
import type { PushPermission } from '../types/adapters';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionRequests {
  /** For a button that turns notifications on. */
  requestPermission: () => void;
  /** Asks at most once per install. Call it after a visit or booking, with no payment sheet open. */
  requestPermissionOnce: () => void;
}

/** Undefined until it is read. It is read again when the user returns from the phone's Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useAdapters();
  return useQuery({ queryKey: QUERY_KEY, queryFn: push.getPermission, networkMode: 'always' }).data;
}

/** `usePushRegistration` sends the token to the server once the permission is granted. */
export function usePushPermissionRequests(): PushPermissionRequests {
  const { push } = useAdapters();
  const queryClient = useQueryClient();

  async function refreshPermissionAfter(request: Promise<unknown>): Promise<void> {
    await request.catch(ignorePushFailure);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }

  return {
    requestPermission: () => void refreshPermissionAfter(push.register()),
    requestPermissionOnce: () => void refreshPermissionAfter(requestPushPermissionOnce(push)),
  };
}
