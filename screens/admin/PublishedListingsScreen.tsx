import type { ReactNode } from 'react';
import { CityScope } from '../../components/admin/CityScope';
import { ListingEntryRow } from '../../components/admin/ListingEntryRow';
import { PublishedListingSearch } from '../../components/admin/PublishedListingSearch';
import { Card, Screen, ScreenHeader } from '../../components/common';
import type { AppScreenProps } from '../../types/navigation';

export function PublishedListingsScreen({
  navigation,
  route,
}: AppScreenProps<'PublishedListings'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Live listings" />
      <CityScope initialCityId={route.params?.cityId}>
        {(cityId) => (
          <PublishedListingSearch
            cityId={cityId}
            renderListing={(listing) => (
              <Card className="px-3">
                <ListingEntryRow
                  listing={listing}
                  onPress={() => navigation.navigate('ListingReview', { propertyId: listing.id })}
                />
              </Card>
            )}
          />
        )}
      </CityScope>
    </Screen>
  );
}
