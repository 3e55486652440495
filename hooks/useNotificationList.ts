import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import {
  getUnreadNotificationCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../services/notifications';
import type { UserNotification } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

/** Keeps the badge current on a phone that receives no push messages. */
const UNREAD_POLL_INTERVAL_MS = 60_000;

export function useNotificationList(): PagedQuery<UserNotification> {
  return usePagedQuery({ queryKey: ['notifications', 'list'], fetchPage: listNotifications });
}

/** 0 for a guest, and until the count has loaded. */
export function useUnreadNotificationCount(): number {
  const { user } = useSession();
  const { data } = useScreenQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: getUnreadNotificationCount,
    enabled: user !== null,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return user ? (data ?? 0) : 0;
}

/** A failure gets no toast: the user asked to open a record, and the notification stays unread. */
export function useMarkNotificationRead(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: {
      skipsRefresh: true,
      handledErrorCodes: ['unreachable', 'timeout', 'not_found', 'unauthorized'],
    },
    mutationFn: markNotificationRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: markAllNotificationsRead });
}
