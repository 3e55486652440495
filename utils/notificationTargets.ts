import type { NotificationTargetType } from '../types/api';
import type { PrivateRoute } from '../types/navigation';
import { getKeys } from './arrays';

const ROUTES_BY_TARGET_TYPE: Record<NotificationTargetType, (targetId: string) => PrivateRoute> = {
  visit: (visitId) => ({ name: 'VisitDetail', params: { visitId } }),
  guide_tasks: () => ({ name: 'GuideTasks', params: undefined }),
  booking: (bookingId) => ({ name: 'BookingProgress', params: { bookingId } }),
  agreement: (agreementId) => ({ name: 'Agreement', params: { agreementId } }),
  payment: (paymentId) => ({ name: 'PaymentReceipt', params: { paymentId } }),
  payout: (payoutId) => ({ name: 'Payout', params: { payoutId } }),
  payout_account: () => ({ name: 'PayoutDetails', params: undefined }),
  payout_queue: () => ({ name: 'PayoutQueue', params: undefined }),
  property: (propertyId) => ({ name: 'PropertyDashboard', params: { propertyId } }),
  listing_review: (propertyId) => ({ name: 'ListingReview', params: { propertyId } }),
  move_in_record: (bookingId) => ({ name: 'MoveInRecord', params: { bookingId } }),
  settlement: (bookingId) => ({ name: 'Settlement', params: { bookingId } }),
  ticket: (ticketId) => ({ name: 'TicketThread', params: { ticketId } }),
};

/** A newer server can send a `targetType` that this version lacks. The list then shows its text. */
export function getTargetRoute({
  targetType,
  targetId,
}: {
  targetType: string;
  targetId: string;
}): PrivateRoute {
  const knownType = getKeys(ROUTES_BY_TARGET_TYPE).find((type) => type === targetType);
  if (!knownType) return { name: 'Notifications', params: undefined };
  return ROUTES_BY_TARGET_TYPE[knownType](targetId);
}
