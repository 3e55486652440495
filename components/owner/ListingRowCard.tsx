import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { StatusAppearance } from '../../types/display';
import { AppText, Card, Icon, StatusBadge, Touchable } from '../common';

interface ListingRowCardProps {
  /** Fills the photo's frame. */
  photo: ReactNode;
  badge: StatusAppearance;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** Below the row, outside the area that `onPress` covers. */
  children?: ReactNode;
}

export function ListingRowCard({
  photo,
  badge,
  title,
  subtitle,
  onPress,
  children,
}: ListingRowCardProps): ReactNode {
  return (
    <Card testID="owned-listing" className="gap-2.5 p-2.5">
      <Touchable onPress={() => onPress()} className="flex-row items-center">
        <View className="h-[76px] w-[26%] overflow-hidden rounded-input">{photo}</View>
        <View className="ml-3 mr-1 flex-1 items-start gap-0.5">
          <StatusBadge {...badge} />
          <AppText weight="extrabold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {children}
    </Card>
  );
}
