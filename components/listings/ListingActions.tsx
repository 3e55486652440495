import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenPrivateRoute } from '../../hooks/useOpenPrivateRoute';
import { useOpenResults } from '../../hooks/useOpenResults';
import type { Listing, ListingSummary } from '../../types/api';
import { ActionBar, AppText, Button, Notice } from '../common';

interface ListingActionsProps {
  /** The viewer's own fields are absent until the listing has loaded. */
  listing: ListingSummary & Partial<Listing>;
}

export function ListingActions({ listing }: ListingActionsProps): ReactNode {
  const openPrivateRoute = useOpenPrivateRoute();
  const openResults = useOpenResults();
  const { bookingId, isOwnListing, canBook = true } = listing;
  const params = { propertyId: listing.id };

  if (bookingId) {
    return (
      <ActionBar>
        <Button
          label="View your booking"
          onPress={() => openPrivateRoute({ name: 'BookingProgress', params: { bookingId } })}
          className="flex-1"
        />
      </ActionBar>
    );
  }

  if (isOwnListing) {
    return (
      <ActionBar>
        <Button
          label="Manage your listing"
          onPress={() => openPrivateRoute({ name: 'PropertyDashboard', params })}
          className="flex-1"
        />
      </ActionBar>
    );
  }

  if (listing.status !== 'verified') {
    return (
      <ActionBar>
        <View className="flex-1">
          <AppText variant="label" weight="extrabold">
            This home is no longer available
          </AppText>
        </View>
        <Button label="See other homes" onPress={() => openResults({ type: listing.type })} />
      </ActionBar>
    );
  }

  return (
    <ActionBar
      offlineMessage="Reconnect to book a visit or this home."
      footnote={
        !canBook && (
          <Notice
            icon="time-outline"
            message="Someone is booking this home. It opens again if they do not pay within 30 minutes."
          />
        )
      }>
      <Button
        requiresConnection
        variant="outline"
        icon="calendar-clear-outline"
        label="Book visit"
        onPress={() => openPrivateRoute({ name: 'VisitBooking', params })}
        className="flex-1"
      />
      <Button
        requiresConnection
        label="Book now"
        disabled={!canBook}
        onPress={() => openPrivateRoute({ name: 'NewBooking', params })}
        className="flex-1"
      />
    </ActionBar>
  );
}
