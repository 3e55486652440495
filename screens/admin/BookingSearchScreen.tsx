import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BookingSummaryCard } from '../../components/booking/BookingSummaryCard';
import { EmptyView, PagedList, Screen, ScreenHeader, SearchField } from '../../components/common';
import { useBookingSearch } from '../../hooks/useBookings';

export function BookingSearchScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const bookingsQuery = useBookingSearch(searchText);

  return (
    <Screen>
      <ScreenHeader title="All bookings" />
      <View className="px-gutter pb-2">
        <SearchField
          placeholder="Search by name, email or phone"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={bookingsQuery}
        renderItem={(booking) => <BookingSummaryCard booking={booking} />}
        emptyView={
          <EmptyView
            illustration="noResults"
            title="No bookings found"
            message="Try the name, email or phone of the tenant or the owner."
          />
        }
      />
    </Screen>
  );
}
