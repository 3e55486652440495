import { describe, expect, it } from 'vitest';
import {
  createActiveBooking,
  createConfirmedBooking,
  createPendingBooking,
  createSignedBooking,
  createTenantSignedBooking,
  payNextDue,
  readBooking,
} from '../support/factories/bookings.js';
import { readPropertyStatus } from '../support/factories/properties.js';
import { listNotificationBodies } from '../support/notifications.js';
import { payDue } from '../support/payments.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it.each([
  ['token_due', 'token', 80_000_00, createPendingBooking],
  ['tenant_to_sign', 'tenant_signature', 75_000_00, createConfirmedBooking],
  ['owner_to_sign', 'owner_signature', 75_000_00, createTenantSignedBooking],
  ['payment_due', 'deposit', 75_000_00, createSignedBooking],
  ['active', 'move_in', 2_00_000_00, createActiveBooking],
])(
  'at stage %s the current step is %s and %i paise are outstanding',
  async (stage, kind, outstandingPaise, createBooking) => {
    const { booking } = await createBooking();

    expect(booking).toMatchObject({ stage, outstandingPaise });
    expect(booking.timeline.filter(({ state }) => state === 'current')).toMatchObject([{ kind }]);
  }
);

it('completes the timeline on the move-in date', async () => {
  const { booking, tenant } = await createActiveBooking();
  setClock('2027-02-01T00:00:00+05:30');

  const { timeline } = await readBooking(tenant, booking.id);

  expect(timeline.map(({ state }) => state)).toEqual(Array(6).fill('done'));
});

describe('confirmation', () => {
  it('marks the listing as rented', async () => {
    const { owner, property } = await createConfirmedBooking();

    expect(await readPropertyStatus(owner, property.id)).toBe('rented');
  });

  it('notifies both parties', async () => {
    const { tenant, owner } = await createConfirmedBooking();

    expect(await listNotificationBodies(tenant, 'booking_confirmed')).toEqual([
      'Sunlit 2 BHK with balcony is reserved for you. Sign the agreement within 72 hours.',
    ]);
    expect(await listNotificationBodies(owner, 'booking_confirmed')).toEqual([
      'Ananya booked Sunlit 2 BHK with balcony for 11 months from 1 Feb 2027.',
    ]);
  });
});

describe('activation', () => {
  it('waits for the first rent after the deposit', async () => {
    const { booking, tenant } = await createSignedBooking();

    const updatedBooking = await payNextDue(tenant, booking);

    expect(updatedBooking).toMatchObject({ status: 'agreement_signed', nextDue: { type: 'rent' } });
  });

  it('waits for the deposit after the first rent', async () => {
    const { booking, tenant } = await createSignedBooking();
    const firstRents = booking.payments.filter((due) => due.periodMonth === '2027-02-01');

    await Promise.all(firstRents.map((due) => payDue(tenant, due.id)));

    expect(await readBooking(tenant, booking.id)).toMatchObject({
      status: 'agreement_signed',
      paidRentCount: 1,
    });
  });

  it('happens once when both dues are paid at the same time', async () => {
    const { booking, tenant, owner } = await createSignedBooking();
    const moveInDues = booking.payments.filter((due) => due.dueDate === '2027-02-01');

    await Promise.all(moveInDues.map((due) => payDue(tenant, due.id)));

    expect(await readBooking(tenant, booking.id)).toMatchObject({
      status: 'active',
      paidPaise: 80_000_00,
      expiresAt: null,
    });
    expect(await listNotificationBodies(owner, 'booking_activated')).toHaveLength(1);
  });

  it('needs only the reduced first rent when the token exceeds the deposit', async () => {
    const { booking } = await createSignedBooking({ propertyFields: { depositPaise: 2_000_00 } });

    expect(booking.nextDue).toMatchObject({ type: 'rent', amountPaise: 17_000_00 });
  });

  it("happens at the owner's signature when the token covers everything", async () => {
    const { booking } = await createSignedBooking({
      propertyFields: { depositPaise: 0, tokenPaise: 20_000_00 },
    });

    expect(booking.status).toBe('active');
  });
});
