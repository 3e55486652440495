import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { recheckConnectivity } from '../../services/connectivity';
import { formatTime } from '../../utils/dates';
import { AppText, Icon, TextLink } from '../common';

export function ConnectivityBanner(): ReactNode {
  const insets = useSafeAreaInsets();
  const queries = useQueryClient().getQueryCache().getAll();
  const savedAt = Math.max(0, ...queries.map((query) => query.state.dataUpdatedAt));

  return (
    <View role="alert" style={{ paddingTop: insets.top }} className="bg-inverse">
      <View className="flex-row items-center gap-3 px-gutter py-2.5">
        <Icon name="cloud-offline-outline" size={24} color="onInverse" />
        <View className="flex-1">
          <AppText variant="label" weight="extrabold" color="onInverse">
            You’re offline
          </AppText>
          <AppText variant="caption" color="onInverse">
            {savedAt > 0
              ? `Showing details saved at ${formatTime(new Date(savedAt))}`
              : 'Check your connection'}
          </AppText>
        </View>
        <TextLink label="Retry" color="inversePrimary" onPress={recheckConnectivity} />
      </View>
    </View>
  );
}
