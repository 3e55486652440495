import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Booking } from '../../types/api';
import { formatBusinessDate, formatDate } from '../../utils/dates';
import { describeSettlementStep, getSettlementAppearance } from '../../utils/settlements';
import { IconTile, ListRow, RowGroup } from '../common';

interface MoveOutCardProps {
  booking: Booking;
}

/** Renders nothing for a lease with neither a running notice nor a settlement. */
export function MoveOutCard({ booking }: MoveOutCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { notice, settlement, role } = booking;

  if (settlement) {
    return (
      <RowGroup>
        <ListRow
          leading={
            <IconTile icon="wallet-outline" tone={getSettlementAppearance(settlement).tone} />
          }
          title="Deposit settlement"
          subtitle={describeSettlementStep(settlement, role)}
          onPress={() => navigation.navigate('Settlement', { bookingId: booking.id })}
        />
      </RowGroup>
    );
  }

  if (!notice || booking.status !== 'active') return null;
  const giver = notice.givenBy === role ? 'You' : `The ${notice.givenBy}`;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="exit-outline" tone="warning" />}
        title={`Lease ends on ${formatDate(booking.endDate)}`}
        subtitle={`${giver} gave notice on ${formatBusinessDate(notice.givenAt, 'd MMM')}`}
      />
    </RowGroup>
  );
}
