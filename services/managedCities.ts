import type { City, CityInput, ManagedCities } from '../types/api';
import { callApi } from './httpClient';

export interface CitySave extends CityInput {
  id: string;
}

export function listManagedCities(): Promise<ManagedCities> {
  return callApi('get', '/admin/cities');
}

export function createCity(body: CitySave): Promise<City> {
  return callApi('post', '/admin/cities', { body });
}

export function updateCity({ id, ...body }: CitySave): Promise<City> {
  return callApi('put', '/admin/cities/{id}', { params: { id }, body });
}
