import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { CollectionCard } from '../../components/collections/CollectionCard';
import { EmptyView, PagedList, Screen, ScreenHeader } from '../../components/common';
import { useCollections } from '../../hooks/useCollections';
import type { HomeStackParamList } from '../../types/navigation';

export function CollectionsScreen({
  navigation,
  route,
}: StackScreenProps<HomeStackParamList, 'Collections'>): ReactNode {
  const query = useCollections(route.params.cityId);

  return (
    <Screen>
      <ScreenHeader title="Collections" />
      <PagedList
        query={query}
        renderItem={(collection) => <CollectionCard collection={collection} size="large" />}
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
