import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Option } from '../../types/display';
import { Chip } from './Chip';

interface ChipTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips. Its parent has the gutter, and the row scrolls to the screen's edges. */
export function ChipTabs<Value>({ options, value, onChange }: ChipTabsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-gutter py-[3px]">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className="grow"
        />
      ))}
    </ScrollView>
  );
}
