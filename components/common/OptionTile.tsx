import type { ReactNode } from 'react';
import { RADII } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { SelectionFill } from './SelectionFill';
import { Touchable } from './Touchable';

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
  /** Replaces the visible `label`. Use the `onAction` colour while selected. */
  children?: ReactNode;
}

export function OptionTile({
  label,
  isSelected,
  onPress,
  disabled = false,
  className = '',
  children,
}: OptionTileProps): ReactNode {
  const { shadows } = useAppearance();
  const idleClassName = disabled ? 'bg-surface-muted' : 'border border-border bg-surface';

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={{ boxShadow: isSelected ? shadows.action : undefined }}
      className={`min-h-11 items-center justify-center rounded-card px-1 ${isSelected ? '' : idleClassName} ${className}`}>
      {isSelected && <SelectionFill borderRadius={RADII.card} />}
      {children ?? (
        <AppText variant="label" color={isSelected ? 'onAction' : 'textPrimary'}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
