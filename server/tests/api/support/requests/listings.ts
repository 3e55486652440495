import type { PropertyRow } from '../../../../src/db/tables/properties.js';
import type { Photo } from '../../../../src/schemas/photos.js';
import { FIRST_STEP_FIELDS } from '../../../support/factories/ownedListings.js';
import { createProperty } from '../../../support/factories/properties.js';
import { createScheduledVisit } from '../../../support/factories/visits.js';
import { uploadPhoto } from '../../../support/images.js';
import type { Callers } from '../callers.js';
import {
  createEmptyRequest,
  withBody,
  withRecords,
  type RequestFactories,
  type RequestFactory,
} from './requestFactory.js';

export function withListing(status: PropertyRow['status']): RequestFactory {
  return async ({ owner }) => ({
    params: { id: (await createProperty({ ownerId: owner.id, status })).id },
  });
}

/** The second of the listing's two photos has stored files. */
async function createListingWithPhotos({ owner }: Callers) {
  const { id } = await createProperty({ ownerId: owner.id });
  await uploadPhoto(owner, id).expect(201);
  const photos: Photo[] = (await owner.api.get(`/properties/${id}`).expect(200)).body.photos;
  return { id, photos };
}

const REJECTION = { version: 1, reason: 'The photos show another home.' };

export const LISTING_REQUESTS: RequestFactories = {
  getListing: withListing('verified'),
  createListing: withBody(createEmptyRequest, FIRST_STEP_FIELDS),
  getEditableListing: withListing('verified'),
  updateListing: withBody(withListing('verified'), { version: 1, title: 'Quiet 2 BHK' }),
  discardDraft: withListing('draft'),
  submitListing: withBody(withListing('draft'), { version: 1 }),
  archiveListing: withListing('verified'),
  relistListing: withListing('archived'),
  duplicateListing: withListing('verified'),
  listOwnedListings: withRecords(withListing('verified')),
  getPropertyDashboard: withListing('verified'),

  addListingPhoto: withListing('draft'),
  reorderListingPhotos: async (callers) => {
    const { id, photos } = await createListingWithPhotos(callers);
    return { params: { id }, body: { photoIds: [photos[1].id, photos[0].id] } };
  },
  removeListingPhoto: async (callers) => {
    const { id, photos } = await createListingWithPhotos(callers);
    return { params: { id, photoId: photos[1].id } };
  },
  getPhotoFile: async (callers) => {
    const { photos } = await createListingWithPhotos(callers);
    return { params: { fileKey: photos[1].url.split('/').at(-2), variant: 'card' } };
  },

  getAdminSummary: withRecords(withListing('pending')),
  listAdminActions: withRecords(createScheduledVisit),
  listVerificationQueue: withRecords(withListing('pending')),
  getListingReview: withListing('pending'),
  approveListing: withBody(withListing('pending'), { version: 1 }),
  rejectListing: withBody(withListing('pending'), REJECTION),
  unpublishListing: withBody(withListing('verified'), REJECTION),
};
