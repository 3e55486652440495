import { sql } from 'drizzle-orm';
import { expect, inject, it, vi } from 'vitest';
import { replaceDatabaseName } from '../../dev/databases.js';
import { openDatabase } from '../../src/db/client.js';
import { createLogger } from '../../src/logger.js';

it('has closed every connection when close resolves', async () => {
  const url = replaceDatabaseName(inject('templateDatabaseUrl'), 'postgres');
  const db = openDatabase(url, 3, createLogger('silent'));
  const onDisconnect = vi.fn();
  db.$client.on('connect', (client) => client.on('end', onDisconnect));
  await Promise.all([1, 2, 3].map(() => db.execute(sql`SELECT 1`)));

  await db.close();

  expect(onDisconnect).toHaveBeenCalledTimes(3);
});
