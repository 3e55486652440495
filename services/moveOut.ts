import type {
  Booking,
  DepositReturn,
  NoticePreview,
  Page,
  Settlement,
  SettlementAcceptance,
  SettlementClosure,
  SettlementDispute,
  SettlementProposal,
  SettlementSummary,
} from '../types/api';
import { callApi } from './httpClient';

export function previewNotice(bookingId: string): Promise<NoticePreview> {
  return callApi('get', '/bookings/{id}/notice-preview', { params: { id: bookingId } });
}

export function giveNotice(bookingId: string, endDate: string): Promise<Booking> {
  return callApi('post', '/bookings/{id}/notice', { params: { id: bookingId }, body: { endDate } });
}

export function getSettlement(bookingId: string): Promise<Settlement> {
  return callApi('get', '/bookings/{id}/settlement', { params: { id: bookingId } });
}

export function proposeSettlement(
  bookingId: string,
  body: SettlementProposal
): Promise<Settlement> {
  return callApi('post', '/bookings/{id}/settlement/propose', { params: { id: bookingId }, body });
}

export function acceptSettlement(
  bookingId: string,
  body: SettlementAcceptance
): Promise<Settlement> {
  return callApi('post', '/bookings/{id}/settlement/accept', { params: { id: bookingId }, body });
}

export function disputeSettlement(bookingId: string, body: SettlementDispute): Promise<Settlement> {
  return callApi('post', '/bookings/{id}/settlement/dispute', { params: { id: bookingId }, body });
}

export function recordDepositReturn(bookingId: string, body: DepositReturn): Promise<Settlement> {
  return callApi('post', '/bookings/{id}/settlement/return', { params: { id: bookingId }, body });
}

export function confirmDepositReturn(bookingId: string): Promise<Settlement> {
  return callApi('post', '/bookings/{id}/settlement/confirm', { params: { id: bookingId } });
}

export function closeSettlement(bookingId: string, body: SettlementClosure): Promise<Settlement> {
  return callApi('post', '/admin/settlements/{id}/close', { params: { id: bookingId }, body });
}

export function listOpenSettlements(
  cursor: string | undefined,
  signal: AbortSignal
): Promise<Page<SettlementSummary>> {
  return callApi('get', '/admin/settlements', { query: { cursor }, signal });
}
