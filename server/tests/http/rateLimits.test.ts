import { expect, it, vi } from 'vitest';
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

it.each([
  ['the same address', '192.0.2.1', '192.0.2.1'],
  ['the same address behind one that the client made up', '192.0.2.1', '198.51.100.7, 192.0.2.1'],
  ['the same address in its IPv6 form', '192.0.2.1', '::ffff:192.0.2.1'],
  ['the same IPv6 /64 prefix', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
])('refuses a second guest write from %s', async (_description, firstAddress, secondAddress) => {
  await sendGuestWrite(firstAddress).expect(401);

  const response = await sendGuestWrite(secondAddress);

  expect(response.status).toBe(429);
});

it.each([
  ['192.0.2.1', '192.0.2.2'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])(
  'counts guests at %s and %s behind one proxy separately',
  async (firstAddress, secondAddress) => {
    await sendGuestWrite(firstAddress).expect(401);

    const response = await sendGuestWrite(secondAddress);

    expect(response.status).toBe(401);
  }
);

it("accepts a user's write from an address whose guests are over their limit", async () => {
  await sendGuestWrite('192.0.2.1').expect(401);
  await sendGuestWrite('192.0.2.1').expect(429);

  const response = await sendWrite(await createUser()).set('X-Forwarded-For', '192.0.2.1');

  expect(response.status).toBe(200);
});

it('accepts a read from a user who is over the write limit', async () => {
  const user = await createUser();
  await sendWrite(user).expect(200);
  await sendWrite(user).expect(429);

  const response = await user.api.get('/me');

  expect(response.status).toBe(200);
});

it.each([
  [59, 429],
  [60, 200],
])('answers a second write after %i seconds with %i', async (seconds, status) => {
  const user = await createUser();
  const startTime = Date.now();
  const getTime = vi.spyOn(Date, 'now').mockReturnValue(startTime);
  await sendWrite(user).expect(200);
  getTime.mockReturnValue(startTime + seconds * 1000);

  const response = await sendWrite(user);

  expect(response.status).toBe(status);
});
