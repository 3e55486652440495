import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Option } from '../../types/display';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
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
    <View
      role="tablist"
      className="flex-row rounded-full border border-border bg-surface-muted p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className={`min-h-9 flex-1 flex-row items-center justify-center gap-1.5 rounded-full ${isSelected ? 'bg-surface' : ''}`}>
            {isSelected && variant === 'gradient' && (
              <GradientFill gradient="action" borderRadius={999} />
            )}
            {option.icon && <Icon name={option.icon} size={17} color={color} />}
            <AppText variant="label" color={color} numberOfLines={1}>
              {option.label}
            </AppText>
            <CountBadge count={option.count ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}
