import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useConnectivity } from '../../hooks/useConnectivity';
import type { LabelledAction } from '../../types/display';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: '', color: 'onAction' },
  outline: { className: 'border-[1.5px] border-primary bg-surface', color: 'primary' },
  tonal: { className: 'bg-info-container', color: 'primary' },
  /** For a button on a gradient. */
  surface: { className: 'bg-surface', color: 'primary' },
  neutral: { className: 'border border-border bg-surface', color: 'textPrimary' },
  /** For a neutral button that is the main action of its screen. */
  neutralStrong: { className: 'border border-border-strong bg-surface', color: 'textPrimary' },
  destructive: { className: 'bg-danger-container', color: 'danger' },
  text: { className: '', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_VARIANT = { className: 'bg-muted-container', color: 'muted' } as const;

const SIZES = {
  regular: { className: 'min-h-[52px] px-4', textVariant: 'subheading', iconSize: 19 },
  small: { className: 'min-h-11 min-w-[60px] px-4', textVariant: 'label', iconSize: 17 },
} as const;

export interface ButtonProps extends LabelledAction {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  disabled?: boolean;
  isLoading?: boolean;
  /** Disables the button while offline. Set it on every button that writes to the server. */
  requiresConnection?: boolean;
  /** For a `label` that is unclear without its surroundings, such as "Pay" in a list. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  icon,
  leading,
  onPress,
  variant = 'primary',
  size = 'regular',
  disabled = false,
  isLoading = false,
  requiresConnection = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactNode {
  const { colors, shadows } = useAppearance();
  const { isOffline } = useConnectivity();
  const isDisabled = disabled || (requiresConnection && isOffline);
  const hasGradient = variant === 'primary' && !isDisabled;
  const { className: variantClassName, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const { className: sizeClassName, textVariant, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={{ boxShadow: hasGradient ? shadows.action : undefined }}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${sizeClassName} ${variantClassName} ${className}`}>
      {hasGradient && <GradientFill gradient="action" borderRadius={999} />}
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {!isLoading && leading}
      {icon && !isLoading && <Icon name={icon} size={iconSize} color={color} />}
      <AppText
        variant={textVariant}
        weight="extrabold"
        color={color}
        className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
