import { useState, type ReactNode } from 'react';
import { useBookingList } from '../../../hooks/useBookings';
import { useIncomingPayments } from '../../../hooks/useOwner';
import type { Option } from '../../../types/display';
import { SegmentedControl } from '../../common';
import { IncomingPaymentRow } from '../IncomingPaymentRow';
import { PagedRowGroup } from './PagedRowGroup';
import { PropertyBookingRow } from './PropertyBookingRow';

type ActivityTab = 'bookings' | 'rent';

const TAB_OPTIONS: Option<ActivityTab>[] = [
  { value: 'bookings', label: 'Bookings' },
  { value: 'rent', label: 'Rent' },
];

interface PropertyActivityProps {
  propertyId: string;
}

function PropertyBookings({ propertyId }: PropertyActivityProps): ReactNode {
  const bookingsQuery = useBookingList({ role: 'owner', propertyId });
  return (
    <PagedRowGroup
      query={bookingsQuery}
      renderItem={(booking) => <PropertyBookingRow booking={booking} />}
      emptyState={{
        icon: 'document-text-outline',
        title: 'No bookings yet',
        message: 'We notify you when a tenant books this home.',
      }}
    />
  );
}

function PropertyRent({ propertyId }: PropertyActivityProps): ReactNode {
  const paymentsQuery = useIncomingPayments({ state: 'received', propertyId });
  return (
    <PagedRowGroup
      query={paymentsQuery}
      renderItem={(payment) => <IncomingPaymentRow payment={payment} />}
      emptyState={{
        icon: 'wallet-outline',
        title: 'Nothing received yet',
        message: 'Rent and deposits appear here with their receipts.',
      }}
    />
  );
}

export function PropertyActivity({ propertyId }: PropertyActivityProps): ReactNode {
  const [tab, setTab] = useState<ActivityTab>('bookings');

  return (
    <>
      <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'bookings' && <PropertyBookings propertyId={propertyId} />}
      {tab === 'rent' && <PropertyRent propertyId={propertyId} />}
    </>
  );
}
