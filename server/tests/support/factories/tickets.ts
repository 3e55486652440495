import type { NewTicket, Ticket } from '../../../src/schemas/tickets.js';
import type { TestUser } from './users.js';

export function postTicket(user: TestUser, fields: Partial<NewTicket> = {}) {
  return user.api.post('/tickets', {
    subject: 'Refund not received',
    message: 'I cancelled last week.',
    ...fields,
  });
}

export async function createTicket(
  user: TestUser,
  fields: Partial<NewTicket> = {}
): Promise<Ticket> {
  return (await postTicket(user, fields).expect(201)).body;
}

export function postReply(author: TestUser, ticket: { id: string }, message = 'Checking now.') {
  return author.api.post(`/tickets/${ticket.id}/replies`, { message });
}
