import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const boxClassName = isChecked ? 'bg-primary' : 'border-[1.5px] border-border-strong bg-surface';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-3">
      <View className={`h-6 w-6 items-center justify-center rounded-tag ${boxClassName}`}>
        {isChecked && <Icon name="checkmark" size={18} color="onAction" />}
      </View>
      <AppText variant="label" weight="semibold" className="flex-1">
        {label}
      </AppText>
    </Touchable>
  );
}
