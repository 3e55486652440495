import type { Transaction } from '../../db/client.js';
import type { AgreementRow } from '../../db/tables/agreements.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { formatFullAddress } from '../../domain/addresses.js';
import { buildClauses, formatTermsText } from '../../domain/agreementTerms.js';
import { insertAgreement } from '../../repositories/agreements.js';
import { getCity } from '../../repositories/cities.js';
import { getUser } from '../../repositories/users.js';

/** Writes the agreement from the booking's snapshot. Its text never changes afterwards. */
export async function draftAgreement(
  tx: Transaction,
  booking: BookingRow,
  now: Date
): Promise<AgreementRow> {
  const { name: tenantName } = await getUser(tx, booking.tenantId);
  const { name: ownerName } = await getUser(tx, booking.ownerId);
  const city = await getCity(tx, booking.cityId);
  const premises = formatFullAddress(booking.address, booking.locality, city.name);
  const clauses = buildClauses({ ...booking, tenantName, ownerName, premises, state: city.state });

  return insertAgreement(tx, {
    bookingId: booking.id,
    tenantName,
    ownerName,
    clauses,
    termsText: formatTermsText(clauses),
    createdAt: now,
  });
}
