import type { ReactNode } from 'react';
import { useUnreadNotificationCount } from '../../hooks/useNotificationList';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import { IconButton } from '../common';

/** Opens the notification list, after sign-in for a guest. */
export function NotificationBell(): ReactNode {
  const openPrivateRoute = useOpenPrivateRoute();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount === 0 ? 'Notifications' : `Notifications, ${unreadCount} unread`}
      badgeCount={unreadCount}
      onPress={() => openPrivateRoute({ name: 'Notifications', params: undefined })}
    />
  );
}
