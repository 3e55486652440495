import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectivity } from '../../hooks/useConnectivity';
import { usePayableOwners, useStartPayout } from '../../hooks/usePayouts';
import type { PayableOwner } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { ConfirmDialog, EmptyView, Notice, PagedList } from '../common';
import { PayableOwnerCard } from './PayableOwnerCard';

interface PayoutDraft {
  payoutId: string;
  owner: PayableOwner;
}

interface StartPayoutDialogProps extends PayoutDraft {
  onClose: () => void;
}

function StartPayoutDialog({ payoutId, owner, onClose }: StartPayoutDialogProps): ReactNode {
  const navigation = useAppNavigation();
  const payoutStart = useStartPayout();

  function startPayout(): void {
    payoutStart.mutate(
      { id: payoutId, ownerId: owner.id, amountPaise: owner.payablePaise },
      { onSuccess: () => navigation.navigate('Payout', { payoutId }), onSettled: onClose }
    );
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Pay ${formatRupees(owner.payablePaise)} to ${owner.ownerName}?`}
      message="This fixes the amount and the account. You then make the bank transfer and record its UTR."
      confirmButton={{
        label: 'Yes, start',
        requiresConnection: true,
        isLoading: payoutStart.isPending,
        onPress: startPayout,
      }}
      onCancel={onClose}>
      {owner.accountUpdatedAt !== null && (
        <Notice
          tone="muted"
          icon="card-outline"
          message={`Account last changed on ${formatDateTime(owner.accountUpdatedAt, 'd MMM yyyy')}.`}
        />
      )}
    </ConfirmDialog>
  );
}

export function PayableOwnerList(): ReactNode {
  const ownersQuery = usePayableOwners();
  const { isOffline } = useConnectivity();
  const [draft, setDraft] = useState<PayoutDraft | null>(null);

  return (
    <>
      {isOffline && (
        <View className="px-gutter pb-2">
          <Notice tone="warning" message="Reconnect to start a payout." />
        </View>
      )}
      <PagedList
        query={ownersQuery}
        renderItem={(owner) => (
          <PayableOwnerCard
            owner={owner}
            onStartPayout={() => setDraft({ payoutId: randomUUID(), owner })}
          />
        )}
        emptyView={
          <EmptyView
            illustration="success"
            title="Nobody to pay"
            message="An owner appears here as soon as they have a payable balance."
          />
        }
      />
      {draft && <StartPayoutDialog {...draft} onClose={() => setDraft(null)} />}
    </>
  );
}
