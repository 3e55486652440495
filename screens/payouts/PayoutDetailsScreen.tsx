import { useState, type ReactNode } from 'react';
import { FormSkeleton, QueryView, Screen, ScreenHeader } from '../../components/common';
import { PayoutAccountForm } from '../../components/payouts/PayoutAccountForm';
import { SavedPayoutAccount } from '../../components/payouts/SavedPayoutAccount';
import { useCurrentUser } from '../../contexts/SessionContext';
import { usePayoutSummary, useSavePayoutAccount } from '../../hooks/usePayouts';

/** The owner's bank account and PAN. */
export function PayoutDetailsScreen(): ReactNode {
  const user = useCurrentUser();
  const summaryQuery = usePayoutSummary();
  const accountUpdate = useSavePayoutAccount();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Screen>
      <ScreenHeader title="Payout details" />
      <QueryView query={summaryQuery} skeleton={<FormSkeleton fieldCount={5} />}>
        {({ account }) =>
          account && !isEditing ? (
            <SavedPayoutAccount account={account} onEdit={() => setIsEditing(true)} />
          ) : (
            <PayoutAccountForm
              introduction="We send your rent and deposits to this account. The details are stored encrypted."
              accountUpdate={accountUpdate}
              initialHolderName={account?.holderName ?? user.name}
              onSaved={() => setIsEditing(false)}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
