import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  assignGuide,
  getSlotSchedule,
  listGuideCandidates,
  listVisitQueue,
  saveSlotSchedule,
  type VisitQueueQuery,
} from '../services/visits';
import type { GuideCandidate, SlotSchedule, SlotTemplate, Visit, VisitPage } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useScreenQuery } from './useScreenQuery';
import { VISIT_POLL_INTERVAL_MS } from './useVisits';

function getSlotScheduleKey(cityId: string): string[] {
  return ['admin', 'slotSchedule', cityId];
}

export function useVisitQueue(query: VisitQueueQuery): PagedQuery<Visit, VisitPage> {
  return usePagedQuery({
    queryKey: ['admin', 'visitQueue', query],
    fetchPage: (cursor) => listVisitQueue({ ...query, cursor }),
    refetchInterval: VISIT_POLL_INTERVAL_MS,
  });
}

export function useGuideCandidates(visitId: string): UseQueryResult<GuideCandidate[]> {
  return useScreenQuery({
    queryKey: ['admin', 'guideCandidates', visitId],
    queryFn: () => listGuideCandidates(visitId),
  });
}

/** Takes the guide's id. */
export function useAssignGuide(visitId: string): UseMutationResult<Visit, Error, string> {
  return useMutation({ mutationFn: (guideId) => assignGuide(visitId, guideId) });
}

export function useSlotSchedule(cityId: string): UseQueryResult<SlotSchedule> {
  return useScreenQuery({
    queryKey: getSlotScheduleKey(cityId),
    queryFn: () => getSlotSchedule(cityId),
  });
}

export function useSaveSlotSchedule(
  cityId: string
): UseMutationResult<SlotSchedule, Error, SlotTemplate[]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (templates) => saveSlotSchedule(cityId, templates),
    onSuccess: (schedule) => queryClient.setQueryData(getSlotScheduleKey(cityId), schedule),
  });
}
