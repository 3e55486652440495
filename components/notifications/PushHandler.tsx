import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useMarkNotificationRead } from '../../hooks/useNotificationList';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { isPrivateQuery } from '../../services/queryFilters';
import type { PushMessage } from '../../types/adapters';
import { getTargetRoute } from '../../utils/notificationTargets';

/** Mount it once navigation is ready, because the tap that launched the app navigates at once. */
export function PushHandler(): ReactNode {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  // The current screen can hold unsaved input for another record of the same type.
  const openPrivateRoute = useOpenPrivateRoute('push');
  const markRead = useMarkNotificationRead();
  usePushRegistration();

  const openMessage = useEffectEvent((message: PushMessage) => {
    markRead.mutate(message.notificationId);
    openPrivateRoute(getTargetRoute(message));
  });

  useEffect(() => push.onOpen((message) => openMessage(message)), [push]);
  useEffect(
    () => push.onMessage(() => void queryClient.invalidateQueries({ predicate: isPrivateQuery })),
    [push, queryClient]
  );

  return null;
}
