import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  EmptyView,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/common';
import type { EmptyViewProps } from '../../components/common/EmptyView';
import { PayableOwnerList } from '../../components/payouts/PayableOwnerList';
import { PayoutRow } from '../../components/payouts/PayoutRow';
import { useAdminSummary } from '../../hooks/useAdminConsole';
import { useAllPayouts } from '../../hooks/usePayouts';
import type { PayoutStatus } from '../../types/api';

type QueueView = 'payable' | 'started' | 'finished';

interface PayoutListProps {
  statuses: PayoutStatus[];
  emptyView: EmptyViewProps;
}

const PAYOUT_LISTS: Record<Exclude<QueueView, 'payable'>, PayoutListProps> = {
  started: {
    statuses: ['started'],
    emptyView: {
      illustration: 'success',
      title: 'No open transfers',
      message: 'A payout stays here from its start until its UTR is recorded.',
    },
  },
  finished: {
    statuses: ['paid', 'failed', 'cancelled'],
    emptyView: {
      illustration: 'noPayments',
      title: 'No payouts yet',
      message: 'Paid, failed and cancelled payouts appear here.',
    },
  },
};

function PayoutList({ statuses, emptyView }: PayoutListProps): ReactNode {
  const payoutsQuery = useAllPayouts(statuses);

  return (
    <PagedList
      query={payoutsQuery}
      renderItem={(payout) => (
        <Card className="px-4">
          <PayoutRow payout={payout} viewerRole="admin" />
        </Card>
      )}
      emptyView={<EmptyView {...emptyView} />}
    />
  );
}

export function PayoutQueueScreen(): ReactNode {
  const [view, setView] = useState<QueueView>('payable');
  const startedCount = useAdminSummary(undefined).data?.startedPayoutCount;

  return (
    <Screen>
      <ScreenHeader title="Owner payouts" />
      <View className="px-gutter pb-3 pt-1">
        <SegmentedControl<QueueView>
          options={[
            { value: 'payable', label: 'To pay' },
            { value: 'started', label: 'Started', count: startedCount },
            { value: 'finished', label: 'History' },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'payable' ? (
        <PayableOwnerList />
      ) : (
        <PayoutList key={view} {...PAYOUT_LISTS[view]} />
      )}
    </Screen>
  );
}
