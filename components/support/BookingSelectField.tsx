import type { ReactNode } from 'react';
import { useBookingList } from '../../hooks/useBookings';
import type { BookingSummary } from '../../types/api';
import type { Option } from '../../types/display';
import { formatDate } from '../../utils/dates';
import { SelectField } from '../common';

/** The newest bookings in each role. A ticket about an older one starts from that booking's screen. */
const MAX_BOOKING_COUNT = 50;

const NO_BOOKING: Option<null> = { value: null, label: 'Not about a booking' };

interface BookingSelectFieldProps {
  value: string | null;
  onChange: (bookingId: string | null) => void;
  error?: string;
}

function toOption({ id, title, moveIn }: BookingSummary): Option<string> {
  return { value: id, label: `${title}, from ${formatDate(moveIn)}` };
}

/** Renders nothing for a user with no bookings. */
export function BookingSelectField({ value, ...fieldProps }: BookingSelectFieldProps): ReactNode {
  const tenantQuery = useBookingList({ role: 'tenant', limit: MAX_BOOKING_COUNT });
  const ownerQuery = useBookingList({ role: 'owner', limit: MAX_BOOKING_COUNT });
  const options = [tenantQuery, ownerQuery].flatMap(({ data }) => data?.items.map(toOption) ?? []);

  if (value !== null && !options.some((option) => option.value === value)) {
    options.unshift({ value, label: 'The booking you came from' });
  }
  if (options.length === 0) return null;

  return (
    <SelectField
      {...fieldProps}
      label="Booking (optional)"
      options={[NO_BOOKING, ...options]}
      value={value}
    />
  );
}
