import { createHash } from 'node:crypto';
import type { BookingParty, BookingStatus } from './bookings.js';

export const AGREEMENT_STATUSES = ['draft', 'tenant_signed', 'fully_signed'] as const;
export type AgreementStatus = (typeof AGREEMENT_STATUSES)[number];

/** The lifecycle of an agreement: whose signature moves it to its next status. */
const NEXT_SIGNERS: Record<AgreementStatus, BookingParty | null> = {
  draft: 'tenant',
  tenant_signed: 'owner',
  fully_signed: null,
};

/** Returns null if nobody can sign at `now`. */
export function getNextSigner(
  booking: { status: BookingStatus; expiresAt: Date | null },
  agreementStatus: AgreementStatus,
  now: Date
): BookingParty | null {
  const isOpen =
    booking.status === 'confirmed' && booking.expiresAt !== null && now < booking.expiresAt;
  return isOpen ? NEXT_SIGNERS[agreementStatus] : null;
}

/** A withdrawn agreement is not served, because its text has the exact address. */
export function isAgreementWithdrawn(
  bookingStatus: BookingStatus,
  agreementStatus: AgreementStatus
): boolean {
  return bookingStatus === 'cancelled' && agreementStatus !== 'fully_signed';
}

export function hashTermsText(termsText: string): string {
  return createHash('sha256').update(termsText).digest('hex');
}

export function getAgreementPdfPath(agreementId: string): string {
  return `agreements/${agreementId}.pdf`;
}

export function getAgreementFileName(agreementId: string): string {
  return `Chaabi-rental-agreement-${agreementId.slice(0, 8)}.pdf`;
}
