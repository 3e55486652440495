import type { BookingRow } from '../../db/tables/bookings.js';
import { findBookingRole, type BookingParty, type BookingRole } from '../../domain/bookings.js';
import { ForbiddenError, NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';

type RecordName = 'booking' | 'agreement' | 'payment' | 'move-in record' | 'settlement';

/** Throws unless the caller is a party or an admin. */
export function requireBookingRole(
  booking: BookingRow,
  caller: Pick<Caller, 'id' | 'roles'>,
  recordName: RecordName
): BookingRole {
  const role = findBookingRole(booking, caller);
  if (!role) throw new NotFoundError(recordName);
  return role;
}

/** Throws unless the caller is the tenant or the owner. */
export function requireBookingParty(
  booking: BookingRow,
  caller: Caller,
  recordName: RecordName
): BookingParty {
  const role = requireBookingRole(booking, caller, recordName);
  if (role === 'admin') throw new ForbiddenError('Only the tenant or the owner can do this.');
  return role;
}
