import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { CITIES_QUERY } from '../services/cities';
import type { City } from '../types/api';

export function useCities(): UseQueryResult<City[]> {
  return useQuery(CITIES_QUERY);
}
