import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Booking, TimelineStep } from '../../types/api';
import { describeTimelineStep } from '../../utils/bookingTimeline';
import { formatDateTime } from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { AppText, Card, GradientFill, Icon, Notice, Section, StatusBadge } from '../common';

const STATE_LABELS = { done: 'Done', current: 'Current step', upcoming: 'Later' };

interface TimelineNodeProps {
  step: TimelineStep;
  stepNumber: number;
}

function TimelineNode({ step: { kind, state }, stepNumber }: TimelineNodeProps): ReactNode {
  const isDone = state === 'done';
  const color = state === 'upcoming' ? 'muted' : 'onAction';

  return (
    <View
      className={`rounded-full p-[3px] ${state === 'current' ? 'bg-primary-soft' : 'bg-surface'}`}>
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${isDone ? 'bg-success' : 'bg-muted-container'}`}>
        {state === 'current' && <GradientFill gradient="action" borderRadius={14} />}
        {isDone || kind === 'move_in' ? (
          <Icon name={isDone ? 'checkmark' : 'key'} size={16} color={color} />
        ) : (
          <AppText variant="caption" weight="extrabold" color={color} allowFontScaling={false}>
            {stepNumber}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface TimelineRowProps extends TimelineNodeProps {
  booking: Booking;
  isLast: boolean;
}

function TimelineRow({ booking, step, stepNumber, isLast }: TimelineRowProps): ReactNode {
  const { title, subtitle } = describeTimelineStep(step, booking);
  const amount = step.amountPaise === null ? null : formatRupees(step.amountPaise);
  const isDone = step.state === 'done';
  const isCurrent = step.state === 'current';

  return (
    <View
      accessible
      aria-label={[title, amount, subtitle, STATE_LABELS[step.state]].filter(Boolean).join(', ')}
      className="flex-row gap-2.5">
      <View className="items-center">
        <TimelineNode step={step} stepNumber={stepNumber} />
        {!isLast && (
          <View className={`w-0.5 flex-1 rounded-full ${isDone ? 'bg-success' : 'bg-border'}`} />
        )}
      </View>
      <View className={`flex-1 flex-row items-center gap-2 ${isLast ? '' : 'pb-3.5'}`}>
        <View className="flex-1">
          <AppText weight="extrabold" color={isCurrent ? 'primary' : 'textPrimary'}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {amount !== null && (
          <AppText weight="extrabold" color={isDone ? 'success' : 'textPrimary'}>
            {amount}
          </AppText>
        )}
        {isCurrent && booking.canSign && <StatusBadge label="Your turn" tone="info" />}
      </View>
    </View>
  );
}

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
            booking={booking}
            step={step}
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
