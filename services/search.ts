import type { ApiQuery, MapBounds, MapCluster, SearchPage, SearchSuggestions } from '../types/api';
import { callApi } from './httpClient';

export type ListingQuery = ApiQuery<'get', '/properties'>;

/** A comma separates the values of a list, and the server ignores it inside a locality's name. */
function toRequestQuery(query: ListingQuery): ListingQuery {
  return { ...query, localities: query.localities?.map((name) => name.replace(/, ?/g, ' ')) };
}

export function searchListings(query: ListingQuery, signal?: AbortSignal): Promise<SearchPage> {
  return callApi('get', '/properties', { query: toRequestQuery(query), signal });
}

export async function listMapClusters(
  query: ListingQuery,
  viewport: MapBounds,
  signal: AbortSignal
): Promise<MapCluster[]> {
  const request = { query: { ...toRequestQuery(query), ...viewport }, signal };
  return (await callApi('get', '/search/clusters', request)).items;
}

export async function getRentHistogram(
  query: ListingQuery,
  stops: number[],
  signal: AbortSignal
): Promise<number[]> {
  const request = { query: { ...toRequestQuery(query), stops }, signal };
  return (await callApi('get', '/search/rent-histogram', request)).homeCounts;
}

export function getSearchSuggestions(cityId: string, text: string): Promise<SearchSuggestions> {
  return callApi('get', '/search/suggestions', { query: { cityId, text } });
}
