import { useState, type ReactNode } from 'react';
import type { Option } from '../../types/display';
import type { FieldFrameProps } from './FieldFrame';
import { OptionSheet } from './OptionSheet';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        {...frameProps}
        icon="chevron-down"
        text={options.find((option) => option.value === value)?.label}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={frameProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
