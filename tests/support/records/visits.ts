import type {
  SlotDay,
  Visit,
  VisitAvailability,
  VisitPage,
  VisitProperty,
} from '../../../types/api';

const PROPERTY: VisitProperty = {
  id: 'property-1',
  title: 'Sunlit 2 BHK with balcony',
  locality: 'HSR Layout, Sector 2',
  rentPaise: 20_000_00,
  cover: null,
  isAvailable: true,
};

/** A requested visit tomorrow at 11:00 AM, as its tenant sees it. */
export function buildVisit(fields: Partial<Visit> = {}): Visit {
  return {
    id: 'visit-1',
    status: 'requested',
    role: 'tenant',
    propertyId: PROPERTY.id,
    tenantId: 'user-1',
    guideId: fields.guide?.id ?? null,
    slotId: 'slot-0',
    startsAt: '2027-01-09T05:30:00.000Z',
    endsAt: '2027-01-09T06:30:00.000Z',
    property: PROPERTY,
    tenantName: 'Ananya Rao',
    guide: null,
    location: null,
    meetingPoint: null,
    cancelReason: null,
    isActive: true,
    isGuideOverdue: false,
    canChange: true,
    canBookProperty: false,
    canVisitAgain: false,
    canAssignGuide: false,
    canSetMeetingPoint: false,
    canMarkOutcome: false,
    createdAt: '2027-01-08T04:30:00.000Z',
    ...fields,
  };
}

export function buildVisitPage(...items: Visit[]): VisitPage {
  return { items, nextCursor: null, totalCount: items.length };
}

export function buildSlot(id: string, date: string, startTime: string): SlotDay['slots'][number] {
  const startsAt = new Date(`${date}T${startTime}+05:30`).toISOString();
  return { id, cityId: 'city-1', date, startTime, startsAt, capacity: 2, booked: 0 };
}

/** No slot today, 9:00 AM and 5:00 PM tomorrow, and 2:00 PM on Sunday. */
export function buildVisitAvailability(fields: Partial<VisitAvailability> = {}): VisitAvailability {
  return {
    property: PROPERTY,
    activeVisit: null,
    refusal: null,
    days: [
      { date: '2027-01-08', slots: [] },
      {
        date: '2027-01-09',
        slots: [
          buildSlot('slot-1', '2027-01-09', '09:00'),
          buildSlot('slot-2', '2027-01-09', '17:00'),
        ],
      },
      { date: '2027-01-10', slots: [buildSlot('slot-3', '2027-01-10', '14:00')] },
    ],
    ...fields,
  };
}
