import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listCities } from '../services/cities';
import { PUBLIC_SCOPE } from '../services/queryClient';
import type { City } from '../types/api';

export function useCities(): UseQueryResult<City[]> {
  return useQuery({ queryKey: [PUBLIC_SCOPE, 'cities'], queryFn: listCities });
}
