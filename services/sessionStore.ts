import type { QueryClient } from '@tanstack/react-query';
import type { SecureStorage } from '../types/adapters';
import type { Session, User } from '../types/api';
import { showToast } from '../utils/toast';
import { getProfile } from './account';
import { setSessionHandlers } from './httpClient';
import { isPrivateQuery } from './queryClient';

export const SESSION_STORAGE_KEY = 'chaabi.session';

export interface SessionStore {
  subscribe: (listener: () => void) => () => void;
  /** Undefined until `restoreSession` has finished, and null for a guest. */
  getUser: () => User | null | undefined;
  restoreSession: () => Promise<void>;
  startSession: (session: Session) => Promise<void>;
  /** Removes the session and its cached data from the phone. It does not call the server. */
  endSession: () => Promise<void>;
  setUser: (user: User) => Promise<void>;
  refreshUser: () => Promise<User>;
}

/** Holds the session outside React, so that the HTTP client always reads the current token. */
export function createSessionStore(storage: SecureStorage, queryClient: QueryClient): SessionStore {
  const listeners = new Set<() => void>();
  let session: Session | null | undefined;

  function publishSession(newSession: Session | null): void {
    session = newSession;
    listeners.forEach((listener) => listener());
  }

  async function saveSession(newSession: Session): Promise<void> {
    publishSession(newSession);
    await storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(newSession));
  }

  function clearPrivateQueries(): void {
    const queries = queryClient.getQueryCache().findAll({ predicate: isPrivateQuery });
    queries.forEach((query) => query.reset());
  }

  async function endSession(): Promise<void> {
    clearPrivateQueries();
    publishSession(null);
    await storage.removeItem(SESSION_STORAGE_KEY);
  }

  async function setUser(user: User): Promise<void> {
    if (session?.user.id !== user.id) return;
    if (JSON.stringify(session.user) !== JSON.stringify(user))
      await saveSession({ ...session, user });
  }

  return {
    endSession,
    setUser,
    getUser: () => session && session.user,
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
      publishSession(storedSession ? JSON.parse(storedSession) : null);
    },
    async startSession(newSession) {
      clearPrivateQueries();
      await saveSession(newSession);
    },
    async refreshUser() {
      const user = await getProfile();
      await setUser(user);
      return user;
    },
  };
}
