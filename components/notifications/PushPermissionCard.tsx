import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { usePushPermission, usePushPermissionRequests } from '../../hooks/usePushPermission';
import { Button, Card, IconTile, ListRow } from '../common';

/** Renders nothing while the phone allows notifications. */
export function PushPermissionCard(): ReactNode {
  const permission = usePushPermission();
  const { requestPermission } = usePushPermissionRequests();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Card className="px-4 pb-4 pt-1">
      <ListRow
        leading={<IconTile icon="notifications-off-outline" tone="warning" />}
        title="Off on this phone"
        subtitle={
          isDenied
            ? 'Allow notifications for Chaabi in your phone’s Settings.'
            : 'Turn them on so you never miss a visit or a due date.'
        }
      />
      <Button
        size="small"
        label={isDenied ? 'Open Settings' : 'Turn on notifications'}
        onPress={isDenied ? openSettings : requestPermission}
      />
    </Card>
  );
}
