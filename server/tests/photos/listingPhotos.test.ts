import { describe, expect, it } from 'vitest';
import { findProperty, updateProperty } from '../../src/repositories/properties.js';
import { createDraft, createOwnedListing } from '../support/factories/ownedListings.js';
import { countStoredFiles, uploadPhoto } from '../support/images.js';
import { runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function createVerifiedListingWithTwoPhotos() {
  const listing = await createOwnedListing();
  await uploadPhoto(listing.owner, listing.id);
  await updateProperty(testServer.context.db, listing.id, { status: 'verified' });
  const { photos } = await listing.readListing();
  return { ...listing, photoIds: photos.map(({ id }) => id) };
}

async function getCoverUrl(propertyId: string) {
  const property = await findProperty(testServer.context.db, propertyId);
  return `/photos/${property?.coverFileKey}/full.webp`;
}

describe('reorder', () => {
  it('stores the order and makes the first photo the cover', async () => {
    const { owner, id, path, photoIds } = await createDraft(3);
    const newOrder = [photoIds[2], photoIds[0], photoIds[1]];

    const { body } = await owner.api.put(`${path}/photos/order`, { photoIds: newOrder });

    expect(body.photos).toMatchObject(newOrder.map((photoId) => ({ id: photoId })));
    expect(await getCoverUrl(id)).toBe(body.photos[0].url);
  });

  it('rejects an order that omits a photo', async () => {
    const { owner, path, photoIds } = await createDraft(2);

    const response = await owner.api.put(`${path}/photos/order`, { photoIds: [photoIds[1]] });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });

  it('rejects an order that repeats a photo', async () => {
    const { owner, path, photoIds } = await createDraft(2);

    const response = await owner.api.put(`${path}/photos/order`, {
      photoIds: [photoIds[0], photoIds[0]],
    });

    expect(response.body.fieldErrors).toEqual({ photoIds: 'List each photo once.' });
  });
});

describe('remove', () => {
  it('closes the gap and promotes the next photo to cover', async () => {
    const { owner, id, path, photoIds } = await createDraft(3);

    const { body } = await owner.api.delete(`${path}/photos/${photoIds[0]}`);

    expect(body.photos).toMatchObject([
      { id: photoIds[1], position: 0 },
      { id: photoIds[2], position: 1 },
    ]);
    expect(await getCoverUrl(id)).toBe(body.photos[0].url);
  });

  it('has no further effect when repeated', async () => {
    const { owner, path, photoIds } = await createDraft(1);
    await owner.api.delete(`${path}/photos/${photoIds[0]}`);

    const response = await owner.api.delete(`${path}/photos/${photoIds[0]}`);

    expect(response.body).toMatchObject({ photos: [], version: 3 });
  });

  it('keeps the last photo of a submitted listing', async () => {
    const { owner, path, readListing } = await createOwnedListing();
    const { photos } = await readListing();

    const response = await owner.api.delete(`${path}/photos/${photos[0]?.id}`);

    expect(response.body.message).toBe('Add another photo before you remove the last one.');
  });

  it('deletes the files that nothing references', async () => {
    const { owner, path, photoIds } = await createDraft(2);

    await owner.api.delete(`${path}/photos/${photoIds[0]}`);
    await runQueuedJobs();

    expect(await countStoredFiles()).toBe(2);
  });

  it('keeps the files that a duplicate references', async () => {
    const { owner, path, photoIds } = await createDraft(1);
    await owner.api.post(`${path}/duplicate`);

    await owner.api.delete(`${path}/photos/${photoIds[0]}`);
    await runQueuedJobs();

    expect(await countStoredFiles()).toBe(2);
  });

  it('deletes shared files when both listings have queued the deletion', async () => {
    const { owner, path } = await createDraft(1);
    const { body: copy } = await owner.api.post(`${path}/duplicate`);

    await owner.api.delete(path);
    await owner.api.delete(`/properties/${copy.id}`);
    await runQueuedJobs();

    expect(await countStoredFiles()).toBe(0);
  });

  it('keeps exactly the files that a concurrent duplicate has copied', async () => {
    const { owner, path, photoIds } = await createDraft(1);

    const [{ body: copy }] = await Promise.all([
      owner.api.post(`${path}/duplicate`),
      owner.api.delete(`${path}/photos/${photoIds[0]}`).then(runQueuedJobs),
    ]);

    expect(await countStoredFiles()).toBe(copy.photos.length * 2);
  });
});

describe('re-verification', () => {
  it('follows an added photo', async () => {
    const { owner, id, readListing } = await createOwnedListing();

    await uploadPhoto(owner, id);

    expect(await readListing()).toMatchObject({ status: 'pending', version: 2 });
  });

  it('follows a removed photo', async () => {
    const { owner, path, photoIds } = await createVerifiedListingWithTwoPhotos();

    const response = await owner.api.delete(`${path}/photos/${photoIds[1]}`);

    expect(response.body.status).toBe('pending');
  });

  it('follows a new order', async () => {
    const { owner, path, photoIds } = await createVerifiedListingWithTwoPhotos();

    const response = await owner.api.put(`${path}/photos/order`, { photoIds: photoIds.reverse() });

    expect(response.body.status).toBe('pending');
  });

  it('does not follow the same order', async () => {
    const { owner, path, photoIds } = await createVerifiedListingWithTwoPhotos();

    const response = await owner.api.put(`${path}/photos/order`, { photoIds });

    expect(response.body.status).toBe('verified');
  });

  it('does not follow a rejected upload', async () => {
    const { owner, id, readListing } = await createOwnedListing();

    await uploadPhoto(owner, id, { content: Buffer.from('not a photo') });

    expect((await readListing()).status).toBe('verified');
  });
});
