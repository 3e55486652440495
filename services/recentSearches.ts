import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SearchFilters } from '../types/api';

const MAX_RECENT_SEARCH_COUNT = 5;
const STORAGE_KEY_PREFIX = 'chaabi.recentSearches.';

/** It keeps the parsed filters, so repeating it needs no connection for results that are cached. */
export interface RecentSearch {
  label: string;
  filters: SearchFilters;
}

function getStorageKey(cityId: string): string {
  return `${STORAGE_KEY_PREFIX}${cityId}`;
}

/** Newest first. Unreadable storage counts as no searches. */
export async function loadRecentSearches(cityId: string): Promise<RecentSearch[]> {
  try {
    return JSON.parse((await AsyncStorage.getItem(getStorageKey(cityId))) ?? '[]');
  } catch {
    return [];
  }
}

export async function addRecentSearch(cityId: string, search: RecentSearch): Promise<void> {
  const others = (await loadRecentSearches(cityId)).filter(({ label }) => label !== search.label);
  const searches = [search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
  await AsyncStorage.setItem(getStorageKey(cityId), JSON.stringify(searches));
}

export function clearRecentSearches(cityId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(cityId));
}

export async function clearAllRecentSearches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX)));
}
