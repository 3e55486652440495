import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LabelledAction } from '../../types/display';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends LabelledAction {
  isSelected?: boolean;
  /** `checkbox` for one of several choices, `radio` for a single choice, `button` for an action. */
  role?: 'checkbox' | 'radio' | 'button';
  /** Shows a cross, for a chip that a press removes. */
  isRemovable?: boolean;
  className?: string;
}

export function Chip({
  label,
  icon,
  onPress,
  isRemovable = false,
  isSelected = isRemovable,
  role = isRemovable ? 'button' : 'checkbox',
  className = '',
}: ChipProps): ReactNode {
  const color = isSelected ? 'primary' : 'textPrimary';
  const stateClassName = isSelected
    ? 'border-primary bg-info-container'
    : 'border-border bg-surface';

  return (
    <Touchable
      role={role}
      aria-label={isRemovable ? `Remove ${label}` : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      // The padding makes a 44-point target, and the margin keeps it out of the layout.
      className={`-my-[3px] min-w-11 max-w-full py-[3px] ${className}`}>
      <View
        className={`min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${stateClassName}`}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} className="shrink">
          {label}
        </AppText>
        {isRemovable && <Icon name="close" size={15} color={color} />}
      </View>
    </Touchable>
  );
}
