import { queryOptions } from '@tanstack/react-query';
import type { City } from '../types/api';
import { callApi } from './httpClient';
import { PUBLIC_SCOPE } from './queryFilters';

async function listCities(): Promise<City[]> {
  return (await callApi('get', '/cities')).items;
}

export const CITIES_QUERY = queryOptions({
  queryKey: [PUBLIC_SCOPE, 'cities'],
  queryFn: listCities,
});
