import type { ReactNode } from 'react';
import { QueryView, Screen, ScreenHeader } from '../../components/common';
import { CloseTicketButton } from '../../components/support/CloseTicketButton';
import { ConversationSkeleton } from '../../components/support/ConversationSkeleton';
import { TicketConversation } from '../../components/support/TicketConversation';
import { useTicket } from '../../hooks/useTickets';
import type { AppScreenProps } from '../../types/navigation';

export function TicketThreadScreen({ route }: AppScreenProps<'TicketThread'>): ReactNode {
  const { ticketId } = route.params;
  const ticketQuery = useTicket(ticketId);

  return (
    <Screen>
      <ScreenHeader
        title="Ticket"
        trailing={ticketQuery.data?.canClose && <CloseTicketButton ticketId={ticketId} />}
      />
      <QueryView query={ticketQuery} skeleton={<ConversationSkeleton />}>
        {(ticket) => <TicketConversation ticket={ticket} onRefresh={ticketQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
