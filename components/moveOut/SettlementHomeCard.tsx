import type { ReactNode } from 'react';
import type { Settlement } from '../../types/api';
import { getOtherParties } from '../../utils/bookings';
import { formatDate } from '../../utils/dates';
import { HomeRow } from '../booking/HomeRow';
import { Card } from '../common';

interface SettlementHomeCardProps {
  settlement: Settlement;
}

export function SettlementHomeCard({ settlement }: SettlementHomeCardProps): ReactNode {
  const names = getOtherParties(settlement.role).map((party) => settlement[`${party}Name`]);

  return (
    <Card className="p-3">
      <HomeRow
        cover={settlement.cover}
        title={settlement.title}
        location={`${names.join(' and ')} · Ended\u00A0${formatDate(settlement.endDate, 'd MMM')}`}
      />
    </Card>
  );
}
