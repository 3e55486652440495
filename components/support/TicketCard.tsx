import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TICKET_STATUS_APPEARANCES } from '../../constants/tickets';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getToday } from '../../services/serverClock';
import type { TicketSide, TicketSummary } from '../../types/api';
import { formatTime, toBusinessDate } from '../../utils/dates';
import { formatPastDay } from '../../utils/dayHeadings';
import { AppText, Card, StatusBadge } from '../common';
import { UnreadRepliesBadge } from './UnreadRepliesBadge';

interface TicketCardProps {
  ticket: TicketSummary;
  /** Support's queue is already split by status, so its cards show the user's name there. */
  viewerSide: TicketSide;
}

export function TicketCard({ ticket, viewerSide }: TicketCardProps): ReactNode {
  const navigation = useAppNavigation();
  const day = formatPastDay(toBusinessDate(ticket.updatedAt), getToday());

  return (
    <Card
      onPress={() => navigation.navigate('TicketThread', { ticketId: ticket.id })}
      className="gap-1 p-4">
      <AppText variant="subheading" numberOfLines={2}>
        {ticket.subject}
      </AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {ticket.preview}
      </AppText>
      <View className="mt-2 flex-row flex-wrap items-center gap-2">
        {viewerSide === 'user' ? (
          <>
            <StatusBadge {...TICKET_STATUS_APPEARANCES[ticket.status]} />
            <UnreadRepliesBadge count={ticket.unreadReplyCount} />
          </>
        ) : (
          <AppText variant="label" color="primary" numberOfLines={1} className="flex-1">
            {ticket.userName}
          </AppText>
        )}
        <AppText variant="micro" color="textSecondary" className="ml-auto">
          {`${day}, ${formatTime(ticket.updatedAt)}`}
        </AppText>
      </View>
    </Card>
  );
}
