import { sql } from 'drizzle-orm';
import { check, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Clause } from '../../domain/agreementTerms.js';
import { AGREEMENT_STATUSES } from '../../domain/agreements.js';
import { defineId, defineInstant } from '../columns.js';
import { bookings } from './bookings.js';

export const agreementStatusEnum = pgEnum('agreement_status', AGREEMENT_STATUSES);

export const agreements = pgTable(
  'agreements',
  {
    id: defineId(),
    bookingId: uuid()
      .notNull()
      .unique('agreements_booking_key')
      .references(() => bookings.id),
    status: agreementStatusEnum().notNull().default('draft'),
    tenantSignName: text(),
    tenantSignedAt: defineInstant(),
    ownerSignName: text(),
    ownerSignedAt: defineInstant(),
    createdAt: defineInstant().notNull(),

    // Frozen at confirmation. `termsText` is the plain text of `clauses`, and the input of the hash.
    tenantName: text().notNull(),
    ownerName: text().notNull(),
    clauses: jsonb().$type<Clause[]>().notNull(),
    termsText: text().notNull(),
  },
  () => [
    check(
      'agreements_tenant_signature_check',
      sql`num_nonnulls(tenant_sign_name, tenant_signed_at) = CASE WHEN status = 'draft' THEN 0 ELSE 2 END`
    ),
    check(
      'agreements_owner_signature_check',
      sql`num_nonnulls(owner_sign_name, owner_signed_at) = CASE WHEN status = 'fully_signed' THEN 2 ELSE 0 END`
    ),
  ]
);

export type AgreementRow = typeof agreements.$inferSelect;
