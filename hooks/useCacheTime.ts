import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { isScreenQuery } from '../services/queryFilters';
import { toServerTime } from '../services/serverClock';

function getOldestFetchTime(queryCache: QueryCache): number | null {
  const fetchTimes = queryCache
    .findAll({ type: 'active', predicate: isScreenQuery })
    .filter((query) => query.state.data !== undefined)
    .map((query) => query.state.dataUpdatedAt);
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
}

/** When the oldest data on the visible screen was fetched, or null if the screen has none. */
export function useCacheTime(): Date | null {
  const queryCache = useQueryClient().getQueryCache();
  // The cache emits events while a screen renders, and `batchCalls` defers them.
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache]
  );
  const fetchTime = useSyncExternalStore(subscribe, () => getOldestFetchTime(queryCache));
  return fetchTime === null ? null : toServerTime(fetchTime);
}
