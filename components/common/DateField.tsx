import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { getToday } from '../../services/serverClock';
import { formatDate } from '../../utils/dates';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldFrameProps {
  value: string | null;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
  note?: string;
  /** The date-fns pattern of the displayed value. */
  pattern?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = 'Pick a date',
  pattern = 'EEE, d MMM yyyy',
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-clear-outline"
        text={value === null ? undefined : formatDate(value, pattern)}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value ?? minimumDate ?? getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
