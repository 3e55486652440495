import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Booking } from '../../types/api';
import { MenuRow, RowGroup } from '../common';
import { CancelBookingSheet } from './CancelBookingSheet';

interface BookingMenuProps {
  booking: Booking;
}

export function BookingMenu({ booking }: BookingMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const { id: bookingId, propertyId, agreementId, payments, status } = booking;
  const moveInReceipts = payments.filter((due) => due.type !== 'rent' && due.hasReceipt);
  const hasRentSchedule = payments.some((due) => due.type === 'rent' && due.voidedAt === null);

  return (
    <>
      <RowGroup>
        {agreementId !== null && (
          <MenuRow
            icon="document-text-outline"
            label="Rental agreement"
            onPress={() => navigation.navigate('Agreement', { agreementId })}
          />
        )}
        {hasRentSchedule && (
          <MenuRow
            icon="calendar-outline"
            label="Rent schedule"
            onPress={() => navigation.navigate('RentSchedule', { bookingId })}
          />
        )}
        {(status === 'active' || status === 'ended') && (
          <MenuRow
            icon="clipboard-outline"
            label="Move-in record"
            onPress={() => navigation.navigate('MoveInRecord', { bookingId })}
          />
        )}
        {moveInReceipts.map(({ id: paymentId, label }) => (
          <MenuRow
            key={paymentId}
            icon="receipt-outline"
            label={`${label} receipt`}
            onPress={() => navigation.navigate('PaymentReceipt', { paymentId })}
          />
        ))}
        {status !== 'ended' && (
          <MenuRow
            icon="home-outline"
            label="View listing"
            onPress={() => navigation.navigate('ListingDetail', { propertyId })}
          />
        )}
        {booking.canGiveNotice && (
          <MenuRow
            icon="exit-outline"
            label="Give notice"
            onPress={() => navigation.navigate('LeaseNotice', { bookingId })}
          />
        )}
        {booking.canCancel && (
          <MenuRow
            variant="destructive"
            icon="close-circle-outline"
            label={booking.role === 'admin' ? 'Cancel and refund' : 'Cancel booking'}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </RowGroup>
      <CancelBookingSheet
        booking={booking}
        isOpen={isCancelling && booking.canCancel}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}
