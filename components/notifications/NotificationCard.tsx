import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NOTIFICATION_CATEGORIES } from '../../constants/notifications';
import type { UserNotification } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { AppText, Card, IconTile } from '../common';

interface NotificationCardProps {
  notification: UserNotification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
  const { category, title, body, read, createdAt } = notification;
  const { icon, tone } = NOTIFICATION_CATEGORIES[category];

  return (
    <Card onPress={onPress} className="flex-row gap-3 p-3">
      <IconTile icon={icon} tone={read ? 'muted' : tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <AppText weight={read ? 'bold' : 'extrabold'} className="flex-1">
            {title}
          </AppText>
          <View className="min-h-[22px] flex-row items-center gap-1.5">
            <AppText variant="micro" color={read ? 'textSecondary' : 'primary'}>
              {formatTime(createdAt)}
            </AppText>
            {!read && (
              <View role="img" aria-label="Unread" className="h-2 w-2 rounded-full bg-primary" />
            )}
          </View>
        </View>
        <AppText variant="caption" color="textSecondary">
          {body}
        </AppText>
      </View>
    </Card>
  );
}
