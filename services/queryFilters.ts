import {
  partialMatchKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

/** Starts the key of a query whose data is the same for every viewer. Any other query is private. */
export const PUBLIC_SCOPE = 'public';

export function isPrivateQuery(query: Pick<Query, 'queryKey'>): boolean {
  return query.queryKey[0] !== PUBLIC_SCOPE;
}

/** The query runs only while its screen is visible. See `useScreenQuery`. */
export function isScreenQuery(query: Pick<Query, 'meta'>): boolean {
  return query.meta?.isScreenQuery === true;
}

/** The queries whose key starts with `keyPrefix`, most recently fetched first. */
export function listGroupQueries<Item extends Pick<Query, 'queryKey' | 'state'>>(
  queries: Item[],
  keyPrefix: QueryKey
): Item[] {
  return queries
    .filter((query) => partialMatchKey(query.queryKey, keyPrefix))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

/** The most recently fetched query whose key starts with `keyPrefix`. */
export function findLatestQuery(queryClient: QueryClient, keyPrefix: QueryKey): Query | undefined {
  return listGroupQueries(queryClient.getQueryCache().getAll(), keyPrefix).find(
    (query) => query.state.data !== undefined
  );
}
