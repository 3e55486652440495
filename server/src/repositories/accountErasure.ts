import { and, eq, inArray, lte, ne, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { Transaction } from '../db/client.js';
import { adminActions } from '../db/tables/adminActions.js';
import { agreements } from '../db/tables/agreements.js';
import { bookings } from '../db/tables/bookings.js';
import { listingApprovals } from '../db/tables/listingApprovals.js';
import { notifications } from '../db/tables/notifications.js';
import { photos } from '../db/tables/photos.js';
import { properties } from '../db/tables/properties.js';
import { tickets } from '../db/tables/tickets.js';
import type { UserRow } from '../db/tables/users.js';
import { visits } from '../db/tables/visits.js';
import { getFirstName } from '../domain/users.js';
import { matchBookingParty } from './bookings.js';

const REDACTED_BODY = 'The details were removed because someone in them deleted their account.';

/** The title and the locality stay, because the other party's bookings and visits show them. */
const ERASED_LISTING_FIELDS = {
  description: '',
  houseRules: [],
  address: null,
  floor: null,
  lat: null,
  lng: null,
  coverFileKey: null,
  coverBlurhash: null,
  rejectReason: null,
};

function selectOwnedPropertyIds(tx: Transaction, ownerId: string): SQLWrapper {
  return tx.select({ id: properties.id }).from(properties).where(eq(properties.ownerId, ownerId));
}

async function deleteNotificationsAbout(tx: Transaction, records: { id: string }[]): Promise<void> {
  const targetIds = records.map(({ id }) => id);
  await tx.delete(notifications).where(inArray(notifications.targetId, targetIds));
}

/**
 * Redacts the notifications that can name `user`. Each party is notified of a record's events, so
 * the user's own notifications identify the shared records. A body from before the last change of
 * name can hold an earlier name.
 */
export async function redactNotificationsNamingUser(tx: Transaction, user: UserRow): Promise<void> {
  const sharedRecordIds = tx
    .select({ id: notifications.targetId })
    .from(notifications)
    .where(eq(notifications.userId, user.id));
  const hasName = sql`strpos(${notifications.body}, ${getFirstName(user.name)}) > 0`;
  const predatesName = user.nameChangedAt
    ? lte(notifications.createdAt, user.nameChangedAt)
    : undefined;

  await tx
    .update(notifications)
    .set({ body: REDACTED_BODY })
    .where(and(inArray(notifications.targetId, sharedRecordIds), or(hasName, predatesName)));
}

export async function deleteUserNotifications(tx: Transaction, userId: string): Promise<void> {
  await tx.delete(notifications).where(eq(notifications.userId, userId));
}

export async function deleteUserTickets(tx: Transaction, userId: string): Promise<void> {
  const deletedTickets = await tx
    .delete(tickets)
    .where(eq(tickets.userId, userId))
    .returning({ id: tickets.id });
  await deleteNotificationsAbout(tx, deletedTickets);
}

/** A fully signed agreement stays, with its own copy of the names and the address. */
export async function eraseBookingDetails(tx: Transaction, userId: string): Promise<void> {
  const bookingIds = tx.select({ id: bookings.id }).from(bookings).where(matchBookingParty(userId));
  const unsignedAgreements = await tx
    .delete(agreements)
    .where(and(inArray(agreements.bookingId, bookingIds), ne(agreements.status, 'fully_signed')))
    .returning({ id: agreements.id });
  await deleteNotificationsAbout(tx, unsignedAgreements);

  await tx
    .update(bookings)
    .set({ address: '', houseRules: [] })
    .where(eq(bookings.ownerId, userId));
  await tx.update(bookings).set({ cancelReason: null }).where(matchBookingParty(userId));
}

export async function eraseMeetingPoints(tx: Transaction, userId: string): Promise<void> {
  await tx
    .update(visits)
    .set({ meetingPoint: null })
    .where(or(eq(visits.tenantId, userId), eq(visits.ownerId, userId), eq(visits.guideId, userId)));
}

/** Returns the file keys of the deleted photos. */
export async function eraseListingDetails(tx: Transaction, ownerId: string): Promise<Set<string>> {
  const propertyIds = selectOwnedPropertyIds(tx, ownerId);
  await tx.update(properties).set(ERASED_LISTING_FIELDS).where(eq(properties.ownerId, ownerId));
  await tx.delete(listingApprovals).where(inArray(listingApprovals.propertyId, propertyIds));

  const deletedPhotos = await tx
    .delete(photos)
    .where(inArray(photos.propertyId, propertyIds))
    .returning({ fileKey: photos.fileKey });
  return new Set(deletedPhotos.map(({ fileKey }) => fileKey));
}

/** A typed reason, such as that of a rejection, can quote the user's name or address. */
export async function eraseAdminActionDetails(tx: Transaction, ownerId: string): Promise<void> {
  await tx
    .update(adminActions)
    .set({ detail: null })
    .where(inArray(adminActions.targetId, selectOwnedPropertyIds(tx, ownerId)));
}
