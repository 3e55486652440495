import { sql } from 'drizzle-orm';
import type { Queryable } from '../../../src/db/client.js';
import { RazorpayApiError, type EntityByName } from './entities.js';

type Entity = EntityByName[keyof EntityByName];

export const GATEWAY_FAULTS = ['timeout', 'rate_limit', 'server_error'] as const;

/** `timeout` performs the request and never responds. The other two refuse it with 429 and 500. */
export type GatewayFault = (typeof GATEWAY_FAULTS)[number];

/** The state lives in the database, so that restarts, clones and other instances share it. */
export async function createStoreTables(db: Queryable): Promise<void> {
  await db.execute(sql`
    SELECT pg_advisory_xact_lock(hashtext('razorpay_stand_in'));
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.razorpay_entities (id text PRIMARY KEY, entity jsonb NOT NULL);
    CREATE INDEX IF NOT EXISTS razorpay_order_idx ON dev.razorpay_entities ((entity ->> 'order_id'));
    CREATE TABLE IF NOT EXISTS dev.razorpay_refund_keys (key text PRIMARY KEY, refund_id text NOT NULL);
    CREATE TABLE IF NOT EXISTS dev.razorpay_faults (id serial PRIMARY KEY, fault text NOT NULL)
  `);
}

export async function saveEntity<Saved extends Entity>(
  db: Queryable,
  entity: Saved
): Promise<Saved> {
  await db.execute(sql`
    INSERT INTO dev.razorpay_entities VALUES (${entity.id}, ${JSON.stringify(entity)})
    ON CONFLICT (id) DO UPDATE SET entity = excluded.entity
  `);
  return entity;
}

/** Inside a transaction, it also locks the entity. */
export async function getEntity<Name extends keyof EntityByName>(
  db: Queryable,
  name: Name,
  id: string
): Promise<EntityByName[Name]> {
  const { rows } = await db.execute<{ entity: Entity }>(
    sql`SELECT entity FROM dev.razorpay_entities WHERE id = ${id} FOR UPDATE`
  );
  const entity = rows[0]?.entity;
  if (entity?.entity !== name) throw new RazorpayApiError('The id provided does not exist');
  return entity as EntityByName[Name];
}

export async function findEntities<Name extends keyof EntityByName>(
  db: Queryable,
  name: Name,
  orderId?: string
): Promise<EntityByName[Name][]> {
  const orderCondition = orderId ? sql`AND entity ->> 'order_id' = ${orderId}` : sql``;
  const { rows } = await db.execute<{ entity: Entity }>(
    sql`SELECT entity FROM dev.razorpay_entities WHERE entity ->> 'entity' = ${name} ${orderCondition}`
  );
  return rows.map(({ entity }) => entity as EntityByName[Name]);
}

export async function findRefundIdByKey(db: Queryable, key: string): Promise<string | undefined> {
  const { rows } = await db.execute<{ refund_id: string }>(
    sql`SELECT refund_id FROM dev.razorpay_refund_keys WHERE key = ${key}`
  );
  return rows[0]?.refund_id;
}

export async function saveRefundKey(db: Queryable, key: string, refundId: string): Promise<void> {
  await db.execute(sql`INSERT INTO dev.razorpay_refund_keys VALUES (${key}, ${refundId})`);
}

/** Replaces the queued faults. Each one applies to one API request, in order. */
export async function setFaults(db: Queryable, faults: GatewayFault[]): Promise<void> {
  await db.execute(sql`
    WITH deletion AS (DELETE FROM dev.razorpay_faults)
    INSERT INTO dev.razorpay_faults (fault) SELECT json_array_elements_text(${JSON.stringify(faults)})
  `);
}

export async function dequeueFault(db: Queryable): Promise<GatewayFault | undefined> {
  const { rows } = await db.execute<{ fault: GatewayFault }>(sql`
    DELETE FROM dev.razorpay_faults
    WHERE id = (SELECT id FROM dev.razorpay_faults ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING fault
  `);
  return rows[0]?.fault;
}
