import { type DehydratedState, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { isAccessLost } from '../errors';
import { listGroupQueries, PUBLIC_SCOPE } from '../queryFilters';

type StoredQuery = DehydratedState['queries'][number];

export const MAX_AGE_MS = 14 * 24 * 60 * 60_000;

/**
 * The characters in one storage entry, of which the cache has two. At 3 bytes a character, an entry
 * is under half of Android's 2 MB row limit, and both leave 4.2 MB of its 6 MB database free.
 */
const MAX_ENTRY_LENGTH = 300_000;

const MAX_PAGE_COUNT = 2;

/** A record can embed bank details, as a booking embeds its deposit settlement. */
const BANK_DETAILS_PATTERN = /"(bankAccount|ifsc|upiId)":(?!null)/;

/** Only these queries are stored. When an entry is full, the earlier groups take priority. */
export const STORED_QUERY_GROUPS: { keyPrefix: QueryKey; maxCount: number }[] = [
  { keyPrefix: [PUBLIC_SCOPE, 'cities'], maxCount: 1 },
  { keyPrefix: [PUBLIC_SCOPE, 'collections'], maxCount: 2 },
  { keyPrefix: [PUBLIC_SCOPE, 'suggestedHomes'], maxCount: 2 },
  { keyPrefix: [PUBLIC_SCOPE, 'search', 'results'], maxCount: 8 },
  { keyPrefix: [PUBLIC_SCOPE, 'collectionHomes'], maxCount: 4 },
  { keyPrefix: [PUBLIC_SCOPE, 'comparison'], maxCount: 2 },
  { keyPrefix: ['nextSteps'], maxCount: 3 },
  { keyPrefix: ['visits'], maxCount: 6 },
  { keyPrefix: ['payments', 'summary'], maxCount: 4 },
  { keyPrefix: ['savedHomes'], maxCount: 2 },
  { keyPrefix: ['bookings'], maxCount: 12 },
  { keyPrefix: ['editableListing'], maxCount: 10 },
  { keyPrefix: ['listing'], maxCount: 30 },
  { keyPrefix: ['visit'], maxCount: 10 },
  { keyPrefix: ['payments', 'detail'], maxCount: 10 },
  { keyPrefix: ['payments', 'schedule'], maxCount: 2 },
  { keyPrefix: ['payments', 'list'], maxCount: 4 },
  { keyPrefix: ['owner', 'overview'], maxCount: 1 },
  { keyPrefix: ['owner', 'listings'], maxCount: 7 },
  { keyPrefix: ['agreements'], maxCount: 2 },
];

function hasUsableData({ state }: StoredQuery): boolean {
  const isExpired = Date.now() - state.dataUpdatedAt > MAX_AGE_MS;
  return state.data !== undefined && !isExpired && !isAccessLost(state.error);
}

function keepFirstPages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Drops the error of a failed refetch, and marks the data stale so that a restart refetches it. */
function toRestorableQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: query.queryType === 'infinite' ? keepFirstPages(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Applies the limits on age, count, pages and size to the queries of one storage entry. */
export function selectStoredQueries(queries: StoredQuery[]): StoredQuery[] {
  const usableQueries = queries.filter(hasUsableData);
  const candidates = STORED_QUERY_GROUPS.flatMap(({ keyPrefix, maxCount }) =>
    listGroupQueries(usableQueries, keyPrefix).slice(0, maxCount)
  );

  const selectedQueries: StoredQuery[] = [];
  let remainingLength = MAX_ENTRY_LENGTH;
  for (const query of candidates.map(toRestorableQuery)) {
    const json = JSON.stringify(query);
    if (json.length > remainingLength || BANK_DETAILS_PATTERN.test(json)) continue;
    selectedQueries.push(query);
    remainingLength -= json.length;
  }
  return selectedQueries;
}
