import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import { createSession, revokeSession, updateProfile } from '../services/account';
import { FORM_MUTATION_META } from '../services/formErrors';
import type { ProfileChanges, User } from '../types/api';

/** Resolves to null if the user closes Google's account chooser. */
export function useSignIn(): UseMutationResult<User | null, Error, void> {
  const { googleIdentity } = useAdapters();
  const { startSession } = useSession();

  return useMutation({
    meta: { skipsRefresh: true },
    async mutationFn() {
      const idToken = await googleIdentity.requestIdToken();
      if (idToken === null) return null;

      const session = await createSession(idToken);
      await startSession(session);
      return session.user;
    },
  });
}

/** The phone removes the session even if the server cannot be reached to revoke it. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { endSession } = useSession();

  return useMutation({
    meta: { skipsRefresh: true, handledErrorCodes: ['unreachable', 'timeout', 'unauthorized'] },
    mutationFn: revokeSession,
    onSettled: endSession,
  });
}

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileChanges> {
  const { setUser } = useSession();
  return useMutation({ meta: FORM_MUTATION_META, mutationFn: updateProfile, onSuccess: setUser });
}
