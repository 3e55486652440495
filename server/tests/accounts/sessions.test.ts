import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/db/tables/users.js';
import { createApiClient, guest } from '../support/apiClient.js';
import { advanceClock } from '../support/testClock.js';
import { runJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

function issueIdToken(claims = {}) {
  return testServer.standIns.google.issueIdToken({
    email: 'ananya@example.com',
    name: 'Ananya Rao',
    ...claims,
  });
}

async function signIn(claims = {}) {
  return guest.api.post('/auth/google', { idToken: await issueIdToken(claims) });
}

describe('sign-in', () => {
  it('creates a user who still has to enter a phone number', async () => {
    const response = await signIn();

    expect(response.body.user).toMatchObject({
      name: 'Ananya Rao',
      phone: null,
      roles: ['tenant', 'owner'],
      isProfileComplete: false,
    });
  });

  it('finds the same user after the Google account changes its email', async () => {
    const first = await signIn({ sub: '108', email: 'old@example.com' });

    const second = await signIn({ sub: '108', email: 'new@example.com' });

    expect(second.body.user).toMatchObject({ id: first.body.user.id, email: 'new@example.com' });
  });

  it.each([
    [8192, 401],
    [8193, 422],
  ])('answers an invalid ID token of %i characters with %i', async (length, status) => {
    const response = await guest.api.post('/auth/google', { idToken: 'a'.repeat(length) });

    expect(response.status).toBe(status);
  });

  it('keeps two Google accounts with one email apart', async () => {
    const first = await signIn({ sub: '108' });

    const second = await signIn({ sub: '109' });

    expect(second.body.user.id).not.toBe(first.body.user.id);
  });

  it.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['a past expiry time', { exp: 1 }],
    ['no expiry time', { exp: undefined }],
    ['an unverified email', { email_verified: false }],
  ])('rejects an ID token with %s', async (_description, claims) => {
    const response = await signIn(claims);

    expect(response.status).toBe(401);
  });

  it('logs the claim that a rejected ID token fails', async () => {
    await signIn({ aud: 'another-app' });

    expect(JSON.parse(testServer.logLines[0]).reason).toBe('unexpected "aud" claim value');
  });

  it("rejects an ID token that carries another token's signature", async () => {
    const [header, payload] = (await issueIdToken({ sub: '108' })).split('.');
    const signature = (await issueIdToken({ sub: '109' })).split('.')[2];

    const response = await guest.api.post('/auth/google', {
      idToken: `${header}.${payload}.${signature}`,
    });

    expect(response.status).toBe(401);
  });
});

describe('a session', () => {
  it('is stored without its token', async () => {
    const { token } = (await signIn()).body;

    const rows = await testServer.context.db.select().from(sessions);

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('is valid until 90 days have passed', async () => {
    const api = createApiClient((await signIn()).body.token);

    advanceClock({ days: 90, seconds: -1 });

    expect((await api.get('/me')).status).toBe(200);
  });

  it('expires after 90 days', async () => {
    const api = createApiClient((await signIn()).body.token);

    advanceClock({ days: 90 });

    expect((await api.get('/me')).status).toBe(401);
  });

  it('is deleted by a job once it has expired', async () => {
    await signIn();
    advanceClock({ days: 90 });

    await runJobs();

    expect(await testServer.context.db.$count(sessions)).toBe(0);
  });

  it('is revoked by sign-out', async () => {
    const api = createApiClient((await signIn()).body.token);

    await api.post('/auth/sign-out').expect(204);

    expect((await api.get('/me')).status).toBe(401);
  });
});
