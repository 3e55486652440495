import { getOnlyRow } from '../../src/db/client.js';
import { cities, type CityRow } from '../../src/db/tables/cities.js';
import type { ServiceContext } from '../../src/services/context.js';

const CITIES = {
  Bengaluru: {
    formerNames: ['Bangalore'],
    state: 'Karnataka',
    lat: 12.9716,
    lng: 77.5946,
    radiusKm: 35,
  },
  Mumbai: {
    formerNames: ['Bombay'],
    state: 'Maharashtra',
    lat: 19.076,
    lng: 72.8777,
    radiusKm: 35,
  },
  Hyderabad: { formerNames: [], state: 'Telangana', lat: 17.385, lng: 78.4867, radiusKm: 35 },
  Pune: { formerNames: ['Poona'], state: 'Maharashtra', lat: 18.5204, lng: 73.8567, radiusKm: 30 },
  Chennai: {
    formerNames: ['Madras'],
    state: 'Tamil Nadu',
    lat: 13.0827,
    lng: 80.2707,
    radiusKm: 35,
  },
  Delhi: { formerNames: [], state: 'Delhi', lat: 28.6139, lng: 77.209, radiusKm: 30 },
  Gurugram: {
    formerNames: ['Gurgaon'],
    state: 'Haryana',
    lat: 28.4595,
    lng: 77.0266,
    radiusKm: 20,
  },
  Kolkata: {
    formerNames: ['Calcutta'],
    state: 'West Bengal',
    lat: 22.5726,
    lng: 88.3639,
    radiusKm: 30,
  },
} satisfies Record<string, Omit<typeof cities.$inferInsert, 'name'>>;

export type CityName = keyof typeof CITIES;
export const CITY_NAMES = Object.keys(CITIES) as CityName[];

export async function seedCity(
  { db }: Pick<ServiceContext, 'db'>,
  name: CityName
): Promise<CityRow> {
  return getOnlyRow(
    await db
      .insert(cities)
      .values({ name, ...CITIES[name] })
      .returning()
  );
}
