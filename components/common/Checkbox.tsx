import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps): ReactNode {
  const borderClassName = error ? 'border-danger' : 'border-border-strong';
  const boxClassName = isChecked ? 'bg-primary' : `border-[1.5px] bg-surface ${borderClassName}`;
  useAnnouncement(error);

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => {
          playSelectionHaptic();
          onChange(!isChecked);
        }}
        className="min-h-11 flex-row items-center gap-3">
        <View className={`h-6 w-6 items-center justify-center rounded-tag ${boxClassName}`}>
          {isChecked && <Icon name="checkmark" size={18} color="onAction" />}
        </View>
        <AppText variant="label" weight="semibold" className="flex-1">
          {label}
        </AppText>
      </Touchable>
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="danger" className="pl-9">
          {error}
        </AppText>
      )}
    </View>
  );
}
