import { describe, expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

const CARRIER_ADDRESS = '203.0.113.1';

function sendRead(address: string) {
  return guest.api.get('/cities').set('X-Forwarded-For', address);
}

// The count is in the server's memory and outlives a test, so each test has its own addresses.
describe('a limit of 2 requests behind two proxies', () => {
  setUpTestServer({ TRUSTED_PROXY_COUNT: '2', RATE_LIMIT_REQUESTS_PER_ADDRESS: '2' });

  it("refuses a client's third request, whichever proxy forwards it", async () => {
    await sendRead('192.0.2.1, 198.51.100.1').expect(200);
    await sendRead('192.0.2.1, 198.51.100.2').expect(200);

    const response = await sendRead('192.0.2.1, 198.51.100.3');

    expect(response.status).toBe(429);
  });

  it('counts the clients of one proxy separately', async () => {
    await sendRead('192.0.2.2, 198.51.100.1').expect(200);
    await sendRead('192.0.2.2, 198.51.100.1').expect(200);

    const response = await sendRead('192.0.2.3, 198.51.100.1');

    expect(response.status).toBe(200);
  });
});

describe('a limit of 1 request with no proxy', () => {
  setUpTestServer({ TRUSTED_PROXY_COUNT: '0', RATE_LIMIT_REQUESTS_PER_ADDRESS: '1' });

  it('ignores X-Forwarded-For', async () => {
    await sendRead('192.0.2.1').expect(200);

    const response = await sendRead('192.0.2.2');

    expect(response.status).toBe(429);
  });
});

describe('the default limits', () => {
  setUpTestServer({ TRUSTED_PROXY_COUNT: '1' });

  async function signUpFromCarrierAddress(email: string) {
    const idToken = await testServer.standIns.google.issueIdToken({ email });
    const read = await sendRead(CARRIER_ADDRESS);
    const signIn = await guest.api
      .post('/auth/google', { idToken })
      .set('X-Forwarded-For', CARRIER_ADDRESS);
    const write = await guest.api
      .patch('/me', { name: 'Ananya Rao' })
      .auth(signIn.body.token, { type: 'bearer' })
      .set('X-Forwarded-For', CARRIER_ADDRESS);
    return [read.status, signIn.status, write.status];
  }

  it('are the documented ones', () => {
    expect(testServer.config.rateLimits).toEqual({
      requestsPerAddress: 60_000,
      guestWritesPerAddress: 1200,
      writesPerUser: 300,
    });
  });

  it('let 100 users who share one address sign up at once', async () => {
    const emails = Array.from({ length: 100 }, (_, index) => `user${index}@example.com`);

    const statuses = await Promise.all(emails.map(signUpFromCarrierAddress));

    expect(statuses).toEqual(Array(100).fill([200, 200, 200]));
  });
});
