import type { Queryable, Transaction } from '../../db/client.js';
import {
  isCompleteProperty,
  type CompletePropertyRow,
  type PropertyRow,
} from '../../db/tables/properties.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { findNonTerminalBooking } from '../../repositories/bookings.js';
import { getCity } from '../../repositories/cities.js';
import { findPhotos } from '../../repositories/photos.js';
import { lockProperty, updateProperty } from '../../repositories/properties.js';
import { findNextReviewId, upsertListingApproval } from '../../repositories/verification.js';
import type { CityFilter } from '../../schemas/admin.js';
import {
  approvedContentSchema,
  type ApprovalRequest,
  type RejectionRequest,
  type ReviewOutcome,
} from '../../schemas/verification.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import { cancelLockedBooking } from '../bookings/cancelLockedBooking.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { cancelPropertyVisits } from '../visits/cancellation.js';
import { recordAdminAction } from './adminActions.js';

const OWNER_NOTIFICATION_TITLES = {
  listing_approved: 'Your listing is live',
  listing_rejected: 'Your listing needs changes',
  listing_unpublished: 'Your listing was unpublished',
};

type DecisionKind = keyof typeof OWNER_NOTIFICATION_TITLES;

/** A decision is not an edit and leaves `version` as it is, so a repeat passes this check too. */
async function lockReviewedProperty(
  tx: Transaction,
  caller: Caller,
  propertyId: string,
  version: number
): Promise<PropertyRow> {
  const property = await lockProperty(tx, propertyId);
  if (!property) throw new NotFoundError('home');
  if (property.ownerId === caller.id) {
    throw new ForbiddenError('Another admin has to review your own listing.', 'own_listing');
  }
  if (property.version !== version) {
    throw new ConflictError(
      'version_conflict',
      'The owner has changed this listing. Check it again.'
    );
  }
  return property;
}

function assertStatus(
  property: PropertyRow,
  status: 'pending' | 'verified'
): asserts property is CompletePropertyRow {
  if (property.status !== status || !isCompleteProperty(property)) {
    throw new ConflictError(`listing_not_${status}`, `This listing is no longer ${status}.`);
  }
}

/** Notifies the owner and writes the action log. */
async function reportDecision(
  tx: Transaction,
  caller: Caller,
  kind: DecisionKind,
  property: PropertyRow,
  now: Date
): Promise<void> {
  const { id: targetId, ownerId, title, rejectReason } = property;
  const body = rejectReason
    ? `${title}: ${rejectReason}`
    : `${title} is verified, and tenants can now find it.`;

  await sendNotifications(
    tx,
    [{ userId: ownerId, kind, title: OWNER_NOTIFICATION_TITLES[kind], body, targetId }],
    now
  );
  await recordAdminAction(
    tx,
    {
      adminId: caller.id,
      kind,
      targetId,
      subjectUserId: ownerId,
      detail: property.locality ?? undefined,
    },
    now
  );
}

/** A `pending` listing can have active visits too, from before an edit. */
async function markRejected(
  tx: Transaction,
  propertyId: string,
  rejectReason: string,
  now: Date
): Promise<PropertyRow> {
  await cancelPropertyVisits(tx, propertyId, now);
  return updateProperty(tx, propertyId, { status: 'rejected', rejectReason, updatedAt: now });
}

async function getReviewOutcome(
  db: Queryable,
  caller: Caller,
  cityId: string | undefined
): Promise<ReviewOutcome> {
  return { nextPropertyId: (await findNextReviewId(db, cityId, caller.id)) ?? null };
}

export async function approveListing(
  { db, clock }: ServiceContext,
  caller: Caller,
  propertyId: string,
  { version, cityId }: ApprovalRequest & CityFilter
): Promise<ReviewOutcome> {
  await db.transaction(async (tx) => {
    const property = await lockReviewedProperty(tx, caller, propertyId, version);
    if (property.status === 'verified') return;
    assertStatus(property, 'pending');

    const now = clock.now();
    const content = approvedContentSchema.parse({
      ...property,
      cityName: (await getCity(tx, property.cityId)).name,
      photos: await findPhotos(tx, propertyId),
    });
    await upsertListingApproval(tx, { propertyId, content, approvedAt: now });
    const approved = await updateProperty(tx, propertyId, {
      status: 'verified',
      rejectReason: null,
      updatedAt: now,
    });
    await reportDecision(tx, caller, 'listing_approved', approved, now);
  });
  return getReviewOutcome(db, caller, cityId);
}

export async function rejectListing(
  { db, clock }: ServiceContext,
  caller: Caller,
  propertyId: string,
  { version, reason, cityId }: RejectionRequest & CityFilter
): Promise<ReviewOutcome> {
  await db.transaction(async (tx) => {
    const property = await lockReviewedProperty(tx, caller, propertyId, version);
    if (property.status === 'rejected' && property.rejectReason === reason) return;
    assertStatus(property, 'pending');

    const now = clock.now();
    const rejected = await markRejected(tx, propertyId, reason, now);
    await reportDecision(tx, caller, 'listing_rejected', rejected, now);
  });
  return getReviewOutcome(db, caller, cityId);
}

export async function unpublishListing(
  { db, clock }: ServiceContext,
  caller: Caller,
  propertyId: string,
  { version, reason }: RejectionRequest
): Promise<void> {
  await db.transaction(async (tx) => {
    const property = await lockReviewedProperty(tx, caller, propertyId, version);
    if (property.status === 'rejected' && property.rejectReason === reason) return;
    assertStatus(property, 'verified');

    const now = clock.now();
    // A paid token makes a listing rented, so this booking can only be `pending_token`.
    const unpaidBooking = await findNonTerminalBooking(tx, propertyId);
    if (unpaidBooking) {
      const booking = await lockBookingAndProperty(tx, unpaidBooking.id);
      await cancelLockedBooking(tx, booking, 'listing_unpublished', now);
    }
    const unpublished = await markRejected(tx, propertyId, reason, now);
    await reportDecision(tx, caller, 'listing_unpublished', unpublished, now);
  });
}
