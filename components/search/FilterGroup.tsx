import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../types/display';
import { AppText, Chip } from '../common';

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
            className={isDense ? '' : 'grow'}
          />
        ))}
      </View>
    </View>
  );
}
