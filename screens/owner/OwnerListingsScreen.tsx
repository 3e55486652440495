import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Button,
  EmptyView,
  Notice,
  PagedList,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { ListingStatusTabs } from '../../components/owner/ListingStatusTabs';
import { LocalDraftList } from '../../components/owner/LocalDraftList';
import { OwnedListingCard } from '../../components/owner/OwnedListingCard';
import { useLocalDrafts } from '../../hooks/useLocalDrafts';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import { useOwnedListings } from '../../hooks/useOwner';
import type { PropertyStatus } from '../../types/api';
import type { TabScreenProps } from '../../types/navigation';

/** The title and the full button label fit on one line from this width, at the default text size. */
const FULL_HEADER_WIDTH = 375;

export function OwnerListingsScreen({
  navigation,
  route,
}: TabScreenProps<'OwnerListings'>): ReactNode {
  const status = route.params?.status;
  const openPrivateRoute = useOpenPrivateRoute();
  const listingsQuery = useOwnedListings(status);
  const localDrafts = useLocalDrafts();

  const { width, fontScale } = useWindowDimensions();
  const addLabel = width / fontScale < FULL_HEADER_WIDTH ? 'Add' : 'Add property';

  const showsDrafts = status === undefined || status === 'draft';
  const listings = listingsQuery.data?.items;
  const isListUnavailable = !listings && (listingsQuery.isPaused || listingsQuery.isError);
  // The server's list can be missing, or older than a draft that was synced before going offline.
  const unlistedDrafts = localDrafts
    .filter((draft) => showsDrafts && (isListUnavailable || !draft.isSubmitted))
    .filter((draft) => !listings?.some(({ id }) => id === draft.id));
  const hasUnlistedDrafts = unlistedDrafts.length > 0;
  const hasOnlyLocalDrafts = hasUnlistedDrafts && (isListUnavailable || listings?.length === 0);
  const hasNoListings = status === undefined && listings?.length === 0 && !hasUnlistedDrafts;

  function openWizard(): void {
    openPrivateRoute({ name: 'ListingWizard', params: {} });
  }

  function selectStatus(newStatus: PropertyStatus | undefined): void {
    navigation.setParams({ status: newStatus });
  }

  const emptyView = status ? (
    <EmptyView
      illustration="noResults"
      title={`No ${status} listings`}
      message="None of your homes has this status."
      action={{ label: 'Show all', variant: 'tonal', onPress: () => selectStatus(undefined) }}
    />
  ) : (
    <EmptyView
      illustration="noListings"
      title="No listings yet"
      message="List your home in six short steps, and pay no brokerage."
      action={{ label: 'List your home', onPress: openWizard }}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        variant="tab"
        title="My listings"
        trailing={
          <Button
            size="small"
            icon="add"
            label={addLabel}
            accessibilityLabel="Add property"
            onPress={openWizard}
          />
        }
      />
      {!hasNoListings && (
        <View className="px-gutter pb-2">
          <ListingStatusTabs
            status={status}
            listingCounts={
              hasUnlistedDrafts ? undefined : listingsQuery.data?.firstPage?.listingCounts
            }
            onChange={selectStatus}
          />
        </View>
      )}
      {hasOnlyLocalDrafts ? (
        <ScrollContent onRefresh={listingsQuery.refetch}>
          <LocalDraftList drafts={unlistedDrafts} />
          {isListUnavailable && (
            <Notice
              icon="cloud-offline-outline"
              message="The listings in your account did not load. Pull down to try again."
            />
          )}
        </ScrollContent>
      ) : (
        <PagedList
          key={status}
          query={listingsQuery}
          header={<LocalDraftList drafts={unlistedDrafts} />}
          renderItem={(listing) => (
            <OwnedListingCard
              listing={listing}
              localDraft={localDrafts.find(({ id }) => id === listing.id)}
            />
          )}
          emptyView={emptyView}
        />
      )}
    </Screen>
  );
}
