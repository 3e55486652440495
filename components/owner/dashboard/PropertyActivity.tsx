import { useState, type ReactNode } from 'react';
import { useBookingList } from '../../../hooks/useBookings';
import { useIncomingPayments } from '../../../hooks/useOwner';
import { useVisitList } from '../../../hooks/useVisits';
import { getToday } from '../../../services/serverClock';
import type { Option } from '../../../types/display';
import { formatVisitDay } from '../../../utils/visits';
import { PagedRowGroup, SegmentedControl } from '../../common';
import { VisitRow } from '../../visits/VisitRow';
import { IncomingPaymentRow } from '../IncomingPaymentRow';
import { PropertyBookingRow } from './PropertyBookingRow';

type ActivityTab = 'visits' | 'bookings' | 'rent';

const TAB_OPTIONS: Option<ActivityTab>[] = [
  { value: 'visits', label: 'Visits' },
  { value: 'bookings', label: 'Bookings' },
  { value: 'rent', label: 'Rent' },
];

interface PropertyActivityProps {
  propertyId: string;
}

function PropertyVisits({ propertyId }: PropertyActivityProps): ReactNode {
  const visitsQuery = useVisitList({ role: 'owner', view: 'all', propertyId });
  return (
    <PagedRowGroup
      query={visitsQuery}
      renderItem={(visit) => (
        <VisitRow visit={visit} subtitle={formatVisitDay(visit.startsAt, getToday())} />
      )}
      emptyState={{
        icon: 'calendar-clear-outline',
        title: 'No visits yet',
        message: 'We notify you when a tenant books a visit.',
      }}
    />
  );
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
        message: 'We notify you when a tenant books it.',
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
      {tab === 'visits' && <PropertyVisits propertyId={propertyId} />}
      {tab === 'bookings' && <PropertyBookings propertyId={propertyId} />}
      {tab === 'rent' && <PropertyRent propertyId={propertyId} />}
    </>
  );
}
