import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../db/client.js';
import { bookings } from '../db/tables/bookings.js';
import {
  moveInPhotos,
  moveInRecords,
  moveInRooms,
  type MoveInPhotoRow,
} from '../db/tables/moveIn.js';

/** Returns the deleted photos. */
export async function eraseTenantNotesAndPhotos(
  tx: Transaction,
  tenantId: string
): Promise<MoveInPhotoRow[]> {
  const bookingIds = tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(eq(bookings.tenantId, tenantId));
  const rooms = await tx
    .update(moveInRooms)
    .set({ notes: '' })
    .where(inArray(moveInRooms.bookingId, bookingIds))
    .returning({ id: moveInRooms.id });
  const roomIds = rooms.map(({ id }) => id);
  return tx.delete(moveInPhotos).where(inArray(moveInPhotos.roomId, roomIds)).returning();
}

export async function eraseOwnerComments(tx: Transaction, ownerId: string): Promise<void> {
  const bookingIds = tx
    .select({ id: bookings.id })
    .from(bookings)
    .where(eq(bookings.ownerId, ownerId));
  for (const table of [moveInRecords, moveInRooms]) {
    await tx.update(table).set({ ownerComment: '' }).where(inArray(table.bookingId, bookingIds));
  }
}
