import { expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { createUser } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

it.each([
  [102_400, 200],
  [102_401, 413],
])('answers a JSON body of %i bytes with %i', async (byteCount, status) => {
  const user = await createUser();

  const response = await user.api
    .patch('/me')
    .type('json')
    .send('{"name":"Ananya"}'.padEnd(byteCount));

  expect(response.status).toBe(status);
});

it.each([
  [102_400, 401],
  [102_401, 413],
])('answers an unsigned webhook of %i bytes with %i', async (byteCount, status) => {
  const response = await guest.api
    .post('/webhooks/razorpay')
    .type('json')
    .send('{}'.padEnd(byteCount));

  expect(response.status).toBe(status);
});
