import { expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { createUser, type TestUser } from '../support/factories/users.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer({
  TRUSTED_PROXY_COUNT: '1',
  RATE_LIMIT_WRITES_PER_USER: '1',
  RATE_LIMIT_GUEST_WRITES_PER_ADDRESS: '1',
});

function sendWrite(user: TestUser) {
  return user.api.patch('/me', { name: 'Ananya' });
}

function sendGuestWrite(address: string) {
  return guest.api.post('/auth/google', { idToken: 'invalid' }).set('X-Forwarded-For', address);
}

it("refuses a write over the user's limit and says when to retry", async () => {
  const user = await createUser();
  await sendWrite(user).expect(200);

  const response = await sendWrite(user);

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('counts users who share an address separately', async () => {
  await sendWrite(await createUser()).expect(200);

  const response = await sendWrite(await createUser());

  expect(response.status).toBe(200);
});

it("refuses a guest write over the address's limit", async () => {
  await sendGuestWrite('192.0.2.1').expect(401);

  const response = await sendGuestWrite('192.0.2.1');

  expect(response.status).toBe(429);
});

it('counts guests behind one proxy by their own addresses', async () => {
  await sendGuestWrite('192.0.2.1').expect(401);

  const response = await sendGuestWrite('192.0.2.2');

  expect(response.status).toBe(401);
});
