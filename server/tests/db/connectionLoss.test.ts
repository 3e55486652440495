import { sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';
import { expect, it } from 'vitest';
import { handleUnhandledRejection } from '../../src/process.js';
import { createUser } from '../support/factories/users.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const TERMINATE_OWN_CONNECTION = 'SELECT pg_terminate_backend(pg_backend_pid())';

/** PostgreSQL ends the next connection that leaves the pool, before the borrower's first query. */
function dropNextConnection() {
  testServer.context.db.$client.once('acquire', (client: PoolClient) => {
    client.query(TERMINATE_OWN_CONNECTION).catch(() => undefined);
  });
}

it('frees the pool slot of a connection that is lost before a transaction begins', async () => {
  const { db } = testServer.context;
  dropNextConnection();

  await expect(db.transaction((tx) => tx.execute(sql`SELECT 1`))).rejects.toThrow('begin');

  expect(db.$client.totalCount - db.$client.idleCount).toBe(0);
});

it('answers a request whose connection is lost with 503', async () => {
  const user = await createUser();
  dropNextConnection();

  const response = await user.api.get('/me');

  expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
});

it('serves the next request after a connection is lost', async () => {
  const user = await createUser();
  dropNextConnection();
  await user.api.get('/me');

  const response = await user.api.get('/me');

  expect(response.status).toBe(200);
});

it('keeps running when a query that nothing awaits loses its connection', async () => {
  const { db, logger } = testServer.context;
  const error = await db.$client.query(TERMINATE_OWN_CONNECTION).catch((reason) => reason);

  expect(() => handleUnhandledRejection(logger, error)).not.toThrow();
});

it('crashes on any other unhandled rejection', () => {
  const error = new TypeError('Cannot read properties of undefined');

  expect(() => handleUnhandledRejection(testServer.context.logger, error)).toThrow(error);
});
