import AsyncStorage from '@react-native-async-storage/async-storage';
import type { GeoPoint } from '../types/api';
import type { CityChoice } from '../utils/cities';

const STORAGE_KEY = 'chaabi.city';

/** It holds the city's whole record, so that Home loads without waiting for the list of cities. */
interface CityPreference extends CityChoice {
  position: GeoPoint | null;
}

export async function loadCityPreference(): Promise<CityPreference | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
  } catch {
    return null;
  }
}

export function storeCityPreference(preference: CityPreference): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preference));
}
