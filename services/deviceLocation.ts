import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import type { GeoPoint } from '../types/api';

const LOCATION_TIMEOUT_MS = 10_000;
const MAX_CACHED_POSITION_AGE_MS = 5 * 60_000;

/** `unavailable` means that location services are off, or that no fix arrived before the timeout. */
type PositionResult =
  { status: 'found'; position: GeoPoint } | { status: 'denied' | 'unavailable' };

function waitForFix(fix: Promise<LocationObject>): Promise<PositionResult> {
  // expo-location has no timeout option. A fix that arrives later has no effect.
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve({ status: 'unavailable' }), LOCATION_TIMEOUT_MS);
    fix
      .then(({ coords }) =>
        resolve({ status: 'found', position: { lat: coords.latitude, lng: coords.longitude } })
      )
      .catch(() => resolve({ status: 'unavailable' }))
      .finally(() => clearTimeout(timeout));
  });
}

async function getRecentFix(): Promise<LocationObject> {
  const cachedFix = await getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
  return (
    cachedFix ??
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
  );
}

/** Asks for the permission if it is needed, then for a precise position. It never rejects. */
export async function requestPosition(): Promise<PositionResult> {
  const permission = await requestForegroundPermissionsAsync().catch(() => null);
  if (!permission?.granted) return { status: 'denied' };
  return waitForFix(getCurrentPositionAsync({ accuracy: Accuracy.High }));
}

/** Reads a recent position and shows no system dialog. It never rejects. */
export async function readPositionIfPermitted(): Promise<PositionResult> {
  const permission = await getForegroundPermissionsAsync().catch(() => null);
  return permission?.granted ? waitForFix(getRecentFix()) : { status: 'denied' };
}
