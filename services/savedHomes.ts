import type { ComparedHome, Page, SavedHome } from '../types/api';
import { callApi } from './httpClient';

export function listSavedHomes(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<SavedHome>> {
  return callApi('get', '/saved-homes', { query: { cursor }, signal });
}

export async function listSavedHomeIds(): Promise<string[]> {
  return (await callApi('get', '/saved-homes/ids')).items;
}

export function saveHome(propertyId: string): Promise<void> {
  return callApi('put', '/saved-homes/{id}', { params: { id: propertyId } });
}

export function removeSavedHome(propertyId: string): Promise<void> {
  return callApi('delete', '/saved-homes/{id}', { params: { id: propertyId } });
}

export async function compareHomes(propertyIds: string[]): Promise<ComparedHome[]> {
  return (await callApi('get', '/comparison', { query: { propertyIds } })).items;
}
