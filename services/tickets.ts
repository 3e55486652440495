import type {
  NewTicket,
  NewTicketReply,
  Page,
  Ticket,
  TicketStatus,
  TicketSummary,
} from '../types/api';
import { callApi } from './httpClient';

export function listTickets(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<TicketSummary>> {
  return callApi('get', '/tickets', { query: { cursor }, signal });
}

export function listTicketQueue(
  status: TicketStatus,
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<TicketSummary>> {
  return callApi('get', '/admin/tickets', { query: { status, cursor }, signal });
}

export async function getUnreadReplyCount(): Promise<number> {
  return (await callApi('get', '/tickets/unread-count')).unreadCount;
}

export function getTicket(ticketId: string): Promise<Ticket> {
  return callApi('get', '/tickets/{id}', { params: { id: ticketId } });
}

export function createTicket(ticket: NewTicket): Promise<Ticket> {
  return callApi('post', '/tickets', { body: ticket });
}

export function replyToTicket(ticketId: string, reply: NewTicketReply): Promise<Ticket> {
  return callApi('post', '/tickets/{id}/replies', { params: { id: ticketId }, body: reply });
}

export function closeTicket(ticketId: string): Promise<Ticket> {
  return callApi('post', '/tickets/{id}/close', { params: { id: ticketId } });
}

export function markTicketRead(ticketId: string): Promise<void> {
  return callApi('post', '/tickets/{id}/read', { params: { id: ticketId } });
}
