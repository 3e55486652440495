import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { properties } from '../../src/db/tables/properties.js';
import { guest } from '../support/apiClient.js';
import {
  createDraft,
  createOwnedListing,
  FIRST_STEP_FIELDS,
} from '../support/factories/ownedListings.js';
import { createOwner, createUser } from '../support/factories/users.js';
import { countStoredFiles } from '../support/images.js';
import { testClock } from '../support/testClock.js';
import { runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

describe('create', () => {
  it('makes a draft from the first step', async () => {
    const owner = await createOwner();

    const response = await owner.api.post('/properties', FIRST_STEP_FIELDS);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ownerId: owner.id,
      status: 'draft',
      version: 1,
      nextStep: 2,
      photos: [],
    });
  });

  it('ignores a status in the request', async () => {
    const owner = await createOwner();

    const response = await owner.api.post('/properties', {
      ...FIRST_STEP_FIELDS,
      status: 'verified',
    });

    expect(response.body.status).toBe('draft');
  });

  it('creates one listing for concurrent requests with the same id', async () => {
    const owner = await createOwner();
    const request = { ...FIRST_STEP_FIELDS, id: randomUUID() };

    const responses = await Promise.all([1, 2].map(() => owner.api.post('/properties', request)));

    expect(responses.map(({ body }) => body.id)).toEqual([request.id, request.id]);
    expect(await testServer.context.db.$count(properties)).toBe(1);
  });

  it("refuses the id of another owner's listing", async () => {
    const { id } = await createDraft();
    const otherOwner = await createOwner();

    const response = await otherOwner.api.post('/properties', { ...FIRST_STEP_FIELDS, id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_in_use' } });
  });

  it('requires a complete profile', async () => {
    const user = await createUser({ phone: null });

    const response = await user.api.post('/properties', FIRST_STEP_FIELDS);

    expect(response.body.code).toBe('profile_incomplete');
  });

  it.each([
    [99, 201],
    [100, 409],
  ])('answers an owner who has %i drafts with %i', async (draftCount, expectedStatus) => {
    const owner = await createOwner();
    const draft = { ...FIRST_STEP_FIELDS, ownerId: owner.id, createdAt: testClock.now() };
    await testServer.context.db.insert(properties).values(Array(draftCount).fill(draft));

    const response = await owner.api.post('/properties', FIRST_STEP_FIELDS);

    expect(response.status).toBe(expectedStatus);
  });
});

it.each([
  [1, { type: 'pg' }],
  [2, { address: null, rentPaise: null }],
  [3, { coverFileKey: null }],
  [4, { tokenPaise: null }],
  [6, { availableFrom: null }],
] as const)('reports step %i as next for a draft with %j', async (expectedStep, fields) => {
  const { readListing } = await createOwnedListing({ status: 'draft', ...fields });

  expect((await readListing()).nextStep).toBe(expectedStep);
});

describe('submit', () => {
  it('makes a complete draft pending and keeps it hidden from tenants', async () => {
    const { owner, path } = await createOwnedListing({ status: 'draft' });

    const response = await owner.api.post(`${path}/submit`, { version: 1 });

    expect(response.body).toMatchObject({ status: 'pending', canSubmit: false, canDiscard: false });
    expect((await guest.api.get(path)).status).toBe(404);
  });

  it('names everything that an incomplete draft lacks', async () => {
    const { owner, path } = await createDraft();

    const response = await owner.api.post(`${path}/submit`);

    expect(Object.keys(response.body.fieldErrors)).toEqual([
      'cityId',
      'locality',
      'address',
      'lat',
      'photos',
      'rentPaise',
      'depositPaise',
      'tokenPaise',
      'availableFrom',
    ]);
  });

  it('has no further effect when repeated', async () => {
    const { owner, path } = await createOwnedListing({ status: 'draft' });
    await owner.api.post(`${path}/submit`, { version: 1 });

    const response = await owner.api.post(`${path}/submit`, { version: 1 });

    expect(response.body).toMatchObject({ status: 'pending', version: 2 });
  });

  it('rejects an older version', async () => {
    const { owner, path } = await createOwnedListing({ status: 'draft', version: 2 });

    const response = await owner.api.post(`${path}/submit`, { version: 1 });

    expect(response.body.code).toBe('version_conflict');
  });

  it('clears the reason of a rejected listing', async () => {
    const { owner, path } = await createOwnedListing({
      status: 'rejected',
      rejectReason: 'Blurry',
    });

    const response = await owner.api.post(`${path}/submit`);

    expect(response.body).toMatchObject({ status: 'pending', rejectReason: null });
  });
});

describe('archive and relist', () => {
  it.each(['draft', 'pending', 'verified', 'rejected', 'archived'] as const)(
    'archives a listing that is %s',
    async (status) => {
      const { owner, path } = await createOwnedListing({ status });

      const response = await owner.api.post(`${path}/archive`);

      expect(response.body).toMatchObject({ status: 'archived', canRelist: true, canEdit: false });
    }
  );

  it('refuses to edit an archived listing', async () => {
    const { editListing } = await createOwnedListing({ status: 'archived' });

    expect((await editListing({ bhk: 3 })).body.code).toBe('listing_archived');
  });

  it('relists as a draft once, also when repeated', async () => {
    const { owner, path } = await createOwnedListing({ status: 'archived' });
    await owner.api.post(`${path}/relist`);

    const response = await owner.api.post(`${path}/relist`);

    expect(response.body).toMatchObject({ status: 'draft', version: 2, nextStep: 6 });
  });

  it('refuses to relist a verified listing', async () => {
    const { owner, path } = await createOwnedListing();

    expect((await owner.api.post(`${path}/relist`)).body.code).toBe('listing_not_archived');
  });
});

describe('duplicate', () => {
  it('copies the fields and photos of a verified listing into a draft', async () => {
    const { owner, path, readListing } = await createOwnedListing({ houseRules: ['No smoking'] });
    const source = await readListing();

    const response = await owner.api.post(`${path}/duplicate`);

    expect(response.body).toMatchObject({
      status: 'draft',
      rentPaise: 20_000_00,
      houseRules: ['No smoking'],
      photos: [{ url: source.photos[0]?.url }],
      canDiscard: true,
    });
  });

  it('makes one copy for a repeated id', async () => {
    const { owner, path } = await createOwnedListing();
    const id = randomUUID();
    await owner.api.post(`${path}/duplicate`, { id });

    const response = await owner.api.post(`${path}/duplicate`, { id });

    expect(response.body.id).toBe(id);
    expect(await testServer.context.db.$count(properties)).toBe(2);
  });
});

describe('discard', () => {
  it('deletes a draft and its files', async () => {
    const { owner, path } = await createDraft(2);

    await owner.api.delete(path);
    await runQueuedJobs();

    expect((await owner.api.get(`${path}/editable`)).status).toBe(404);
    expect(await countStoredFiles()).toBe(0);
  });

  it('succeeds when repeated', async () => {
    const { owner, path } = await createDraft();
    await owner.api.delete(path);

    expect((await owner.api.delete(path)).status).toBe(204);
  });

  it('refuses a draft that was submitted before', async () => {
    const { owner, path } = await createOwnedListing({
      status: 'draft',
      submittedAt: testClock.now(),
    });

    expect((await owner.api.delete(path)).body.code).toBe('listing_submitted');
  });
});
