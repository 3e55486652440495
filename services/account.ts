import type { DeletionPreview, ProfileChanges, Session, User } from '../types/api';
import { callApi } from './httpClient';

export function createSession(idToken: string): Promise<Session> {
  return callApi('post', '/auth/google', { body: { idToken } });
}

export function revokeSession(): Promise<void> {
  return callApi('post', '/auth/sign-out');
}

export function getProfile(): Promise<User> {
  return callApi('get', '/me');
}

export function updateProfile(changes: ProfileChanges): Promise<User> {
  return callApi('patch', '/me', { body: changes });
}

export function getDeletionPreview(): Promise<DeletionPreview> {
  return callApi('get', '/me/deletion');
}

export function deleteAccount(): Promise<void> {
  return callApi('delete', '/me');
}
