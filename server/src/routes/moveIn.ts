import { clientIdSchema, idParamsSchema } from '../schemas/common.js';
import {
  meterReadingsSchema,
  moveInCommentsSchema,
  moveInRecordSchema,
  newRoomSchema,
  roomFindingsSchema,
  roomParamsSchema,
  roomPhotoFileParamsSchema,
} from '../schemas/moveIn.js';
import { photoParamsSchema } from '../schemas/photos.js';
import { getMoveInRecord } from '../services/moveIn/recordDetail.js';
import {
  addRoom,
  removeRoom,
  saveMeterReadings,
  saveRoomFindings,
} from '../services/moveIn/recordEdits.js';
import { acceptMoveInRecord, commentOnMoveInRecord } from '../services/moveIn/recordReview.js';
import { submitMoveInRecord } from '../services/moveIn/recordSubmission.js';
import { addRoomPhoto, readRoomPhoto, removeRoomPhoto } from '../services/moveIn/roomPhotos.js';
import { defineRoute } from './framework/defineRoute.js';
import { definePhotoBody, readPhotoBody } from './framework/photoBody.js';

export const moveInRoutes = [
  defineRoute({
    method: 'get',
    path: '/bookings/:id/move-in-record',
    operationId: 'getMoveInRecord',
    summary: "Get a booking's move-in record",
    access: 'user',
    params: idParamsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params }) => getMoveInRecord(context, caller, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/bookings/:id/move-in-record/meter-readings',
    operationId: 'saveMeterReadings',
    summary: 'Replace the meter readings of a draft record',
    access: 'user',
    params: idParamsSchema,
    body: meterReadingsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params, body }) =>
      saveMeterReadings(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/move-in-record/rooms',
    operationId: 'addMoveInRoom',
    summary: 'Add a room to a draft record',
    access: 'user',
    params: idParamsSchema,
    body: newRoomSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params, body }) => addRoom(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/bookings/:id/move-in-record/rooms/:roomId',
    operationId: 'saveRoomFindings',
    summary: "Replace a room's condition and notes",
    access: 'user',
    params: roomParamsSchema,
    body: roomFindingsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params, body }) =>
      saveRoomFindings(context, caller, params.id, params.roomId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/bookings/:id/move-in-record/rooms/:roomId',
    operationId: 'removeMoveInRoom',
    summary: 'Remove a room and its photos from a draft record',
    access: 'user',
    params: roomParamsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params }) => removeRoom(context, caller, params.id, params.roomId),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/move-in-record/rooms/:roomId/photos',
    operationId: 'addRoomPhoto',
    summary: 'Upload a photo of a room',
    access: 'user',
    params: roomParamsSchema,
    customBody: definePhotoBody(clientIdSchema),
    response: moveInRecordSchema,
    handle: ({ context, caller, params, request }) =>
      addRoomPhoto(
        context,
        caller,
        params.id,
        params.roomId,
        readPhotoBody(request, clientIdSchema)
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/bookings/:id/move-in-record/photos/:photoId',
    operationId: 'removeRoomPhoto',
    summary: 'Remove a photo from a draft record',
    access: 'user',
    params: photoParamsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params }) =>
      removeRoomPhoto(context, caller, params.id, params.photoId),
  }),
  defineRoute({
    method: 'get',
    path: '/bookings/:id/move-in-record/photos/:photoId/:variant.webp',
    operationId: 'getRoomPhotoFile',
    summary: 'Get one variant of a private room photo',
    access: 'user',
    params: roomPhotoFileParamsSchema,
    response: { contentType: 'image/webp' },
    handle: ({ context, caller, params }) =>
      readRoomPhoto(context, caller, params.id, params.photoId, params.variant),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/move-in-record/submit',
    operationId: 'submitMoveInRecord',
    summary: 'Send the record to the owner',
    access: 'user',
    params: idParamsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params }) => submitMoveInRecord(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/move-in-record/accept',
    operationId: 'acceptMoveInRecord',
    summary: 'Accept a submitted record, which freezes it',
    access: 'user',
    params: idParamsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params }) => acceptMoveInRecord(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/bookings/:id/move-in-record/comments',
    operationId: 'commentOnMoveInRecord',
    summary: 'Comment on a submitted record, which freezes it',
    access: 'user',
    params: idParamsSchema,
    body: moveInCommentsSchema,
    response: moveInRecordSchema,
    handle: ({ context, caller, params, body }) =>
      commentOnMoveInRecord(context, caller, params.id, body),
  }),
];
