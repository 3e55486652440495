import type { ReactNode } from 'react';
import type { Settlement } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { listSettlementSteps } from '../../utils/settlementTimeline';
import { Card, Section, TimelineRow, type TimelineState } from '../common';

function getStepState(index: number, doneCount: number): TimelineState {
  if (index < doneCount) return 'done';
  return index === doneCount ? 'current' : 'upcoming';
}

interface SettlementTimelineProps {
  settlement: Settlement;
}

export function SettlementTimeline({ settlement }: SettlementTimelineProps): ReactNode {
  const steps = listSettlementSteps(settlement);
  const doneCount = steps.filter(({ completedAt }) => completedAt !== null).length;
  if (steps.length === 0) return null;

  return (
    <Section title="Steps">
      <Card className="py-4 pl-3 pr-4">
        {steps.map(({ title, hint, completedAt }, index) => (
          <TimelineRow
            key={title}
            title={title}
            subtitle={completedAt === null ? hint : formatDateTime(completedAt)}
            state={getStepState(index, doneCount)}
            stepNumber={index + 1}
            isViewerTurn={settlement.turn === settlement.role}
            isLast={index === steps.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}
