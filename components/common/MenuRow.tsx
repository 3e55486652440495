import type { ReactNode } from 'react';
import type { IconName } from '../../types/display';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface MenuRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** `link` opens a screen and shows a chevron. The others act at once. */
  variant?: 'link' | 'action' | 'destructive';
  /** The current setting, such as "System". */
  value?: string;
  badge?: ReactNode;
}

/** An entry of a menu in a `RowGroup`. */
export function MenuRow({
  label,
  icon,
  onPress,
  variant = 'link',
  value,
  badge,
}: MenuRowProps): ReactNode {
  const isDestructive = variant === 'destructive';

  return (
    <Touchable onPress={() => onPress()} className="min-h-[50px] flex-row items-center gap-3 py-2">
      <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'primary'} />
      <AppText weight="bold" color={isDestructive ? 'danger' : 'textPrimary'} className="flex-1">
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      )}
      {badge}
      {variant === 'link' && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}
