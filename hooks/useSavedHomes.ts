import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { PUBLIC_SCOPE } from '../services/queryFilters';
import {
  compareHomes,
  listSavedHomeIds,
  listSavedHomes,
  removeSavedHome,
  saveHome,
} from '../services/savedHomes';
import type { ComparedHome, SavedHome } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';

const SAVED_HOMES_KEY = ['savedHomes'];
const SAVED_IDS_KEY = [...SAVED_HOMES_KEY, 'ids'];

interface SavedState {
  propertyId: string;
  isSaved: boolean;
}

export function useSavedHomes(): PagedQuery<SavedHome> {
  return usePagedQuery({ queryKey: [...SAVED_HOMES_KEY, 'list'], fetchPage: listSavedHomes });
}

/** All callers share one query, and each re-renders only when its own result changes. */
export function useIsHomeSaved(propertyId: string): boolean {
  const { user } = useSession();
  const { data: isSaved = false } = useQuery({
    queryKey: SAVED_IDS_KEY,
    queryFn: listSavedHomeIds,
    enabled: user !== null,
    // A list mounts a heart for each card that scrolls into view, which must not cause a request.
    staleTime: 60_000,
    retryOnMount: false,
    // Empty hearts then keep their result, and do not re-render, when the ids arrive.
    placeholderData: [],
    select: (savedIds) => savedIds.includes(propertyId),
  });
  return user !== null && isSaved;
}

/** Changes the heart at once, and changes it back if the server refuses. */
export function useSetHomeSaved(): (state: SavedState) => void {
  const queryClient = useQueryClient();

  function writeCachedState({ propertyId, isSaved }: SavedState): void {
    queryClient.setQueryData<string[]>(SAVED_IDS_KEY, (savedIds = []) => {
      const otherIds = savedIds.filter((id) => id !== propertyId);
      return isSaved ? [...otherIds, propertyId] : otherIds;
    });
  }

  return useMutation({
    mutationKey: SAVED_HOMES_KEY,
    // A scope sends its mutations one at a time, so quick presses reach the server in order.
    scope: { id: 'savedHomes' },
    meta: { skipsRefresh: true },
    mutationFn: ({ propertyId, isSaved }: SavedState) =>
      isSaved ? saveHome(propertyId) : removeSavedHome(propertyId),
    async onMutate(state) {
      await queryClient.cancelQueries({ queryKey: SAVED_IDS_KEY });
      writeCachedState(state);
    },
    onError: (_error, state) => writeCachedState({ ...state, isSaved: !state.isSaved }),
    onSettled() {
      // A refetch would overwrite the optimistic state of a press that is still waiting.
      if (queryClient.isMutating({ mutationKey: SAVED_HOMES_KEY }) > 1) return;
      void queryClient.invalidateQueries({ queryKey: SAVED_HOMES_KEY });
    },
  }).mutate;
}

export function useComparison(propertyIds: string[]): UseQueryResult<ComparedHome[]> {
  return useScreenQuery({
    queryKey: [PUBLIC_SCOPE, 'comparison', propertyIds],
    queryFn: () => compareHomes(propertyIds),
  });
}
