import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { IconName } from '../../types/display';
import { CountBadge } from './CountBadge';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'textPrimary' },
  muted: { className: 'bg-surface-muted', color: 'textPrimary' },
  tonal: { className: 'bg-info-container', color: 'primary' },
  primary: { className: '', color: 'onAction' },
  plain: { className: '', color: 'textSecondary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = VARIANTS[variant].color,
  badgeCount = 0,
  disabled = false,
}: IconButtonProps): ReactNode {
  const { shadows } = useAppearance();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ boxShadow: variant === 'surface' ? shadows.card : undefined }}
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANTS[variant].className}`}>
      {variant === 'primary' && <GradientFill gradient="action" borderRadius={22} />}
      <Icon name={icon} size={22} color={disabled ? 'borderStrong' : color} />
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}
