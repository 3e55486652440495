import type { MoveInRecord, MoveInRoom } from '../../../types/api';

export function buildRoom(fields: Partial<MoveInRoom> = {}): MoveInRoom {
  return {
    id: 'room-1',
    name: 'Kitchen',
    condition: null,
    notes: '',
    photos: [],
    ownerComment: '',
    ...fields,
  };
}

/** An empty draft, as its tenant sees it. */
export function buildMoveInRecord(fields: Partial<MoveInRecord> = {}): MoveInRecord {
  return {
    bookingId: 'booking-1',
    homeTitle: 'Sunlit 2 BHK with balcony',
    role: 'tenant',
    status: 'draft',
    startDate: '2027-01-08',
    lastDate: '2027-01-15',
    rooms: [buildRoom()],
    meterReadings: { electricityReading: '', waterReading: '', gasReading: '' },
    ownerComment: '',
    submittedAt: null,
    reviewedAt: null,
    addableRoomTypes: ['Balcony'],
    maxRoomPhotoCount: 8,
    maxTextLength: 1000,
    canEdit: true,
    canSubmit: false,
    canReview: false,
    ...fields,
  };
}

export function buildSubmittedRecord(fields: Partial<MoveInRecord> = {}): MoveInRecord {
  return buildMoveInRecord({
    status: 'submitted',
    submittedAt: '2027-01-08T04:30:00.000Z',
    rooms: [buildRoom({ condition: 'damaged', notes: 'Broken hinge' })],
    addableRoomTypes: [],
    canEdit: false,
    ...fields,
  });
}
