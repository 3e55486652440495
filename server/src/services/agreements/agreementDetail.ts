import type { Queryable } from '../../db/client.js';
import type { AgreementRow } from '../../db/tables/agreements.js';
import { KEY_CLAUSE_TITLES } from '../../domain/agreementTerms.js';
import {
  getAgreementFileName,
  getNextSigner,
  hashTermsText,
  isAgreementWithdrawn,
} from '../../domain/agreements.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import type { Caller } from '../../domain/users.js';
import { findAgreement } from '../../repositories/agreements.js';
import { getBooking } from '../../repositories/bookings.js';
import type { Agreement } from '../../schemas/agreements.js';
import { requireBookingRole } from '../bookings/bookingAccess.js';
import type { ServiceContext } from '../context.js';

export async function requireAgreement(db: Queryable, agreementId: string): Promise<AgreementRow> {
  const agreement = await findAgreement(db, agreementId);
  if (!agreement) throw new NotFoundError('agreement');
  return agreement;
}

export async function getAgreementDetail(
  { db, clock }: ServiceContext,
  caller: Caller,
  agreementId: string
): Promise<Agreement> {
  const agreement = await requireAgreement(db, agreementId);
  const booking = await getBooking(db, agreement.bookingId);
  const role = requireBookingRole(booking, caller, 'agreement');
  if (isAgreementWithdrawn(booking.status, agreement.status)) {
    throw new ConflictError(
      'booking_cancelled',
      'The booking was cancelled before both of you signed, so there is no agreement.'
    );
  }

  return {
    ...agreement,
    role,
    bookingStatus: booking.status,
    title: booking.title,
    rentPaise: booking.rentPaise,
    depositPaise: booking.depositPaise,
    leaseMonths: booking.leaseMonths,
    keyClauses: agreement.clauses.filter(({ title }) => KEY_CLAUSE_TITLES.includes(title)),
    termsSha256: hashTermsText(agreement.termsText),
    signBy: booking.status === 'confirmed' ? booking.expiresAt : null,
    pdfUrl: agreement.status === 'fully_signed' ? `/agreements/${agreement.id}/pdf` : null,
    pdfFileName: getAgreementFileName(agreement.id),
    canSign: getNextSigner(booking, agreement.status, clock.now()) === role,
  };
}
