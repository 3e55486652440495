import type { GeoPoint } from '../../types/api';
import type { MapRegion } from '../../types/map';

const MIN_SCALE = 100;
const MAX_SCALE = 400_000;

/** `scale` is in points per degree of latitude. */
export interface Camera extends GeoPoint {
  scale: number;
}

/** The part of the map that no other view covers. */
export interface Frame {
  top: number;
  width: number;
  height: number;
}

function getLngScale({ lat, scale }: Camera): number {
  return scale * Math.cos((lat * Math.PI) / 180);
}

export function fitRegion(region: MapRegion, frame: Frame): Camera {
  const unitCamera = { lat: region.lat, lng: region.lng, scale: 1 };
  const scale = Math.min(
    frame.height / region.latDelta,
    frame.width / (region.lngDelta * getLngScale(unitCamera))
  );
  return zoomCamera(unitCamera, scale);
}

export function getVisibleRegion(camera: Camera, frame: Frame): MapRegion {
  return {
    lat: camera.lat,
    lng: camera.lng,
    latDelta: frame.height / camera.scale,
    lngDelta: frame.width / getLngScale(camera),
  };
}

export function projectPoint(
  point: GeoPoint,
  camera: Camera,
  frame: Frame
): { left: number; top: number } {
  return {
    left: frame.width / 2 + (point.lng - camera.lng) * getLngScale(camera),
    top: frame.top + frame.height / 2 - (point.lat - camera.lat) * camera.scale,
  };
}

export function panCamera(camera: Camera, offsetX: number, offsetY: number): Camera {
  return {
    ...camera,
    lat: camera.lat + offsetY / camera.scale,
    lng: camera.lng - offsetX / getLngScale(camera),
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, scale: Math.min(MAX_SCALE, Math.max(MIN_SCALE, camera.scale * factor)) };
}
