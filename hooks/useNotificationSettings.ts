import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getNotificationSettings, updateNotificationSettings } from '../services/notifications';
import type { NotificationSettings } from '../types/api';
import { useScreenQuery } from './useScreenQuery';

const QUERY_KEY = ['notificationSettings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useScreenQuery({ queryKey: QUERY_KEY, queryFn: getNotificationSettings });
}

export function useUpdateNotificationSettings(): UseMutationResult<
  NotificationSettings,
  Error,
  Partial<NotificationSettings>
> {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { skipsRefresh: true },
    mutationFn: updateNotificationSettings,
    // Responses for two switches can arrive in either order, so each applies only its own change.
    onSuccess: (saved, changes) =>
      queryClient.setQueryData<NotificationSettings>(QUERY_KEY, (cached) => ({
        ...(cached ?? saved),
        ...changes,
      })),
  });
}
