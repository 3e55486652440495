import type { GeoPoint, MapBounds } from '../types/api';
import type { MapRegion } from '../types/map';

/** Leaves room for the markers at the edges. */
const MARGIN_FACTOR = 1.35;
/** About 2 km, at which neighbouring approximate points have a marker each. */
const MIN_SPAN_DEGREES = 0.018;

/** Rounds to about 10 m, and keeps a view of the whole world inside the API's range. */
function toEdge(degrees: number, limit: number): number {
  return Number(Math.min(limit, Math.max(-limit, degrees)).toFixed(4));
}

export function getRegionBounds({ lat, lng, latDelta, lngDelta }: MapRegion): MapBounds {
  return {
    south: toEdge(lat - latDelta / 2, 90),
    west: toEdge(lng - Math.abs(lngDelta) / 2, 180),
    north: toEdge(lat + latDelta / 2, 90),
    east: toEdge(lng + Math.abs(lngDelta) / 2, 180),
  };
}

/** @param points At least one point. */
export function getPointBounds(points: GeoPoint[]): MapBounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    south: Math.min(...lats),
    west: Math.min(...lngs),
    north: Math.max(...lats),
    east: Math.max(...lngs),
  };
}

export function getEnclosingRegion({ south, west, north, east }: MapBounds): MapRegion {
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: Math.max((north - south) * MARGIN_FACTOR, MIN_SPAN_DEGREES / 2),
    lngDelta: Math.max((east - west) * MARGIN_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** The region around `bounds`, and always a closer view than `viewport`. */
export function getCloserRegion(bounds: MapBounds, viewport: MapBounds): MapRegion {
  const region = getEnclosingRegion(bounds);
  return {
    ...region,
    latDelta: Math.min(region.latDelta, (viewport.north - viewport.south) / MARGIN_FACTOR),
    lngDelta: Math.min(region.lngDelta, (viewport.east - viewport.west) / MARGIN_FACTOR),
  };
}

export function containsPoint(
  { south, west, north, east }: MapBounds,
  { lat, lng }: GeoPoint
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function isSinglePoint({ south, west, north, east }: MapBounds): boolean {
  return south === north && west === east;
}
