import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { StatusAppearance } from '../../types/display';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusBadgeProps extends StatusAppearance {
  /** `surface` is for a badge on a photo or a gradient. */
  variant?: 'tonal' | 'surface';
  className?: string;
}

export function StatusBadge({
  label,
  tone,
  icon,
  variant = 'tonal',
  className = '',
}: StatusBadgeProps): ReactNode {
  const { colors } = useAppearance();

  return (
    <View
      style={{ backgroundColor: variant === 'tonal' ? colors[`${tone}Container`] : colors.surface }}
      className={`min-h-6 flex-row items-center gap-1 rounded-full px-2.5 ${className}`}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="micro" weight="extrabold" color={tone}>
        {label}
      </AppText>
    </View>
  );
}
