import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, OptionTile, Sheet } from '../../components/common';
import type { DatePickerProps } from '../../types/adapters';
import { formatDate, fromLocalDate, toLocalDate } from '../../utils/dates';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const COLUMN_PERCENT = 14.28;
const CELL_STYLE = { width: `${COLUMN_PERCENT}%`, padding: 2 } as const;

/** The browser's stand-in for the phone's date picker. */
export function CalendarSheet({
  title,
  value,
  minimumDate = '2000-01-01',
  maximumDate = '2099-12-31',
  onSelect,
  onCancel,
}: DatePickerProps): ReactNode {
  const [month, setMonth] = useState(() => startOfMonth(toLocalDate(value)));
  const dates = eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(fromLocalDate);

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <View className="flex-row items-center justify-between">
        <IconButton
          variant="muted"
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="subheading">{formatDate(fromLocalDate(month), 'MMMM yyyy')}</AppText>
        <IconButton
          variant="muted"
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View className="h-[310px] flex-row flex-wrap content-start">
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="micro"
            color="textSecondary"
            style={CELL_STYLE}
            className="text-center">
            {weekday}
          </AppText>
        ))}
        <View style={{ width: `${COLUMN_PERCENT * month.getDay()}%` }} />
        {dates.map((date) => (
          <View key={date} style={CELL_STYLE}>
            <OptionTile
              label={formatDate(date, 'd MMMM yyyy')}
              isSelected={date === value}
              disabled={date < minimumDate || date > maximumDate}
              onPress={() => onSelect(date)}>
              <AppText variant="label" color={date === value ? 'onAction' : 'textPrimary'}>
                {formatDate(date, 'd')}
              </AppText>
            </OptionTile>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
