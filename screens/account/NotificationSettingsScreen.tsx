import type { ReactNode } from 'react';
import {
  Notice,
  OfflineNotice,
  QueryView,
  RowGroup,
  RowGroupSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
} from '../../components/common';
import { CategorySwitch } from '../../components/notifications/CategorySwitch';
import { PushPermissionCard } from '../../components/notifications/PushPermissionCard';
import { NOTIFICATION_CATEGORIES } from '../../constants/notifications';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { getKeys } from '../../utils/arrays';

export function NotificationSettingsScreen(): ReactNode {
  const settingsQuery = useNotificationSettings();

  return (
    <Screen>
      <ScreenHeader title="Notification settings" />
      <QueryView query={settingsQuery} skeleton={<RowGroupSkeleton />}>
        {(settings) => (
          <ScrollContent onRefresh={settingsQuery.refetch}>
            <OfflineNotice message="Reconnect to change these settings." />
            <PushPermissionCard />
            <Section title="Notify me about">
              <RowGroup>
                {getKeys(NOTIFICATION_CATEGORIES).map((category) => (
                  <CategorySwitch
                    key={category}
                    category={category}
                    isEnabled={settings[category]}
                  />
                ))}
              </RowGroup>
            </Section>
            <Notice message="Whatever you turn off still appears under the bell in the app." />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
