import type { Queryable, Transaction } from '../../db/client.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { findProperty, lockProperty } from '../../repositories/properties.js';

export function requireOwnProperty(owner: Caller, property: PropertyRow | undefined): PropertyRow {
  if (property?.ownerId !== owner.id) throw new NotFoundError('listing');
  return property;
}

export async function getOwnProperty(
  db: Queryable,
  owner: Caller,
  propertyId: string
): Promise<PropertyRow> {
  return requireOwnProperty(owner, await findProperty(db, propertyId));
}

export async function lockOwnProperty(
  tx: Transaction,
  owner: Caller,
  propertyId: string
): Promise<PropertyRow> {
  return requireOwnProperty(owner, await lockProperty(tx, propertyId));
}
