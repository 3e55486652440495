import type { EditableListing, ListingChanges, NewListing, Photo } from '../types/api';
import { callApi } from './httpClient';
import { toUploadRequest, type PhotoUpload } from './photoUploads';

export function getEditableListingKey(id: string): string[] {
  return ['editableListing', id];
}

export function getEditableListing(id: string): Promise<EditableListing> {
  return callApi('get', '/properties/{id}/editable', { params: { id } });
}

export function createListing(newListing: NewListing): Promise<EditableListing> {
  return callApi('post', '/properties', { body: newListing });
}

export function updateListing(id: string, changes: ListingChanges): Promise<EditableListing> {
  return callApi('patch', '/properties/{id}', { params: { id }, body: changes });
}

export function submitListing(id: string, version: number): Promise<EditableListing> {
  return callApi('post', '/properties/{id}/submit', { params: { id }, body: { version } });
}

export function archiveListing(id: string): Promise<EditableListing> {
  return callApi('post', '/properties/{id}/archive', { params: { id } });
}

export function relistListing(id: string): Promise<EditableListing> {
  return callApi('post', '/properties/{id}/relist', { params: { id } });
}

export function duplicateListing(id: string, copyId: string): Promise<EditableListing> {
  return callApi('post', '/properties/{id}/duplicate', { params: { id }, body: { id: copyId } });
}

export function deleteListing(id: string): Promise<void> {
  return callApi('delete', '/properties/{id}', { params: { id } });
}

/** @param onProgress Receives the sent fraction, from 0 to 1. */
export function uploadListingPhoto(
  id: string,
  photo: PhotoUpload,
  onProgress: (fraction: number) => void
): Promise<Photo> {
  return callApi('post', '/properties/{id}/photos', {
    params: { id },
    ...toUploadRequest(photo),
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
}

export function removeListingPhoto(id: string, photoId: string): Promise<EditableListing> {
  return callApi('delete', '/properties/{id}/photos/{photoId}', { params: { id, photoId } });
}

export function reorderListingPhotos(id: string, photoIds: string[]): Promise<EditableListing> {
  return callApi('put', '/properties/{id}/photos/order', { params: { id }, body: { photoIds } });
}
