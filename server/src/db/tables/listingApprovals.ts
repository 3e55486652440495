import { jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineInstant } from '../columns.js';
import { properties } from './properties.js';

/** Each listing's content at its last approval, which the review of a resubmission compares with. */
export const listingApprovals = pgTable('listing_approvals', {
  propertyId: uuid()
    .primaryKey()
    .references(() => properties.id, { onDelete: 'cascade' }),
  content: jsonb().notNull(),
  approvedAt: defineInstant().notNull(),
});

export type ListingApprovalRow = typeof listingApprovals.$inferSelect;
