import {
  createConfirmedBooking,
  createSignedBooking,
  createTenantSignedBooking,
} from '../../../support/factories/bookings.js';
import { createProperty } from '../../../support/factories/properties.js';
import type { Lease } from '../../../support/factories/settlements.js';
import type { Callers } from '../callers.js';
import { withListing } from './listings.js';
import {
  withBody,
  withRecords,
  type RequestFactories,
  type RequestFactory,
} from './requestFactory.js';

type LeaseFactory = (callers: Callers) => Promise<Lease>;

export function withBooking(createLease: LeaseFactory): RequestFactory {
  return async (callers) => ({ params: { id: (await createLease(callers)).booking.id } });
}

function withAgreement(createLease: LeaseFactory): RequestFactory {
  return async (callers) => ({ params: { id: (await createLease(callers)).booking.agreementId } });
}

export const BOOKING_REQUESTS: RequestFactories = {
  previewBooking: withListing('verified'),
  createBooking: async ({ owner }) => {
    const { id } = await createProperty({ ownerId: owner.id });
    return { body: { propertyId: id, propertyVersion: 1, leaseMonths: 11, moveIn: '2027-02-01' } };
  },
  listBookings: withRecords(createConfirmedBooking),
  getBooking: withBooking(createConfirmedBooking),
  cancelBooking: withBody(withBooking(createConfirmedBooking), { reason: 'Plans changed.' }),
  searchBookings: withRecords(createConfirmedBooking),
  listNextSteps: withRecords(createConfirmedBooking),

  getAgreement: withAgreement(createConfirmedBooking),
  // The tenant has signed, so the tenant's request is a repeat and the owner's is the next step.
  signAgreement: withBody(withAgreement(createTenantSignedBooking), {
    signName: 'Ananya Rao',
    consent: true,
  }),
  downloadAgreementPdf: withAgreement(createSignedBooking),
};
