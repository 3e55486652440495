import { expect } from 'vitest';
import type { CompletePropertyRow } from '../../../src/db/tables/properties.js';
import type { LeaseMonths } from '../../../src/domain/bookings.js';
import type { Booking } from '../../../src/schemas/bookings.js';
import { payDue } from '../payments.js';
import { createProperty, type PropertyFields } from './properties.js';
import { createOwner, createUser, type TestUser } from './users.js';

export interface BookingOptions {
  tenant?: TestUser;
  /** Required with `property` for the stages in which the owner signs. */
  owner?: TestUser;
  property?: CompletePropertyRow;
  propertyFields?: PropertyFields;
  leaseMonths?: LeaseMonths;
  moveIn?: string;
}

/** Asks for 11 months from 1 February 2027, unless `fields` says otherwise. */
export function requestBooking(
  tenant: TestUser,
  property: { id: string; version: number },
  fields: object = {}
) {
  return tenant.api.post('/bookings', {
    propertyId: property.id,
    propertyVersion: property.version,
    leaseMonths: 11,
    moveIn: '2027-02-01',
    ...fields,
  });
}

export async function readBooking(user: TestUser, bookingId: string): Promise<Booking> {
  return (await user.api.get(`/bookings/${bookingId}`).expect(200)).body;
}

export function cancelBooking(user: TestUser, bookingId: string, reason?: string) {
  return user.api.post(`/bookings/${bookingId}/cancel`, { reason });
}

export function signAgreement(user: TestUser, agreementId: string | null, fields: object = {}) {
  return user.api.post(`/agreements/${agreementId}/sign`, {
    signName: user.name,
    consent: true,
    ...fields,
  });
}

export function getNextDueId(booking: Booking) {
  if (!booking.nextDue) throw new Error(`Booking ${booking.id} has no unpaid due`);
  return booking.nextDue.id;
}

/** Pays the booking's first unpaid due, and returns the booking after the payment. */
export async function payNextDue(tenant: TestUser, booking: Booking) {
  await payDue(tenant, getNextDueId(booking));
  return readBooking(tenant, booking.id);
}

/** Each factory goes through the API, and returns `booking` as the tenant sees it. */
export async function createPendingBooking(options: BookingOptions = {}) {
  const { leaseMonths = 11, moveIn = '2027-02-01' } = options;
  const tenant = options.tenant ?? (await createUser());
  const owner = options.owner ?? (await createOwner());
  const property =
    options.property ?? (await createProperty({ ownerId: owner.id, ...options.propertyFields }));

  const response = await requestBooking(tenant, property, { leaseMonths, moveIn });
  expect(response.status, response.text).toBe(201);
  return { booking: response.body as Booking, tenant, owner, property };
}

export async function createConfirmedBooking(options: BookingOptions = {}) {
  const lease = await createPendingBooking(options);
  return { ...lease, booking: await payNextDue(lease.tenant, lease.booking) };
}

export async function createTenantSignedBooking(options: BookingOptions = {}) {
  const lease = await createConfirmedBooking(options);
  await signAgreement(lease.tenant, lease.booking.agreementId).expect(200);
  return { ...lease, booking: await readBooking(lease.tenant, lease.booking.id) };
}

export async function createSignedBooking(options: BookingOptions = {}) {
  const lease = await createTenantSignedBooking(options);
  await signAgreement(lease.owner, lease.booking.agreementId).expect(200);
  return { ...lease, booking: await readBooking(lease.tenant, lease.booking.id) };
}

export async function createActiveBooking(options: BookingOptions = {}) {
  const lease = await createSignedBooking(options);
  let { booking } = lease;
  while (booking.status === 'agreement_signed') booking = await payNextDue(lease.tenant, booking);
  return { ...lease, booking };
}
