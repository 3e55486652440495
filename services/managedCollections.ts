import type { CollectionInput, ManagedCollection } from '../types/api';
import { callApi } from './httpClient';

export interface CollectionSave extends CollectionInput {
  id: string;
  cityId: string;
}

export async function listManagedCollections(cityId: string): Promise<ManagedCollection[]> {
  return (await callApi('get', '/admin/collections', { query: { cityId } })).items;
}

export function createCollection(body: CollectionSave): Promise<ManagedCollection> {
  return callApi('post', '/admin/collections', { body });
}

export function updateCollection({ id, ...body }: CollectionSave): Promise<ManagedCollection> {
  return callApi('put', '/admin/collections/{id}', { params: { id }, body });
}

export function deleteCollection(id: string): Promise<void> {
  return callApi('delete', '/admin/collections/{id}', { params: { id } });
}

export function reorderCollections(cityId: string, collectionIds: string[]): Promise<void> {
  return callApi('put', '/admin/cities/{id}/collection-order', {
    params: { id: cityId },
    body: { collectionIds },
  });
}
