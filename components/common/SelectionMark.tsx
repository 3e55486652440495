import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  size?: number;
}

/** Decorative: the row or the card around it is the control. */
export function SelectionMark({ isSelected, size = 24 }: SelectionMarkProps): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      color={isSelected ? 'primary' : 'borderStrong'}
    />
  );
}
