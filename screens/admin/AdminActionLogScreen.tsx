import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Avatar,
  Card,
  EmptyView,
  IconTile,
  ListSkeleton,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useAdminActions } from '../../hooks/useAdminConsole';
import type { AdminAction } from '../../types/api';
import { formatDateTime } from '../../utils/dates';

function AdminActionCard({ action }: { action: AdminAction }): ReactNode {
  const description = [action.subjectName, action.detail].filter(Boolean).join(' · ');
  const author = action.adminName ?? 'a server command';

  return (
    <Card className="flex-row gap-3 p-4">
      {action.adminName === null ? (
        <IconTile icon="terminal-outline" tone="muted" />
      ) : (
        <Avatar name={action.adminName} />
      )}
      <View className="flex-1 gap-0.5">
        <AppText weight="extrabold">{action.title}</AppText>
        {description !== '' && (
          <AppText variant="label" weight="semibold">
            {description}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {`By ${author} · ${formatDateTime(action.createdAt, 'd MMM yyyy')}`}
        </AppText>
      </View>
    </Card>
  );
}

export function AdminActionLogScreen(): ReactNode {
  const actionsQuery = useAdminActions();

  return (
    <Screen>
      <ScreenHeader title="Action log" />
      <PagedList
        query={actionsQuery}
        skeleton={<ListSkeleton leading="icon" />}
        renderItem={(action) => <AdminActionCard action={action} />}
        emptyView={
          <EmptyView
            illustration="noResults"
            title="No actions yet"
            message="Every change that an admin makes is listed here, with who made it and when."
          />
        }
      />
    </Screen>
  );
}
