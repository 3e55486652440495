import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getToday } from '../../services/serverClock';
import { formatDate } from '../../utils/dates';
import { AppText, HeroHeader } from '../common';
import { NotificationBell } from '../notifications/NotificationBell';

interface OwnerHeroProps {
  /** Undefined while loading. */
  firstName: string | undefined;
}

export function OwnerHero({ firstName }: OwnerHeroProps): ReactNode {
  return (
    <HeroHeader skyline="none" overlap={72}>
      <View className="-mb-2 flex-row items-center gap-3">
        <View className="flex-1">
          <AppText
            variant="label"
            color="onBrand">{`Owner · ${formatDate(getToday(), 'EEEE, d MMM')}`}</AppText>
          <AppText role="heading" variant="title" color="onBrand" numberOfLines={2}>
            {firstName ? `Namaste, ${firstName}` : 'Namaste'}
          </AppText>
        </View>
        <NotificationBell />
      </View>
    </HeroHeader>
  );
}
