import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  EmptyView,
  ListSkeleton,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import type { EmptyViewProps } from '../../components/common/EmptyView';
import { TicketCard } from '../../components/support/TicketCard';
import { TICKET_STATUS_APPEARANCES } from '../../constants/tickets';
import { useTicketQueue } from '../../hooks/useTickets';
import type { TicketStatus } from '../../types/api';
import { toOptions } from '../../utils/options';

const STATUS_OPTIONS = toOptions(TICKET_STATUS_APPEARANCES);

const EMPTY_VIEWS: Record<TicketStatus, EmptyViewProps> = {
  open: {
    illustration: 'success',
    title: 'Nobody is waiting',
    message: 'New tickets appear here, with the longest wait first.',
  },
  answered: {
    illustration: 'noResults',
    title: 'No answered tickets',
    message: 'A ticket stays here from your reply until the user writes again.',
  },
  closed: {
    illustration: 'noResults',
    title: 'No closed tickets',
    message: 'Close a ticket once its question is settled.',
  },
};

export function TicketQueueScreen(): ReactNode {
  const [status, setStatus] = useState<TicketStatus>('open');
  const queueQuery = useTicketQueue(status);

  return (
    <Screen>
      <ScreenHeader title="Support tickets" />
      <View className="px-gutter pb-3 pt-1">
        <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        key={status}
        query={queueQuery}
        skeleton={<ListSkeleton leading="none" />}
        renderItem={(ticket) => <TicketCard ticket={ticket} viewerSide="support" />}
        emptyView={<EmptyView {...EMPTY_VIEWS[status]} />}
      />
    </Screen>
  );
}
