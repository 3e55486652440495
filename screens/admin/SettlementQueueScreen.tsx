import type { ReactNode } from 'react';
import { EmptyView, PagedList, Screen, ScreenHeader } from '../../components/common';
import { SettlementSummaryCard } from '../../components/moveOut/SettlementSummaryCard';
import { useOpenSettlements } from '../../hooks/useMoveOut';

export function SettlementQueueScreen(): ReactNode {
  const settlementsQuery = useOpenSettlements();

  return (
    <Screen>
      <ScreenHeader title="Open settlements" />
      <PagedList
        query={settlementsQuery}
        renderItem={(settlement) => <SettlementSummaryCard settlement={settlement} />}
        emptyView={
          <EmptyView
            illustration="success"
            title="Every deposit is settled"
            message="A deposit is listed here from the end of its lease until it is settled."
          />
        }
      />
    </Screen>
  );
}
