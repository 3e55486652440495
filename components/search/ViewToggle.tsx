import type { ReactNode } from 'react';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { LabelledAction } from '../../types/display';
import { AppText, Icon, Touchable } from '../common';

export const VIEW_TOGGLE_HEIGHT = 44;

interface ViewToggleProps extends Required<LabelledAction> {
  /** Sets the position. */
  className: string;
}

/** The floating pill that switches between the list and the map. */
export function ViewToggle({ label, icon, onPress, className }: ViewToggleProps): ReactNode {
  const { shadows, isDark } = useAppearance();
  const borderClassName = isDark ? 'border-border-strong' : 'border-inverse';

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={{ minHeight: VIEW_TOGGLE_HEIGHT, boxShadow: shadows.overlay }}
      className={`flex-row items-center gap-2 rounded-full border bg-inverse px-5 ${borderClassName} ${className}`}>
      <Icon name={icon} size={18} color="onInverse" />
      <AppText variant="label" weight="extrabold" color="onInverse">
        {label}
      </AppText>
    </Touchable>
  );
}
