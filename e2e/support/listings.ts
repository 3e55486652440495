import type { City, Listing, ListingSummary } from '../../types/api';
import type { TestApi } from './apiClient';

/** The seeded listing with rent ₹20,000, deposit ₹60,000 and token ₹5,000. */
export const SUNLIT_FLAT_TITLE = 'Sunlit 2 BHK with balcony';

export async function findCity(api: TestApi, name = 'Bengaluru'): Promise<City> {
  const { items } = await api.get('/cities');
  return items.find((city: City) => city.name === name);
}

/** Finds the listing through search, so call it before the home is rented. */
export async function findSunlitFlat(api: TestApi): Promise<Listing> {
  const city = await findCity(api);
  const { items } = await api.get(`/properties?cityId=${city.id}`);
  const { id } = items.find((listing: ListingSummary) => listing.title === SUNLIT_FLAT_TITLE);
  return api.get(`/properties/${id}`);
}
