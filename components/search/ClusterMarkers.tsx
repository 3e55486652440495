import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import type { ListingSummary, MapCluster } from '../../types/api';
import type { MapPin } from '../../types/map';
import { isSinglePoint } from '../../utils/mapBounds';
import { formatCount, formatRupees } from '../../utils/money';
import { formatQuantity } from '../../utils/text';
import { AppText, CountBadge, GradientFill } from '../common';

interface CountMarkerProps {
  homeCount: number;
  isSelected: boolean;
}

interface RentMarkerProps extends CountMarkerProps {
  rentPaise: number;
}

function RentMarker({ rentPaise, homeCount, isSelected }: RentMarkerProps): ReactNode {
  const { shadows, isDark } = useAppearance();
  const borderClassName = isDark ? 'border-border-strong' : 'border-border';
  const stateClassName = isSelected
    ? 'h-10 border-2 border-surface px-3'
    : `h-8 border px-2.5 ${borderClassName}`;

  return (
    // A native marker is clipped to its box, so the padding holds the badge and the shadow.
    <View className="p-1.5">
      <View
        style={{ boxShadow: shadows.card }}
        className={`justify-center rounded-full bg-surface ${stateClassName}`}>
        {isSelected && <GradientFill gradient="action" borderRadius={20} />}
        <AppText
          allowFontScaling={false}
          variant={isSelected ? 'body' : 'caption'}
          weight="extrabold"
          color={isSelected ? 'onAction' : 'textPrimary'}>
          {formatRupees(rentPaise)}
        </AppText>
      </View>
      {homeCount > 1 && (
        <CountBadge count={homeCount} className="absolute right-0 top-0 border border-surface" />
      )}
    </View>
  );
}

function CountMarker({ homeCount, isSelected }: CountMarkerProps): ReactNode {
  const stateClassName = isSelected
    ? 'h-11 min-w-11 border-2 border-surface'
    : 'h-[38px] min-w-[38px]';

  return (
    <View className="rounded-full bg-map-area p-1.5">
      <View
        className={`items-center justify-center rounded-full bg-primary px-2 ${stateClassName}`}>
        {isSelected && <GradientFill gradient="action" borderRadius={22} />}
        <AppText allowFontScaling={false} variant="label" weight="extrabold" color="onAction">
          {formatCount(homeCount)}
        </AppText>
      </View>
    </View>
  );
}

/**
 * Homes on one point get a price pill, and homes on several points a count.
 * @param activeHome The home whose card is in view, if it belongs to `cluster`.
 */
export function createClusterPin(
  cluster: MapCluster,
  activeHome: ListingSummary | undefined
): MapPin {
  const { center, homeCount, minRentPaise, bounds } = cluster;
  const isSelected = activeHome !== undefined;
  const id = [center.lat, center.lng, homeCount, isSelected].join(':');
  const homes = formatQuantity(homeCount, 'home');

  if (!isSinglePoint(bounds)) {
    return {
      id,
      point: center,
      isRaised: isSelected,
      label: `Zoom in on ${homes}`,
      content: <CountMarker homeCount={homeCount} isSelected={isSelected} />,
    };
  }

  const rentPaise = activeHome?.rentPaise ?? minRentPaise;
  return {
    id: `${id}:${rentPaise}`,
    point: center,
    isRaised: isSelected,
    label: `${homes} ${homeCount === 1 ? 'at' : 'from'} ${formatRupees(minRentPaise)}`,
    content: <RentMarker rentPaise={rentPaise} homeCount={homeCount} isSelected={isSelected} />,
  };
}
