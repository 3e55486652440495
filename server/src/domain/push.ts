export const PUSH_PLATFORMS = ['android', 'ios'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** An APNs token has 64 characters, and an FCM token about 160. */
export const MAX_PUSH_ID_LENGTH = 1024;

/** A message that an outage has delayed for longer stays in the in-app list only. */
export const PUSH_LIFETIME_HOURS = 24;
