import type { ApiQuery, ManagedUser, Page, Role } from '../types/api';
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
): Promise<Page<ManagedUser>> {
  return callApi('get', '/admin/users', { query, signal });
}

export function changeRole({ userId, role, isGranted }: RoleChange): Promise<ManagedUser> {
  return callApi(isGranted ? 'put' : 'delete', '/admin/users/{id}/roles/{role}', {
    params: { id: userId, role },
  });
}

export function setGuideCity(guideId: string, cityId: string | null): Promise<ManagedUser> {
  return callApi('put', '/admin/users/{id}/guide-city', {
    params: { id: guideId },
    body: { cityId },
  });
}
