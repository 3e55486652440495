import type { ReactNode } from 'react';
import type { Booking } from '../../types/api';
import { describePendingStep } from '../../utils/bookings';
import { formatDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { AppText, Card, FigureRow, Notice, Section } from '../common';
import { RentProgressBar } from '../payments/RentProgressBar';

interface RentProgressSectionProps {
  booking: Booking;
}

export function RentProgressSection({ booking }: RentProgressSectionProps): ReactNode {
  const rentDues = booking.payments.filter((due) => due.type === 'rent' && due.voidedAt === null);
  const pendingStep = describePendingStep(booking);

  return (
    <Section
      title="Rent"
      trailing={
        <AppText
          variant="label"
          color="textSecondary">{`${booking.paidRentCount} of ${rentDues.length} paid`}</AppText>
      }>
      <Card className="gap-3.5 p-4">
        <RentProgressBar dues={rentDues} />
        <FigureRow
          figures={[
            { label: 'Monthly rent', value: formatRupees(booking.rentPaise) },
            { label: 'Deposit', value: formatRupees(booking.depositPaise) },
            { label: 'Last day', value: formatDate(booking.endDate) },
          ]}
        />
        {pendingStep !== null && (
          <Notice
            icon="time-outline"
            tone={booking.overduePaise > 0 ? 'danger' : 'muted'}
            message={pendingStep}
          />
        )}
      </Card>
    </Section>
  );
}
