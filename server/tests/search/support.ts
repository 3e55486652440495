import { properties, type CompletePropertyRow } from '../../src/db/tables/properties.js';
import type { ListingSummary } from '../../src/schemas/listings.js';
import { guest } from '../support/apiClient.js';
import { createCity } from '../support/factories/cities.js';
import { createProperty, type PropertyFields } from '../support/factories/properties.js';
import { testServer } from '../support/testServer.js';

/** Sends a guest's request about Bengaluru. Lists in `query` become comma-separated values. */
export async function requestSearch(path: string, query: object = {}) {
  const entries = Object.entries(query).filter(([, value]) => value !== undefined);
  return guest.api.get(path, {
    cityId: (await createCity()).id,
    ...Object.fromEntries(entries.map(([name, value]) => [name, String(value)])),
  });
}

export async function searchIds(query: object = {}): Promise<string[]> {
  const response = await requestSearch('/properties', query);
  return response.body.items.map(({ id }: ListingSummary) => id);
}

/** Follows `nextCursor` to the last page. */
export async function searchAllIds(query: object): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await requestSearch('/properties', { ...query, cursor });
    ids.push(...body.items.map(({ id }: ListingSummary) => id));
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

/** Inserts many listings in one statement. Each has the factory's defaults. */
export async function createProperties(fieldSets: PropertyFields[]) {
  const template = await createProperty({ status: 'draft' });
  const rows = await testServer.context.db
    .insert(properties)
    .values(
      fieldSets.map((fields) => ({
        ...template,
        id: undefined,
        status: 'verified' as const,
        ...fields,
      }))
    )
    .returning();
  return rows as CompletePropertyRow[];
}
