import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CollectionCard } from '../../components/collections/CollectionCard';
import { EmptyView, PagedList, Screen, ScreenHeader, Skeleton } from '../../components/common';
import { useCollections } from '../../hooks/useCollections';
import type { HomeStackScreenProps } from '../../types/navigation';

export function CollectionsScreen({
  navigation,
  route,
}: HomeStackScreenProps<'Collections'>): ReactNode {
  const query = useCollections(route.params.cityId);

  return (
    <Screen>
      <ScreenHeader title="Collections" />
      <PagedList
        query={query}
        renderItem={(collection) => <CollectionCard collection={collection} size="large" />}
        skeleton={
          <View className="gap-3 px-gutter pt-1">
            <Skeleton className="h-56 rounded-card" />
            <Skeleton className="h-56 rounded-card" />
            <Skeleton className="h-56 rounded-card" />
          </View>
        }
        emptyView={
          <EmptyView
            illustration="noListings"
            title="No collections yet"
            message="You can still search every verified home in the city."
            action={{ label: 'See all homes', onPress: () => navigation.replace('Results') }}
          />
        }
      />
    </Screen>
  );
}
