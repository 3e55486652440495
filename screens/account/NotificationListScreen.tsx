import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  EmptyView,
  IconButton,
  ListSkeleton,
  PagedList,
  Screen,
  ScreenHeader,
  TextLink,
} from '../../components/common';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { useConnectivity } from '../../hooks/useConnectivity';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotificationList,
  useUnreadNotificationCount,
} from '../../hooks/useNotificationList';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import { getToday } from '../../services/serverClock';
import type { UserNotification } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';
import { getDayHeading } from '../../utils/dayHeadings';
import { getTargetRoute } from '../../utils/notificationTargets';
import { showToast } from '../../utils/toast';

export function NotificationListScreen({ navigation }: AppScreenProps<'Notifications'>): ReactNode {
  const listQuery = useNotificationList();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const openPrivateRoute = useOpenPrivateRoute();
  const { isOffline } = useConnectivity();

  const notifications = listQuery.data?.items ?? [];
  const hasUnread = unreadCount > 0 || notifications.some(({ read }) => !read);

  function openNotification(notification: UserNotification): void {
    if (!notification.read) markRead.mutate(notification.id);
    openPrivateRoute(getTargetRoute(notification));
  }

  function handleMarkAllRead(): void {
    if (isOffline) showToast('error', 'Reconnect to mark these as read.');
    else markAllRead.mutate();
  }

  function renderNotification(notification: UserNotification, index: number): ReactElement {
    const dayHeading = getDayHeading(notification, notifications[index - 1], getToday());

    return (
      <View className="gap-2.5">
        {dayHeading !== null && (
          <View className="flex-row items-center justify-between gap-3 pt-2">
            <AppText role="heading" variant="subheading">
              {dayHeading}
            </AppText>
            {index === 0 && hasUnread && (
              <TextLink icon="checkmark-done" label="Mark all read" onPress={handleMarkAllRead} />
            )}
          </View>
        )}
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Notifications"
        trailing={
          <IconButton
            icon="settings-outline"
            label="Notification settings"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <PagedList
        query={listQuery}
        skeleton={<ListSkeleton leading="icon" />}
        renderItem={renderNotification}
        emptyView={
          <EmptyView
            illustration="success"
            title="You’re all caught up"
            message="Updates on your visits, bookings and rent will appear here."
          />
        }
      />
    </Screen>
  );
}
