import type { ReactNode } from 'react';
import {
  ActionBar,
  Button,
  EmptyView,
  ListSkeleton,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { TicketCard } from '../../components/support/TicketCard';
import { useTicketList } from '../../hooks/useTickets';
import type { AppScreenProps } from '../../types/navigation';

export function TicketListScreen({ navigation }: AppScreenProps<'Support'>): ReactNode {
  const ticketsQuery = useTicketList();

  return (
    <Screen>
      <ScreenHeader title="Support" />
      <PagedList
        query={ticketsQuery}
        skeleton={<ListSkeleton leading="none" />}
        renderItem={(ticket) => <TicketCard ticket={ticket} viewerSide="user" />}
        emptyView={
          <EmptyView
            illustration="noListings"
            title="How can we help?"
            message="Ask about a visit, a booking, a payment or your listing, and our team replies here."
          />
        }
      />
      <ActionBar>
        <Button
          variant={ticketsQuery.data ? 'primary' : 'tonal'}
          icon="add"
          label="New ticket"
          onPress={() => navigation.navigate('NewTicket')}
          className="flex-1"
        />
      </ActionBar>
    </Screen>
  );
}
