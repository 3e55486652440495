import { milliseconds } from 'date-fns/milliseconds';
import type { Session } from '../../types/api';

export type ApiClient = ReturnType<typeof createApiClient>;
export type SignedInApiClient = ApiClient & { session: Session };
export type TestApi = ReturnType<typeof createTestApi>;

/** Each method resolves to the response's JSON, and throws for a status other than 2xx. */
function createApiClient(apiUrl: string, token?: string) {
  const createSender = (method: string) => async (path: string, body?: object) => {
    const isJson = !(body instanceof FormData);
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };

  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
    delete: createSender('DELETE'),
  };
}

/** Arranges a test's data and plays the other parties. Its own requests are a guest's. */
export function createTestApi(apiUrl: string) {
  const guest = createApiClient(apiUrl);

  return {
    ...guest,
    url: apiUrl,
    async signIn(email: string): Promise<SignedInApiClient> {
      const session = await guest.post(
        '/auth/google',
        await guest.post('/dev/id-token', { email })
      );
      return { ...createApiClient(apiUrl, session.token), session };
    },
    /** Moves the server's clock, runs every job that is then due, and returns the new time. */
    async advanceClock(duration: Parameters<typeof milliseconds>[0]) {
      const { now } = await guest.post('/dev/clock', {
        advanceSeconds: milliseconds(duration) / 1000,
      });
      return new Date(now);
    },

    /** As `advanceClock`, up to `timeMs`. The clock stays where it is if it has passed that time. */
    async advanceClockTo(timeMs: number) {
      const now = await this.advanceClock({});
      await this.advanceClock({ seconds: Math.max(0, Math.ceil((timeMs - now.getTime()) / 1000)) });
    },
  };
}
