import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  changeRole,
  searchUsers,
  type GrantableRole,
  type RoleChange,
} from '../services/userRoles';
import type { User } from '../types/api';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useUserSearch(
  searchText: string,
  role: GrantableRole | undefined
): PagedQuery<User> {
  const q = useDebouncedValue(searchText.trim());
  return usePagedQuery({
    queryKey: ['admin', 'users', q, role],
    fetchPage: (cursor, signal) => searchUsers({ q, role, cursor }, signal),
    keepsPreviousItems: true,
  });
}

export function useChangeRole(): UseMutationResult<User, Error, RoleChange> {
  return useMutation({ mutationFn: changeRole });
}
