import { z } from 'zod';
import { normalizeNumericText } from '../domain/digits.js';
import {
  MAX_MOVE_IN_TEXT_LENGTH,
  MAX_ROOM_COUNT,
  MOVE_IN_STATUSES,
  ROOM_CONDITIONS,
  ROOM_TYPES,
} from '../domain/moveIn.js';
import { PHOTO_VARIANTS } from '../domain/photos.js';
import { bookingRoleSchema } from './bookings.js';
import { businessDateSchema, idParamsSchema, idSchema, instantSchema } from './common.js';
import { photoParamsSchema, photoSchema } from './photos.js';
import { createParagraphSchema } from './text.js';

const METER_READING_MESSAGE = 'Enter only the number on the meter, such as 4521.6.';
const MAX_TYPED_READING_LENGTH = 30;

const roomConditionSchema = z.enum(ROOM_CONDITIONS).meta({ id: 'RoomCondition' });
const roomTypeSchema = z.enum(ROOM_TYPES).meta({ id: 'RoomType' });
const typedTextSchema = createParagraphSchema(MAX_MOVE_IN_TEXT_LENGTH);

const meterReadingSchema = z
  .string(METER_READING_MESSAGE)
  .max(MAX_TYPED_READING_LENGTH, METER_READING_MESSAGE)
  .overwrite((text) => normalizeNumericText(text).replace(/ |,(?=\d{2})/g, ''))
  .regex(/^(\d{1,9}(\.\d{1,3})?)?$/, METER_READING_MESSAGE)
  .describe('Empty for a meter that was not read');

export const roomParamsSchema = idParamsSchema.extend({ roomId: idSchema });
export const roomPhotoFileParamsSchema = photoParamsSchema.extend({
  variant: z.enum(PHOTO_VARIANTS),
});

export const newRoomSchema = z
  .object({ id: idSchema.optional(), type: roomTypeSchema })
  .meta({ id: 'NewRoom' });
export type NewRoom = z.infer<typeof newRoomSchema>;

export const roomFindingsSchema = z
  .object({ condition: roomConditionSchema.nullable(), notes: typedTextSchema })
  .meta({ id: 'RoomFindings' });
export type RoomFindings = z.infer<typeof roomFindingsSchema>;

export const meterReadingsSchema = z
  .object({
    electricityReading: meterReadingSchema,
    waterReading: meterReadingSchema,
    gasReading: meterReadingSchema,
  })
  .meta({ id: 'MeterReadings' });
export type MeterReadings = z.infer<typeof meterReadingsSchema>;

export const moveInCommentsSchema = z
  .object({
    comment: typedTextSchema.describe('About the record as a whole'),
    rooms: z.array(z.object({ id: idSchema, comment: typedTextSchema })).max(MAX_ROOM_COUNT),
  })
  .refine(({ comment, rooms }) => comment !== '' || rooms.some((room) => room.comment !== ''), {
    path: ['comment'],
    error: 'Write at least one comment, or go back and accept the record.',
  })
  .meta({ id: 'MoveInComments' });
export type MoveInComments = z.infer<typeof moveInCommentsSchema>;

const moveInRoomSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    condition: roomConditionSchema.nullable().describe('Null for a room that was not checked'),
    notes: z.string(),
    photos: z.array(photoSchema).describe('Their URLs need the Authorization header'),
    ownerComment: z.string(),
  })
  .meta({ id: 'MoveInRoom' });
export type MoveInRoom = z.infer<typeof moveInRoomSchema>;

export const moveInRecordSchema = z
  .object({
    bookingId: idSchema,
    homeTitle: z.string(),
    role: bookingRoleSchema,
    status: z.enum(MOVE_IN_STATUSES).meta({ id: 'MoveInStatus' }),
    startDate: businessDateSchema,
    lastDate: businessDateSchema.describe('The last day on which the tenant can record'),
    rooms: z.array(moveInRoomSchema).describe('Until submission, empty except for the tenant'),
    meterReadings: meterReadingsSchema,
    ownerComment: z.string(),
    submittedAt: instantSchema.nullable(),
    reviewedAt: instantSchema.nullable(),
    addableRoomTypes: z.array(roomTypeSchema).describe('Empty when no room can be added'),
    maxRoomPhotoCount: z.int(),
    maxTextLength: z.int(),
    canEdit: z.boolean(),
    canSubmit: z.boolean(),
    canReview: z.boolean(),
  })
  .meta({ id: 'MoveInRecord' });
export type MoveInRecord = z.infer<typeof moveInRecordSchema>;
