import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openTicket } from '../../src/services/tickets/openTicket.js';
import { listItems } from '../support/apiClient.js';
import { createPendingBooking } from '../support/factories/bookings.js';
import { createTicket, postTicket } from '../support/factories/tickets.js';
import { createAdmin, createUser, type TestUser } from '../support/factories/users.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

describe('by a user', () => {
  it('starts as open, with no replies', async () => {
    const user = await createUser();

    const ticket = await createTicket(user, { subject: ' Keys ', message: 'Line 1\r\nLine 2' });

    expect(ticket).toMatchObject({
      userId: user.id,
      subject: 'Keys',
      message: 'Line 1\nLine 2',
      status: 'open',
      openedBy: 'user',
      bookingId: null,
      replies: [],
    });
  });

  it('notifies the admins without quoting the typed text', async () => {
    const admin = await createAdmin();

    const ticket = await createTicket(await createUser(), { subject: 'Call 9123456780' });

    expect(await listItems(admin, '/notifications')).toMatchObject([
      {
        title: 'New support ticket',
        body: 'Someone is waiting for an answer.',
        targetType: 'ticket',
        targetId: ticket.id,
      },
    ]);
  });

  it.each(['tenant', 'owner'] as const)('links a booking for its %s', async (party) => {
    const lease = await createPendingBooking();

    const ticket = await createTicket(lease[party], { bookingId: lease.booking.id });

    expect(ticket.homeTitle).toBe('Sunlit 2 BHK with balcony');
  });

  it("rejects another user's booking", async () => {
    const { booking } = await createPendingBooking();

    const response = await postTicket(await createUser(), { bookingId: booking.id });

    expect(response.body.fieldErrors).toEqual({ bookingId: 'Choose one of your own bookings.' });
  });

  it('accepts the longest subject and message', async () => {
    const fields = { subject: 'a'.repeat(120), message: 'क'.repeat(4000) };

    const response = await postTicket(await createUser(), fields);

    expect(response.status).toBe(201);
  });

  it.each([
    ['subject', 'Enter a subject.', '  '],
    ['subject', 'Use at most 120 characters.', 'a'.repeat(121)],
    ['message', 'Write a message.', '\n'],
    ['message', 'Use at most 4000 characters.', 'a'.repeat(4001)],
  ])('rejects a %s with "%s"', async (field, message, value) => {
    const response = await postTicket(await createUser(), { [field]: value });

    expect(response.body.fieldErrors).toEqual({ [field]: message });
  });

  it('creates one ticket for a repeated id', async () => {
    const user = await createUser();
    const id = randomUUID();

    await Promise.all([createTicket(user, { id }), createTicket(user, { id })]);

    expect(await listItems(user, '/tickets')).toMatchObject([{ id }]);
  });

  it("refuses the id of another user's ticket", async () => {
    const { id } = await createTicket(await createUser());

    const response = await postTicket(await createUser(), { id });

    expect(response.body.code).toBe('id_in_use');
  });

  it('accepts 10 of 11 concurrent tickets', async () => {
    const user = await createUser();

    const responses = await Promise.all(Array.from({ length: 11 }, () => postTicket(user)));

    const refusals = responses.filter(({ status }) => status !== 201);
    expect(refusals.map(({ body }) => body.code)).toEqual(['too_many_tickets']);
  });
});

describe('by the server', () => {
  function openDisputeTicket(user: TestUser) {
    const { db, clock } = testServer.context;
    const opening = {
      userId: user.id,
      subject: 'Deposit dispute',
      message: 'The settlement is disputed.',
      causeKey: 'deposit_dispute:1',
    };
    return db.transaction((tx) => openTicket(tx, opening, clock.now()));
  }

  it('opens one ticket per cause and notifies the user once', async () => {
    const user = await createUser();

    await Promise.all([openDisputeTicket(user), openDisputeTicket(user)]);

    expect(await listItems(user, '/tickets')).toMatchObject([{ unreadReplyCount: 1 }]);
    expect(await listItems(user, '/notifications')).toMatchObject([{ kind: 'ticket_opened' }]);
  });

  it("shows the first message as support's", async () => {
    const user = await createUser();
    await openDisputeTicket(user);
    const [{ id }] = await listItems(user, '/tickets');

    const response = await user.api.get(`/tickets/${id}`);

    expect(response.body.openedBy).toBe('support');
  });
});
