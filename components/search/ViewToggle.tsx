import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { LabelledAction } from '../../types/display';
import { AppText, Icon, Touchable } from '../common';

export const VIEW_TOGGLE_HEIGHT = 44;

interface ViewToggleProps extends Required<LabelledAction> {
  /** Shows a spinner in place of the icon. The pill can still be pressed. */
  isUpdating?: boolean;
  /** Sets the position. */
  className: string;
}

/** The floating pill that switches between the list and the map. */
export function ViewToggle({
  label,
  icon,
  onPress,
  isUpdating = false,
  className,
}: ViewToggleProps): ReactNode {
  const { colors, shadows, isDark } = useAppearance();
  const borderClassName = isDark ? 'border-border-strong' : 'border-inverse';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isUpdating}
      onPress={() => onPress()}
      style={{ minHeight: VIEW_TOGGLE_HEIGHT, boxShadow: shadows.overlay }}
      className={`flex-row items-center gap-2 rounded-full border bg-inverse px-5 ${borderClassName} ${className}`}>
      {isUpdating ? (
        <ActivityIndicator aria-hidden color={colors.onInverse} className="w-[18px]" />
      ) : (
        <Icon name={icon} size={18} color="onInverse" />
      )}
      <AppText variant="label" weight="extrabold" color="onInverse">
        {label}
      </AppText>
    </Touchable>
  );
}
