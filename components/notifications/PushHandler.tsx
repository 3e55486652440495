import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useMarkNotificationRead } from '../../hooks/useNotificationList';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import { usePushRegistration } from '../../hooks/usePushRegistration';
import { isPrivateQuery } from '../../services/queryClient';
import type { PushMessage } from '../../types/adapters';
import { getTargetRoute } from '../../utils/notificationTargets';

/** Mount it once navigation is ready, because the tap that launched the app navigates at once. */
export function PushHandler(): ReactNode {
  const { push } = useAdapters();
  const queryClient = useQueryClient();
  const openPrivateRoute = useOpenPrivateRoute();
  const markRead = useMarkNotificationRead();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  usePushRegistration();

  const openMessage = useEffectEvent((message: PushMessage) => {
    markRead.mutate(message.notificationId);
    // A sheet is drawn above every screen, so an open one would cover the record.
    dismissSheets();
    openPrivateRoute(getTargetRoute(message));
  });

  useEffect(() => push.onOpen((message) => openMessage(message)), [push]);
  useEffect(
    () => push.onMessage(() => void queryClient.invalidateQueries({ predicate: isPrivateQuery })),
    [push, queryClient]
  );

  return null;
}
