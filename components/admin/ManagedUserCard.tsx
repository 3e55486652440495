import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ManagedUser } from '../../types/api';
import { formatPhone } from '../../utils/text';
import { AppText, Avatar, Card, Icon, StatusBadge } from '../common';

interface ManagedUserCardProps {
  user: ManagedUser;
  guideCityName: string | undefined;
  onPress: () => void;
}

export function ManagedUserCard({ user, guideCityName, onPress }: ManagedUserCardProps): ReactNode {
  const isAdmin = user.roles.includes('admin');
  const isGuide = user.roles.includes('guide');
  const guideLabel = guideCityName ? `Guide · ${guideCityName}` : 'Guide';

  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 px-4 py-3">
      <Avatar name={user.name || user.email} />
      <View className="flex-1">
        <AppText weight="extrabold">{user.name || 'No name yet'}</AppText>
        <AppText variant="caption" color="textSecondary">
          {user.phone ? formatPhone(user.phone) : user.email}
        </AppText>
        {(isAdmin || isGuide) && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {isAdmin && <StatusBadge label="Admin" tone="success" icon="shield-checkmark" />}
            {isGuide && <StatusBadge label={guideLabel} tone="info" icon="walk" />}
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Card>
  );
}
