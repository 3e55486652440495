import type { City } from '../../../types/api';

export function buildCity(fields: Partial<City> = {}): City {
  return {
    id: 'city-1',
    name: 'Bengaluru',
    formerNames: ['Bangalore'],
    state: 'Karnataka',
    lat: 12.9716,
    lng: 77.5946,
    radiusKm: 35,
    active: true,
    ...fields,
  };
}
