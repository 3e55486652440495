import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { CompletePropertyRow } from '../../src/db/tables/properties.js';
import type { UserRow } from '../../src/db/tables/users.js';
import type { BookingStage } from '../../src/domain/bookingTimeline.js';
import type { LeaseMonths } from '../../src/domain/bookings.js';
import { addDaysToDate, toInstant, type BusinessDate } from '../../src/domain/dates.js';
import type { Caller } from '../../src/domain/users.js';
import { getUser } from '../../src/repositories/users.js';
import type { Booking } from '../../src/schemas/bookings.js';
import { signAgreement } from '../../src/services/agreements/signAgreement.js';
import { getBookingDetail } from '../../src/services/bookings/bookingDetail.js';
import { createBooking } from '../../src/services/bookings/createBooking.js';
import { toCaller } from './accounts.js';
import { payDueInSeed } from './payments.js';
import { getContextAt, type Seed } from './seed.js';

export interface SeededBooking {
  id: string;
  tenant: Caller;
  owner: Caller;
}

export interface BookingPlan {
  tenant: UserRow;
  property: CompletePropertyRow;
  leaseMonths: LeaseMonths;
  moveIn: BusinessDate;
  /** The later steps follow within 6 hours. */
  bookedAt: Date;
  stage: Exclude<BookingStage, 'cancelled' | 'ended'>;
}

function readSeededBooking(seed: Seed, { id, tenant }: SeededBooking): Promise<Booking> {
  return getBookingDetail(seed.context, tenant, id);
}

export async function payNextDueAt(
  seed: Seed,
  booking: SeededBooking,
  instant: Date
): Promise<void> {
  const { nextDue } = await readSeededBooking(seed, booking);
  if (!nextDue) throw new Error(`Booking ${booking.id} has no unpaid due`);
  await payDueInSeed(seed, getContextAt(seed, instant), nextDue.id);
}

async function signAgreementAt(
  seed: Seed,
  booking: SeededBooking,
  signer: Caller,
  instant: Date
): Promise<void> {
  const { agreementId } = await readSeededBooking(seed, booking);
  if (!agreementId) throw new Error(`Booking ${booking.id} has no agreement`);
  await signAgreement(getContextAt(seed, instant), signer, agreementId, {
    signName: signer.name,
    consent: true,
  });
}

/** Pays each rent that is due by `lastDueDate`, on the evening before its due date. */
export async function payRentThrough(
  seed: Seed,
  booking: SeededBooking,
  lastDueDate: BusinessDate
): Promise<void> {
  const { payments } = await readSeededBooking(seed, booking);
  const dues = payments.filter((due) => due.status !== 'paid' && due.dueDate <= lastDueDate);
  for (const due of dues) {
    const paidAt = toInstant(addDaysToDate(due.dueDate, -1), '19:20');
    await payDueInSeed(seed, getContextAt(seed, paidAt), due.id);
  }
}

/** Books a home and takes the booking to `plan.stage`. */
export async function seedBooking(seed: Seed, plan: BookingPlan): Promise<SeededBooking> {
  const { property, leaseMonths, moveIn, bookedAt, stage } = plan;
  const tenant = toCaller(plan.tenant);
  const owner = toCaller(await getUser(seed.context.db, property.ownerId));
  const request = {
    propertyId: property.id,
    propertyVersion: property.version,
    leaseMonths,
    moveIn,
  };

  const { id } = await createBooking(getContextAt(seed, bookedAt), tenant, request);
  const booking = { id, tenant, owner };
  if (stage === 'token_due') return booking;

  await payNextDueAt(seed, booking, addMinutes(bookedAt, 2));
  if (stage === 'tenant_to_sign') return booking;

  await signAgreementAt(seed, booking, tenant, addMinutes(bookedAt, 25));
  if (stage === 'owner_to_sign') return booking;

  await signAgreementAt(seed, booking, owner, addHours(bookedAt, 3));
  if (stage === 'payment_due') return booking;

  await payNextDueAt(seed, booking, addHours(bookedAt, 5));
  await payNextDueAt(seed, booking, addHours(bookedAt, 6));
  return booking;
}
