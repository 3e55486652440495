import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Slot } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { groupSlotsByPeriod } from '../../utils/visits';
import { AppText, Icon, OptionTile, Section } from '../common';

interface TimePickerProps {
  slots: Slot[];
  selectedSlotId: string | undefined;
  onSelect: (slotId: string) => void;
}

export function TimePicker({ slots, selectedSlotId, onSelect }: TimePickerProps): ReactNode {
  return (
    <Section title="Pick a time">
      <View role="radiogroup" aria-label="Time" className="gap-4">
        {groupSlotsByPeriod(slots).map((period) => (
          <View key={period.label} className="gap-2">
            <View className="flex-row items-center gap-1.5">
              <Icon name={period.icon} size={16} color="textSecondary" />
              <AppText variant="label" color="textSecondary">
                {period.label}
              </AppText>
            </View>
            <View className="-m-1 flex-row flex-wrap">
              {period.slots.map((slot) => (
                <View key={slot.id} className="min-w-[33.3%] p-1">
                  <OptionTile
                    label={formatTime(slot.startsAt)}
                    isSelected={slot.id === selectedSlotId}
                    onPress={() => onSelect(slot.id)}
                  />
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}
