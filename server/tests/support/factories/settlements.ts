import { expect } from 'vitest';
import type { Deduction } from '../../../src/domain/depositSettlements.js';
import type { Settlement } from '../../../src/schemas/depositSettlements.js';
import { endLeases } from '../../../src/services/moveOut/leaseEnds.js';
import { listItems } from '../apiClient.js';
import { setClock, START_TIME } from '../testClock.js';
import { testServer } from '../testServer.js';
import { createActiveBooking, payNextDue, readBooking, type BookingOptions } from './bookings.js';
import type { TestUser } from './users.js';

export const RETURN_UTR = '412345678901';
export const PAINTING = { roomId: null, reason: 'Repainting', amountPaise: 4_000_00 };

export interface LeaseOptions extends BookingOptions {
  paidRentCount?: number;
}

export type Lease = Awaited<ReturnType<typeof createActiveBooking>>;

/** By default: 1 February to 31 July 2027, rent ₹20,000, deposit ₹60,000, the first rent paid. */
export async function createLease({ paidRentCount = 1, ...options }: LeaseOptions = {}) {
  setClock(START_TIME);
  const lease = await createActiveBooking({ leaseMonths: 6, ...options });
  let { booking } = lease;
  while (booking.paidRentCount < paidRentCount) booking = await payNextDue(lease.tenant, booking);
  return { ...lease, booking };
}

/** Leaves the clock on 1 August 2027. By default all rent is paid. */
export async function createEndedLease(options: LeaseOptions = {}) {
  const lease = await createLease({ paidRentCount: 6, ...options });
  setClock('2027-08-01T10:00:00+05:30');
  await endLeases(testServer.context);
  return lease;
}

export function giveNotice(user: TestUser, { booking }: Lease, endDate: string) {
  return user.api.post(`/bookings/${booking.id}/notice`, { endDate });
}

export async function readSettlement(user: TestUser, { booking }: Lease): Promise<Settlement> {
  return (await user.api.get(`/bookings/${booking.id}/settlement`).expect(200)).body;
}

export function proposeSettlement({ owner, booking }: Lease, deductions: Deduction[], version = 0) {
  return owner.api.post(`/bookings/${booking.id}/settlement/propose`, { version, deductions });
}

export function acceptSettlement({ tenant, booking }: Lease, fields: object = {}) {
  const body = { version: 1, arrearsPaise: 0, ...fields };
  return tenant.api.post(`/bookings/${booking.id}/settlement/accept`, body);
}

export function disputeSettlement({ tenant, booking }: Lease, fields: object = {}) {
  const body = { version: 1, reason: 'The walls were marked at move-in.', ...fields };
  return tenant.api.post(`/bookings/${booking.id}/settlement/dispute`, body);
}

export function recordReturn({ owner, booking }: Lease, utr = RETURN_UTR) {
  return owner.api.post(`/bookings/${booking.id}/settlement/return`, { utr });
}

export function confirmReturn({ tenant, booking }: Lease) {
  return tenant.api.post(`/bookings/${booking.id}/settlement/confirm`);
}

export function closeSettlement(admin: TestUser, { booking }: Lease, fields: object = {}) {
  const body = { version: 1, arrearsPaise: 0, note: 'Settled in cash.', ...fields };
  return admin.api.post(`/admin/settlements/${booking.id}/close`, body);
}

/** By default the one deduction is `PAINTING`, which leaves ₹56,000. */
export async function createProposedSettlement({
  deductions = [PAINTING],
  ...options
}: LeaseOptions & { deductions?: Deduction[] } = {}) {
  const lease = await createEndedLease(options);
  const response = await proposeSettlement(lease, deductions);
  expect(response.status, response.text).toBe(200);
  return lease;
}

export async function createAcceptedSettlement(options?: LeaseOptions) {
  const lease = await createProposedSettlement(options);
  await acceptSettlement(lease, { upiId: 'tenant@okbank' }).expect(200);
  return lease;
}

export async function createReturnedSettlement(options?: LeaseOptions) {
  const lease = await createAcceptedSettlement(options);
  await recordReturn(lease).expect(200);
  return lease;
}

export async function createDisputedSettlement() {
  const lease = await createProposedSettlement();
  await disputeSettlement(lease).expect(200);
  return lease;
}

export async function createSettledLease() {
  const lease = await createReturnedSettlement();
  await confirmReturn(lease).expect(200);
  return lease;
}

export async function listPayableDues({ tenant, booking }: Lease) {
  const { payments } = await readBooking(tenant, booking.id);
  return payments.filter((due) => due.canPay);
}

export async function listTicketSubjects(user: TestUser): Promise<string[]> {
  const tickets: { subject: string }[] = await listItems(user, '/tickets');
  return tickets.map(({ subject }) => subject);
}
