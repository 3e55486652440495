import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  focusManager,
  partialMatchKey,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
  type PersistQueryClientRootOptions,
} from '@tanstack/react-query-persist-client';
import type { User } from '../../types/api';
import { isPrivateQuery, listGroupQueries } from '../queryFilters';
import { MAX_AGE_MS, selectStoredQueries, STORED_QUERY_GROUPS } from './storedQueries';

export const CACHE_STORAGE_KEYS = {
  public: 'chaabi.cache.public',
  private: 'chaabi.cache.private',
};

/** Groups a screen's responses into one write, which starts after its transition has ended. */
const WRITE_DELAY_MS = 1000;

type Scope = keyof typeof CACHE_STORAGE_KEYS;

/** No function rejects: the app works without its cache. */
interface OfflineCache {
  /** Discards the entries of another app version or another user. */
  restoreQueries: () => Promise<void>;
  /** Stores queries as they change, until the returned function is called. */
  startPersisting: () => () => void;
  removePrivateEntry: () => Promise<void>;
}

function getScope(query: Pick<Query, 'queryKey'>): Scope {
  return isPrivateQuery(query) ? 'private' : 'public';
}

function serializeEntry(entry: PersistedClient): string {
  const queries = selectStoredQueries(entry.clientState.queries);
  return JSON.stringify({ ...entry, clientState: { queries, mutations: [] } });
}

function createPersister(scope: Scope): Persister {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: CACHE_STORAGE_KEYS[scope],
    serialize: serializeEntry,
    throttleTime: 0,
  });
}

function changesStoredQuery(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    (event.action.type === 'success' || event.action.type === 'error') &&
    STORED_QUERY_GROUPS.some(({ keyPrefix }) => partialMatchKey(event.query.queryKey, keyPrefix))
  );
}

function removeSurplusQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  for (const { keyPrefix, maxCount } of STORED_QUERY_GROUPS) {
    listGroupQueries(queryCache.getAll(), keyPrefix)
      .slice(maxCount)
      .filter((query) => query.getObserversCount() === 0)
      .forEach((query) => queryCache.remove(query));
  }
}

/** @param getUser Returns the user whose private queries `queryClient` holds, or null for a guest. */
export function createOfflineCache(
  queryClient: QueryClient,
  appVersion: string,
  getUser: () => User | null
): OfflineCache {
  const persisters = { public: createPersister('public'), private: createPersister('private') };
  const changedScopes = new Set<Scope>();
  const adminIds = new Set<string>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  // An entry is a copy of the queries in memory, so these are evicted by count instead of by time.
  for (const { keyPrefix } of STORED_QUERY_GROUPS) {
    queryClient.setQueryDefaults(keyPrefix, { gcTime: Infinity });
  }

  function getPersistOptions(scope: Scope): PersistQueryClientRootOptions {
    const buster = scope === 'public' ? appVersion : `${appVersion}:${getUser()?.id ?? 'guest'}`;
    return { queryClient, persister: persisters[scope], buster };
  }

  async function writeEntry(scope: Scope): Promise<void> {
    // An admin reads other people's homes, visits and bookings through the ordinary queries.
    // Those stay in memory if the role is revoked, so the id is remembered until a restart.
    const user = getUser();
    if (user?.roles.includes('admin')) adminIds.add(user.id);
    if (scope === 'private' && user && adminIds.has(user.id)) {
      return persisters.private.removeClient();
    }
    return persistQueryClientSave({
      ...getPersistOptions(scope),
      dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
          getScope(query) === scope && query.state.data !== undefined,
      },
    });
  }

  function cancelWrite(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    changedScopes.clear();
  }

  function writeChangedEntries(): void {
    void Promise.allSettled([...changedScopes].map(writeEntry));
    cancelWrite();
    removeSurplusQueries(queryClient);
  }

  return {
    async restoreQueries() {
      await Promise.allSettled([
        persistQueryClientRestore({ ...getPersistOptions('public'), maxAge: MAX_AGE_MS }),
        persistQueryClientRestore({ ...getPersistOptions('private'), maxAge: MAX_AGE_MS }),
      ]);
    },
    startPersisting() {
      const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
        if (!changesStoredQuery(event)) return;
        changedScopes.add(getScope(event.query));
        writeTimer ??= setTimeout(writeChangedEntries, WRITE_DELAY_MS);
      });
      // The system can end a background app before the timer fires.
      const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
        if (!isFocused) writeChangedEntries();
      });

      return () => {
        unsubscribeFromCache();
        unsubscribeFromFocus();
        cancelWrite();
      };
    },
    async removePrivateEntry() {
      changedScopes.delete('private');
      await Promise.allSettled([persisters.private.removeClient()]);
    },
  };
}
