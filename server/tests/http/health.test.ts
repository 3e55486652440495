import { expect, it, vi } from 'vitest';
import { guest } from '../support/apiClient.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

it('reports ok while the database answers', async () => {
  const response = await guest.api.get('/health');

  expect(response.body).toEqual({ status: 'ok' });
});

it('answers 503 while the database fails', async () => {
  vi.spyOn(testServer.context.db, 'execute').mockRejectedValue(new Error('ECONNREFUSED'));

  const response = await guest.api.get('/health');

  expect(response.status).toBe(503);
});

it("sends the injected clock's time with each response", async () => {
  const response = await guest.api.get('/health');

  expect(response.headers['x-server-time']).toBe('2027-01-08T04:30:00.000Z');
});
