import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useListingDrafts } from '../contexts/ListingDraftsContext';
import { useSession } from '../contexts/SessionContext';
import { deleteAccount, getDeletionPreview } from '../services/account';
import { clearAllRecentSearches } from '../services/recentSearches';
import type { DeletionPreview } from '../types/api';
import { showToast } from '../utils/toast';
import { useRoomDraftStore } from './useRoomDrafts';

/** A mutation, because the dialog must never open with a cached preview. */
export function useDeletionPreview(): UseMutationResult<DeletionPreview, Error, void> {
  return useMutation({ meta: { skipsRefresh: true }, mutationFn: getDeletionPreview });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { endSession } = useSession();
  const draftStore = useListingDrafts().store;
  const roomDraftStore = useRoomDraftStore();

  return useMutation({
    meta: { skipsRefresh: true },
    mutationFn: deleteAccount,
    async onSuccess() {
      // The account is gone, so the session ends even if the phone's storage fails.
      await Promise.allSettled([
        draftStore.deleteAllDrafts(),
        roomDraftStore.deleteAllDrafts(),
        clearAllRecentSearches(),
      ]);
      await endSession();
      showToast('success', 'Your account has been deleted.');
    },
  });
}
