import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { createSessionStore, type SessionStore } from '../services/sessionStore';
import type { User } from '../types/api';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

interface SessionValue extends Pick<SessionStore, 'startSession' | 'endSession' | 'setUser'> {
  /** Null for a guest. */
  user: User | null;
}

const SessionContext = createContext<SessionValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { secureStorage } = useAdapters();
  const queryClient = useQueryClient();
  const [store] = useState(() => createSessionStore(secureStorage, queryClient));
  const user = useSyncExternalStore(store.subscribe, store.getUser);

  useEffect(() => {
    void store.restoreSession();
    return store.startPersisting();
  }, [store]);

  // Picks up changes made elsewhere, such as a role that an admin has granted.
  useQuery({ queryKey: ['profile'], queryFn: store.refreshUser, enabled: Boolean(user) });

  // The store empties the private queries when the user changes. Those still on screen load again.
  const userId = user?.id;
  useEffect(() => {
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => query.state.data === undefined },
      { cancelRefetch: false }
    );
  }, [queryClient, userId]);

  const value = useMemo(() => (user === undefined ? null : { ...store, user }), [store, user]);
  if (!value) return null;

  return <SessionContext.Provider value={value}>{children}</SessionContext.Provider>;
}

export function useSession(): SessionValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** For components below a `SessionGate`, which renders them only while a user is signed in. */
export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useCurrentUser requires a SessionGate ancestor');
  return user;
}
