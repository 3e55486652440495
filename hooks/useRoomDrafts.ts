import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useCurrentUser } from '../contexts/SessionContext';
import { RoomDraftStore, type RoomDraft } from '../services/RoomDraftStore';
import { reportStorageFailure } from '../services/userStorage';
import type { MoveInRoom } from '../types/api';

export function useRoomDraftStore(): RoomDraftStore {
  const userId = useCurrentUser().id;
  const { photoFiles } = useAdapters();
  return useMemo(() => new RoomDraftStore(userId, photoFiles), [userId, photoFiles]);
}

/** Returns the room's draft as it was on mount, or null while that is being read. */
export function useStoredRoomDraft(roomId: string): RoomDraft | null {
  const store = useRoomDraftStore();
  const [draft, setDraft] = useState<RoomDraft | null>(null);

  useEffect(() => {
    store.readDraft(roomId).then(setDraft, () => {
      reportStorageFailure();
      setDraft({ findings: null, photos: [] });
    });
  }, [store, roomId]);

  return draft;
}

/** Returns those of `rooms` that have notes or photos which are only on this phone. */
export function useUnsavedRooms(rooms: MoveInRoom[]): MoveInRoom[] {
  const store = useRoomDraftStore();
  const [roomIds, setRoomIds] = useState<string[]>([]);

  useFocusEffect(
    useCallback(() => {
      store.listRoomIds().then(setRoomIds, reportStorageFailure);
    }, [store])
  );

  return rooms.filter(({ id }) => roomIds.includes(id));
}
