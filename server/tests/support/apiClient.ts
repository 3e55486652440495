import supertest from 'supertest';
import { testServer } from './testServer.js';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createSender = (method: 'post' | 'put' | 'patch') => (path: string, body?: object) =>
    supertest(testServer.url)[method](path).set(headers).send(body);

  return {
    get: (path: string, query: object = {}) =>
      supertest(testServer.url).get(path).set(headers).query(query),
    post: createSender('post'),
    put: createSender('put'),
    patch: createSender('patch'),
    delete: (path: string) => supertest(testServer.url).delete(path).set(headers),
  };
}

/** Sends requests with no session. */
export const guest = { api: createApiClient() };

/** Returns the first page of the list at `path`. */
export async function listItems(caller: { api: ApiClient }, path: string, query: object = {}) {
  return (await caller.api.get(path, query).expect(200)).body.items;
}
