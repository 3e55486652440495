import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageSet } from '../../types/api';
import { AppText, RemoteImage } from '../common';

interface HomeRowProps {
  cover: ImageSet | null;
  title: string;
  location: string;
}

export function HomeRow({ cover, title, location }: HomeRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <RemoteImage image={cover} className="h-14 w-16 self-start rounded-input" />
      <View className="flex-1">
        <AppText weight="extrabold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {location}
        </AppText>
      </View>
    </View>
  );
}
