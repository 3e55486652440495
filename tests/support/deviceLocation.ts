import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import type { GeoPoint } from '../../types/api';

export function setLocationPermission(granted: boolean) {
  const response = { granted } as LocationPermissionResponse;
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue(response);
  jest.mocked(requestForegroundPermissionsAsync).mockClear().mockResolvedValue(response);
}

/** Grants the permission too. */
export function setDevicePosition({ lat, lng }: GeoPoint) {
  setLocationPermission(true);
  jest
    .mocked(getCurrentPositionAsync)
    .mockResolvedValue({ coords: { latitude: lat, longitude: lng } } as LocationObject);
}

beforeEach(() => setLocationPermission(false));
