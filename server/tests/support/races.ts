import { vi } from 'vitest';
import { testServer } from './testServer.js';

/** Runs `action` between a request's unlocked reads and its transaction. */
export function runBeforeNextTransaction(action: () => PromiseLike<unknown>) {
  const { db } = testServer.context;
  const runTransaction = db.transaction;
  vi.spyOn(db, 'transaction').mockImplementationOnce(async (...parameters) => {
    await action();
    return runTransaction(...parameters);
  });
}
