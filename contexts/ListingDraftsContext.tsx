import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { DraftStore, type DraftStoreState } from '../services/drafts/DraftStore';
import { DraftSync } from '../services/drafts/DraftSync';
import { useAdapters } from './AdaptersContext';
import { useSession } from './SessionContext';

interface ListingDraftsValue {
  store: DraftStore;
  sync: DraftSync;
}

const ListingDraftsContext = createContext<ListingDraftsValue | null>(null);

/** Loads the signed-in user's listing drafts, and syncs them whichever screen is open. */
export function ListingDraftsProvider({ children }: PropsWithChildren): ReactNode {
  const { photoFiles } = useAdapters();
  const queryClient = useQueryClient();
  const userId = useSession().user?.id;

  const value = useMemo(() => {
    if (userId === undefined) return null;
    const store = new DraftStore(userId, photoFiles);
    return { store, sync: new DraftSync(store, queryClient) };
  }, [userId, photoFiles, queryClient]);

  useEffect(() => value?.sync.startSync(), [value]);

  return <ListingDraftsContext.Provider value={value}>{children}</ListingDraftsContext.Provider>;
}

export function useListingDrafts(): ListingDraftsValue {
  const value = useContext(ListingDraftsContext);
  if (!value)
    throw new Error('useListingDrafts requires a ListingDraftsProvider ancestor and a session');
  return value;
}

export function useDraftStoreState(): DraftStoreState {
  const { store } = useListingDrafts();
  return useSyncExternalStore(store.subscribe, store.getState);
}
