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
export const NOTIFICATION_TARGET_TYPES = ['booking', 'agreement', 'payment', 'property'] as const;
export type NotificationTargetType = (typeof NOTIFICATION_TARGET_TYPES)[number];

interface NotificationDefinition {
  category: NotificationCategory;
  targetType: NotificationTargetType;
}

export const NOTIFICATION_DEFINITIONS = {
  booking_confirmed: { category: 'bookings', targetType: 'booking' },
} as const satisfies Record<string, NotificationDefinition>;

export type NotificationKind = keyof typeof NOTIFICATION_DEFINITIONS;
