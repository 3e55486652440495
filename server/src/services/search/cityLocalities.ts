import type { Queryable } from '../../db/client.js';
import { parseLocality, type Locality } from '../../domain/search/localities.js';
import { findLocalityNames } from '../../repositories/searchAggregates.js';

/** Memoizes `parseLocality`. Its keys come from verified listings, so requests cannot grow it. */
const localitiesByName = new Map<string, Locality>();

function parseStoredLocality(name: string): Locality {
  const locality = localitiesByName.get(name) ?? parseLocality(name);
  localitiesByName.set(name, locality);
  return locality;
}

/** The localities that have a verified home now. */
export async function listCityLocalities(db: Queryable, cityId: string): Promise<Locality[]> {
  return (await findLocalityNames(db, cityId)).map(parseStoredLocality);
}
