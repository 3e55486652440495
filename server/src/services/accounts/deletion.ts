import type { Transaction } from '../../db/client.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { ConflictError } from '../../domain/errors.js';
import { assertNotLastAdmin, LAST_ADMIN_MESSAGE } from '../../domain/roles.js';
import { DELETED_USER_NAME, hasRole, type Caller } from '../../domain/users.js';
import {
  deleteUserNotifications,
  deleteUserTickets,
  eraseAdminActionDetails,
  eraseBookingDetails,
  eraseListingDetails,
  eraseMeetingPoints,
  redactNotificationsNamingUser,
} from '../../repositories/accountErasure.js';
import { findNonTerminalBookingsOfUser } from '../../repositories/bookings.js';
import { countUnarchivedListings } from '../../repositories/ownedProperties.js';
import { getOwnerBalances } from '../../repositories/ownerBalances.js';
import { findPayoutAccount } from '../../repositories/payoutAccounts.js';
import { lockUserProperties } from '../../repositories/properties.js';
import { NO_PUSH_DEVICE } from '../../repositories/push.js';
import { deleteSavedHomesOfUser } from '../../repositories/savedHomes.js';
import { deleteUserSessions } from '../../repositories/sessions.js';
import { countUsersWithRole, lockUserAndAdmins, updateUser } from '../../repositories/users.js';
import { findActiveUserVisits } from '../../repositories/visits.js';
import type { DeletionPreview } from '../../schemas/accountDeletion.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import { cancelLockedBooking } from '../bookings/cancelLockedBooking.js';
import type { ServiceContext } from '../context.js';
import { archiveOwnerListings } from '../listings/archiveListing.js';
import { eraseMoveInContent } from '../moveIn/recordErasure.js';
import {
  eraseSettlementDetails,
  openOutstandingMoneyTickets,
  sumOutstandingMoney,
} from '../moveOut/endedLeaseDeletion.js';
import { closePayoutAccount } from '../payouts/accountRetention.js';
import { requeueGuideVisits } from '../visits/assignment.js';
import { cancelUserVisits } from '../visits/cancellation.js';
import { lockCaller } from './callerLock.js';

const ACTIVE_LEASE_MESSAGE =
  'You have an active lease. You can delete your account once it has ended.';

/** The row stays for the records that refer to it, and those show `name`. */
const DELETED_USER_FIELDS = {
  ...NO_PUSH_DEVICE,
  authId: null,
  name: DELETED_USER_NAME,
  phone: null,
  email: '',
  roles: [],
  cityId: null,
  guideCityId: null,
  mutedCategories: [],
};

function hasActiveLease(bookings: BookingRow[]): boolean {
  return bookings.some((booking) => booking.status === 'active');
}

function getBlockedReason(bookings: BookingRow[], isLastAdmin: boolean): string | null {
  if (isLastAdmin) return LAST_ADMIN_MESSAGE;
  return hasActiveLease(bookings) ? ACTIVE_LEASE_MESSAGE : null;
}

export async function previewAccountDeletion(
  { db, clock }: ServiceContext,
  caller: Caller
): Promise<DeletionPreview> {
  const bookings = await findNonTerminalBookingsOfUser(db, caller.id);
  const isLastAdmin = hasRole(caller, 'admin') && (await countUsersWithRole(db, 'admin')) === 1;
  const { payablePaise, inTransitPaise } = await getOwnerBalances(db, caller.id);

  return {
    blockedReason: getBlockedReason(bookings, isLastAdmin),
    bookingCount: bookings.length,
    visitCount: (await findActiveUserVisits(db, caller.id, clock.now())).length,
    listingCount: await countUnarchivedListings(db, caller.id),
    ...(await sumOutstandingMoney(db, caller.id)),
    // Held money is excluded, because deletion cancels its booking and refunds it.
    payoutDuePaise: Math.max(0, payablePaise) + inTransitPaise,
    hasPayoutAccount: (await findPayoutAccount(db, caller.id)) !== undefined,
  };
}

async function cancelOpenRecords(tx: Transaction, userId: string, now: Date): Promise<void> {
  const bookings = await findNonTerminalBookingsOfUser(tx, userId);
  if (hasActiveLease(bookings)) throw new ConflictError('active_lease', ACTIVE_LEASE_MESSAGE);

  for (const { id } of bookings) {
    await cancelLockedBooking(tx, await lockBookingAndProperty(tx, id), 'account_deleted', now);
  }
  await cancelUserVisits(tx, userId, now);
  await requeueGuideVisits(tx, userId, now);
  await archiveOwnerListings(tx, userId, now);
}

async function erasePersonalData(tx: Transaction, userId: string): Promise<void> {
  await eraseBookingDetails(tx, userId);
  await eraseSettlementDetails(tx, userId);
  await eraseMeetingPoints(tx, userId);
  await eraseMoveInContent(tx, userId);
  await eraseAdminActionDetails(tx, userId);
  for (const fileKey of await eraseListingDetails(tx, userId)) {
    await enqueueJob(tx, 'deleteUnreferencedImage', { fileKey });
  }
  await deleteSavedHomesOfUser(tx, userId);
  await deleteUserTickets(tx, userId);
  await deleteUserNotifications(tx, userId);
}

export async function deleteAccount({ db, clock }: ServiceContext, caller: Caller): Promise<void> {
  await db.transaction(async (tx) => {
    assertNotLastAdmin(await lockUserAndAdmins(tx, caller.id), caller.id);
    const user = await lockCaller(tx, caller);
    await lockUserProperties(tx, user.id);
    const now = clock.now();

    // Before the cancellations, whose notifications name nobody and must stay readable.
    await redactNotificationsNamingUser(tx, user);
    await cancelOpenRecords(tx, user.id, now);
    await openOutstandingMoneyTickets(tx, user.id, now);
    await erasePersonalData(tx, user.id);
    await closePayoutAccount(tx, user.id, now);
    await deleteUserSessions(tx, user.id);
    await updateUser(tx, user.id, { ...DELETED_USER_FIELDS, deletedAt: now });
  });
}
