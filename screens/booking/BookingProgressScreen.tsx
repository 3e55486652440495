import type { ReactNode } from 'react';
import { BookedHomeCard } from '../../components/booking/BookedHomeCard';
import { BookingActionBar } from '../../components/booking/BookingActionBar';
import { BookingHero } from '../../components/booking/BookingHero';
import { BookingMenu } from '../../components/booking/BookingMenu';
import { BookingSkeleton } from '../../components/booking/BookingSkeleton';
import { BookingTimeline } from '../../components/booking/BookingTimeline';
import { CancellationCard } from '../../components/booking/CancellationCard';
import { RentProgressSection } from '../../components/booking/RentProgressSection';
import { TokenCountdown } from '../../components/booking/TokenCountdown';
import { QueryView, Screen, ScreenHeader, ScrollContent, Section } from '../../components/common';
import { MoveOutCard } from '../../components/moveOut/MoveOutCard';
import { InstallmentOffer } from '../../components/payments/InstallmentOffer';
import { RefundStatusCard } from '../../components/payments/RefundStatusCard';
import { useBooking } from '../../hooks/useBookings';
import { isAccessLost } from '../../services/errors';
import type { Booking } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

interface BookingSectionsProps {
  booking: Booking;
}

function BookingSections({ booking }: BookingSectionsProps): ReactNode {
  const { status, expiresAt, cancellation, refunds } = booking;
  // After move-in the rent matters more than the finished steps, so those move to the end.
  const hasMovedIn = booking.timeline.every((step) => step.state === 'done');

  return (
    <>
      <BookedHomeCard booking={booking} />
      <MoveOutCard booking={booking} />
      {status === 'pending_token' && expiresAt !== null && <TokenCountdown expiresAt={expiresAt} />}
      {cancellation && <CancellationCard cancellation={cancellation} viewerRole={booking.role} />}
      <InstallmentOffer payments={booking.payments} />
      {refunds.length > 0 && (
        <Section title={refunds.length === 1 ? 'Refund' : 'Refunds'}>
          {refunds.map((refund) => (
            <RefundStatusCard key={refund.id} refund={refund} />
          ))}
        </Section>
      )}
      {hasMovedIn ? (
        <RentProgressSection booking={booking} />
      ) : (
        <BookingTimeline booking={booking} />
      )}
      <BookingMenu booking={booking} />
      {hasMovedIn && <BookingTimeline booking={booking} />}
    </>
  );
}

export function BookingProgressScreen({ route }: AppScreenProps<'BookingProgress'>): ReactNode {
  const query = useBooking(route.params.bookingId);
  const hasHero = query.data !== undefined && !isAccessLost(query.error);

  return (
    <Screen>
      {!hasHero && <ScreenHeader title="Booking" />}
      <QueryView query={query} skeleton={<BookingSkeleton />}>
        {(booking) => (
          <>
            <ScrollContent hero={<BookingHero booking={booking} />} onRefresh={query.refetch}>
              <BookingSections booking={booking} />
            </ScrollContent>
            <BookingActionBar booking={booking} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
