import type { ReactNode } from 'react';
import type { Booking } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { AppText, Card, IconTile, ListRow } from '../common';

interface CancellationCardProps {
  cancellation: NonNullable<Booking['cancellation']>;
  viewerRole: Booking['role'];
}

export function CancellationCard({ cancellation, viewerRole }: CancellationCardProps): ReactNode {
  const { cause, message, reason, cancelledAt } = cancellation;
  const isOwnRequest = viewerRole !== 'admin' && cause === `${viewerRole}_request`;

  return (
    <Card className="px-3">
      <ListRow
        leading={<IconTile icon="close-circle-outline" tone="muted" />}
        title={`Cancelled ${formatDateTime(cancelledAt)}`}
        subtitle={isOwnRequest ? 'You cancelled the booking.' : message}
      />
      {reason !== null && <AppText color="textSecondary" className="pb-3">{`“${reason}”`}</AppText>}
    </Card>
  );
}
