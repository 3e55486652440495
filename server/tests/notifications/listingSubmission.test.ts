import { expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import { createOwnedListing } from '../support/factories/ownedListings.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it('notifies an admin once when a submission is repeated', async () => {
  const admin = await createAdmin();
  const { owner, id, path } = await createOwnedListing({ status: 'draft' });
  await owner.api.post(`${path}/submit`, {}).expect(200);

  await owner.api.post(`${path}/submit`, {}).expect(200);

  expect(await listItems(admin, '/notifications')).toMatchObject([
    { kind: 'listing_submitted', targetType: 'listing_review', targetId: id },
  ]);
});

it('notifies an admin when an edit returns a listing to the queue', async () => {
  const admin = await createAdmin();
  const { editListing } = await createOwnedListing();

  await editListing({ rentPaise: 2_100_000 }).expect(200);

  expect(await listItems(admin, '/notifications')).toMatchObject([{ kind: 'listing_submitted' }]);
});

it('does not notify an admin of their own listing', async () => {
  const admin = await createAdmin();
  const property = await createProperty({ ownerId: admin.id, status: 'draft' });

  await admin.api.post(`/properties/${property.id}/submit`, {}).expect(200);

  expect(await listItems(admin, '/notifications')).toEqual([]);
});
