import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '../common';

interface LocalityLineProps {
  locality: string;
  distanceKm?: number;
}

export function LocalityLine({ locality, distanceKm }: LocalityLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="location-outline" size={14} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
        {locality}
      </AppText>
      {distanceKm !== undefined && (
        <AppText variant="caption" color="textSecondary" className="shrink-0">
          {`· ${distanceKm.toFixed(distanceKm < 10 ? 1 : 0)} km`}
        </AppText>
      )}
    </View>
  );
}
