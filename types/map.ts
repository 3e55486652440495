import type { ComponentType, ReactNode, Ref } from 'react';
import type { GeoPoint } from './api';

/** A centre, with the height and the width of the view in degrees. */
export interface MapRegion extends GeoPoint {
  latDelta: number;
  lngDelta: number;
}

export interface MapPin {
  /** A native map draws `content` once, so `id` must change whenever `content` does. */
  id: string;
  /** `content` is centred on this point. */
  point: GeoPoint;
  content: ReactNode;
  /** Read by screen readers. */
  label: string;
  /** Draws the pin above the others. */
  isRaised?: boolean;
  onPress?: () => void;
}

export interface MapCircle {
  center: GeoPoint;
  radiusMeters: number;
}

export interface MapHandle {
  moveTo(region: MapRegion): void;
}

export interface MapSurfaceProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  /** False gives a still picture that does not take a scroll view's gestures. Defaults to true. */
  isInteractive?: boolean;
  pins?: MapPin[];
  circle?: MapCircle;
  /** The heights that other views cover. Regions and the vendor's logo stay between them. */
  padding?: { top: number; bottom: number };
  /** Called when the map comes to rest. `isGesture` is false after the first layout and `moveTo`. */
  onRegionChange?: (region: MapRegion, isGesture: boolean) => void;
  /** Called when the tiles have been drawn. */
  onLoad: () => void;
}

export interface MapAdapter {
  /** `MapSurface` must not mount while this is false. */
  isConfigured(): boolean;
  /** Fills its parent. */
  MapSurface: ComponentType<MapSurfaceProps>;
}
