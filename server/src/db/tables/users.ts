import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { NotificationCategory } from '../../domain/notifications.js';
import { PUSH_PLATFORMS } from '../../domain/push.js';
import { ROLES } from '../../domain/users.js';
import { defineId, defineInstant } from '../columns.js';
import { cities } from './cities.js';

export const roleEnum = pgEnum('user_role', ROLES);
export const pushPlatformEnum = pgEnum('push_platform', PUSH_PLATFORMS);

export const users = pgTable(
  'users',
  {
    id: defineId(),
    /** Google's `sub` claim. Null after the account is deleted. */
    authId: text().unique('users_auth_id_key'),
    name: text().notNull(),
    /** Tells account deletion which notifications can hold an earlier name. */
    nameChangedAt: defineInstant(),
    /** E.164. Null until the user completes the profile. */
    phone: text(),
    email: text().notNull(),
    roles: roleEnum().array().notNull(),
    cityId: uuid().references(() => cities.id),
    /** Where a guide works, set by an admin. Null for a guide who works in any city. */
    guideCityId: uuid().references(() => cities.id),
    /** The FCM or APNs token of the phone that registered last. */
    pushId: text(),
    pushPlatform: pushPlatformEnum(),
    /** The session that registered `pushId`. Nothing is pushed once that session has ended. */
    pushSessionId: uuid(),
    /** The notification categories that are not pushed. */
    mutedCategories: text().array().$type<NotificationCategory[]>().notNull().default([]),
    createdAt: defineInstant().notNull(),
    deletedAt: defineInstant(),
  },
  (table) => [
    index('users_roles_idx').using('gin', table.roles),
    index('users_name_idx').on(table.name, table.id),
    index('users_search_idx').using(
      'gin',
      table.name.op('gin_trgm_ops'),
      table.email.op('gin_trgm_ops'),
      table.phone.op('gin_trgm_ops')
    ),
    uniqueIndex('users_push_id_key')
      .on(table.pushId)
      .where(sql`push_id IS NOT NULL`),
    check(
      'users_push_device_check',
      sql`num_nulls(push_id, push_platform, push_session_id) IN (0, 3)`
    ),
  ]
);

export const sessions = pgTable(
  'sessions',
  {
    id: defineId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique('sessions_token_hash_key'),
    createdAt: defineInstant().notNull(),
    expiresAt: defineInstant().notNull(),
  },
  (table) => [
    index('sessions_user_idx').on(table.userId),
    index('sessions_expiry_idx').on(table.expiresAt),
  ]
);

export type UserRow = typeof users.$inferSelect;
