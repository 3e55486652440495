import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { FORM_MUTATION_META } from '../services/formErrors';
import {
  closeTicket,
  createTicket,
  getTicket,
  getUnreadReplyCount,
  listTicketQueue,
  listTickets,
  markTicketRead,
  replyToTicket,
} from '../services/tickets';
import type { NewTicket, NewTicketReply, Ticket, TicketStatus, TicketSummary } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

/** Shows the other side's reply in an open thread on a phone that receives no push messages. */
const THREAD_POLL_INTERVAL_MS = 15_000;

function getTicketKey(ticketId: string): string[] {
  return ['ticket', ticketId];
}

function useCacheTicket(): (ticket: Ticket) => void {
  const queryClient = useQueryClient();
  return (ticket) => void queryClient.setQueryData(getTicketKey(ticket.id), ticket);
}

export function useTicketList(): PagedQuery<TicketSummary> {
  return usePagedQuery({ queryKey: ['tickets', 'own'], fetchPage: listTickets });
}

export function useTicketQueue(status: TicketStatus): PagedQuery<TicketSummary> {
  return usePagedQuery({
    queryKey: ['tickets', 'queue', status],
    fetchPage: (cursor, signal) => listTicketQueue(status, cursor, signal),
  });
}

export function useUnreadReplyCount(): number {
  return (
    useScreenQuery({ queryKey: ['tickets', 'unreadCount'], queryFn: getUnreadReplyCount }).data ?? 0
  );
}

export function useTicket(ticketId: string): UseQueryResult<Ticket> {
  return useScreenQuery({
    queryKey: getTicketKey(ticketId),
    queryFn: () => getTicket(ticketId),
    refetchInterval: THREAD_POLL_INTERVAL_MS,
  });
}

export function useCreateTicket(): UseMutationResult<Ticket, Error, NewTicket> {
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: createTicket,
    onSuccess: useCacheTicket(),
  });
}

export function useReplyToTicket(
  ticketId: string
): UseMutationResult<Ticket, Error, NewTicketReply> {
  return useMutation({
    mutationFn: (reply) => replyToTicket(ticketId, reply),
    onSuccess: useCacheTicket(),
  });
}

export function useCloseTicket(): UseMutationResult<Ticket, Error, string> {
  return useMutation({ mutationFn: closeTicket, onSuccess: useCacheTicket() });
}

/** Marks the displayed ticket read, and again whenever it changes. A failure leaves it unread. */
export function useMarkTicketRead({ id, updatedAt }: Ticket): void {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    meta: { skipsRefresh: true, handledErrorCodes: ['unreachable', 'timeout', 'not_found'] },
    mutationFn: markTicketRead,
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: ['tickets'] });
      void queryClient.invalidateQueries({ queryKey: ['notifications'] });
    },
  });

  useEffect(() => {
    mutate(id);
  }, [mutate, id, updatedAt]);
}
