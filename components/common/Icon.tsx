import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { IconName } from '../../types/display';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const { colors } = useAppearance();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
