import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { User } from '../../types/api';
import { formatPhone, getInitials } from '../../utils/text';
import { AppText, GradientFill } from '../common';

interface AccountIdentityProps {
  user: User;
}

export function AccountIdentity({ user }: AccountIdentityProps): ReactNode {
  return (
    <View className="items-center gap-1">
      <View className="mb-1 h-[92px] w-[92px] items-center justify-center rounded-full border-4 border-surface bg-surface">
        <GradientFill gradient="action" borderRadius={46} />
        <AppText variant="display" color="onAction" allowFontScaling={false}>
          {getInitials(user.name || user.email)}
        </AppText>
      </View>
      <AppText role="heading" variant="title" className="text-center">
        {user.name}
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-3">
        {user.phone !== null && (
          <AppText variant="caption" color="textSecondary">
            {formatPhone(user.phone)}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" className="shrink text-center">
          {user.email}
        </AppText>
      </View>
    </View>
  );
}
