import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useReserveSlot } from '../../hooks/useVisits';
import { getToday } from '../../services/serverClock';
import type { SlotDay, VisitAvailability, VisitProperty } from '../../types/api';
import { formatDate, formatTime } from '../../utils/dates';
import { playSuccessHaptic } from '../../utils/haptics';
import { formatMonthlyRent } from '../../utils/money';
import { showToast } from '../../utils/toast';
import { formatVisitStart } from '../../utils/visits';
import {
  ActionBar,
  AppText,
  Button,
  Card,
  ListRow,
  Notice,
  RemoteImage,
  ScrollContent,
} from '../common';
import { DayPicker } from './DayPicker';
import { TimePicker } from './TimePicker';

interface SlotFormProps {
  availability: VisitAvailability;
  /** The first day that has a free slot. */
  earliestDay: SlotDay;
  onRefresh: () => Promise<unknown>;
}

function describeProperty({ locality, rentPaise }: VisitProperty): string {
  return [locality, rentPaise && formatMonthlyRent(rentPaise)].filter(Boolean).join(' · ');
}

/** Books a visit, or moves the caller's active visit to this home if there is one. */
export function SlotForm({
  availability: { property, days, activeVisit },
  earliestDay,
  onRefresh,
}: SlotFormProps): ReactNode {
  const navigation = useAppNavigation();
  const reservation = useReserveSlot(property.id, activeVisit?.id);
  const [date, setDate] = useState(earliestDay.date);
  const [slotId, setSlotId] = useState(earliestDay.slots[0]?.id);

  const selectedDay = days.find((day) => day.date === date && day.slots.length > 0) ?? earliestDay;
  // Undefined after someone else takes the slot, so that no other time is confirmed unseen.
  const selectedSlot = selectedDay.slots.find((slot) => slot.id === slotId);

  function selectDay(day: SlotDay): void {
    setDate(day.date);
    setSlotId(day.slots[0]?.id);
  }

  function showUpcomingVisits(): void {
    playSuccessHaptic();
    showToast('success', activeVisit ? 'Visit rescheduled' : 'Visit requested');
    navigation.popTo('Tabs', { screen: 'Visits', params: { view: 'upcoming' } });
  }

  function confirmSlot(): void {
    if (selectedSlot) reservation.mutate(selectedSlot.id, { onSuccess: showUpcomingVisits });
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <Card className="px-3">
          <ListRow
            leading={<RemoteImage image={property.cover} className="h-12 w-14 rounded-input" />}
            title={property.title}
            subtitle={
              activeVisit
                ? `Booked for ${formatVisitStart(activeVisit.startsAt, getToday())}`
                : describeProperty(property)
            }
          />
        </Card>
        <DayPicker days={days} selectedDate={selectedDay.date} onSelect={selectDay} />
        <TimePicker slots={selectedDay.slots} selectedSlotId={slotId} onSelect={setSlotId} />
        <Notice
          tone="info"
          icon="walk-outline"
          message={
            activeVisit?.guide
              ? 'We will find you a guide for the new time. It may be someone else.'
              : 'A Chaabi guide will show you around. You can reschedule or cancel up to 2 hours before.'
          }
        />
      </ScrollContent>
      <ActionBar offlineMessage="Reconnect to confirm your visit.">
        <View className="min-w-[104px]">
          <AppText variant="caption" color="textSecondary">
            {formatDate(selectedDay.date, 'EEEE, d MMM')}
          </AppText>
          <AppText variant="heading">
            {selectedSlot ? formatTime(selectedSlot.startsAt) : 'No time yet'}
          </AppText>
        </View>
        <Button
          requiresConnection
          label={activeVisit ? 'Confirm new time' : 'Confirm visit'}
          disabled={!selectedSlot}
          isLoading={reservation.isPending}
          onPress={confirmSlot}
          className="flex-1"
        />
      </ActionBar>
    </>
  );
}
