import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../types/display';
import { AppText, Chip } from '../common';

/** A longer group can end with one chip on a line, which would stretch to the full width. */
const MAX_STRETCHED_CHIP_COUNT = 6;

interface FilterGroupProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValues: Value[] | undefined;
  onToggle: (value: Value) => void;
  /** Spreads the chips at their own widths, so that many short ones fit one line of a small phone. */
  isDense?: boolean;
  /** At the end of the title's line. */
  trailing?: ReactNode;
}

export function FilterGroup<Value>({
  title,
  options,
  selectedValues = [],
  onToggle,
  isDense = false,
  trailing,
}: FilterGroupProps<Value>): ReactNode {
  const isStretched = !isDense && options.length <= MAX_STRETCHED_CHIP_COUNT;

  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="flex-row items-center justify-between">
        <AppText role="heading" variant="label" weight="extrabold">
          {title}
        </AppText>
        {trailing}
      </View>
      <View
        className={`flex-row flex-wrap gap-y-2 ${isDense ? 'justify-between gap-x-0.5' : 'gap-x-2'}`}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={String(value)}
            {...option}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
            className={isStretched ? 'grow' : ''}
          />
        ))}
      </View>
    </View>
  );
}
