import {
  isCompleteProperty,
  type CompletePropertyRow,
  type PropertyRow,
} from '../../db/tables/properties.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';

/** Throws unless `property` is a verified listing of someone other than the tenant. */
export function requireBookableProperty(
  property: PropertyRow | undefined,
  tenantId: string
): CompletePropertyRow {
  if (!property) throw new NotFoundError('home');
  if (property.ownerId === tenantId) {
    throw new ForbiddenError('You cannot book your own listing.', 'own_listing');
  }
  if (property.status !== 'verified' || !isCompleteProperty(property)) {
    throw new ConflictError('property_unavailable', 'This home is no longer available.');
  }
  return property;
}
