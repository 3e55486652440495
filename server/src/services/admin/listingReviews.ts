import { NotFoundError } from '../../domain/errors.js';
import { mapPage } from '../../domain/paging.js';
import type { Caller } from '../../domain/users.js';
import { findProperty } from '../../repositories/properties.js';
import { getUser } from '../../repositories/users.js';
import {
  countPendingListings,
  findListingApproval,
  findPendingListingPage,
  getQueuedAt,
  getQueuePosition,
} from '../../repositories/verification.js';
import type { CityFilter } from '../../schemas/admin.js';
import {
  approvedContentSchema,
  type ListingReview,
  type VerificationQueue,
  type VerificationQueueQuery,
} from '../../schemas/verification.js';
import type { ServiceContext } from '../context.js';
import { getListing } from '../listings/listingDetail.js';
import { toListingEntry } from '../listings/listingEntry.js';

export async function listVerificationQueue(
  { db }: ServiceContext,
  caller: Caller,
  { cityId, ...pageRequest }: VerificationQueueQuery
): Promise<VerificationQueue> {
  const page = await findPendingListingPage(db, cityId, pageRequest);
  return {
    ...mapPage(page, (property) => ({
      ...toListingEntry(property),
      submittedAt: getQueuedAt(property),
      isOwnListing: property.ownerId === caller.id,
    })),
    totalCount: await countPendingListings(db, cityId),
  };
}

export async function getListingReview(
  context: ServiceContext,
  caller: Caller,
  propertyId: string,
  { cityId }: CityFilter
): Promise<ListingReview> {
  const { db } = context;
  const property = await findProperty(db, propertyId);
  if (!property) throw new NotFoundError('home');

  const [listing, owner, approval, position, length] = await Promise.all([
    getListing(context, caller, propertyId),
    getUser(db, property.ownerId),
    findListingApproval(db, propertyId),
    getQueuePosition(db, cityId, property),
    countPendingListings(db, cityId),
  ]);
  const isPending = listing.status === 'pending';

  return {
    listing,
    ownerName: owner.name,
    rejectReason: property.rejectReason,
    lastApproval: approval
      ? { ...approval, content: approvedContentSchema.parse(approval.content) }
      : null,
    queue: isPending ? { position, length } : null,
    canDecide: isPending && !listing.isOwnListing,
    canUnpublish: listing.status === 'verified' && !listing.isOwnListing,
  };
}
