import { describe, expect, it } from 'vitest';
import { findNonTerminalBooking } from '../../src/repositories/bookings.js';
import { findProperty } from '../../src/repositories/properties.js';
import { createSession } from '../../src/services/accounts/sessions.js';
import { createApiClient, guest, listItems } from '../support/apiClient.js';
import {
  createActiveBooking,
  createConfirmedBooking,
  createSignedBooking,
  readBooking,
  requestBooking,
} from '../support/factories/bookings.js';
import { createDraft } from '../support/factories/ownedListings.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin, createOwner, createUser, type TestUser } from '../support/factories/users.js';
import { createRequestedVisit, createScheduledVisit } from '../support/factories/visits.js';
import { runJobsAt, runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const PARTY_PAIRS = [
  ['tenant', 'owner'],
  ['owner', 'tenant'],
] as const;

function deleteAccount(user: TestUser) {
  return user.api.delete('/me').expect(204);
}

describe('refusals', () => {
  it.each(['tenant', 'owner'] as const)('refuses the %s of an active lease', async (party) => {
    const lease = await createActiveBooking();

    const response = await lease[party].api.delete('/me');

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('active_lease');
  });

  it('keeps one admin when the last two delete at once', async () => {
    const admins = [await createAdmin(), await createAdmin()];

    const responses = await Promise.all(admins.map((admin) => admin.api.delete('/me')));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});

describe('preview', () => {
  it('counts what deletion cancels and archives', async () => {
    const { owner } = await createConfirmedBooking();
    await createRequestedVisit({ owner });

    const response = await owner.api.get('/me/deletion');

    expect(response.body).toMatchObject({
      blockedReason: null,
      bookingCount: 1,
      visitCount: 1,
      listingCount: 2,
    });
  });

  it('promises no payout of a token that deletion refunds', async () => {
    const { owner } = await createConfirmedBooking();

    const response = await owner.api.get('/me/deletion');

    expect(response.body.payoutDuePaise).toBe(0);
  });

  it('names an active lease as the reason for refusal', async () => {
    const { tenant } = await createActiveBooking();

    const response = await tenant.api.get('/me/deletion');

    expect(response.body.blockedReason).toBe(
      'You have an active lease. You can delete your account once it has ended.'
    );
  });

  it('tells the last admin to appoint another', async () => {
    const admin = await createAdmin();

    const response = await admin.api.get('/me/deletion');

    expect(response.body.blockedReason).toBe(
      'Chaabi needs an admin. Make someone else an admin first.'
    );
  });
});

describe('bookings', () => {
  it.each(PARTY_PAIRS)("cancels the %s's booking and tells the %s", async (party, otherParty) => {
    const lease = await createConfirmedBooking();

    await deleteAccount(lease[party]);

    expect((await readBooking(lease[otherParty], lease.booking.id)).status).toBe('cancelled');
    expect(await listItems(lease[otherParty], '/notifications')).toContainEqual(
      expect.objectContaining({
        kind: 'booking_cancelled',
        body: expect.stringContaining('₹5,000 is being refunded'),
      })
    );
  });

  it('refunds the token of a deleted tenant', async () => {
    const { tenant, owner, booking } = await createConfirmedBooking();

    await deleteAccount(tenant);
    await runQueuedJobs();

    expect((await readBooking(owner, booking.id)).payments).toMatchObject([
      { type: 'token', refunds: [{ amountPaise: 5_000_00 }] },
    ]);
  });

  it.each(PARTY_PAIRS)("keeps the %s's signed agreement for the %s", async (party, otherParty) => {
    const lease = await createSignedBooking();

    await deleteAccount(lease[party]);

    const response = await lease[otherParty].api.get(`/agreements/${lease.booking.agreementId}`);
    expect(response.body).toMatchObject({
      tenantSignName: 'Ananya Rao',
      ownerSignName: 'Meera Iyer',
    });
  });

  it("keeps the owner's name on the receipts of an ended lease", async () => {
    const { tenant, owner, booking } = await createActiveBooking({ leaseMonths: 6 });
    await runJobsAt('2027-08-02T10:00:00+05:30');

    await deleteAccount(owner);

    const response = await tenant.api.get(`/payments/${booking.payments[0]?.id}`);
    expect(response.body).toMatchObject({ status: 'paid', ownerName: 'Meera Iyer' });
  });

  it('lets both parties to a booking delete at once', async () => {
    const { tenant, owner } = await createConfirmedBooking();

    const responses = await Promise.all([tenant.api.delete('/me'), owner.api.delete('/me')]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it('leaves no open booking on a home that is booked during deletion', async () => {
    const owner = await createOwner();
    const tenant = await createUser();
    const property = await createProperty({ ownerId: owner.id });

    await Promise.all([requestBooking(tenant, property), deleteAccount(owner)]);

    expect(await findNonTerminalBooking(testServer.context.db, property.id)).toBeUndefined();
  });
});

describe('visits', () => {
  it.each(PARTY_PAIRS)("cancels the %s's visit for the %s", async (party, otherParty) => {
    const visit = await createScheduledVisit();

    await deleteAccount(visit[party]);

    const response = await visit[otherParty].api.get(`/visits/${visit.visitId}`);
    expect(response.body.status).toBe('cancelled');
  });
});

describe('listings', () => {
  it('archives a rented listing', async () => {
    const { owner, property } = await createConfirmedBooking();

    await deleteAccount(owner);

    expect((await findProperty(testServer.context.db, property.id))?.status).toBe('archived');
  });

  it("keeps a tenant's lists readable after the owner's listing is erased", async () => {
    const { owner, tenant, property } = await createRequestedVisit();
    await tenant.api.put(`/saved-homes/${property.id}`).expect(204);
    await createConfirmedBooking({ owner, tenant, property });

    await deleteAccount(owner);

    const paths = ['/saved-homes', '/bookings', '/payments', '/me/next-steps'];
    const responses = await Promise.all(paths.map((path) => tenant.api.get(path)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  });

  it('deletes the photo files', async () => {
    const draft = await createDraft(1);
    const [photo] = (await draft.readListing()).photos;
    await guest.api.get(String(photo?.url)).expect(200);

    await deleteAccount(draft.owner);
    await runQueuedJobs();

    expect((await guest.api.get(String(photo?.url))).status).toBe(404);
  });
});

describe('sign-in', () => {
  it("revokes the session on the user's other phone", async () => {
    const user = await createUser();
    const token = await createSession(testServer.context.db, user.id, testServer.clock.now());

    await deleteAccount(user);

    expect((await createApiClient(token).get('/me')).status).toBe(401);
  });

  it('gives the same Google account a new user afterwards', async () => {
    const user = await createUser({ authId: 'google-subject' });
    const idToken = await testServer.standIns.google.issueIdToken({
      sub: 'google-subject',
      email: user.email,
    });
    await deleteAccount(user);

    const response = await guest.api.post('/auth/google', { idToken });

    expect(response.body.user).toMatchObject({ isProfileComplete: false });
    expect(response.body.user.id).not.toBe(user.id);
  });
});
