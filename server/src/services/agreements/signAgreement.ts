import type { Transaction } from '../../db/client.js';
import { enqueueJob } from '../../db/jobQueue.js';
import type { AgreementRow } from '../../db/tables/agreements.js';
import type { BookingRow } from '../../db/tables/bookings.js';
import { getNextSigner } from '../../domain/agreements.js';
import {
  getActivationDeadline,
  getSigningDeadline,
  type BookingParty,
} from '../../domain/bookings.js';
import { toBusinessDate } from '../../domain/dates.js';
import { ConflictError } from '../../domain/errors.js';
import { buildLeaseDues, getMoveInDueDate } from '../../domain/rentSchedule.js';
import type { Caller } from '../../domain/users.js';
import { updateAgreement } from '../../repositories/agreements.js';
import { updateBooking } from '../../repositories/bookings.js';
import type { Agreement, Signature } from '../../schemas/agreements.js';
import { advanceBookingAfterPayment } from '../bookings/advanceBooking.js';
import { requireBookingParty } from '../bookings/bookingAccess.js';
import { lockBookingAndProperty } from '../bookings/bookingLocks.js';
import {
  buildOwnerSignatureNotifications,
  buildTenantSignatureNotifications,
} from '../bookings/bookingNotifications.js';
import { changeBookingStatus } from '../bookings/statusChanges.js';
import type { ServiceContext } from '../context.js';
import { sendNotifications } from '../notifications/sendNotifications.js';
import { createDues } from '../payments/dues.js';
import { getAgreementDetail, requireAgreement } from './agreementDetail.js';

interface Signing {
  booking: BookingRow;
  agreement: AgreementRow;
  signName: string;
  now: Date;
}

function assertNextSigner(party: BookingParty, { booking, agreement, now }: Signing): void {
  if (booking.status === 'cancelled') {
    throw new ConflictError('booking_cancelled', 'This booking has been cancelled.');
  }
  const nextSigner = getNextSigner(booking, agreement.status, now);
  if (nextSigner === null) {
    throw new ConflictError('signing_expired', 'The time to sign this agreement has run out.');
  }
  if (nextSigner !== party) {
    throw new ConflictError('tenant_signs_first', 'You can sign after the tenant has signed.');
  }
}

async function signAsTenant(
  tx: Transaction,
  { booking, agreement, signName, now }: Signing
): Promise<void> {
  await updateAgreement(tx, agreement.id, {
    status: 'tenant_signed',
    tenantSignName: signName,
    tenantSignedAt: now,
  });
  await updateBooking(tx, booking.id, { expiresAt: getSigningDeadline(now) });
  await sendNotifications(tx, buildTenantSignatureNotifications(booking, agreement), now);
}

async function signAsOwner(
  tx: Transaction,
  { booking, agreement, signName, now }: Signing
): Promise<void> {
  const signingDate = toBusinessDate(now);
  await updateAgreement(tx, agreement.id, {
    status: 'fully_signed',
    ownerSignName: signName,
    ownerSignedAt: now,
  });
  const signedBooking = await changeBookingStatus(tx, booking, {
    status: 'agreement_signed',
    expiresAt: getActivationDeadline(getMoveInDueDate(booking.moveIn, signingDate)),
  });
  await createDues(tx, signedBooking, buildLeaseDues(booking, signingDate), now);
  await enqueueJob(tx, 'storeAgreementPdf', { agreementId: agreement.id });
  await sendNotifications(tx, buildOwnerSignatureNotifications(booking, agreement), now);
  // With no deposit, a token of one month's rent leaves nothing to pay before move-in.
  await advanceBookingAfterPayment(tx, signedBooking, now);
}

export async function signAgreement(
  context: ServiceContext,
  caller: Caller,
  agreementId: string,
  { signName }: Signature
): Promise<Agreement> {
  const { bookingId } = await requireAgreement(context.db, agreementId);

  await context.db.transaction(async (tx) => {
    const booking = await lockBookingAndProperty(tx, bookingId);
    const party = requireBookingParty(booking, caller, 'agreement');
    // A concurrent account deletion can have erased the agreement.
    const agreement = await requireAgreement(tx, agreementId);
    const signedAt = party === 'tenant' ? agreement.tenantSignedAt : agreement.ownerSignedAt;
    if (signedAt !== null) return;

    const signing = { booking, agreement, signName, now: context.clock.now() };
    assertNextSigner(party, signing);
    if (party === 'tenant') await signAsTenant(tx, signing);
    else await signAsOwner(tx, signing);
  });
  return getAgreementDetail(context, caller, agreementId);
}
