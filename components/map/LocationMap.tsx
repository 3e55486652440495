import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GeoPoint } from '../../types/api';
import { createApproximateCircle, createRegion } from '../../utils/mapRegions';
import { Icon } from '../common';
import { AppMap } from './AppMap';

const EXACT_SPAN_METERS = 600;
const APPROXIMATE_SPAN_METERS = 1300;

interface LocationMapProps {
  point: GeoPoint;
  /** True shows a pin on `point`, and false a circle around it. */
  isExact: boolean;
  /** The address or the locality, whichever the viewer may see. */
  placeholderText: string;
  /** Sets the size and the corner radius. */
  className?: string;
}

function HomePin(): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-full border-[3px] border-surface bg-primary">
      <Icon name="home" size={18} color="onAction" />
    </View>
  );
}

/** A still map of one home. */
export function LocationMap({
  point,
  isExact,
  placeholderText,
  className = 'h-44 rounded-card',
}: LocationMapProps): ReactNode {
  return (
    <AppMap
      // A map reads `initialRegion` only when it mounts.
      key={`${point.lat}:${point.lng}:${isExact}`}
      isInteractive={false}
      initialRegion={createRegion(point, isExact ? EXACT_SPAN_METERS : APPROXIMATE_SPAN_METERS)}
      pins={isExact ? [{ id: 'home', point, label: 'Exact location', content: <HomePin /> }] : []}
      circle={isExact ? undefined : createApproximateCircle(point)}
      placeholderText={placeholderText}
      className={`pointer-events-none ${className}`}
    />
  );
}
