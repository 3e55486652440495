import type { ReactNode } from 'react';
import type { Visit } from '../../types/api';
import { formatBusinessDate, formatTime } from '../../utils/dates';
import { openDirections } from '../../utils/links';
import { IconTile, ListRow, RowGroup } from '../common';

interface VisitFactsProps {
  visit: Visit;
}

export function VisitFacts({ visit }: VisitFactsProps): ReactNode {
  const { role, guide, location, startsAt, endsAt } = visit;
  const isTenant = role === 'tenant';

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar-clear-outline" />}
        title={formatBusinessDate(startsAt, 'EEEE, d MMMM yyyy')}
        subtitle={`${formatTime(startsAt)} to ${formatTime(endsAt)}`}
      />
      {!isTenant && (
        <ListRow
          leading={<IconTile icon="person-outline" />}
          title={visit.tenantName}
          subtitle="Visitor"
        />
      )}
      {guide && (role === 'owner' || !visit.isActive) && (
        <ListRow
          leading={<IconTile icon="walk-outline" />}
          title={guide.firstName}
          subtitle="Chaabi guide"
        />
      )}
      {!guide && role === 'owner' && visit.isActive && (
        <ListRow
          leading={<IconTile icon="walk-outline" tone="warning" />}
          title="Finding a guide"
          subtitle="We’ll notify you once it’s scheduled"
        />
      )}
      {location && role !== 'owner' && !visit.canSetMeetingPoint && (
        <ListRow
          leading={<IconTile icon="navigate-outline" />}
          title="Open in Maps"
          subtitle={location.address}
          onPress={() => openDirections(location)}
        />
      )}
      {isTenant && visit.isActive && (
        <ListRow
          leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
          title="Your visit is free"
          subtitle="There is no brokerage, and nothing to pay your guide or the owner."
        />
      )}
    </RowGroup>
  );
}
