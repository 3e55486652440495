import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ListingDraft } from '../../types/listingDrafts';

/** Increase it when `ListingDraft` changes shape, and convert older entries in `parseEntry`. */
const FORMAT_VERSION = 1;

function getStorageKey(userId: string, draftId = ''): string {
  return `chaabi.listingDraft.${userId}.${draftId}`;
}

/** An entry in an unknown format is skipped and left in storage. */
function parseEntry(entry: string | null): ListingDraft[] {
  try {
    const { formatVersion, draft } = JSON.parse(entry ?? '');
    return formatVersion === FORMAT_VERSION ? [draft] : [];
  } catch {
    return [];
  }
}

export async function readStoredDrafts(userId: string): Promise<ListingDraft[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(getStorageKey(userId))
  );
  const entries = await AsyncStorage.multiGet(keys);
  return entries.flatMap(([, entry]) => parseEntry(entry));
}

export function writeStoredDraft(userId: string, draft: ListingDraft): Promise<void> {
  const entry = JSON.stringify({ formatVersion: FORMAT_VERSION, draft });
  return AsyncStorage.setItem(getStorageKey(userId, draft.id), entry);
}

export function removeStoredDraft(userId: string, draftId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId, draftId));
}
