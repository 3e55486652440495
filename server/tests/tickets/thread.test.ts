import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { ticketReplies } from '../../src/db/tables/tickets.js';
import { listItems } from '../support/apiClient.js';
import { createTicket, postReply } from '../support/factories/tickets.js';
import { createAdmin, createUser, type TestUser } from '../support/factories/users.js';
import { advanceClock } from '../support/testClock.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

/** The admin is created last, so neither side has a notification yet. */
async function createThread() {
  const user = await createUser();
  const ticket = await createTicket(user);
  return { user, ticket, admin: await createAdmin() };
}

async function listKinds(user: TestUser, path: '/notifications' | '/admin/actions') {
  return (await listItems(user, path)).map(({ kind }: { kind: string }) => kind);
}

async function readUnreadReplyCount(user: TestUser) {
  return (await user.api.get('/tickets/unread-count')).body.unreadCount;
}

describe('replies', () => {
  it("marks the ticket answered by an admin's reply", async () => {
    const { ticket, admin } = await createThread();

    const response = await postReply(admin, ticket, 'Refund sent.');

    expect(response.body).toMatchObject({
      status: 'answered',
      replies: [{ side: 'support', message: 'Refund sent.' }],
    });
  });

  it("notifies the user of an admin's reply", async () => {
    const { user, ticket, admin } = await createThread();

    await postReply(admin, ticket);

    expect(await listKinds(user, '/notifications')).toEqual(['ticket_answered']);
  });

  it("logs an admin's reply", async () => {
    const { ticket, admin } = await createThread();

    await postReply(admin, ticket);

    expect(await listKinds(admin, '/admin/actions')).toEqual(['ticket_answered']);
  });

  it("reopens the ticket on the user's replies and notifies the admins once", async () => {
    const { user, ticket, admin } = await createThread();
    await postReply(admin, ticket, 'Refund sent.');
    await postReply(user, ticket, 'Not here yet.');

    const response = await postReply(user, ticket, 'Please check.');

    expect(response.body).toMatchObject({
      status: 'open',
      preview: 'Please check.',
      replies: [{ side: 'support' }, { side: 'user' }, { side: 'user' }],
    });
    expect(await listKinds(admin, '/notifications')).toEqual(['ticket_reopened']);
  });

  it('treats an admin as the user of their own ticket', async () => {
    const admin = await createAdmin();

    const response = await postReply(admin, await createTicket(admin));

    expect(response.body).toMatchObject({ status: 'open', replies: [{ side: 'user' }] });
  });

  it('stores a repeated reply once', async () => {
    const { user, ticket } = await createThread();
    const reply = { id: randomUUID(), message: 'Any news?' };
    await user.api.post(`/tickets/${ticket.id}/replies`, reply);

    const response = await user.api.post(`/tickets/${ticket.id}/replies`, reply);

    expect(response.body.replies).toMatchObject([reply]);
  });

  it('accepts the 200th reply and refuses the next', async () => {
    const { user, ticket } = await createThread();
    const { db, clock } = testServer.context;
    const reply = {
      ticketId: ticket.id,
      authorId: user.id,
      side: 'user' as const,
      message: 'Hello',
      createdAt: clock.now(),
    };
    await db
      .insert(ticketReplies)
      .values(Array.from({ length: 199 }, (_, position) => ({ ...reply, position })));
    await postReply(user, ticket).expect(201);

    const response = await postReply(user, ticket);

    expect(response.body.code).toBe('too_many_replies');
  });
});

describe('unread replies', () => {
  it('stay unread when an admin reads the ticket', async () => {
    const { user, ticket, admin } = await createThread();
    await Promise.all([postReply(admin, ticket), postReply(await createAdmin(), ticket)]);

    await admin.api.post(`/tickets/${ticket.id}/read`);

    expect(await readUnreadReplyCount(user)).toBe(2);
  });

  it('are cleared, with their notifications, when the user reads the ticket', async () => {
    const { user, ticket, admin } = await createThread();
    await postReply(admin, ticket);

    await user.api.post(`/tickets/${ticket.id}/read`);

    expect(await readUnreadReplyCount(user)).toBe(0);
    expect(await listItems(user, '/notifications')).toMatchObject([{ read: true }]);
  });
});

describe('closing', () => {
  it('notifies and logs once when an admin closes twice', async () => {
    const { user, ticket, admin } = await createThread();
    await admin.api.post(`/tickets/${ticket.id}/close`);

    const response = await admin.api.post(`/tickets/${ticket.id}/close`);

    expect(response.body).toMatchObject({ status: 'closed', canReply: false, canClose: false });
    expect(await listKinds(user, '/notifications')).toEqual(['ticket_closed']);
    expect(await listKinds(admin, '/admin/actions')).toEqual(['ticket_closed']);
  });

  it('refuses a reply once the user has closed the ticket', async () => {
    const { user, ticket, admin } = await createThread();
    await user.api.post(`/tickets/${ticket.id}/close`);

    const response = await postReply(admin, ticket);

    expect(response.body.code).toBe('ticket_closed');
  });
});

describe('access', () => {
  it.each([
    ['get', ''],
    ['post', '/replies'],
    ['post', '/close'],
    ['post', '/read'],
  ] as const)('answers 404 to another user for %s /tickets/:id%s', async (method, suffix) => {
    const { ticket } = await createThread();
    const otherUser = await createUser();

    const response = await otherUser.api[method](`/tickets/${ticket.id}${suffix}`, {
      message: 'Hello',
    });

    expect(response.status).toBe(404);
  });

  it("omits other users' tickets from an admin's own list", async () => {
    const { admin } = await createThread();

    const response = await admin.api.get('/tickets');

    expect(response.body.items).toEqual([]);
  });

  it('refuses the queue to a user who is not an admin', async () => {
    const { user } = await createThread();

    const response = await user.api.get('/admin/tickets');

    expect(response.status).toBe(403);
  });
});

describe('queue', () => {
  it('keeps the longest wait first when its user writes again', async () => {
    const { user, ticket, admin } = await createThread();
    advanceClock({ minutes: 1 });
    const laterTicket = await createTicket(user);
    advanceClock({ minutes: 1 });
    await postReply(user, ticket);

    const firstPage = await admin.api.get('/admin/tickets', { limit: 1 });
    const secondPage = await admin.api.get('/admin/tickets', { cursor: firstPage.body.nextCursor });

    expect(firstPage.body.items).toMatchObject([{ id: ticket.id, userName: 'Ananya Rao' }]);
    expect(secondPage.body.items).toMatchObject([{ id: laterTicket.id }]);
  });

  it('lists by status', async () => {
    const { user, ticket, admin } = await createThread();
    await createTicket(user);
    await postReply(admin, ticket);

    const response = await admin.api.get('/admin/tickets', { status: 'answered' });

    expect(response.body.items).toMatchObject([{ id: ticket.id }]);
  });

  it("counts only open tickets in the console's summary", async () => {
    const { user, ticket, admin } = await createThread();
    await createTicket(user);

    await postReply(admin, ticket);

    expect((await admin.api.get('/admin/summary')).body.openTicketCount).toBe(1);
  });
});
