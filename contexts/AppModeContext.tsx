import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import type { AppMode } from '../types/navigation';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';
import { useStoredChoice } from './useStoredChoice';

const STORAGE_KEY = 'chaabi.mode';
const APP_MODES = ['tenant', 'owner'] as const;

interface AppModeValue {
  /** Decides which tabs are shown. It grants nothing: every account can rent and list. */
  mode: AppMode;
  setMode: (mode: AppMode) => void;
}

const AppModeContext = createContext<AppModeValue | null>(null);

export function AppModeProvider({ children }: PropsWithChildren): ReactNode {
  const { user } = useSession();
  const [storedMode, setMode] = useStoredChoice(STORAGE_KEY, APP_MODES);
  const mode = user ? storedMode : 'tenant';

  // The next person to sign in on this phone starts as a tenant.
  useEffect(() => {
    if (!user && storedMode === 'owner') setMode('tenant');
  }, [user, storedMode, setMode]);

  const value = useMemo(() => mode && { mode, setMode }, [mode, setMode]);
  if (!value) return null;

  return <AppModeContext.Provider value={value}>{children}</AppModeContext.Provider>;
}

export function useAppMode(): AppModeValue {
  return useRequiredContext(AppModeContext, 'AppModeProvider');
}
