/** How the action log names each kind of admin write. */
export const ADMIN_ACTION_TITLES = {
  listing_approved: 'Approved a listing',
  listing_rejected: 'Rejected a listing',
  listing_unpublished: 'Unpublished a listing',
  collection_created: 'Created a collection',
  collection_updated: 'Edited a collection',
  collection_deleted: 'Deleted a collection',
  collections_reordered: 'Reordered collections',
  city_created: 'Added a city',
  city_updated: 'Edited a city',
  role_granted: 'Granted a role',
  role_revoked: 'Revoked a role',
  guide_assigned: 'Assigned a guide',
  meeting_point_changed: 'Changed a meeting point',
  visit_marked: 'Marked a visit',
  slot_templates_saved: 'Edited slot templates',
  refund_retried: 'Retried a refund',
  booking_cancelled: 'Cancelled a booking',
  payout_started: 'Started a payout',
  payout_paid: 'Recorded a payout',
  payout_failed: 'Marked a payout as failed',
  payout_cancelled: 'Cancelled a payout',
  settlement_closed: 'Closed a deposit settlement',
  ticket_answered: 'Replied to a ticket',
  ticket_closed: 'Closed a ticket',
} as const;

export type AdminActionKind = keyof typeof ADMIN_ACTION_TITLES;
