import {
  useMutation,
  useQueryClient,
  type MutationMeta,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getMoveInRecord } from '../services/moveIn';
import type { MoveInRecord } from '../types/api';
import { useScreenQuery } from './useScreenQuery';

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
export function useRecordWrite<Input = void>(
  bookingId: string,
  sendWrite: (input: Input) => Promise<MoveInRecord>,
  meta?: MutationMeta
): UseMutationResult<MoveInRecord, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    scope: { id: `moveInRecord:${bookingId}` },
    mutationFn: sendWrite,
    onSuccess: (record) => queryClient.setQueryData(getRecordKey(bookingId), record),
  });
}
