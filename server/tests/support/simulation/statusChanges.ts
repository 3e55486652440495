import { sql } from 'drizzle-orm';
import { BOOKING_TRANSITIONS } from '../../../src/domain/bookings.js';
import { SETTLEMENT_TRANSITIONS } from '../../../src/domain/depositSettlements.js';
import { PROPERTY_TRANSITIONS } from '../../../src/domain/listings.js';
import { PAYMENT_TRANSITIONS } from '../../../src/domain/payments.js';
import { PAYOUT_TRANSITIONS } from '../../../src/domain/payouts.js';
import { REFUND_TRANSITIONS } from '../../../src/domain/refunds.js';
import type { TransitionTable } from '../../../src/domain/transitions.js';
import { VISIT_TRANSITIONS } from '../../../src/domain/visits.js';
import { testServer } from '../testServer.js';

const TRANSITIONS_BY_TABLE: Record<string, TransitionTable<string>> = {
  agreements: { draft: ['tenant_signed'], tenant_signed: ['fully_signed'] },
  bookings: BOOKING_TRANSITIONS,
  deposit_settlements: SETTLEMENT_TRANSITIONS,
  payments: PAYMENT_TRANSITIONS,
  payouts: PAYOUT_TRANSITIONS,
  properties: PROPERTY_TRANSITIONS,
  refunds: REFUND_TRANSITIONS,
  visits: VISIT_TRANSITIONS,
};

/** Each has the form `bookings: active -> ended`. */
export const ALLOWED_STATUS_CHANGES = Object.entries(TRANSITIONS_BY_TABLE).flatMap(
  ([table, transitions]) =>
    Object.entries(transitions).flatMap(([from, nextStatuses]) =>
      nextStatuses.filter((to) => to !== from).map((to) => `${table}: ${from} -> ${to}`)
    )
);

/** Triggers also see a status that lasts for only part of a request or a job. */
export async function installStatusTriggers() {
  const triggers = Object.keys(TRANSITIONS_BY_TABLE).map(
    (table) => `
      CREATE TRIGGER record_status_change AFTER UPDATE ON ${table} FOR EACH ROW
      WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION dev.record_status_change()`
  );
  await testServer.context.db.execute(sql`
    CREATE TABLE dev.status_changes (change text NOT NULL);
    CREATE FUNCTION dev.record_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO dev.status_changes
        VALUES (format('%s: %s -> %s', TG_TABLE_NAME, OLD.status, NEW.status));
        RETURN NULL;
      END
    $$;
    ${sql.raw(triggers.join(';'))}
  `);
}

/** Returns the changes that were committed since the previous call. */
export async function dequeueStatusChanges() {
  const { rows } = await testServer.context.db.execute<{ change: string }>(
    sql`DELETE FROM dev.status_changes RETURNING change`
  );
  return rows.map(({ change }) => change);
}
