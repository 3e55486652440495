import { canCancelBooking } from '../../domain/bookings.js';
import { ConflictError, NotFoundError, ValidationError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { findBooking, updateBooking } from '../../repositories/bookings.js';
import { findBookingDues } from '../../repositories/payments.js';
import type { Booking } from '../../schemas/bookings.js';
import { recordAdminAction } from '../admin/adminActions.js';
import type { ServiceContext } from '../context.js';
import { requireBookingRole } from './bookingAccess.js';
import { getBookingDetail } from './bookingDetail.js';
import { lockBookingAndProperty } from './bookingLocks.js';
import { cancelLockedBooking } from './cancelLockedBooking.js';

const ACTIVATED_MESSAGE =
  'A booking cannot be cancelled after its deposit and first rent are paid.';
const RELEASED_MESSAGE =
  'This booking’s money has been credited to the owner, so it cannot be refunded.';

export async function cancelBooking(
  context: ServiceContext,
  caller: Caller,
  bookingId: string,
  reason?: string
): Promise<Booking> {
  const unlockedBooking = await findBooking(context.db, bookingId);
  if (!unlockedBooking) throw new NotFoundError('booking');
  const role = requireBookingRole(unlockedBooking, caller, 'booking');
  const isAdmin = role === 'admin';
  if (isAdmin && !reason)
    throw new ValidationError({ reason: 'Tell the tenant and the owner why.' });

  await context.db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    if (booking.status === 'cancelled') return;
    if (!canCancelBooking(role, booking.status, await findBookingDues(tx, bookingId))) {
      throw new ConflictError(
        'booking_not_cancellable',
        isAdmin ? RELEASED_MESSAGE : ACTIVATED_MESSAGE
      );
    }

    const now = context.clock.now();
    await cancelLockedBooking(tx, booking, `${role}_request`, now);
    if (reason) await updateBooking(tx, bookingId, { cancelReason: reason });
    if (isAdmin) {
      await recordAdminAction(
        tx,
        {
          adminId: caller.id,
          kind: 'booking_cancelled',
          targetId: bookingId,
          subjectUserId: booking.tenantId,
        },
        now
      );
    }
  });
  return getBookingDetail(context, caller, bookingId);
}
