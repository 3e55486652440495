import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import type { LocalPhoto } from '../services/RoomDraftStore';
import { uploadRoomPhoto } from '../services/moveIn';
import { reportStorageFailure } from '../services/userStorage';
import type { MoveInRoom } from '../types/api';
import { useConnectivity } from './useConnectivity';
import { useRecordMutation } from './useMoveInRecord';
import { useRoomDraftStore } from './useRoomDrafts';

export interface PendingPhoto extends LocalPhoto {
  hasFailed: boolean;
}

export interface RoomUploads {
  /** The picked photos that the server does not have yet. */
  pendingPhotos: PendingPhoto[];
  addPhoto: (uri: string) => Promise<void>;
  retryPhoto: (photo: PendingPhoto) => void;
  discardPhoto: (photoId: string) => void;
}

/**
 * Stores each photo on the phone until it is uploaded, and retries on mount and after reconnecting.
 * @param storedPhotos Photos that were not yet uploaded when the app last ended.
 */
export function useRoomUploads(
  bookingId: string,
  room: MoveInRoom,
  storedPhotos: LocalPhoto[]
): RoomUploads {
  const { photoFiles } = useAdapters();
  const { isOffline } = useConnectivity();
  const store = useRoomDraftStore();
  const [photos, setPhotos] = useState(
    storedPhotos.map((photo) => ({ ...photo, hasFailed: true }))
  );
  const upload = useRecordMutation(bookingId, async ({ id, uri }: LocalPhoto) =>
    uploadRoomPhoto(bookingId, room.id, { id, formPart: await photoFiles.createFormPart(uri) })
  );
  const isUploaded = ({ id }: LocalPhoto): boolean => room.photos.some((photo) => photo.id === id);
  const pendingPhotos = photos.filter((photo) => !isUploaded(photo));

  function discardPhoto(photoId: string): void {
    setPhotos((current) => current.filter(({ id }) => id !== photoId));
    store.deletePhoto(photoId).catch(reportStorageFailure);
  }

  function setHasFailed(photoId: string, hasFailed: boolean): void {
    setPhotos((current) =>
      current.map((photo) => (photo.id === photoId ? { ...photo, hasFailed } : photo))
    );
  }

  function sendPhoto(photo: LocalPhoto): void {
    setHasFailed(photo.id, false);
    upload.mutateAsync(photo).catch(() => setHasFailed(photo.id, true));
  }

  async function addPhoto(uri: string): Promise<void> {
    const photo = await store.savePhoto({ bookingId, roomId: room.id }, { id: randomUUID(), uri });
    setPhotos((current) => [...current, { ...photo, hasFailed: isOffline }]);
    if (!isOffline) sendPhoto(photo);
  }

  // This follows the record, because an upload whose response was lost can still have arrived.
  const discardUploadedPhotos = useEffectEvent(() =>
    photos.filter(isUploaded).forEach(({ id }) => discardPhoto(id))
  );
  useEffect(() => discardUploadedPhotos(), [room.photos]);

  const retryFailedPhotos = useEffectEvent(() =>
    pendingPhotos.filter(({ hasFailed }) => hasFailed).forEach(sendPhoto)
  );
  useEffect(() => {
    if (!isOffline) retryFailedPhotos();
  }, [isOffline]);

  return { pendingPhotos, addPhoto, retryPhoto: sendPhoto, discardPhoto };
}
