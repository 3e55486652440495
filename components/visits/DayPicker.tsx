import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { getToday } from '../../services/serverClock';
import type { SlotDay } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatQuantity } from '../../utils/text';
import { AppText, OptionTile, Section } from '../common';

interface DayPickerProps {
  days: SlotDay[];
  selectedDate: string;
  onSelect: (day: SlotDay) => void;
}

export function DayPicker({ days, selectedDate, onSelect }: DayPickerProps): ReactNode {
  const today = getToday();

  return (
    <Section
      title="Pick a day"
      trailing={
        <AppText variant="label" weight="semibold" color="textSecondary">
          {formatDate(selectedDate, 'MMMM yyyy')}
        </AppText>
      }>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Day"
        showsHorizontalScrollIndicator={false}
        // The padding leaves room for the selected tile's shadow.
        className="-mx-gutter -mb-5 -mt-2.5 grow-0"
        contentContainerClassName="gap-2 px-gutter pb-5 pt-2.5">
        {days.map((day) => {
          const isSelected = day.date === selectedDate;
          const hasSlots = day.slots.length > 0;
          const slotCount = hasSlots ? formatQuantity(day.slots.length, 'slot') : 'No slots';
          const captionColor = isSelected ? 'onAction' : 'textSecondary';
          return (
            <OptionTile
              key={day.date}
              label={`${formatDate(day.date, 'EEEE, d MMMM')}, ${slotCount}`}
              isSelected={isSelected}
              disabled={!hasSlots}
              onPress={() => onSelect(day)}
              className="min-w-[62px] py-2.5">
              <AppText variant="micro" color={captionColor}>
                {day.date === today ? 'Today' : formatDate(day.date, 'EEE')}
              </AppText>
              <AppText
                variant="title"
                color={hasSlots && !isSelected ? 'textPrimary' : captionColor}>
                {formatDate(day.date, 'd')}
              </AppText>
              <AppText variant="micro" weight="semibold" color={captionColor} className="px-1">
                {slotCount}
              </AppText>
            </OptionTile>
          );
        })}
      </ScrollView>
    </Section>
  );
}
