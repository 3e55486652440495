import type { ReactNode } from 'react';
import { BookingForm } from '../../components/booking/BookingForm';
import { BookingSkeleton } from '../../components/booking/BookingSkeleton';
import { EmptyView, QueryView, Screen, ScreenHeader } from '../../components/common';
import { useNewBooking } from '../../hooks/useNewBooking';
import { getErrorMessage, hasErrorCode } from '../../services/errors';
import type { AppScreenProps } from '../../types/navigation';

export function NewBookingScreen({ route, navigation }: AppScreenProps<'NewBooking'>): ReactNode {
  const flow = useNewBooking(route.params.propertyId);
  const { error } = flow.previewQuery;
  const isRefused =
    hasErrorCode(error, 'property_unavailable') || hasErrorCode(error, 'own_listing');

  return (
    <Screen>
      <ScreenHeader title="Book this home" />
      {/* The tenant's own payment also makes the home unavailable, just before this screen closes. */}
      {isRefused && !flow.isSubmitting ? (
        <EmptyView
          illustration="noResults"
          title="Not available to book"
          message={getErrorMessage(error)}
          action={{ label: 'See other homes', onPress: navigation.popToTop }}
        />
      ) : (
        <QueryView query={flow.previewQuery} skeleton={<BookingSkeleton />}>
          {(preview) => <BookingForm preview={preview} flow={flow} />}
        </QueryView>
      )}
    </Screen>
  );
}
