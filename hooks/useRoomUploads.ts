import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { uploadRoomPhoto } from '../services/moveIn';
import type { MoveInRoom } from '../types/api';
import { useRecordWrite } from './useMoveInRecord';

export interface PendingPhoto {
  id: string;
  uri: string;
  hasFailed: boolean;
}

export interface RoomUploads {
  /** The picked photos that the server does not have yet. */
  pendingPhotos: PendingPhoto[];
  addPhoto: (uri: string) => void;
  retryPhoto: (photo: PendingPhoto) => void;
  discardPhoto: (photoId: string) => void;
}

export function useRoomUploads(bookingId: string, room: MoveInRoom): RoomUploads {
  const { photoFiles } = useAdapters();
  const [photos, setPhotos] = useState<PendingPhoto[]>([]);
  const upload = useRecordWrite(bookingId, async ({ id, uri }: PendingPhoto) =>
    uploadRoomPhoto(bookingId, room.id, { id, formPart: await photoFiles.createFormPart(uri) })
  );

  function discardPhoto(photoId: string): void {
    setPhotos((current) => current.filter(({ id }) => id !== photoId));
  }

  function setHasFailed(photoId: string, hasFailed: boolean): void {
    setPhotos((current) =>
      current.map((photo) => (photo.id === photoId ? { ...photo, hasFailed } : photo))
    );
  }

  function sendPhoto(photo: PendingPhoto): void {
    upload.mutateAsync(photo).then(
      () => discardPhoto(photo.id),
      () => setHasFailed(photo.id, true)
    );
  }

  return {
    // An upload whose response was lost can still have arrived.
    pendingPhotos: photos.filter(({ id }) => !room.photos.some((stored) => stored.id === id)),
    addPhoto(uri) {
      const photo = { id: randomUUID(), uri, hasFailed: false };
      setPhotos((current) => [...current, photo]);
      sendPhoto(photo);
    },
    retryPhoto(photo) {
      setHasFailed(photo.id, false);
      sendPhoto(photo);
    },
    discardPhoto,
  };
}
