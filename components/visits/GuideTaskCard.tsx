import type { ReactNode } from 'react';
import { getToday } from '../../services/serverClock';
import type { Visit } from '../../types/api';
import { formatTime, toBusinessDate } from '../../utils/dates';
import { OutcomeButtons } from './OutcomeButtons';
import { StaffVisitLinks } from './StaffVisitLinks';
import { VisitCard } from './VisitCard';

interface GuideTaskCardProps {
  visit: Visit;
}

export function GuideTaskCard({ visit }: GuideTaskCardProps): ReactNode {
  const isToday = toBusinessDate(visit.startsAt) === getToday();

  return (
    <VisitCard visit={visit} title={isToday ? formatTime(visit.startsAt) : undefined}>
      <StaffVisitLinks visit={visit} />
      <OutcomeButtons visit={visit} />
    </VisitCard>
  );
}
