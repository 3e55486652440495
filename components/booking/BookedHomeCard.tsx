import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Booking } from '../../types/api';
import { getOtherParties } from '../../utils/bookings';
import { openDialer } from '../../utils/links';
import { Card, Divider, IconButton } from '../common';
import { HomeRow } from './HomeRow';
import { PartyIdentity } from './PartyIdentity';

interface BookedHomeCardProps {
  booking: Booking;
}

export function BookedHomeCard({ booking }: BookedHomeCardProps): ReactNode {
  return (
    <Card className="gap-2.5 p-3">
      <HomeRow
        cover={booking.cover}
        title={booking.title}
        location={booking.address ?? booking.locality}
      />
      {getOtherParties(booking.role).map((party) => {
        const name = booking[`${party}Name`];
        const phone = booking[`${party}Phone`];
        return (
          <Fragment key={party}>
            <Divider />
            <View className="flex-row items-center gap-3">
              <PartyIdentity party={party} name={name} phone={phone} />
              {phone !== null && (
                <IconButton
                  variant="tonal"
                  icon="call"
                  label={`Call ${name}`}
                  onPress={() => openDialer(phone)}
                />
              )}
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}
