import type {
  ApiQuery,
  GuideCandidate,
  NewVisit,
  SlotSchedule,
  SlotTemplate,
  Visit,
  VisitAvailability,
  VisitOutcome,
  VisitPage,
} from '../types/api';
import { callApi } from './httpClient';

export type VisitListQuery = ApiQuery<'get', '/visits'>;
export type VisitQueueQuery = ApiQuery<'get', '/admin/visits'>;

export function getVisitAvailability(propertyId: string): Promise<VisitAvailability> {
  return callApi('get', '/properties/{id}/slots', { params: { id: propertyId } });
}

export function listVisits(query: VisitListQuery): Promise<VisitPage> {
  return callApi('get', '/visits', { query });
}

export function getVisit(id: string): Promise<Visit> {
  return callApi('get', '/visits/{id}', { params: { id } });
}

export function createVisit(newVisit: NewVisit): Promise<Visit> {
  return callApi('post', '/visits', { body: newVisit });
}

export function rescheduleVisit(id: string, slotId: string): Promise<Visit> {
  return callApi('post', '/visits/{id}/reschedule', { params: { id }, body: { slotId } });
}

export function cancelVisit(id: string): Promise<Visit> {
  return callApi('post', '/visits/{id}/cancel', { params: { id } });
}

export function setMeetingPoint(id: string, meetingPoint: string): Promise<Visit> {
  return callApi('put', '/visits/{id}/meeting-point', { params: { id }, body: { meetingPoint } });
}

export function markVisitOutcome(id: string, outcome: VisitOutcome): Promise<Visit> {
  return callApi('post', '/visits/{id}/outcome', { params: { id }, body: { outcome } });
}

export function listVisitQueue(query: VisitQueueQuery): Promise<VisitPage> {
  return callApi('get', '/admin/visits', { query });
}

export async function listGuideCandidates(id: string): Promise<GuideCandidate[]> {
  return (await callApi('get', '/admin/visits/{id}/guides', { params: { id } })).items;
}

export function assignGuide(id: string, guideId: string): Promise<Visit> {
  return callApi('put', '/admin/visits/{id}/guide', { params: { id }, body: { guideId } });
}

export function getSlotSchedule(cityId: string): Promise<SlotSchedule> {
  return callApi('get', '/admin/cities/{id}/slot-templates', { params: { id: cityId } });
}

export function saveSlotSchedule(cityId: string, templates: SlotTemplate[]): Promise<SlotSchedule> {
  return callApi('put', '/admin/cities/{id}/slot-templates', {
    params: { id: cityId },
    body: { templates },
  });
}
