import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../types/display';
import { Chip } from './Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice, as chips in rows of three. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <View key={option.label} className="min-w-[26%] grow">
            <Chip
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
