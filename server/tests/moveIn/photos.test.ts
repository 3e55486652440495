import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getOnlyRow } from '../../src/db/client.js';
import { moveInPhotos } from '../../src/db/tables/moveIn.js';
import { guest } from '../support/apiClient.js';
import { createDraftRecord, createSubmittedRecord } from '../support/factories/moveIn.js';
import { createAdmin, createUser } from '../support/factories/users.js';
import { countStoredFiles, uploadRoomPhoto } from '../support/images.js';
import { runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

async function createDraftWithPhoto() {
  const lease = await createDraftRecord();
  const { body } = await uploadRoomPhoto(lease.tenant, lease.roomPath).expect(200);
  return { ...lease, photo: body.rooms[0].photos[0] };
}

it.each(['tenant', 'owner', 'admin'] as const)('serves the %s a submitted photo', async (role) => {
  const { tenant, owner, photoUrl } = await createSubmittedRecord();
  const users = { tenant, owner, admin: await createAdmin() };

  const { headers } = await users[role].api.get(photoUrl).expect(200);

  expect(headers).toMatchObject({ 'content-type': 'image/webp', 'cache-control': 'no-store' });
});

it.each([
  ['a guest', 401, async () => guest],
  ['an unrelated user', 404, createUser],
])('refuses a photo to %s with %i', async (_description, expectedStatus, createCaller) => {
  const { photoUrl } = await createSubmittedRecord();
  const caller = await createCaller();

  expect((await caller.api.get(photoUrl)).status).toBe(expectedStatus);
});

it("hides a draft's photo from the owner", async () => {
  const { owner, photo } = await createDraftWithPhoto();

  expect((await owner.api.get(photo.url)).status).toBe(404);
});

it("does not serve another booking's photo through the caller's own record", async () => {
  const { photo } = await createDraftWithPhoto();
  const { tenant, recordPath } = await createDraftRecord();

  expect((await tenant.api.get(`${recordPath}/photos/${photo.id}/full.webp`)).status).toBe(404);
});

it('does not serve a photo under the public path', async () => {
  await createSubmittedRecord();
  const { fileKey } = getOnlyRow(await testServer.context.db.select().from(moveInPhotos));

  expect((await guest.api.get(`/photos/${fileKey}/full.webp`)).status).toBe(404);
});

it('stores a repeated upload once', async () => {
  const { tenant, roomPath } = await createDraftRecord();
  const id = randomUUID();
  await uploadRoomPhoto(tenant, roomPath, { id }).expect(200);

  const response = await uploadRoomPhoto(tenant, roomPath, { id });

  expect(response.body.rooms[0].photos).toHaveLength(1);
  expect(await countStoredFiles()).toBe(2);
});

it('keeps 8 of 9 concurrent uploads to one room', async () => {
  const { tenant, roomPath } = await createDraftRecord();

  const responses = await Promise.all(
    Array.from({ length: 9 }, () => uploadRoomPhoto(tenant, roomPath))
  );

  expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.message)).toEqual([
    'Maximum 8 photos',
  ]);
  expect(await countStoredFiles()).toBe(16);
});

it('refuses a file that is not a photo', async () => {
  const { tenant, roomPath } = await createDraftRecord();

  const response = await uploadRoomPhoto(tenant, roomPath, { content: Buffer.from('text') });

  expect(response.body.fieldErrors).toEqual({ photo: 'Choose a JPEG or PNG photo.' });
});

it('deletes the files of a removed photo', async () => {
  const { tenant, recordPath, photo } = await createDraftWithPhoto();

  await tenant.api.delete(`${recordPath}/photos/${photo.id}`).expect(200);
  await runQueuedJobs();

  expect(await countStoredFiles()).toBe(0);
});

it('deletes the files of a removed room', async () => {
  const { tenant, roomPath } = await createDraftWithPhoto();

  await tenant.api.delete(roomPath).expect(200);
  await runQueuedJobs();

  expect(await countStoredFiles()).toBe(0);
});
