import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROPERTY_STATUS_APPEARANCES } from '../../constants/listings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import type { EditableListing } from '../../types/api';
import { formatLocalityAndRent } from '../../utils/listings';
import { ActionBar, Button, EmptyView, RemoteImage, Screen, ScrollContent } from '../common';
import { ListingRowCard } from '../owner/ListingRowCard';

const PENDING_TEXT = {
  title: 'Sent for verification',
  message: 'We check every home before tenants see it, and will notify you when yours is live.',
};
const VERIFIED_TEXT = {
  title: 'Changes saved',
  message: 'Your home is still live, and tenants see the new details now.',
};

interface PublishedViewProps {
  listing: EditableListing;
}

export function PublishedView({ listing }: PublishedViewProps): ReactNode {
  const navigation = useAppNavigation();
  const insets = useScreenInsets();

  return (
    <Screen>
      <ScrollContent>
        <View style={{ paddingTop: insets.top }} className="my-auto">
          <EmptyView
            illustration="success"
            {...(listing.status === 'verified' ? VERIFIED_TEXT : PENDING_TEXT)}
          />
          <ListingRowCard
            photo={<RemoteImage image={listing.photos[0] ?? null} className="flex-1" />}
            badge={PROPERTY_STATUS_APPEARANCES[listing.status]}
            title={listing.title}
            subtitle={formatLocalityAndRent(listing)}
            onPress={() => navigation.popTo('PropertyDashboard', { propertyId: listing.id })}
          />
        </View>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Go to my listings"
          onPress={() => navigation.popTo('Tabs', { screen: 'OwnerListings' })}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
