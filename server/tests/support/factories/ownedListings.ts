import type { EditableListing } from '../../../src/schemas/listingEdits.js';
import { uploadPhoto } from '../images.js';
import { createProperty, type PropertyFields } from './properties.js';
import { createOwner, type TestUser } from './users.js';

export const FIRST_STEP_FIELDS = { type: 'flat', bhk: 2, title: 'Bright 2 BHK near the park' };

function toOwnedListing(owner: TestUser, id: string) {
  const path = `/properties/${id}`;
  return {
    owner,
    id,
    path,
    editListing: (changes: object) => owner.api.patch(path, { version: 1, ...changes }),
    readListing: async () => (await owner.api.get(`${path}/editable`)).body as EditableListing,
  };
}

/** A complete listing, verified unless `fields` say otherwise, with a client for its owner. */
export async function createOwnedListing(fields: PropertyFields = {}) {
  const owner = await createOwner();
  const property = await createProperty({ ownerId: owner.id, ...fields });
  return toOwnedListing(owner, property.id);
}

/** A draft with the first step and `photoCount` uploaded photos. */
export async function createDraft(photoCount = 0) {
  const owner = await createOwner();
  const { body } = await owner.api.post('/properties', FIRST_STEP_FIELDS).expect(201);
  const photoIds: string[] = [];
  while (photoIds.length < photoCount) {
    photoIds.push((await uploadPhoto(owner, body.id).expect(201)).body.id);
  }
  return { ...toOwnedListing(owner, body.id), photoIds };
}
