import type { BookingStatus } from './bookings.js';
import { addDaysToDate, type BusinessDate } from './dates.js';
import type { TransitionTable } from './transitions.js';

export const MOVE_IN_STATUSES = ['draft', 'submitted', 'accepted', 'commented', 'missed'] as const;
export type MoveInStatus = (typeof MOVE_IN_STATUSES)[number];

export const MOVE_IN_TRANSITIONS: TransitionTable<MoveInStatus> = {
  draft: ['submitted', 'missed'],
  submitted: ['accepted', 'commented'],
  accepted: [],
  commented: [],
  missed: [],
};

/** The statuses in which the owner and admins see the record's content. */
export const SUBMITTED_STATUSES: MoveInStatus[] = ['submitted', 'accepted', 'commented'];

export const ROOM_CONDITIONS = ['good', 'worn', 'damaged'] as const;

export const ROOM_TYPES = [
  'Living room',
  'Bedroom',
  'Kitchen',
  'Bathroom',
  'Balcony',
  'Dining room',
  'Study',
  'Pooja room',
  'Utility area',
  'Parking',
  'Other area',
] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

export const RECORDING_WINDOW_DAYS = 7;
export const MAX_ROOM_COUNT = 25;
export const MAX_ROOM_PHOTO_COUNT = 8;
export const MAX_MOVE_IN_TEXT_LENGTH = 1000;

interface RecordState {
  record: { status: MoveInStatus; startDate: BusinessDate };
  booking: { status: BookingStatus };
}

export function getLastRecordingDate(startDate: BusinessDate): BusinessDate {
  return addDaysToDate(startDate, RECORDING_WINDOW_DAYS);
}

export type UneditableReason = 'submitted' | 'not_started' | 'closed';

/** Returns null while the tenant can change the record. */
export function getUneditableReason(
  { record, booking }: RecordState,
  today: BusinessDate
): UneditableReason | null {
  if (SUBMITTED_STATUSES.includes(record.status)) return 'submitted';
  if (booking.status !== 'active' || today > getLastRecordingDate(record.startDate))
    return 'closed';
  return today < record.startDate ? 'not_started' : null;
}

export function isAwaitingReview({ record, booking }: RecordState): boolean {
  return record.status === 'submitted' && booking.status === 'active';
}

/** Returns the first unused name among "Bedroom", "Bedroom 2", "Bedroom 3" and so on. */
export function getNextRoomName(type: RoomType, usedNames: string[]): string {
  let name: string = type;
  for (let number = 2; usedNames.includes(name); number++) name = `${type} ${number}`;
  return name;
}

/** Returns the rooms that a new record starts with. A PG or a studio is one room and a bathroom. */
export function listInitialRoomNames(home: {
  type: string | null;
  bhk: number | null;
  bathroomCount: number | null;
}): string[] {
  if (home.type === 'pg' || !home.bhk) return ['Bedroom', 'Bathroom'];

  const types: RoomType[] = [
    'Living room',
    'Kitchen',
    ...Array<RoomType>(home.bhk).fill('Bedroom'),
    ...Array<RoomType>(home.bathroomCount ?? 1).fill('Bathroom'),
  ];
  const names: string[] = [];
  for (const type of types) names.push(getNextRoomName(type, names));
  return names;
}
