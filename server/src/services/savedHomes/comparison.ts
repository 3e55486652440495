import type { CompletePropertyRow } from '../../db/tables/properties.js';
import { computeBreakdown } from '../../domain/breakdown.js';
import type { Page } from '../../domain/paging.js';
import { findPropertiesInActiveCities } from '../../repositories/properties.js';
import type { ComparedHome } from '../../schemas/savedHomes.js';
import type { ServiceContext } from '../context.js';
import { isPublicListing } from '../listings/listingAccess.js';
import { toListingSummary } from '../listings/listingSummary.js';

function toComparedHome(property: CompletePropertyRow): ComparedHome {
  return {
    ...toListingSummary(property),
    areaSqft: property.areaSqft,
    bathroomCount: property.bathroomCount,
    floor: property.floor,
    amenities: property.amenities,
    moveInTotalPaise: computeBreakdown(property).totalPaise,
  };
}

/** Keeps the order of `propertyIds`, and omits a listing that is missing or not public. */
export async function compareHomes(
  { db }: ServiceContext,
  propertyIds: string[]
): Promise<Page<ComparedHome>> {
  const items = (await findPropertiesInActiveCities(db, propertyIds))
    .filter(isPublicListing)
    .sort((first, second) => propertyIds.indexOf(first.id) - propertyIds.indexOf(second.id))
    .map(toComparedHome);
  return { items, nextCursor: null };
}
