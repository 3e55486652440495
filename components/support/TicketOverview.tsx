import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TICKET_STATUS_APPEARANCES } from '../../constants/tickets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Ticket } from '../../types/api';
import { openDialer } from '../../utils/links';
import { formatPhone } from '../../utils/text';
import { AppText, Avatar, IconButton, IconTile, ListRow, RowGroup, StatusBadge } from '../common';

interface TicketOverviewProps {
  ticket: Ticket;
}

/** The subject and the booking. Support also sees who is asking. */
export function TicketOverview({ ticket }: TicketOverviewProps): ReactNode {
  const navigation = useAppNavigation();
  const { userName, userPhone, bookingId, homeTitle } = ticket;

  return (
    <RowGroup>
      <View className="flex-row items-start gap-3 py-4">
        <AppText role="heading" variant="subheading" className="flex-1">
          {ticket.subject}
        </AppText>
        <StatusBadge {...TICKET_STATUS_APPEARANCES[ticket.status]} />
      </View>
      {ticket.viewerSide === 'support' && (
        <ListRow
          leading={<Avatar name={userName} />}
          title={userName}
          subtitle={userPhone === null ? 'No phone number yet' : formatPhone(userPhone)}
          action={
            userPhone !== null && (
              <IconButton
                variant="tonal"
                icon="call-outline"
                label={`Call ${userName}`}
                onPress={() => openDialer(userPhone)}
              />
            )
          }
        />
      )}
      {bookingId !== null && homeTitle !== null && (
        <ListRow
          leading={<IconTile icon="home-outline" />}
          title={homeTitle}
          subtitle="View booking"
          onPress={() => navigation.navigate('BookingProgress', { bookingId })}
        />
      )}
    </RowGroup>
  );
}
