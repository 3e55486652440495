import { Fragment, type ReactNode } from 'react';
import { getToday } from '../../services/serverClock';
import type { Ticket, TicketReply, TicketSide } from '../../types/api';
import { getDayHeading } from '../../utils/dayHeadings';
import { AppText } from '../common';
import { MessageBubble } from './MessageBubble';

interface TicketMessagesProps {
  ticket: Ticket;
}

/** The opening message and the replies, oldest first, under a heading for each day. */
export function TicketMessages({ ticket }: TicketMessagesProps): ReactNode {
  const { id, openedBy, message, createdAt, viewerSide } = ticket;
  const entries: TicketReply[] = [{ id, side: openedBy, message, createdAt }, ...ticket.replies];
  const authorNames: Record<TicketSide, string> = {
    user: viewerSide === 'user' ? 'You' : ticket.userName,
    support: 'Chaabi support',
  };

  return entries.map((entry, index) => {
    const dayHeading = getDayHeading(entry, entries[index - 1], getToday());
    return (
      <Fragment key={entry.id}>
        {dayHeading !== null && (
          <AppText variant="micro" color="textSecondary" className="pt-1 text-center">
            {dayHeading}
          </AppText>
        )}
        <MessageBubble
          message={entry.message}
          authorName={authorNames[entry.side]}
          createdAt={entry.createdAt}
          isOutgoing={entry.side === viewerSide}
        />
      </Fragment>
    );
  });
}
