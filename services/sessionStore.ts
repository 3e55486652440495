import type { QueryClient } from '@tanstack/react-query';
import { getAppVersion } from '../config/buildSettings';
import type { SecureStorage } from '../types/adapters';
import type { Session, User } from '../types/api';
import { showToast } from '../utils/toast';
import { getProfile } from './account';
import { setSessionHandlers } from './httpClient';
import { createOfflineCache } from './offlineCache/offlineCache';
import { isPrivateQuery } from './queryFilters';
import { restoreServerClock } from './serverClock';

export const SESSION_STORAGE_KEY = 'chaabi.session';

export interface SessionStore {
  subscribe: (listener: () => void) => () => void;
  /** Undefined until `restoreSession` has finished, and null for a guest. */
  getUser: () => User | null | undefined;
  /** Also restores the cached queries and the clock, so that the first screen opens with them. */
  restoreSession: () => Promise<void>;
  /** Stores the cached queries as they change, until the returned function is called. */
  startPersisting: () => () => void;
  startSession: (session: Session) => Promise<void>;
  /** Removes the session and its cached data from the phone. It does not call the server. */
  endSession: () => Promise<void>;
  setUser: (user: User) => Promise<void>;
  refreshUser: () => Promise<User>;
}

/** Holds the session outside React, so that the HTTP client always reads the current token. */
export function createSessionStore(storage: SecureStorage, queryClient: QueryClient): SessionStore {
  const listeners = new Set<() => void>();
  let session: Session | null = null;
  let isRestored = false;
  const getSessionUser = (): User | null => session?.user ?? null;
  const offlineCache = createOfflineCache(queryClient, getAppVersion(), getSessionUser);

  function publishSession(newSession: Session | null): void {
    session = newSession;
    listeners.forEach((listener) => listener());
  }

  async function saveSession(newSession: Session): Promise<void> {
    publishSession(newSession);
    await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(newSession));
  }

  /** Memory is cleared before this returns, and storage before its promise resolves. */
  function clearPrivateQueries(): Promise<void> {
    const queries = queryClient.getQueryCache().findAll({ predicate: isPrivateQuery });
    queries.forEach((query) => query.reset());
    return offlineCache.removePrivateEntry();
  }

  async function endSession(): Promise<void> {
    const cacheRemoval = clearPrivateQueries();
    publishSession(null);
    await Promise.all([cacheRemoval, storage.removeItem(SESSION_STORAGE_KEY)]);
  }

  async function setUser(user: User): Promise<void> {
    if (session?.user.id !== user.id) return;
    if (JSON.stringify(session.user) !== JSON.stringify(user))
      await saveSession({ ...session, user });
  }

  return {
    endSession,
    setUser,
    startPersisting: offlineCache.startPersisting,
    getUser: () => (isRestored ? getSessionUser() : undefined),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restoreSession() {
      setSessionHandlers({
        getToken: () => session?.token ?? null,
        onUnauthorized() {
          showToast('error', 'Your session has ended. Sign in again.');
          void endSession();
        },
      });
      // Android's keystore can lose its key. The user then signs in again.
      const storedSession = await storage.getItem(SESSION_STORAGE_KEY).catch(() => null);
      session = storedSession ? JSON.parse(storedSession) : null;
      await Promise.all([offlineCache.restoreQueries(), restoreServerClock()]);
      isRestored = true;
      publishSession(session);
    },
    async startSession(newSession) {
      await Promise.all([clearPrivateQueries(), saveSession(newSession)]);
    },
    async refreshUser() {
      const user = await getProfile();
      await setUser(user);
      return user;
    },
  };
}
