import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Sheet } from '../components/common';
import { useAppearance } from '../contexts/AppearanceContext';
import type { DatePickerProps } from '../types/adapters';
import { fromLocalDate, toLocalDate } from '../utils/dates';

function toDateRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };
}

/** Opens the system dialog once. The library's component would reopen it on every render. */
export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toDateRange(props),
      value: toLocalDate(props.value),
      onValueChange: (_event, localDate) => props.onSelect(fromLocalDate(localDate)),
      onDismiss: props.onCancel,
      // Otherwise the picker stays mounted with no dialog, and its field cannot open it again.
      onError: () => props.onCancel(),
    })
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { colors } = useAppearance();
  const [date, setDate] = useState(props.value);

  return (
    <Sheet
      isOpen
      title={props.title}
      onClose={props.onCancel}
      footer={<Button label="Done" onPress={() => props.onSelect(date)} className="flex-1" />}>
      <DateTimePicker
        {...toDateRange(props)}
        display="inline"
        value={toLocalDate(date)}
        accentColor={colors.primary}
        onValueChange={(_event, localDate) => setDate(fromLocalDate(localDate))}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
