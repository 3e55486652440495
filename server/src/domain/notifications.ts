export const NOTIFICATION_CATEGORIES = [
  'visits',
  'listings',
  'bookings',
  'payments',
  'reminders',
  'support',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** The kinds of record that a notification opens. The app maps each one to a screen. */
export const NOTIFICATION_TARGET_TYPES = [
  'visit',
  'guide_tasks',
  'booking',
  'agreement',
  'payment',
  'property',
  'listing_review',
  'ticket',
  'settlement',
  'payout',
  'payout_account',
  'payout_queue',
  'move_in_record',
] as const;
export type NotificationTargetType = (typeof NOTIFICATION_TARGET_TYPES)[number];

interface NotificationDefinition {
  category: NotificationCategory;
  targetType: NotificationTargetType;
}

export const NOTIFICATION_DEFINITIONS = {
  booking_confirmed: { category: 'bookings', targetType: 'booking' },
  booking_activated: { category: 'bookings', targetType: 'booking' },
  booking_cancelled: { category: 'bookings', targetType: 'booking' },
  notice_given: { category: 'bookings', targetType: 'booking' },
  lease_ending: { category: 'bookings', targetType: 'booking' },
  lease_ended: { category: 'bookings', targetType: 'booking' },
  agreement_to_sign: { category: 'bookings', targetType: 'agreement' },
  agreement_signed: { category: 'bookings', targetType: 'agreement' },
  visit_requested: { category: 'visits', targetType: 'visit' },
  visit_scheduled: { category: 'visits', targetType: 'visit' },
  visit_rescheduled: { category: 'visits', targetType: 'visit' },
  visit_requeued: { category: 'visits', targetType: 'visit' },
  // A replaced guide can no longer open the visit.
  visit_unassigned: { category: 'visits', targetType: 'guide_tasks' },
  visit_meeting_point_changed: { category: 'visits', targetType: 'visit' },
  visit_reminder: { category: 'visits', targetType: 'visit' },
  visit_guide_missing: { category: 'visits', targetType: 'visit' },
  visit_cancelled: { category: 'visits', targetType: 'visit' },
  visit_completed: { category: 'visits', targetType: 'visit' },
  visit_no_show: { category: 'visits', targetType: 'visit' },
  payment_paid: { category: 'payments', targetType: 'payment' },
  payment_received: { category: 'payments', targetType: 'payment' },
  payment_failed: { category: 'payments', targetType: 'payment' },
  refund_started: { category: 'payments', targetType: 'payment' },
  refund_processed: { category: 'payments', targetType: 'payment' },
  refund_deducted: { category: 'payments', targetType: 'payment' },
  refund_delayed: { category: 'payments', targetType: 'payment' },
  refund_failed: { category: 'payments', targetType: 'payment' },
  settlement_opened: { category: 'payments', targetType: 'settlement' },
  settlement_proposed: { category: 'payments', targetType: 'settlement' },
  settlement_disputed: { category: 'payments', targetType: 'settlement' },
  settlement_accepted: { category: 'payments', targetType: 'settlement' },
  deposit_returned: { category: 'payments', targetType: 'settlement' },
  settlement_finished: { category: 'payments', targetType: 'settlement' },
  settlement_overdue: { category: 'payments', targetType: 'settlement' },
  payment_upcoming: { category: 'reminders', targetType: 'payment' },
  payment_due_today: { category: 'reminders', targetType: 'payment' },
  payment_overdue: { category: 'reminders', targetType: 'payment' },
  payout_account_missing: { category: 'payments', targetType: 'payout_account' },
  payout_account_saved: { category: 'payments', targetType: 'payout_account' },
  payout_account_needed: { category: 'payments', targetType: 'payout_queue' },
  payout_started: { category: 'payments', targetType: 'payout' },
  payout_paid: { category: 'payments', targetType: 'payout' },
  payout_failed: { category: 'payments', targetType: 'payout' },
  payout_cancelled: { category: 'payments', targetType: 'payout' },
  pan_requested: { category: 'payments', targetType: 'payout_account' },
  deposit_split: { category: 'payments', targetType: 'booking' },
  move_in_record_due: { category: 'bookings', targetType: 'move_in_record' },
  move_in_record_submitted: { category: 'bookings', targetType: 'move_in_record' },
  move_in_record_reviewed: { category: 'bookings', targetType: 'move_in_record' },
  ticket_received: { category: 'support', targetType: 'ticket' },
  ticket_reopened: { category: 'support', targetType: 'ticket' },
  ticket_opened: { category: 'support', targetType: 'ticket' },
  ticket_answered: { category: 'support', targetType: 'ticket' },
  ticket_closed: { category: 'support', targetType: 'ticket' },
  listing_submitted: { category: 'listings', targetType: 'listing_review' },
  listing_approved: { category: 'listings', targetType: 'property' },
  listing_rejected: { category: 'listings', targetType: 'property' },
  listing_unpublished: { category: 'listings', targetType: 'property' },
} as const satisfies Record<string, NotificationDefinition>;

export type NotificationKind = keyof typeof NOTIFICATION_DEFINITIONS;
