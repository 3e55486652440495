import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '../../domain/users.js';
import { defineId, defineInstant } from '../columns.js';
import { cities } from './cities.js';

export const roleEnum = pgEnum('user_role', ROLES);

export const users = pgTable('users', {
  id: defineId(),
  /** Google's `sub` claim. Null after the account is deleted. */
  authId: text().unique('users_auth_id_key'),
  name: text().notNull(),
  /** E.164. Null until the user completes the profile. */
  phone: text(),
  email: text().notNull(),
  roles: roleEnum().array().notNull(),
  cityId: uuid().references(() => cities.id),
  createdAt: defineInstant().notNull(),
  deletedAt: defineInstant(),
});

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
