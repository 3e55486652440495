import type { ApiQuery, Page, Role, User } from '../types/api';
import { callApi } from './httpClient';

export type GrantableRole = Extract<Role, 'guide' | 'admin'>;

export interface RoleChange {
  userId: string;
  role: GrantableRole;
  isGranted: boolean;
}

export function searchUsers(
  query: ApiQuery<'get', '/admin/users'>,
  signal: AbortSignal
): Promise<Page<User>> {
  return callApi('get', '/admin/users', { query, signal });
}

export function changeRole({ userId, role, isGranted }: RoleChange): Promise<User> {
  return callApi(isGranted ? 'put' : 'delete', '/admin/users/{id}/roles/{role}', {
    params: { id: userId, role },
  });
}
