import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useAppearance } from '../../contexts/AppearanceContext';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** An on or off setting in a `RowGroup`. The whole row is the control. */
export function SwitchRow({
  label,
  description,
  leading,
  value,
  disabled = false,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useAppearance();

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <View className="justify-center">
      <Touchable
        role="switch"
        aria-label={label}
        accessibilityHint={description}
        aria-checked={value}
        disabled={disabled}
        onPress={toggleValue}
        className="min-h-14 flex-row items-center gap-3 py-3 pr-16">
        {leading}
        <View className="flex-1">
          <AppText weight="extrabold">{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
      </Touchable>
      <View aria-hidden className="absolute right-0">
        <Switch
          color={colors.onInverse}
          thumbColor={colors.onInverse}
          trackColor={{
            true: disabled ? colors.primarySoft : colors.primary,
            false: colors.borderStrong,
          }}
          value={value}
          disabled={disabled}
          onValueChange={toggleValue}
        />
      </View>
    </View>
  );
}
