import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import type { LabelledAction } from '../../types/display';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TextLinkProps extends LabelledAction {
  color?: ColorName;
  accessibilityLabel?: string;
}

/** A text-only action, such as "See all". `hitSlop` extends it to a 44-point target. */
export function TextLink({
  label,
  icon,
  onPress,
  color = 'primary',
  accessibilityLabel = label,
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={12}
      onPress={() => onPress()}
      className="flex-row items-center gap-1">
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
