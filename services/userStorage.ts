import AsyncStorage from '@react-native-async-storage/async-storage';
import { showToast } from '../utils/toast';

interface UserStorage<Draft> {
  readDrafts: (userId: string) => Promise<Draft[]>;
  writeDraft: (userId: string, draft: Draft) => Promise<void>;
  removeDraft: (userId: string, draftId: string) => Promise<void>;
}

/**
 * Stores each user's drafts of one kind on the phone, one entry per draft.
 * @param formatVersion An entry with another version is skipped and left in storage.
 */
export function createUserStorage<Draft extends { id: string }>(
  kind: string,
  formatVersion: number
): UserStorage<Draft> {
  function getStorageKey(userId: string, draftId = ''): string {
    return `chaabi.${kind}.${userId}.${draftId}`;
  }

  function parseEntry(text: string | null): Draft[] {
    try {
      const entry = JSON.parse(text ?? '');
      return entry.formatVersion === formatVersion ? [entry.draft] : [];
    } catch {
      return [];
    }
  }

  return {
    async readDrafts(userId) {
      const allKeys = await AsyncStorage.getAllKeys();
      const keys = allKeys.filter((key) => key.startsWith(getStorageKey(userId)));
      return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => parseEntry(text));
    },
    writeDraft: (userId, draft) =>
      AsyncStorage.setItem(
        getStorageKey(userId, draft.id),
        JSON.stringify({ formatVersion, draft })
      ),
    removeDraft: (userId, draftId) => AsyncStorage.removeItem(getStorageKey(userId, draftId)),
  };
}

export function reportStorageFailure(): void {
  showToast('error', 'We could not keep your draft on this phone. Free up some storage.');
}
