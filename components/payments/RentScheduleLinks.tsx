import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RentProgress } from '../../types/api';
import { IconTile, ListRow, RowGroup, Section } from '../common';

interface RentScheduleLinksProps {
  leases: RentProgress[];
}

export function RentScheduleLinks({ leases }: RentScheduleLinksProps): ReactNode {
  const navigation = useAppNavigation();
  if (leases.length === 0) return null;

  return (
    <Section title="Rent schedule">
      <RowGroup>
        {leases.map(({ bookingId, homeTitle, paidCount, rentCount }) => (
          <ListRow
            key={bookingId}
            leading={<IconTile icon="calendar-outline" />}
            title={homeTitle}
            subtitle={`${paidCount} of ${rentCount} months paid`}
            onPress={() => navigation.navigate('RentSchedule', { bookingId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
