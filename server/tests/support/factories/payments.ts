import { getOnlyRow } from '../../../src/db/client.js';
import type { BookingRow } from '../../../src/db/tables/bookings.js';
import type { payments } from '../../../src/db/tables/payments.js';
import { insertPayments } from '../../../src/repositories/payments.js';
import { testServer } from '../testServer.js';

/** Inserts a due with no gateway record or reminder. By default it is the booking's first rent. */
export async function createPayment(
  booking: Pick<BookingRow, 'id' | 'tenantId' | 'ownerId' | 'moveIn' | 'rentPaise'>,
  fields: Partial<typeof payments.$inferInsert> = {}
) {
  const { db, clock } = testServer.context;
  const { type = 'rent', dueDate = booking.moveIn } = fields;
  const values = {
    bookingId: booking.id,
    payerId: booking.tenantId,
    payeeId: booking.ownerId,
    type,
    dueDate,
    periodMonth: type === 'rent' ? dueDate : null,
    amountPaise: booking.rentPaise,
    paidAt: fields.status === 'paid' ? clock.now() : null,
    createdAt: clock.now(),
    ...fields,
  };
  return getOnlyRow(await insertPayments(db, [values]));
}
