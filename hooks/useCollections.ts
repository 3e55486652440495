import { listCollectionHomes, listCollections } from '../services/collections';
import { PUBLIC_SCOPE } from '../services/queryFilters';
import type { Collection, CollectionHomesPage, ListingSummary } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useCollections(cityId: string): PagedQuery<Collection> {
  return usePagedQuery({
    queryKey: [PUBLIC_SCOPE, 'collections', cityId],
    fetchPage: (cursor, signal) => listCollections(cityId, cursor, signal),
  });
}

export function useCollectionHomes(
  collectionId: string
): PagedQuery<ListingSummary, CollectionHomesPage> {
  return usePagedQuery({
    queryKey: [PUBLIC_SCOPE, 'collectionHomes', collectionId],
    fetchPage: (cursor, signal) => listCollectionHomes(collectionId, cursor, signal),
  });
}
