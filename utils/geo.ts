import type { GeoPoint } from '../types/api';

const KM_PER_DEGREE = 111.195;

/** An equirectangular approximation, which is within 0.1% at the distances inside a city. */
export function getDistanceKm(from: GeoPoint, to: GeoPoint): number {
  const longitudeScale = Math.cos((((from.lat + to.lat) / 2) * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(to.lat - from.lat, (to.lng - from.lng) * longitudeScale);
}
