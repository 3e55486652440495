import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { usePushPermission } from '../../hooks/usePushPermission';
import type { PushPermission } from '../../types/adapters';
import type { NotificationSettings } from '../../types/api';
import { MenuRow } from '../common';

function formatPushState(permission: PushPermission, settings: NotificationSettings): string {
  return permission === 'granted' && Object.values(settings).includes(true) ? 'On' : 'Off';
}

export function NotificationSettingsRow(): ReactNode {
  const navigation = useAppNavigation();
  const permission = usePushPermission();
  const settings = useNotificationSettings().data;

  return (
    <MenuRow
      icon="notifications-outline"
      label="Notifications"
      value={permission && settings && formatPushState(permission, settings)}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
