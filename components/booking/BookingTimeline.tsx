import type { ReactNode } from 'react';
import type { Booking } from '../../types/api';
import { describeTimelineStep } from '../../utils/bookingTimeline';
import { formatDateTime } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { AppText, Card, Notice, Section, TimelineRow } from '../common';

interface BookingTimelineProps {
  booking: Booking;
}

/** A cancelled booking shows only the steps that were done. */
export function BookingTimeline({ booking }: BookingTimelineProps): ReactNode {
  const { timeline, status, expiresAt } = booking;
  const isCancelled = status === 'cancelled';
  const doneSteps = timeline.filter((step) => step.state === 'done');
  const steps = isCancelled ? doneSteps : timeline;
  if (steps.length === 0) return null;

  return (
    <Section
      title={isCancelled ? 'Before the cancellation' : 'Steps to move in'}
      trailing={
        !isCancelled && (
          <AppText
            variant="label"
            color="textSecondary">{`${doneSteps.length} of ${steps.length} done`}</AppText>
        )
      }>
      <Card className="py-4 pl-3 pr-4">
        {steps.map((step, index) => (
          <TimelineRow
            key={step.kind}
            {...describeTimelineStep(step, booking)}
            amount={step.amountPaise === null ? undefined : formatRupees(step.amountPaise)}
            state={step.state}
            icon={step.kind === 'move_in' ? 'key' : undefined}
            isViewerTurn={booking.canSign}
            stepNumber={index + 1}
            isLast={index === steps.length - 1}
          />
        ))}
      </Card>
      {expiresAt !== null && status !== 'pending_token' && (
        <Notice
          icon="time-outline"
          message={`Without ${status === 'confirmed' ? 'this signature' : 'the deposit and first rent'} by ${formatDateTime(expiresAt)}, the booking is cancelled and refunded in full.`}
        />
      )}
    </Section>
  );
}
