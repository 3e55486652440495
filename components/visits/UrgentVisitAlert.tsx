import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getServerTime } from '../../services/serverClock';
import type { AdminSummary } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { Button, Card, IconTile, ListRow } from '../common';

interface UrgentVisitAlertProps {
  visit: NonNullable<AdminSummary['urgentVisit']>;
}

/** The first element below the admin console's hero, which it overlaps. */
export function UrgentVisitAlert({ visit }: UrgentVisitAlertProps): ReactNode {
  const navigation = useAppNavigation();
  const minuteCount = Math.max(0, differenceInMinutes(visit.startsAt, getServerTime()));

  return (
    <Card className="-mt-12 px-3">
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="danger" />}
        title="Visit has no guide"
        subtitle={`${formatTime(visit.startsAt)} · starts in ${minuteCount}\u00A0min`}
        action={
          <Button
            size="small"
            label="Assign"
            onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
          />
        }
      />
    </Card>
  );
}
