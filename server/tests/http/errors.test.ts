import { expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it('answers an unknown path with a JSON 404', async () => {
  const response = await guest.api.get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('answers a private route without a session with 401', async () => {
  const response = await guest.api.get('/me');

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it('answers malformed JSON with 400', async () => {
  const response = await guest.api.post('/auth/google').type('json').send('{"idToken":');

  expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});

it('answers a malformed percent-encoding with 400', async () => {
  const response = await guest.api.get('/properties/%E0%A4%A');

  expect(response.status).toBe(400);
});

it('answers a malformed id with a field error', async () => {
  const response = await guest.api.get('/properties/42');

  expect(response.body.fieldErrors).toEqual({ id: 'This is not a valid id.' });
});

it('answers a body over 100 KB with 413', async () => {
  const response = await guest.api.post('/auth/google', { idToken: 'a'.repeat(102_400) });

  expect(response.status).toBe(413);
});
