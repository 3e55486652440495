import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSaveSlotSchedule } from '../../hooks/useVisitAdmin';
import type { SlotSchedule, SlotTemplate } from '../../types/api';
import { copyToAllWeekdays, getCapacity, setCapacity, WEEKDAYS } from '../../utils/slotTemplates';
import { showToast } from '../../utils/toast';
import {
  AppText,
  Notice,
  OptionTile,
  RowGroup,
  ScrollContent,
  Section,
  SubmitBar,
  TextLink,
} from '../common';
import { CapacityRow } from './CapacityRow';

interface SlotScheduleFormProps {
  cityId: string;
  schedule: SlotSchedule;
}

export function SlotScheduleForm({ cityId, schedule }: SlotScheduleFormProps): ReactNode {
  const { firstStartHour, lastStartHour, maxCapacity } = schedule;
  const saving = useSaveSlotSchedule(cityId);
  const [weekday, setWeekday] = useState(1);
  const [editedTemplates, setEditedTemplates] = useState<SlotTemplate[] | null>(null);
  const templates = editedTemplates ?? schedule.templates;
  const startHours = Array.from(
    { length: lastStartHour - firstStartHour + 1 },
    (_, index) => firstStartHour + index
  );

  function copyDay(): void {
    setEditedTemplates(copyToAllWeekdays(templates, weekday));
    showToast('success', 'Copied to every day. Save to apply it.');
  }

  function saveTemplates(): void {
    saving.mutate(templates, {
      onSuccess() {
        // Keeps an edit that was made while the request was in flight.
        setEditedTemplates((current) => (current === templates ? null : current));
        showToast('success', 'Slots updated');
      },
    });
  }

  return (
    <>
      {/* On a narrow phone, seven 44-point tiles extend into both gutters. */}
      <View
        role="radiogroup"
        aria-label="Day"
        className="flex-row justify-center gap-1 px-gutter pb-3 pt-1">
        {WEEKDAYS.map(({ label, value }) => (
          <OptionTile
            key={value}
            label={label}
            isSelected={value === weekday}
            onPress={() => setWeekday(value)}
            className="min-w-11 flex-1">
            <AppText
              variant="label"
              color={value === weekday ? 'onAction' : 'textPrimary'}
              maxFontSizeMultiplier={1.2}>
              {label.slice(0, 2)}
            </AppText>
          </OptionTile>
        ))}
      </View>
      <ScrollContent>
        <Notice
          tone="info"
          message="Set how many visits can start each hour. Visits that are already booked always stay."
        />
        <Section
          title={`Every ${WEEKDAYS[weekday - 1]?.label}`}
          trailing={<TextLink icon="copy-outline" label="Copy to all days" onPress={copyDay} />}>
          <RowGroup>
            {startHours.map((startHour) => (
              <CapacityRow
                key={startHour}
                startHour={startHour}
                capacity={getCapacity(templates, { weekday, startHour })}
                maxCapacity={maxCapacity}
                onChange={(capacity) =>
                  setEditedTemplates(setCapacity(templates, { weekday, startHour, capacity }))
                }
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
      <SubmitBar
        label="Save slots"
        disabled={editedTemplates === null}
        isLoading={saving.isPending}
        onPress={saveTemplates}
        offlineMessage="Reconnect to save the slots."
        hasUnsavedInput={editedTemplates !== null}
      />
    </>
  );
}
