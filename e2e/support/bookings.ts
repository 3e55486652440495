import type { Page } from '@playwright/test';
import type {
  Booking,
  BookingPreview,
  BookingStage,
  BookingSummary,
  LeaseMonths,
} from '../../types/api';
import type { ApiClient, SignedInApiClient } from './apiClient';
import { payDue } from './payments';

interface LeaseChoice {
  leaseMonths?: LeaseMonths;
  moveIn?: string;
}

/** Books for 11 months from the earliest date, unless `choice` says otherwise. */
export async function createPendingBooking(
  tenant: ApiClient,
  propertyId: string,
  choice: LeaseChoice = {}
): Promise<Booking> {
  const { propertyVersion, leaseMonths, moveIn }: BookingPreview = await tenant.get(
    `/properties/${propertyId}/booking-preview`
  );
  return tenant.post('/bookings', { propertyId, propertyVersion, leaseMonths, moveIn, ...choice });
}

export async function payNextDue(tenant: ApiClient, bookingId: string): Promise<Booking> {
  const { nextDue } = await tenant.get(`/bookings/${bookingId}`);
  await payDue(tenant, nextDue.id);
  return tenant.get(`/bookings/${bookingId}`);
}

export async function signAgreement(signer: SignedInApiClient, agreementId: string | null) {
  await signer.post(`/agreements/${agreementId}/sign`, {
    signName: signer.session.user.name,
    consent: true,
  });
}

export async function createConfirmedBooking(
  tenant: ApiClient,
  propertyId: string,
  choice?: LeaseChoice
) {
  const { id } = await createPendingBooking(tenant, propertyId, choice);
  return payNextDue(tenant, id);
}

export async function createActiveBooking(
  tenant: SignedInApiClient,
  owner: SignedInApiClient,
  propertyId: string,
  choice?: LeaseChoice
) {
  const { id, agreementId } = await createConfirmedBooking(tenant, propertyId, choice);
  await signAgreement(tenant, agreementId);
  await signAgreement(owner, agreementId);
  await payNextDue(tenant, id);
  return payNextDue(tenant, id);
}

export async function findSeededBooking(
  tenant: ApiClient,
  stage: BookingStage
): Promise<BookingSummary> {
  const { items } = await tenant.get('/bookings');
  return items.find((booking: BookingSummary) => booking.stage === stage);
}

/** Fills in and submits the form of the open agreement screen. */
export async function submitSignature(page: Page, signName: string) {
  await page.getByLabel('Type your full name').fill(signName);
  await page.getByRole('checkbox', { name: /I have read the terms/ }).click();
  await page.getByRole('button', { name: 'Sign', exact: true }).click();
}
