import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../types/display';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { SelectionFill } from './SelectionFill';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'surface' | 'gradient';
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactNode {
  const selectedColor = variant === 'gradient' ? 'onAction' : 'primary';

  return (
    <TabList className="flex-row rounded-full border border-border bg-surface-muted px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="shrink grow py-1">
            <View
              className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-1 ${isSelected ? 'bg-surface' : ''}`}>
              {isSelected && variant === 'gradient' && <SelectionFill borderRadius={999} />}
              {option.icon && <Icon name={option.icon} size={17} color={color} />}
              <AppText variant="label" color={color} numberOfLines={1} className="shrink">
                {option.label}
              </AppText>
              <CountBadge count={option.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}
