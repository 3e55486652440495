import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { createApiClient, guest } from '../support/apiClient.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

it('logs a request without its token and query string', async () => {
  await createApiClient('secret-token').get('/cities', { lat: '12.9116' });

  const { req, res } = JSON.parse(testServer.logLines[0]);
  expect({ req, res }).toEqual({
    req: { id: expect.any(Number), method: 'GET', path: '/cities' },
    res: { statusCode: 200 },
  });
});

it.each([
  ['missing_column', sql`SELECT missing_column WHERE ${'+919876543210'} = ''`],
  ['Data exception 22003', sql`SELECT ${'+919876543210'}::integer`],
])('logs the query error %s without the parameters', async (description, query) => {
  const { db, idTokenVerifier } = testServer.context;
  const queryError = await db.execute(query).catch((error) => error);
  vi.spyOn(idTokenVerifier, 'verifyIdToken').mockRejectedValue(queryError);

  await guest.api.post('/auth/google', { idToken: 'token' }).expect(500);

  const log = testServer.logLines.join('');
  expect(log).toContain(description);
  expect(log).not.toContain('9876543210');
});
