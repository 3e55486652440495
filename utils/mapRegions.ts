import type { GeoPoint } from '../types/api';
import type { MapCircle, MapRegion } from '../types/map';

export const METERS_PER_DEGREE = 111_320;

/** Reaches the corners of the grid cell that the server snaps a home to. */
const APPROXIMATE_RADIUS_METERS = 400;

/** The square region around `center` whose sides are `spanMeters` long. */
export function createRegion({ lat, lng }: GeoPoint, spanMeters: number): MapRegion {
  const latDelta = spanMeters / METERS_PER_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}

/** The circle that contains a home whose approximate point is `center`. */
export function createApproximateCircle({ lat, lng }: GeoPoint): MapCircle {
  return { center: { lat, lng }, radiusMeters: APPROXIMATE_RADIUS_METERS };
}
