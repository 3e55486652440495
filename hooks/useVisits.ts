import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FORM_MUTATION_META } from '../services/formErrors';
import {
  cancelVisit,
  createVisit,
  getVisit,
  getVisitAvailability,
  listVisits,
  markVisitOutcome,
  rescheduleVisit,
  setMeetingPoint,
  type VisitListQuery,
} from '../services/visits';
import type { Visit, VisitAvailability, VisitOutcome, VisitPage } from '../types/api';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { usePushPermissionRequests } from './usePushPermission';
import { useScreenQuery } from './useScreenQuery';

/** A visit's allowed actions change with time, so screens that stay open for work poll. */
export const VISIT_POLL_INTERVAL_MS = 30_000;

export function useVisitList(query: VisitListQuery): PagedQuery<Visit, VisitPage> {
  return usePagedQuery({
    queryKey: ['visits', query],
    fetchPage: (cursor) => listVisits({ ...query, cursor }),
    refetchInterval: query.role === 'guide' ? VISIT_POLL_INTERVAL_MS : undefined,
  });
}

export function useVisit(visitId: string): UseQueryResult<Visit> {
  return useScreenQuery({
    queryKey: ['visit', visitId],
    queryFn: () => getVisit(visitId),
    refetchInterval: ({ state }) => (state.data?.isActive ? VISIT_POLL_INTERVAL_MS : false),
  });
}

export function useVisitAvailability(propertyId: string): UseQueryResult<VisitAvailability> {
  return useScreenQuery({
    queryKey: ['visitAvailability', propertyId],
    queryFn: () => getVisitAvailability(propertyId),
    // Cached slots would preselect a time that can be gone.
    gcTime: 0,
  });
}

/** Takes a slot id. It moves the visit `visitId` to that slot, or books a new visit without one. */
export function useReserveSlot(
  propertyId: string,
  visitId: string | undefined
): UseMutationResult<Visit, Error, string> {
  const [newVisitId] = useState(randomUUID);
  const { requestPermissionOnce } = usePushPermissionRequests();
  return useMutation({
    mutationFn: (slotId) =>
      visitId
        ? rescheduleVisit(visitId, slotId)
        : createVisit({ id: newVisitId, propertyId, slotId }),
    onSuccess: requestPermissionOnce,
  });
}

export function useCancelVisit(visitId: string): UseMutationResult<Visit, Error, void> {
  return useMutation({ mutationFn: () => cancelVisit(visitId) });
}

export function useSetMeetingPoint(visitId: string): UseMutationResult<Visit, Error, string> {
  return useMutation({
    meta: FORM_MUTATION_META,
    mutationFn: (meetingPoint) => setMeetingPoint(visitId, meetingPoint),
  });
}

export function useMarkVisitOutcome(
  visitId: string
): UseMutationResult<Visit, Error, VisitOutcome> {
  return useMutation({ mutationFn: (outcome) => markVisitOutcome(visitId, outcome) });
}
