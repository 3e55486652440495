import {
  useMutation,
  useQueryClient,
  type MutationMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { FORM_MUTATION_META } from '../services/formErrors';
import {
  acceptMoveInRecord,
  addRoom,
  commentOnMoveInRecord,
  getMoveInRecord,
  removeRoom,
  removeRoomPhoto,
  saveMeterReadings,
  submitMoveInRecord,
} from '../services/moveIn';
import { reportStorageFailure } from '../services/userStorage';
import type { MeterReadings, MoveInComments, MoveInRecord, NewRoom } from '../types/api';
import { useRoomDraftStore } from './useRoomDrafts';
import { useScreenQuery } from './useScreenQuery';

type RecordMutation<Input = void> = UseMutationResult<MoveInRecord, Error, Input>;

function getRecordKey(bookingId: string): string[] {
  return ['moveInRecord', bookingId];
}

export function useMoveInRecord(bookingId: string): UseQueryResult<MoveInRecord> {
  return useScreenQuery({
    queryKey: getRecordKey(bookingId),
    queryFn: () => getMoveInRecord(bookingId),
  });
}

/** The writes of a record are sent one at a time, so that an older one never replaces a newer one. */
export function useRecordMutation<Input = void>(
  bookingId: string,
  sendRequest: (input: Input) => Promise<MoveInRecord>,
  meta?: MutationMeta
): RecordMutation<Input> {
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    scope: { id: `moveInRecord:${bookingId}` },
    mutationFn: sendRequest,
    onSuccess: (record) => queryClient.setQueryData(getRecordKey(bookingId), record),
  });
}

export function useSaveMeterReadings(bookingId: string): RecordMutation<MeterReadings> {
  return useRecordMutation(
    bookingId,
    (readings) => saveMeterReadings(bookingId, readings),
    FORM_MUTATION_META
  );
}

export function useAddRoom(bookingId: string): RecordMutation<NewRoom> {
  return useRecordMutation(bookingId, (room) => addRoom(bookingId, room));
}

/** `onRemoved` runs before the cache update, which unmounts the room's form. */
export function useRemoveRoom(
  bookingId: string,
  roomId: string,
  onRemoved: () => void
): RecordMutation {
  const draftStore = useRoomDraftStore();

  return useRecordMutation(bookingId, async () => {
    const record = await removeRoom(bookingId, roomId);
    draftStore.deleteDraft(roomId).catch(reportStorageFailure);
    onRemoved();
    return record;
  });
}

/** Takes the photo's id. */
export function useRemoveRoomPhoto(bookingId: string): RecordMutation<string> {
  return useRecordMutation(bookingId, (photoId) => removeRoomPhoto(bookingId, photoId));
}

export function useSubmitMoveInRecord(bookingId: string): RecordMutation {
  return useRecordMutation(bookingId, () => submitMoveInRecord(bookingId));
}

export function useAcceptMoveInRecord(bookingId: string): RecordMutation {
  return useRecordMutation(bookingId, () => acceptMoveInRecord(bookingId));
}

/** `onSent` runs before the cache update, which unmounts the comments form. */
export function useCommentOnMoveInRecord(
  bookingId: string,
  onSent: () => void
): RecordMutation<MoveInComments> {
  async function sendComments(comments: MoveInComments): Promise<MoveInRecord> {
    const record = await commentOnMoveInRecord(bookingId, comments);
    onSent();
    return record;
  }

  return useRecordMutation(bookingId, sendComments, FORM_MUTATION_META);
}
