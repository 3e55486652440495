/* eslint-disable @typescript-eslint/explicit-function-return-type --
   Drizzle derives each table's row type from the inferred types of its column builders. */
import { sql, type SQL } from 'drizzle-orm';
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export function defineId() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision equals that of a JavaScript Date, so cursors compare exactly. */
export function defineInstant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function definePaise() {
  return bigint({ mode: 'number' });
}

/** Inlines constants as an SQL list. Constraints and partial indexes cannot take parameters. */
export function toSqlList(constants: readonly (string | number)[]): SQL {
  return sql`${constants}`.inlineParams();
}
