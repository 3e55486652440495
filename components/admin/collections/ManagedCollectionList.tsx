import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { useManagedCollections, useReorderCollections } from '../../../hooks/useManagedCollections';
import type { ManagedCollection } from '../../../types/api';
import { moveItem } from '../../../utils/arrays';
import { formatQuantity } from '../../../utils/text';
import {
  ActionBar,
  Button,
  Card,
  Divider,
  EmptyView,
  ListRow,
  Notice,
  QueryView,
  RemoteImage,
  ScrollContent,
} from '../../common';
import { ActiveBadge } from '../ActiveBadge';
import { OrderButtons } from './OrderButtons';

function describeHomes({ homes }: ManagedCollection): string {
  const unavailableCount = homes.filter((home) => home.status !== 'verified').length;
  const homeCount = formatQuantity(homes.length, 'home');
  return unavailableCount > 0 ? `${homeCount} · ${unavailableCount} unavailable` : homeCount;
}

interface ManagedCollectionListProps {
  cityId: string;
}

export function ManagedCollectionList({ cityId }: ManagedCollectionListProps): ReactNode {
  const navigation = useAppNavigation();
  const { isOffline } = useConnectivity();
  const collectionsQuery = useManagedCollections(cityId);
  const reordering = useReorderCollections(cityId);

  function renderCollections(collections: ManagedCollection[]): ReactNode {
    if (collections.length === 0) {
      return (
        <EmptyView
          illustration="noListings"
          title="No collections yet"
          message="Group homes under a theme, and tenants see them on Home."
        />
      );
    }
    return (
      <ScrollContent onRefresh={collectionsQuery.refetch}>
        <View className="gap-3">
          {collections.map((collection, index) => (
            <Card key={collection.id} className="px-3">
              <ListRow
                leading={
                  <RemoteImage
                    image={collection.homes[0]?.cover ?? null}
                    className="h-[52px] w-[52px] rounded-input"
                  />
                }
                title={collection.title}
                subtitle={describeHomes(collection)}
                onPress={() =>
                  navigation.navigate('CollectionEditor', { cityId, collectionId: collection.id })
                }
              />
              <Divider />
              <View className="flex-row items-center justify-between">
                <ActiveBadge isActive={collection.active} />
                <OrderButtons
                  title={collection.title}
                  index={index}
                  itemCount={collections.length}
                  disabled={isOffline || reordering.isPending}
                  onMove={(toIndex) =>
                    reordering.mutate(moveItem(collections, collection, toIndex))
                  }
                />
              </View>
            </Card>
          ))}
        </View>
        <Notice message="Home shows the active collections in this order." />
      </ScrollContent>
    );
  }

  return (
    <>
      <QueryView query={collectionsQuery}>{renderCollections}</QueryView>
      {collectionsQuery.data && (
        <ActionBar offlineMessage="Reconnect to change collections.">
          <Button
            requiresConnection
            icon="add"
            label="New collection"
            onPress={() => navigation.navigate('CollectionEditor', { cityId })}
            className="flex-1"
          />
        </ActionBar>
      )}
    </>
  );
}
