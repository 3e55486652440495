import type { ReactNode } from 'react';
import type { PayableOwner } from '../../types/api';
import { formatDate, toBusinessDate } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { AppText, Avatar, Button, Card, ListRow, Notice } from '../common';

interface PayableOwnerCardProps {
  owner: PayableOwner;
  onStartPayout: () => void;
}

export function PayableOwnerCard({ owner, onStartPayout }: PayableOwnerCardProps): ReactNode {
  return (
    <Card className="px-4 pb-4 pt-1">
      <ListRow
        leading={<Avatar name={owner.ownerName} />}
        title={owner.ownerName}
        subtitle={`Since ${formatDate(toBusinessDate(owner.payableSince))}`}
        trailing={<AppText variant="heading">{formatRupees(owner.payablePaise)}</AppText>}
      />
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
    </Card>
  );
}
