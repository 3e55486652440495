import type { City } from '../types/api';
import { callApi } from './httpClient';

export async function listCities(): Promise<City[]> {
  return (await callApi('get', '/cities')).items;
}
