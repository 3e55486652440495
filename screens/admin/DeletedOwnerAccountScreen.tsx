import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '../../components/common';
import { PayoutAccountForm } from '../../components/payouts/PayoutAccountForm';
import { useSaveDeletedOwnerAccount } from '../../hooks/usePayouts';
import type { AppScreenProps } from '../../types/navigation';

export function DeletedOwnerAccountScreen({
  navigation,
  route,
}: AppScreenProps<'DeletedOwnerAccount'>): ReactNode {
  const accountUpdate = useSaveDeletedOwnerAccount(route.params.ownerId);

  return (
    <Screen>
      <ScreenHeader title="Owner’s bank account" />
      <PayoutAccountForm
        introduction="Check that the holder is the owner named in the agreement. Another admin then starts the payout."
        initialHolderName=""
        accountUpdate={accountUpdate}
        onSaved={() => navigation.popTo('PayoutQueue')}
      />
    </Screen>
  );
}
