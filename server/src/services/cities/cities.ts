import type { Page } from '../../domain/paging.js';
import { findActiveCities } from '../../repositories/cities.js';
import type { City } from '../../schemas/cities.js';
import type { ServiceContext } from '../context.js';

export async function listCities({ db }: ServiceContext): Promise<Page<City>> {
  return { items: await findActiveCities(db), nextCursor: null };
}
