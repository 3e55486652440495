import { createCity } from '../../../support/factories/cities.js';
import { createProperty } from '../../../support/factories/properties.js';
import {
  createRequestedVisit,
  createScheduledVisit,
  createSlot,
  SLOT_END,
} from '../../../support/factories/visits.js';
import { setClock } from '../../../support/testClock.js';
import type { Callers } from '../callers.js';
import { withListing } from './listings.js';
import { withBody, withRecords, type RequestFactories } from './requestFactory.js';

async function createVisitRequest(callers: Callers) {
  return { params: { id: (await createScheduledVisit(callers)).visitId } };
}

async function createCityRequest() {
  return { params: { id: (await createCity()).id } };
}

export const VISIT_REQUESTS: RequestFactories = {
  getVisitAvailability: withListing('verified'),
  createVisit: async ({ owner }) => {
    const property = await createProperty({ ownerId: owner.id });
    return { body: { propertyId: property.id, slotId: (await createSlot()).id } };
  },
  listVisits: withRecords(createScheduledVisit),
  getVisit: createVisitRequest,
  cancelVisit: createVisitRequest,
  rescheduleVisit: async (callers) => {
    const slot = await createSlot({ startsAt: '2027-01-10T11:00:00+05:30' });
    return { ...(await createVisitRequest(callers)), body: { slotId: slot.id } };
  },
  setMeetingPoint: withBody(createVisitRequest, { meetingPoint: 'Agara Lake gate' }),
  markVisitOutcome: async (callers) => {
    const request = await createVisitRequest(callers);
    setClock(SLOT_END);
    return { ...request, body: { outcome: 'completed' } };
  },

  listVisitQueue: withRecords(createRequestedVisit),
  listGuideCandidates: createVisitRequest,
  assignGuide: async (callers) => ({
    params: { id: (await createRequestedVisit(callers)).visitId },
    body: { guideId: callers.guide.id },
  }),
  getSlotSchedule: createCityRequest,
  saveSlotSchedule: withBody(createCityRequest, {
    templates: [{ weekday: 6, startHour: 11, capacity: 5 }],
  }),
};
