import type { ReactNode } from 'react';
import { NOTIFICATION_CATEGORIES } from '../../constants/notifications';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useUpdateNotificationSettings } from '../../hooks/useNotificationSettings';
import type { NotificationCategory } from '../../types/api';
import { IconTile, SwitchRow } from '../common';

interface CategorySwitchProps {
  category: NotificationCategory;
  isEnabled: boolean;
}

/** Shows the new position while it is saved, and returns to `isEnabled` if the save fails. */
export function CategorySwitch({ category, isEnabled }: CategorySwitchProps): ReactNode {
  const { isOffline } = useConnectivity();
  const update = useUpdateNotificationSettings();
  const { label, description, icon, tone } = NOTIFICATION_CATEGORIES[category];
  const pendingValue = update.isPending ? update.variables[category] : undefined;

  return (
    <SwitchRow
      label={label}
      description={description}
      leading={<IconTile icon={icon} tone={tone} />}
      value={pendingValue ?? isEnabled}
      disabled={isOffline}
      onChange={(value) => update.mutate({ [category]: value })}
    />
  );
}
