import type { Ticket } from '../../../types/api';

export function buildTicket(fields: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket-1',
    userId: 'user-1',
    subject: 'Refund not received',
    message: 'I cancelled last week.',
    preview: 'I cancelled last week.',
    status: 'open',
    openedBy: 'user',
    viewerSide: 'user',
    userName: 'Ananya Rao',
    userPhone: '+919123456780',
    bookingId: null,
    homeTitle: null,
    replies: [],
    unreadReplyCount: 0,
    canReply: true,
    canClose: true,
    createdAt: '2027-01-08T03:00:00.000Z',
    updatedAt: '2027-01-08T03:00:00.000Z',
    ...fields,
  };
}
