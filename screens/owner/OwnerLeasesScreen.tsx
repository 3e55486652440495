import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookingSummaryCard } from '../../components/booking/BookingSummaryCard';
import {
  EmptyView,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import { useBookingList } from '../../hooks/useBookings';
import type { BookingStatus } from '../../types/api';

interface LeaseGroup {
  label: string;
  statuses: BookingStatus[];
  emptyTitle: string;
  emptyMessage: string;
}

const LEASE_GROUPS: Record<'current' | 'past', LeaseGroup> = {
  current: {
    label: 'Current',
    statuses: ['pending_token', 'confirmed', 'agreement_signed', 'active'],
    emptyTitle: 'No leases yet',
    emptyMessage:
      'When a tenant books one of your homes, you follow it here from token to move-in.',
  },
  past: {
    label: 'Past',
    statuses: ['ended', 'cancelled'],
    emptyTitle: 'No past leases',
    emptyMessage: 'Ended leases and cancelled bookings are kept here.',
  },
};

const GROUP_OPTIONS = Object.values(LEASE_GROUPS).map((group) => ({
  value: group,
  label: group.label,
}));

export function OwnerLeasesScreen(): ReactNode {
  const [group, setGroup] = useState(LEASE_GROUPS.current);
  const bookingsQuery = useBookingList({ role: 'owner', status: group.statuses });

  return (
    <Screen>
      <ScreenHeader variant="tab" title="Leases" />
      <View className="px-gutter pb-3">
        <SegmentedControl options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      </View>
      <PagedList
        key={group.label}
        query={bookingsQuery}
        renderItem={(booking) => <BookingSummaryCard booking={booking} />}
        emptyView={
          <EmptyView
            illustration="noPayments"
            title={group.emptyTitle}
            message={group.emptyMessage}
          />
        }
      />
    </Screen>
  );
}
