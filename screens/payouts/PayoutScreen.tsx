import type { ReactNode } from 'react';
import {
  MenuRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/common';
import { PayoutCard } from '../../components/payouts/PayoutCard';
import { PayoutOutcome } from '../../components/payouts/PayoutOutcome';
import { ReversalMenu } from '../../components/payouts/ReversalMenu';
import { TransferForm } from '../../components/payouts/TransferForm';
import { usePayout } from '../../hooks/usePayouts';
import type { AppScreenProps } from '../../types/navigation';

/** One bank transfer, for its owner or for an admin. */
export function PayoutScreen({ navigation, route }: AppScreenProps<'Payout'>): ReactNode {
  const payoutQuery = usePayout(route.params.payoutId);

  return (
    <Screen>
      <ScreenHeader title="Payout" />
      <QueryView query={payoutQuery}>
        {(payout) =>
          payout.canRecordUtr ? (
            <TransferForm payout={payout} onRefresh={payoutQuery.refetch} />
          ) : (
            <ScrollContent onRefresh={payoutQuery.refetch}>
              <PayoutCard payout={payout} />
              <PayoutOutcome payout={payout} />
              <ReversalMenu payout={payout} />
              {payout.role === 'owner' && (
                <RowGroup>
                  <MenuRow
                    icon="card-outline"
                    label="Bank account and PAN"
                    onPress={() => navigation.navigate('PayoutDetails')}
                  />
                  <MenuRow
                    icon="help-circle-outline"
                    label="Contact support"
                    onPress={() => navigation.navigate('NewTicket')}
                  />
                </RowGroup>
              )}
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
