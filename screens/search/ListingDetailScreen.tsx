import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { EmptyView, QueryView, Screen, ScreenHeader, Skeleton } from '../../components/common';
import { ListingActions } from '../../components/listings/ListingActions';
import { ListingOverview } from '../../components/listings/ListingOverview';
import { ListingSections } from '../../components/listings/ListingSections';
import { ListingToolbar } from '../../components/listings/ListingToolbar';
import { PhotoGallery } from '../../components/listings/PhotoGallery';
import { toGalleryPhoto } from '../../components/listings/galleryPhoto';
import { RADII } from '../../constants/theme';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useCachedListingSummary, useListing } from '../../hooks/useListing';
import { useOpenResults } from '../../hooks/useOpenResults';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { isAccessLost } from '../../services/errors';
import type { AppScreenProps } from '../../types/navigation';

const GALLERY_HEIGHT_RATIO = 0.41;

/** Keeps the amounts in view between the offline banner and the action bar's notice. */
const OFFLINE_GALLERY_HEIGHT_RATIO = 0.32;

/** The status bar, the toolbar and the body's rounded edge. */
const MIN_VISIBLE_GALLERY_HEIGHT = 130;

function SectionsSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Skeleton className="h-6 w-2/5 rounded-full" />
      <Skeleton className="h-10 rounded-full" />
      <Skeleton className="h-32 rounded-card" />
    </View>
  );
}

function PageSkeleton(): ReactNode {
  return (
    <View className="gap-5 px-gutter pt-1">
      <Skeleton className="h-56 rounded-sheet" />
      <SectionsSkeleton />
      <SectionsSkeleton />
    </View>
  );
}

function UnlistedView(): ReactNode {
  const openResults = useOpenResults();

  return (
    <EmptyView
      illustration="noResults"
      title="This home is not listed now"
      message="The owner has taken it down, or is updating its details."
      action={{ label: 'See other homes', onPress: openResults }}
    />
  );
}

export function ListingDetailScreen({ route }: AppScreenProps<'ListingDetail'>): ReactNode {
  const { propertyId } = route.params;
  const query = useListing(propertyId);
  const summary = useCachedListingSummary(propertyId);
  const refreshControl = useRefreshControl(query.refetch, useScreenInsets().top);
  const { isOffline } = useConnectivity();
  const heightRatio = isOffline ? OFFLINE_GALLERY_HEIGHT_RATIO : GALLERY_HEIGHT_RATIO;
  const galleryHeight = Math.round(useWindowDimensions().height * heightRatio);
  const [isGalleryHidden, setIsGalleryHidden] = useState(false);

  const listing = query.data ?? summary;
  const isUnlisted = isAccessLost(query.error);

  if (!listing || isUnlisted) {
    return (
      <Screen>
        <ScreenHeader title="Home details" />
        {isUnlisted ? (
          <UnlistedView />
        ) : (
          <QueryView query={query} skeleton={<PageSkeleton />}>
            {() => null}
          </QueryView>
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <ListingToolbar listing={listing} isOpaque={isGalleryHidden} />
      <ScrollView
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsGalleryHidden(
            galleryHeight - nativeEvent.contentOffset.y < MIN_VISIBLE_GALLERY_HEIGHT
          )
        }
        contentContainerClassName="grow">
        <PhotoGallery
          photos={(query.data?.photos ?? [listing.cover]).map(toGalleryPhoto)}
          height={galleryHeight}
          overlap={RADII.sheet}
        />
        <View className="grow gap-5 rounded-t-sheet bg-surface px-gutter pb-6 pt-5">
          <ListingOverview listing={listing} />
          <QueryView isSection query={query} skeleton={<SectionsSkeleton />}>
            {(loadedListing) => <ListingSections listing={loadedListing} />}
          </QueryView>
        </View>
      </ScrollView>
      <ListingActions listing={listing} />
    </Screen>
  );
}
