import type {
  MeterReadings,
  MoveInComments,
  MoveInRecord,
  NewRoom,
  RoomFindings,
} from '../types/api';
import { callApi } from './httpClient';
import { toUploadRequest, type PhotoUpload } from './photoUploads';

export function getMoveInRecord(bookingId: string): Promise<MoveInRecord> {
  return callApi('get', '/bookings/{id}/move-in-record', { params: { id: bookingId } });
}

export function saveMeterReadings(bookingId: string, body: MeterReadings): Promise<MoveInRecord> {
  const params = { id: bookingId };
  return callApi('put', '/bookings/{id}/move-in-record/meter-readings', { params, body });
}

export function addRoom(bookingId: string, body: NewRoom): Promise<MoveInRecord> {
  const params = { id: bookingId };
  return callApi('post', '/bookings/{id}/move-in-record/rooms', { params, body });
}

export function saveRoomFindings(
  bookingId: string,
  roomId: string,
  body: RoomFindings
): Promise<MoveInRecord> {
  const params = { id: bookingId, roomId };
  return callApi('put', '/bookings/{id}/move-in-record/rooms/{roomId}', { params, body });
}

export function removeRoom(bookingId: string, roomId: string): Promise<MoveInRecord> {
  const params = { id: bookingId, roomId };
  return callApi('delete', '/bookings/{id}/move-in-record/rooms/{roomId}', { params });
}

export function uploadRoomPhoto(
  bookingId: string,
  roomId: string,
  photo: PhotoUpload
): Promise<MoveInRecord> {
  return callApi('post', '/bookings/{id}/move-in-record/rooms/{roomId}/photos', {
    params: { id: bookingId, roomId },
    ...toUploadRequest(photo),
  });
}

export function removeRoomPhoto(bookingId: string, photoId: string): Promise<MoveInRecord> {
  const params = { id: bookingId, photoId };
  return callApi('delete', '/bookings/{id}/move-in-record/photos/{photoId}', { params });
}

export function submitMoveInRecord(bookingId: string): Promise<MoveInRecord> {
  return callApi('post', '/bookings/{id}/move-in-record/submit', { params: { id: bookingId } });
}

export function acceptMoveInRecord(bookingId: string): Promise<MoveInRecord> {
  return callApi('post', '/bookings/{id}/move-in-record/accept', { params: { id: bookingId } });
}

export function commentOnMoveInRecord(
  bookingId: string,
  body: MoveInComments
): Promise<MoveInRecord> {
  const params = { id: bookingId };
  return callApi('post', '/bookings/{id}/move-in-record/comments', { params, body });
}
