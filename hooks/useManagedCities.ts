import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION_META } from '../services/formErrors';
import {
  createCity,
  updateCity,
  listManagedCities,
  type CitySave,
} from '../services/managedCities';
import type { City, ManagedCities } from '../types/api';
import type { Option } from '../types/display';
import { toCityOptions } from '../utils/options';
import { useCities } from './useCities';
import { useScreenQuery } from './useScreenQuery';

export function useManagedCities(): UseQueryResult<ManagedCities> {
  return useScreenQuery({ queryKey: ['admin', 'cities'], queryFn: listManagedCities });
}

export function useSaveCity(isNew: boolean): UseMutationResult<City, Error, CitySave> {
  return useMutation({ meta: FORM_MUTATION_META, mutationFn: isNew ? createCity : updateCity });
}

/** The choices of an admin's city filter. The undefined value means all cities. */
export function useCityFilterOptions(): Option<string | undefined>[] {
  const cities = useCities().data ?? [];
  return [{ value: undefined, label: 'All cities' }, ...toCityOptions(cities)];
}
