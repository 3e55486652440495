import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Beside the title, or below it if both do not fit. The subtitle keeps the full width. */
  badge?: ReactNode;
  /** Defaults to a chevron on a row that has `onPress`. */
  trailing?: ReactNode;
  /** A control of its own at the end of the row, outside the area that `onPress` covers. */
  action?: ReactNode;
  onPress?: () => void;
}

/** A record in a `RowGroup` or a `Card`. */
export function ListRow({
  title,
  subtitle,
  leading,
  badge,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />,
  action,
}: ListRowProps): ReactNode {
  const contentClassName = 'min-h-14 flex-1 flex-row items-center gap-3 py-3';
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText weight="extrabold" numberOfLines={3} className="shrink">
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {!action && trailing}
    </>
  );

  return (
    <View className="flex-row items-center gap-3">
      {onPress ? (
        <Touchable onPress={() => onPress()} className={contentClassName}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {action}
    </View>
  );
}
