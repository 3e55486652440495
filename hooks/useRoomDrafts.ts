import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAdapters } from '../contexts/AdaptersContext';
import { useCurrentUser, useSession } from '../contexts/SessionContext';
import { RoomDraftStore, type RoomDraft } from '../services/RoomDraftStore';
import { getMoveInRecord } from '../services/moveIn';
import { reportStorageFailure } from '../services/userStorage';
import type { MoveInRoom } from '../types/api';

export function useRoomDraftStore(): RoomDraftStore {
  const userId = useCurrentUser().id;
  const { photoFiles } = useAdapters();
  return useMemo(() => new RoomDraftStore(userId, photoFiles), [userId, photoFiles]);
}

async function pruneDrafts(store: RoomDraftStore): Promise<void> {
  const bookingIds = await store.listBookingIds();
  await Promise.all(
    bookingIds.map(async (id) => store.deleteObsoleteDrafts(await getMoveInRecord(id)))
  );
}

/** Deletes the drafts that the server no longer accepts, at each launch and sign-in. */
export function useRoomDraftPruning(): void {
  const userId = useSession().user?.id;
  const { photoFiles } = useAdapters();

  useEffect(() => {
    if (userId === undefined) return;
    // After a failure the drafts stay, and the next launch retries.
    pruneDrafts(new RoomDraftStore(userId, photoFiles)).catch(() => undefined);
  }, [userId, photoFiles]);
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
