import type { Collection, CollectionHomesPage, Page } from '../types/api';
import { callApi } from './httpClient';

export function listCollections(
  cityId: string,
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<Collection>> {
  return callApi('get', '/collections', { query: { cityId, cursor }, signal });
}

export function listCollectionHomes(
  collectionId: string,
  cursor: string | undefined,
  signal: AbortSignal
): Promise<CollectionHomesPage> {
  return callApi('get', '/collections/{id}/homes', {
    params: { id: collectionId },
    query: { cursor },
    signal,
  });
}
