import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.js';
import { cities } from '../db/tables/cities.js';
import { properties, type PropertyRow } from '../db/tables/properties.js';

export async function findProperty(
  db: Queryable,
  propertyId: string
): Promise<PropertyRow | undefined> {
  const [property] = await db.select().from(properties).where(eq(properties.id, propertyId));
  return property;
}

export async function findPropertiesInActiveCities(
  db: Queryable,
  propertyIds: string[]
): Promise<PropertyRow[]> {
  return db
    .select(getTableColumns(properties))
    .from(properties)
    .innerJoin(cities, eq(cities.id, properties.cityId))
    .where(and(inArray(properties.id, propertyIds), eq(cities.active, true)));
}

export async function lockProperty(
  tx: Transaction,
  propertyId: string
): Promise<PropertyRow | undefined> {
  const [property] = await tx
    .select()
    .from(properties)
    .where(eq(properties.id, propertyId))
    .for('no key update');
  return property;
}

export async function updateProperty(
  db: Queryable,
  propertyId: string,
  changes: Partial<typeof properties.$inferInsert>
): Promise<PropertyRow> {
  return getOnlyRow(
    await db.update(properties).set(changes).where(eq(properties.id, propertyId)).returning()
  );
}
