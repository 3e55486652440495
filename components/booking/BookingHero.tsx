import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Booking } from '../../types/api';
import { formatLeaseTerm, STAGE_TITLES } from '../../utils/bookings';
import { formatDate } from '../../utils/dates';
import { AppText, BackButton, HeroHeader, IconButton } from '../common';

interface BookingHeroProps {
  booking: Booking;
}

export function BookingHero({ booking }: BookingHeroProps): ReactNode {
  const navigation = useAppNavigation();

  return (
    <HeroHeader overlap={38} skylineBottom={34}>
      <View className="flex-row justify-between">
        <BackButton />
        {booking.role !== 'admin' && (
          <IconButton
            icon="help-circle-outline"
            label="Get help with this booking"
            onPress={() => navigation.navigate('NewTicket', { bookingId: booking.id })}
          />
        )}
      </View>
      <View className="gap-0.5 pr-[88px]">
        <AppText role="heading" variant="title" color="onBrand">
          {STAGE_TITLES[booking.stage]}
        </AppText>
        <AppText variant="caption" weight="bold" color="onBrand">
          {booking.notice
            ? `${formatDate(booking.moveIn)} to ${formatDate(booking.endDate)}`
            : formatLeaseTerm(booking)}
        </AppText>
      </View>
    </HeroHeader>
  );
}
