import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { saveRoomFindings } from '../services/moveIn';
import { reportStorageFailure } from '../services/userStorage';
import type { MoveInRoom, RoomFindings } from '../types/api';
import { useConnectivity } from './useConnectivity';
import { useDebouncedValue } from './useDebouncedValue';
import { useRecordMutation } from './useMoveInRecord';
import { useRoomDraftStore } from './useRoomDrafts';

const AUTOSAVE_DELAY_MS = 1000;

interface RoomFindingsForm {
  findings: RoomFindings;
  changeFindings: (changes: Partial<RoomFindings>) => void;
  /** Saves without waiting for the pause. Resolves to false if that fails. */
  saveFindings: () => Promise<boolean>;
  saveState: 'saved' | 'saving' | 'unsaved';
}

/**
 * Saves after each pause in typing and after reconnecting. Until then the input is stored on the phone.
 * @param storedFindings Input that was still unsaved when the app last ended.
 */
export function useRoomFindings(
  bookingId: string,
  room: MoveInRoom,
  storedFindings: RoomFindings | null
): RoomFindingsForm {
  const { isOffline } = useConnectivity();
  const store = useRoomDraftStore();
  const [serverFindings] = useState({ condition: room.condition, notes: room.notes });
  const [findings, setFindings] = useState(storedFindings ?? serverFindings);
  const latestFindings = useRef(findings);
  const debouncedFindings = useDebouncedValue(findings, AUTOSAVE_DELAY_MS);
  const write = useRecordMutation(bookingId, async (input: RoomFindings) => {
    const record = await saveRoomFindings(bookingId, room.id, input);
    if (input === latestFindings.current) store.deleteFindings(room.id).catch(reportStorageFailure);
    return record;
  });
  const isSaved = write.isIdle
    ? findings === serverFindings
    : write.isSuccess && findings === write.variables;
  const pendingState = isOffline || write.isError ? 'unsaved' : 'saving';

  function changeFindings(changes: Partial<RoomFindings>): void {
    latestFindings.current = { ...latestFindings.current, ...changes };
    setFindings(latestFindings.current);
    store
      .saveFindings({ bookingId, roomId: room.id }, latestFindings.current)
      .catch(reportStorageFailure);
  }

  async function saveFindings(): Promise<boolean> {
    if (isSaved) return true;
    try {
      await write.mutateAsync(findings);
      return true;
    } catch {
      // The mutation cache has shown the error.
      return false;
    }
  }

  const autosaveFindings = useEffectEvent(saveFindings);
  useEffect(() => {
    if (!isOffline) void autosaveFindings();
  }, [debouncedFindings, isOffline]);

  return {
    findings,
    changeFindings,
    saveFindings,
    saveState: isSaved ? 'saved' : pendingState,
  };
}
