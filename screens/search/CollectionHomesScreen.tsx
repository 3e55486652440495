import type { ReactNode } from 'react';
import { AppText, EmptyView, PagedList, Screen, ScreenHeader } from '../../components/common';
import { ListingCard, ListingListSkeleton } from '../../components/listings/ListingCard';
import { SaveButton } from '../../components/saved/SaveButton';
import { useCollectionHomes } from '../../hooks/useCollections';
import type { HomeStackScreenProps } from '../../types/navigation';
import { formatQuantity } from '../../utils/text';

export function CollectionHomesScreen({
  navigation,
  route,
}: HomeStackScreenProps<'CollectionHomes'>): ReactNode {
  const query = useCollectionHomes(route.params.collectionId);
  const collection = query.data?.firstPage?.collection;

  return (
    <Screen>
      <ScreenHeader
        title={collection?.title ?? 'Collection'}
        trailing={
          collection &&
          query.data?.items.length !== 0 && (
            <AppText variant="label" color="textSecondary">
              {formatQuantity(collection.homeCount, 'home')}
            </AppText>
          )
        }
      />
      <PagedList
        query={query}
        renderItem={(listing) => (
          <ListingCard listing={listing} accessory={<SaveButton listing={listing} />} />
        )}
        skeleton={<ListingListSkeleton />}
        emptyView={
          <EmptyView
            illustration="noListings"
            title="These homes are taken"
            message="You can still search every verified home in the city."
            action={{ label: 'See all homes', onPress: () => navigation.replace('Results') }}
          />
        }
      />
    </Screen>
  );
}
