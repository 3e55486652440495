import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  cancelBooking,
  createConfirmedBooking,
  createSignedBooking,
  createTenantSignedBooking,
  readBooking,
  signAgreement,
} from '../support/factories/bookings.js';
import { createAdmin, createUser } from '../support/factories/users.js';
import { listNotificationBodies } from '../support/notifications.js';
import { runBeforeNextTransaction } from '../support/races.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('reading', () => {
  it('keeps the text that was written at confirmation', async () => {
    const { booking, tenant } = await createConfirmedBooking();
    await tenant.api.patch('/me', { name: 'Ananya Menon' }).expect(200);

    const { body } = await tenant.api.get(`/agreements/${booking.agreementId}`);

    expect(body.termsText).toContain('Ananya Rao (the Tenant)');
  });

  it('gives the SHA-256 of the text', async () => {
    const { booking, owner } = await createConfirmedBooking();

    const { body } = await owner.api.get(`/agreements/${booking.agreementId}`);

    expect(body.termsSha256).toBe(createHash('sha256').update(body.termsText).digest('hex'));
  });

  it.each([
    ['another user', 404, createUser],
    ['an admin', 200, createAdmin],
  ])('answers %s with %i', async (_description, expectedStatus, createCaller) => {
    const { booking } = await createConfirmedBooking();
    const caller = await createCaller();

    const response = await caller.api.get(`/agreements/${booking.agreementId}`);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['one signature', 409, createTenantSignedBooking],
    ['both signatures', 200, createSignedBooking],
  ])(
    'after a cancellation, answers an agreement with %s with %i',
    async (_description, expectedStatus, createBooking) => {
      const { booking, tenant } = await createBooking();
      await cancelBooking(tenant, booking.id);

      const response = await tenant.api.get(`/agreements/${booking.agreementId}`);

      expect(response.status).toBe(expectedStatus);
    }
  );
});

describe("the tenant's signature", () => {
  it('records the typed name and the time', async () => {
    const { booking, tenant } = await createConfirmedBooking();

    const { body } = await signAgreement(tenant, booking.agreementId, { signName: ' अनन्या  राव ' });

    expect(body).toMatchObject({
      status: 'tenant_signed',
      tenantSignName: 'अनन्या राव',
      tenantSignedAt: '2027-01-08T04:30:00.000Z',
      canSign: false,
    });
  });

  it('asks the owner to sign', async () => {
    const { owner } = await createTenantSignedBooking();

    expect(await listNotificationBodies(owner, 'agreement_to_sign')).toEqual([
      'Ananya has signed the agreement for Sunlit 2 BHK with balcony. Sign within 72 hours.',
    ]);
  });

  it('changes nothing when it is repeated', async () => {
    const { booking, tenant } = await createTenantSignedBooking();
    advanceClock({ hours: 5 });

    const { body } = await signAgreement(tenant, booking.agreementId, { signName: 'Other Name' });

    expect(body).toMatchObject({
      status: 'tenant_signed',
      tenantSignName: 'Ananya Rao',
      signBy: '2027-01-11T04:30:00.000Z',
    });
  });
});

describe("the owner's signature", () => {
  it.each([6, 11, 23] as const)(
    'creates the deposit due and exactly %i rent dues',
    async (leaseMonths) => {
      const { booking } = await createSignedBooking({ leaseMonths });

      expect(booking.payments.map((due) => due.amountPaise)).toEqual([
        5_000_00,
        55_000_00,
        ...Array(leaseMonths).fill(20_000_00),
      ]);
    }
  );

  it('moves the deposit and only the first rent to a signing date after move-in', async () => {
    const { booking, tenant, owner } = await createTenantSignedBooking({ moveIn: '2027-01-08' });
    advanceClock({ days: 2 });

    await signAgreement(owner, booking.agreementId);

    const { payments } = await readBooking(tenant, booking.id);
    expect(payments.slice(1, 4).map((due) => due.dueDate)).toEqual([
      '2027-01-10',
      '2027-01-10',
      '2027-02-08',
    ]);
  });

  it('takes effect once for simultaneous requests', async () => {
    const { booking, tenant, owner } = await createTenantSignedBooking();

    await Promise.all([
      signAgreement(owner, booking.agreementId).expect(200),
      signAgreement(owner, booking.agreementId).expect(200),
    ]);

    expect((await readBooking(tenant, booking.id)).payments).toHaveLength(13);
    expect(await listNotificationBodies(tenant, 'agreement_signed')).toHaveLength(1);
  });

  it("is refused before the tenant's", async () => {
    const { booking, owner } = await createConfirmedBooking();

    const response = await signAgreement(owner, booking.agreementId);

    expect([response.status, response.body.code]).toEqual([409, 'tenant_signs_first']);
  });
});

describe('refusals', () => {
  it.each([
    [{ consent: false }, { consent: 'Tick the box to agree to the terms.' }],
    [{ signName: '  ' }, { signName: 'Enter your name.' }],
    [{ signName: 'a'.repeat(101) }, { signName: 'Use at most 100 characters.' }],
  ])('names the invalid field of %j', async (fields, expectedErrors) => {
    const { booking, tenant } = await createConfirmedBooking();

    const response = await signAgreement(tenant, booking.agreementId, fields);

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('refuses a signature after 72 hours, even before the sweep runs', async () => {
    const { booking, tenant } = await createConfirmedBooking();
    advanceClock({ hours: 72 });

    const response = await signAgreement(tenant, booking.agreementId);

    expect(response.body.code).toBe('signing_expired');
  });

  it('refuses a signature on a cancelled booking', async () => {
    const { booking, tenant, owner } = await createTenantSignedBooking();
    await cancelBooking(tenant, booking.id);

    const response = await signAgreement(owner, booking.agreementId);

    expect(response.body.code).toBe('booking_cancelled');
  });

  it.each([
    ['another user', 404, createUser],
    ['an admin', 403, createAdmin],
  ])('refuses %s with %i', async (_description, expectedStatus, createCaller) => {
    const { booking } = await createConfirmedBooking();

    const response = await signAgreement(await createCaller(), booking.agreementId);

    expect(response.status).toBe(expectedStatus);
  });
});

it('answers 404 if the owner deletes their account while the tenant signs', async () => {
  const { booking, tenant, owner } = await createConfirmedBooking();
  runBeforeNextTransaction(() => owner.api.delete('/me').expect(204));

  const response = await signAgreement(tenant, booking.agreementId);

  expect(response.status).toBe(404);
});
