import type { Queryable } from '../../db/client.js';
import type { MoveInPhotoRow } from '../../db/tables/moveIn.js';
import { toBusinessDate } from '../../domain/dates.js';
import {
  getLastRecordingDate,
  getUneditableReason,
  isAwaitingReview,
  MAX_MOVE_IN_TEXT_LENGTH,
  MAX_ROOM_COUNT,
  MAX_ROOM_PHOTO_COUNT,
  ROOM_TYPES,
} from '../../domain/moveIn.js';
import type { Caller } from '../../domain/users.js';
import { findRecordPhotos, findRooms } from '../../repositories/moveInRooms.js';
import type { MeterReadings, MoveInRecord, MoveInRoom } from '../../schemas/moveIn.js';
import type { Photo } from '../../schemas/photos.js';
import type { ServiceContext } from '../context.js';
import { canSeeContent, getVisibleRecord } from './recordAccess.js';

const NO_READINGS: MeterReadings = { electricityReading: '', waterReading: '', gasReading: '' };

function toRoomPhoto(bookingId: string, { id, position, blurhash }: MoveInPhotoRow): Photo {
  const path = `/bookings/${bookingId}/move-in-record/photos/${id}`;
  return { id, position, blurhash, url: `${path}/full.webp`, thumbnailUrl: `${path}/card.webp` };
}

export async function loadRooms(db: Queryable, bookingId: string): Promise<MoveInRoom[]> {
  const rooms = await findRooms(db, bookingId);
  const photos = await findRecordPhotos(db, bookingId);
  return rooms.map((room) => ({
    ...room,
    photos: photos
      .filter(({ roomId }) => roomId === room.id)
      .map((photo) => toRoomPhoto(bookingId, photo)),
  }));
}

/** True once the tenant has entered anything. */
export function hasContent(readings: MeterReadings, rooms: MoveInRoom[]): boolean {
  const { electricityReading, waterReading, gasReading } = readings;
  return (
    [electricityReading, waterReading, gasReading].some((reading) => reading !== '') ||
    rooms.some((room) => room.condition !== null || room.notes !== '' || room.photos.length > 0)
  );
}

export async function getMoveInRecord(
  { db, clock }: ServiceContext,
  caller: Caller,
  bookingId: string
): Promise<MoveInRecord> {
  const row = await getVisibleRecord(db, caller, bookingId);
  const { record, booking, role } = row;
  const rooms = canSeeContent(row) ? await loadRooms(db, bookingId) : [];
  const canEdit =
    role === 'tenant' && getUneditableReason(row, toBusinessDate(clock.now())) === null;

  return {
    bookingId,
    homeTitle: booking.title,
    role,
    status: record.status,
    startDate: record.startDate,
    lastDate: getLastRecordingDate(record.startDate),
    rooms,
    meterReadings: canSeeContent(row) ? record : NO_READINGS,
    ownerComment: record.ownerComment,
    submittedAt: record.submittedAt,
    reviewedAt: record.reviewedAt,
    addableRoomTypes: canEdit && rooms.length < MAX_ROOM_COUNT ? [...ROOM_TYPES] : [],
    maxRoomPhotoCount: MAX_ROOM_PHOTO_COUNT,
    maxTextLength: MAX_MOVE_IN_TEXT_LENGTH,
    canEdit,
    canSubmit: canEdit && hasContent(record, rooms),
    canReview: role === 'owner' && isAwaitingReview(row),
  };
}
