import type { City, GeoPoint } from '../types/api';
import { getDistanceKm } from './geo';

export interface CityChoice {
  city: City;
  /** The user picked the city, so detection does not replace it. */
  isManual: boolean;
}

interface CitySources {
  savedChoice: CityChoice | null;
  position: GeoPoint | null;
  profileCityId: string | null;
}

export function isWithinCity(position: GeoPoint, city: City): boolean {
  return getDistanceKm(position, city) <= city.radiusKm;
}

/** Where the radii of several cities cover `position`, the nearest centre wins. */
export function findCityAt(cities: City[], position: GeoPoint): City | undefined {
  return cities
    .filter((city) => isWithinCity(position, city))
    .sort((first, second) => getDistanceKm(position, first) - getDistanceKm(position, second))[0];
}

/** Precedence: a manual choice, the detected city, the saved city, the profile's city. */
export function resolveCityChoice(
  activeCities: City[],
  { savedChoice, position, profileCityId }: CitySources
): CityChoice | null {
  const savedCity = activeCities.find(({ id }) => id === savedChoice?.city.id);
  if (savedCity && savedChoice?.isManual) return { city: savedCity, isManual: true };

  const detectedCity = position && findCityAt(activeCities, position);
  const city = detectedCity ?? savedCity ?? activeCities.find(({ id }) => id === profileCityId);
  return city ? { city, isManual: false } : null;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s.,-]/g, '');
}

/** Matches the name, the former names and the state, whatever the case and the spacing. */
export function filterCities(cities: City[], searchText: string): City[] {
  const fragment = normalizeName(searchText);
  return cities.filter(({ name, formerNames, state }) =>
    [name, ...formerNames].some((cityName) => normalizeName(cityName + state).includes(fragment))
  );
}
