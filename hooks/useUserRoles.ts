import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  changeRole,
  searchUsers,
  setGuideCity,
  type GrantableRole,
  type RoleChange,
} from '../services/userRoles';
import type { ManagedUser } from '../types/api';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useUserSearch(
  searchText: string,
  role: GrantableRole | undefined
): PagedQuery<ManagedUser> {
  const q = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['admin', 'users', q, role],
    fetchPage: (cursor, signal) => searchUsers({ q, role, cursor }, signal),
    keepsPreviousItems: true,
  });
}

export function useChangeRole(): UseMutationResult<ManagedUser, Error, RoleChange> {
  return useMutation({ mutationFn: changeRole });
}

/** Takes the city's id, or null for a guide who works in any city. */
export function useSetGuideCity(
  guideId: string
): UseMutationResult<ManagedUser, Error, string | null> {
  return useMutation({ mutationFn: (cityId) => setGuideCity(guideId, cityId) });
}
