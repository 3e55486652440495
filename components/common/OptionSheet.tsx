import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../types/display';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SelectionMark } from './SelectionMark';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice from a list. Choosing closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'textPrimary';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
                sheetProps.onClose();
              }}
              className="min-h-[52px] flex-row items-center gap-3">
              {option.icon && <Icon name={option.icon} size={22} color={color} />}
              <AppText weight="bold" color={color} className="flex-1">
                {option.label}
              </AppText>
              <SelectionMark isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
