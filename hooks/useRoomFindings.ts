import { useEffect, useEffectEvent, useState } from 'react';
import { saveRoomFindings } from '../services/moveIn';
import type { MoveInRoom, RoomFindings } from '../types/api';
import { useConnectivity } from './useConnectivity';
import { useDebouncedValue } from './useDebouncedValue';
import { useRecordWrite } from './useMoveInRecord';

const AUTOSAVE_DELAY_MS = 1000;

interface RoomFindingsForm {
  findings: RoomFindings;
  changeFindings: (changes: Partial<RoomFindings>) => void;
  /** Saves without waiting for the pause. Resolves to false if that fails. */
  saveFindings: () => Promise<boolean>;
  saveState: 'saved' | 'saving' | 'unsaved';
}

/** Saves after each pause in typing and after reconnecting. A failed save keeps the input. */
export function useRoomFindings(bookingId: string, room: MoveInRoom): RoomFindingsForm {
  const { isOffline } = useConnectivity();
  const [findings, setFindings] = useState({ condition: room.condition, notes: room.notes });
  const [initialFindings] = useState(findings);
  const debouncedFindings = useDebouncedValue(findings, AUTOSAVE_DELAY_MS);
  const write = useRecordWrite(bookingId, (input: RoomFindings) =>
    saveRoomFindings(bookingId, room.id, input)
  );
  const isSaved = write.isIdle
    ? findings === initialFindings
    : write.isSuccess && findings === write.variables;
  const pendingState = isOffline || write.isError ? 'unsaved' : 'saving';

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
    changeFindings: (changes) => setFindings((current) => ({ ...current, ...changes })),
    saveFindings,
    saveState: isSaved ? 'saved' : pendingState,
  };
}
