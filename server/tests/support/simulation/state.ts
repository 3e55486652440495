import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { EntityByName } from '../../../dev/standIns/razorpay/entities.js';
import { getOnlyRow } from '../../../src/db/client.js';
import { agreements } from '../../../src/db/tables/agreements.js';
import { bookings } from '../../../src/db/tables/bookings.js';
import { depositSettlements } from '../../../src/db/tables/depositSettlements.js';
import { paymentAttempts, payments } from '../../../src/db/tables/payments.js';
import {
  ledgerEntries,
  ownerBalances,
  payoutAccounts,
  payouts,
} from '../../../src/db/tables/payouts.js';
import { properties } from '../../../src/db/tables/properties.js';
import { refunds } from '../../../src/db/tables/refunds.js';
import { users } from '../../../src/db/tables/users.js';
import { slots, visits } from '../../../src/db/tables/visits.js';
import { testServer } from '../testServer.js';

export type State = Awaited<ReturnType<ReturnType<typeof createStateReader>>>;
export type StateRow<Name extends keyof State> = State[Name][number];

/** Sorts by `keys`. A random id goes last, so that a seed always selects the same rows. */
function selectRows<Table extends PgTable, Key extends keyof Table['$inferSelect'] & string>(
  table: Table,
  keys: Key[]
): SQL<Pick<Table['$inferSelect'], Key>[]> {
  const columns = keys.map((key) => getTableColumns(table)[key]);
  const fields = keys.map((key, index) => sql`${sql.raw(`'${key}'`)}, ${columns[index]}`);
  const row = sql`json_build_object(${sql.join(fields, sql`, `)})`;
  return sql`(
    SELECT coalesce(json_agg(${row} ORDER BY ${sql.join(columns, sql`, `)}), '[]') FROM ${table}
  )`;
}

function selectGatewayEntities<Name extends keyof EntityByName>(
  name: Name
): SQL<EntityByName[Name][]> {
  const order = sql`
    coalesce(entity ->> 'payment_id', id), entity -> 'created_at', entity -> 'amount', entity -> 'status'
  `;
  return sql`(
    SELECT coalesce(json_agg(entity ORDER BY ${order}), '[]')
    FROM dev.razorpay_entities WHERE entity ->> 'entity' = ${name}
  )`.inlineParams();
}

const STATE_FIELDS = {
  users: selectRows(users, ['id', 'roles', 'deletedAt']),
  homes: selectRows(properties, ['id', 'ownerId', 'status', 'version']),
  bookings: selectRows(bookings, [
    'id',
    'propertyId',
    'tenantId',
    'ownerId',
    'status',
    'endDate',
    'noticeGivenBy',
  ]),
  agreements: selectRows(agreements, ['bookingId', 'status', 'id']),
  dues: selectRows(payments, [
    'bookingId',
    'dueDate',
    'type',
    'amountPaise',
    'externalRefundPaise',
    'payerId',
    'status',
    'isSplit',
    'gatewayOrderId',
    'gatewayPaymentId',
    'checkoutAt',
    'voidedAt',
    'releasedAt',
    'id',
  ]),
  attempts: selectRows(paymentAttempts, ['gatewayPaymentId', 'status']),
  refunds: selectRows(refunds, ['gatewayPaymentId', 'amountPaise', 'status', 'id']),
  ledgerEntries: selectRows(ledgerEntries, ['ownerId', 'amountPaise', 'paymentId', 'payoutId']),
  balances: selectRows(ownerBalances, ['ownerId', 'payablePaise']),
  payoutAccounts: selectRows(payoutAccounts, ['ownerId']),
  payouts: selectRows(payouts, ['id', 'amountPaise', 'status', 'utr']),
  settlements: selectRows(depositSettlements, [
    'bookingId',
    'status',
    'version',
    'acceptedAt',
    'utr',
  ]),
  slots: selectRows(slots, ['startsAt', 'booked', 'id']),
  visits: selectRows(visits, ['id', 'tenantId', 'slotId', 'startsAt', 'status']),
  gatewayPayments: selectGatewayEntities('payment'),
  gatewayRefunds: selectGatewayEntities('refund'),
};

/** The reader runs one statement, so its result is consistent during concurrent writes. */
export function createStateReader() {
  const query = testServer.context.db
    .select(STATE_FIELDS)
    .from(sql`(SELECT) AS single_row`)
    .prepare('read_simulation_state');
  return async () => getOnlyRow(await query.execute());
}

export function findById<Row extends { id: string }>(rows: Row[], id: string) {
  return rows.find((row) => row.id === id);
}
