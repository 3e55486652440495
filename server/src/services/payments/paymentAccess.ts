import type { Queryable } from '../../db/client.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import type { PaymentRow } from '../../db/tables/payments.js';
import type { BookingRole } from '../../domain/bookings.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../domain/errors.js';
import { getUnpayableReason, type UnpayableReason } from '../../domain/payments.js';
import type { Caller } from '../../domain/users.js';
import { findDueWithBooking, type DueWithBooking } from '../../repositories/paymentLists.js';
import { requireBookingRole } from '../bookings/bookingAccess.js';

const UNPAYABLE_MESSAGES: Record<UnpayableReason, string> = {
  voided: 'This payment is no longer due.',
  paid: 'This is already paid.',
  processing: 'Your last payment is still being confirmed. Please wait a few minutes.',
  expired: 'The time to pay for this booking has run out.',
};

export type PaymentViewer = Pick<Caller, 'id' | 'roles'>;

/** Throws unless the viewer is a party or an admin. */
export async function getVisibleDue(
  db: Queryable,
  viewer: PaymentViewer,
  paymentId: string
): Promise<DueWithBooking & { role: BookingRole }> {
  const row = await findDueWithBooking(db, paymentId);
  if (!row) throw new NotFoundError('payment');
  return { ...row, role: requireBookingRole(row.booking, viewer, 'payment') };
}

export async function getOwnDue(
  db: Queryable,
  payer: PaymentViewer,
  paymentId: string
): Promise<DueWithBooking> {
  const row = await getVisibleDue(db, payer, paymentId);
  if (row.role !== 'tenant') throw new ForbiddenError('Only the tenant can pay this.');
  return row;
}

export function assertPayable(due: PaymentRow, booking: BookingRow, now: Date): void {
  const reason = getUnpayableReason(due, booking, now);
  if (reason !== null) throw new ConflictError(`payment_${reason}`, UNPAYABLE_MESSAGES[reason]);
}
