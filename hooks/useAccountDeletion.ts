import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { deleteAccount, getDeletionPreview } from '../services/account';
import type { DeletionPreview } from '../types/api';
import { showToast } from '../utils/toast';

/** A mutation, because the dialog must never open with a cached preview. */
export function useDeletionPreview(): UseMutationResult<DeletionPreview, Error, void> {
  return useMutation({ meta: { skipsRefresh: true }, mutationFn: getDeletionPreview });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { endSession } = useSession();

  return useMutation({
    meta: { skipsRefresh: true },
    mutationFn: deleteAccount,
    async onSuccess() {
      await endSession();
      showToast('success', 'Your account has been deleted.');
    },
  });
}
