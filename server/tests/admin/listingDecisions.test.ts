import { beforeEach, describe, expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import { createPendingBooking, readBooking } from '../support/factories/bookings.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin, createOwner, type TestUser } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const REASON = 'The address and map pin do not match.';

let admin: TestUser;
let owner: TestUser;

beforeEach(async () => {
  admin = await createAdmin();
  owner = await createOwner();
});

function sendDecision(decision: string, listing: { id: string }, fields: object = {}) {
  return admin.api.post(`/admin/properties/${listing.id}/${decision}`, {
    version: 1,
    reason: REASON,
    ...fields,
  });
}

async function readOwnedListing(listing: { id: string }) {
  return (await owner.api.get(`/owner/properties/${listing.id}`)).body.listing;
}

describe.each([
  {
    decision: 'approve',
    status: 'pending',
    kind: 'listing_approved',
    expected: { status: 'verified', rejectReason: null },
  },
  {
    decision: 'reject',
    status: 'pending',
    kind: 'listing_rejected',
    expected: { status: 'rejected', rejectReason: REASON },
  },
  {
    decision: 'unpublish',
    status: 'verified',
    kind: 'listing_unpublished',
    expected: { status: 'rejected', rejectReason: REASON },
  },
] as const)('$decision', ({ decision, status, kind, expected }) => {
  it(`makes a ${status} listing ${expected.status}`, async () => {
    const listing = await createProperty({ ownerId: owner.id, status });

    await sendDecision(decision, listing);

    expect(await readOwnedListing(listing)).toMatchObject(expected);
  });

  it('notifies the owner once when it is sent twice', async () => {
    const listing = await createProperty({ ownerId: owner.id, status });

    const responses = await Promise.all([
      sendDecision(decision, listing),
      sendDecision(decision, listing),
    ]);

    expect(responses.map((response) => response.ok)).toEqual([true, true]);
    expect(await listItems(owner, '/notifications')).toMatchObject([
      { kind, targetType: 'property', targetId: listing.id },
    ]);
  });

  it('is logged with the admin and the time', async () => {
    const listing = await createProperty({ status });

    await sendDecision(decision, listing);

    expect(await listItems(admin, '/admin/actions')).toMatchObject([
      {
        kind,
        targetId: listing.id,
        adminName: 'Priya Menon',
        createdAt: '2027-01-08T04:30:00.000Z',
      },
    ]);
  });

  it('is refused for a stale version', async () => {
    const listing = await createProperty({ status, version: 2 });

    const response = await sendDecision(decision, listing, { version: 1 });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });

  it("is refused for the admin's own listing", async () => {
    const listing = await createProperty({ ownerId: admin.id, status });

    const response = await sendDecision(decision, listing);

    expect(response).toMatchObject({ status: 403, body: { code: 'own_listing' } });
  });

  it.each(['draft', 'rented', 'archived', 'rejected'] as const)(
    'is refused for a listing that is %s',
    async (otherStatus) => {
      const listing = await createProperty({ status: otherStatus });

      const response = await sendDecision(decision, listing);

      expect(response.status).toBe(409);
    }
  );
});

describe('a reason', () => {
  it.each([
    ['blank', '  ', 'Tell the owner what to fix.'],
    ['501 characters long', 'a'.repeat(501), 'Use at most 500 characters.'],
  ])('is refused when it is %s', async (_description, reason, message) => {
    const listing = await createProperty({ status: 'pending' });

    const response = await sendDecision('reject', listing, { reason });

    expect(response.body.fieldErrors).toEqual({ reason: message });
  });

  it('can be 500 characters long', async () => {
    const listing = await createProperty({ status: 'pending' });

    const response = await sendDecision('reject', listing, { reason: 'a'.repeat(500) });

    expect(response.status).toBe(200);
  });
});

it('accepts only one of a concurrent approval and rejection', async () => {
  const listing = await createProperty({ status: 'pending' });

  const responses = await Promise.all([
    sendDecision('approve', listing),
    sendDecision('reject', listing),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('cancels the unpaid booking of an unpublished listing', async () => {
  const { booking, tenant, property } = await createPendingBooking();

  await sendDecision('unpublish', property);

  expect((await readBooking(tenant, booking.id)).status).toBe('cancelled');
});
