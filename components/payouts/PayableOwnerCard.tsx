import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PayableOwner } from '../../types/api';
import { formatBusinessDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { AppText, Avatar, Button, Card, ListRow, Notice } from '../common';

interface DeletedOwnerActionsProps {
  owner: PayableOwner;
}

function DeletedOwnerActions({ owner }: DeletedOwnerActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: ownerId, latestBookingId: bookingId, accountUpdatedAt } = owner;

  return (
    <View className="flex-row flex-wrap gap-2 pt-3">
      {bookingId !== null && (
        <Button
          variant="outline"
          size="small"
          label="View lease"
          className="grow"
          onPress={() => navigation.navigate('BookingProgress', { bookingId })}
        />
      )}
      <Button
        variant="outline"
        size="small"
        label={accountUpdatedAt === null ? 'Enter account' : 'Change account'}
        className="grow"
        onPress={() => navigation.navigate('DeletedOwnerAccount', { ownerId })}
      />
    </View>
  );
}

interface PayableOwnerCardProps {
  owner: PayableOwner;
  onStartPayout: () => void;
}

export function PayableOwnerCard({ owner, onStartPayout }: PayableOwnerCardProps): ReactNode {
  const waitText = `Since ${formatBusinessDate(owner.payableSince)}`;

  return (
    <Card className="px-4 pb-4 pt-1">
      <ListRow
        leading={<Avatar name={owner.ownerName} />}
        title={owner.ownerName}
        subtitle={owner.isDeleted ? 'Has left Chaabi' : undefined}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-3">
        <AppText variant="heading">{formatRupees(owner.payablePaise)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {waitText}
        </AppText>
      </View>
      {owner.blockedReason === null ? (
        <Button
          requiresConnection
          variant="tonal"
          size="small"
          label="Start payout"
          accessibilityLabel={`Start payout to ${owner.ownerName}`}
          onPress={onStartPayout}
        />
      ) : (
        <Notice tone="warning" message={owner.blockedReason} />
      )}
      {owner.isDeleted && <DeletedOwnerActions owner={owner} />}
    </Card>
  );
}
