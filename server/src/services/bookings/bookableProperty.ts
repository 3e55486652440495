import type { Queryable } from '../../db/client.js';
import {
  isCompleteProperty,
  type CompletePropertyRow,
  type PropertyRow,
} from '../../db/tables/properties.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';
import { isCityActive } from '../../repositories/cities.js';

/** Throws unless `property` is someone else's verified listing in an active city. */
export async function requireBookableProperty(
  db: Queryable,
  property: PropertyRow | undefined,
  tenantId: string
): Promise<CompletePropertyRow> {
  if (!property) throw new NotFoundError('home');
  if (property.ownerId === tenantId) {
    throw new ForbiddenError('You cannot book your own listing.', 'own_listing');
  }
  const isVerified = property.status === 'verified' && isCompleteProperty(property);
  if (!isVerified || !(await isCityActive(db, property.cityId))) {
    throw new ConflictError('property_unavailable', 'This home is no longer available.');
  }
  return property;
}
