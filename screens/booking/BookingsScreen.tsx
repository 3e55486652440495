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
import { useAppMode } from '../../contexts/AppModeContext';
import { useBookingList } from '../../hooks/useBookings';
import type { BookingParty } from '../../types/api';
import type { Option } from '../../types/display';
import type { AppScreenProps } from '../../types/navigation';

const ROLE_OPTIONS: Option<BookingParty>[] = [
  { value: 'tenant', label: 'As tenant' },
  { value: 'owner', label: 'As owner' },
];

const EMPTY_MESSAGES: Record<BookingParty, string> = {
  tenant: 'Book a home, and its steps and agreement appear here.',
  owner: 'When a tenant books one of your homes, it appears here.',
};

export function BookingsScreen({ navigation }: AppScreenProps<'Bookings'>): ReactNode {
  const { mode } = useAppMode();
  const [role, setRole] = useState<BookingParty>(mode);
  const query = useBookingList({ role });
  const findHomeAction = {
    label: 'Find a home',
    onPress: () => navigation.popTo('Tabs', { screen: 'HomeTab' }),
  };

  return (
    <Screen>
      <ScreenHeader title="Bookings and agreements" />
      <View className="px-gutter pb-3 pt-1">
        <SegmentedControl options={ROLE_OPTIONS} value={role} onChange={setRole} />
      </View>
      <PagedList
        key={role}
        query={query}
        renderItem={(booking) => <BookingSummaryCard booking={booking} />}
        emptyView={
          <EmptyView
            illustration="noListings"
            title="No bookings yet"
            message={EMPTY_MESSAGES[role]}
            action={role === 'tenant' && mode === 'tenant' ? findHomeAction : undefined}
          />
        }
      />
    </Screen>
  );
}
