import type { ReactNode } from 'react';
import { EmptyView, QueryView, Screen, ScreenHeader } from '../../components/common';
import { ProposalForm } from '../../components/moveOut/ProposalForm';
import { useSettlement } from '../../hooks/useMoveOut';
import type { AppScreenProps } from '../../types/navigation';

export function SettlementProposalScreen({
  navigation,
  route,
}: AppScreenProps<'SettlementProposal'>): ReactNode {
  const { bookingId } = route.params;
  const settlementQuery = useSettlement(bookingId);

  return (
    <Screen>
      <ScreenHeader title="Your proposal" />
      <QueryView query={settlementQuery}>
        {(settlement) =>
          settlement.canPropose ? (
            <ProposalForm settlement={settlement} />
          ) : (
            <EmptyView
              illustration="noPayments"
              title="This cannot be changed"
              message="Only the owner can change a proposal, and only until it is accepted or closed."
              action={{
                label: 'View the settlement',
                onPress: () => navigation.popTo('Settlement', { bookingId }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
