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

/** A text-only action, such as "See all". Its 44-point target takes one line in the layout. */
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
      onPress={() => onPress()}
      className="-mx-2 -my-3 min-w-11 flex-row items-center gap-1 px-2 py-3">
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}
