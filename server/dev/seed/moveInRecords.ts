import { randomUUID } from 'node:crypto';
import { toInstant } from '../../src/domain/dates.js';
import { getPhotoPath, PHOTO_VARIANTS } from '../../src/domain/photos.js';
import { insertRoomPhoto } from '../../src/repositories/moveInRooms.js';
import type { MoveInRecord, RoomFindings } from '../../src/schemas/moveIn.js';
import { getMoveInRecord } from '../../src/services/moveIn/recordDetail.js';
import { saveMeterReadings, saveRoomFindings } from '../../src/services/moveIn/recordEdits.js';
import { submitMoveInRecord } from '../../src/services/moveIn/recordSubmission.js';
import { readImage } from '../../src/services/photos/images.js';
import type { SeededBooking } from './bookingSteps.js';
import type { PhotoName } from './photoFiles.js';
import { getContextAt, type Seed } from './seed.js';

const FINDINGS_BY_ROOM_NAME: Record<string, RoomFindings & { photoNames: PhotoName[] }> = {
  'Living room': {
    condition: 'good',
    notes: 'Freshly painted. Two nail holes above the sofa.',
    photoNames: ['living-room-03', 'unfurnished-room-01'],
  },
  Kitchen: {
    condition: 'damaged',
    notes: 'The cabinet door under the sink hangs on one hinge, and the chimney light is dead.',
    photoNames: ['kitchen-01', 'kitchen-02'],
  },
  Bedroom: {
    condition: 'worn',
    notes: 'Scuff marks behind the bed. The wardrobe handle is loose.',
    photoNames: ['bedroom-02'],
  },
  Bathroom: { condition: 'good', notes: 'The geyser and all taps work.', photoNames: [] },
};

const METER_READINGS = { electricityReading: '04521.6', waterReading: '318', gasReading: '' };

/** Copies an image that the seed has already encoded, which is much faster than an upload. */
async function seedRoomPhoto(
  seed: Seed,
  roomId: string,
  name: PhotoName,
  position: number
): Promise<void> {
  const { context } = seed;
  const image = seed.images[name];
  const fileKey = randomUUID();
  for (const variant of PHOTO_VARIANTS) {
    const { content } = await readImage(context, image.fileKey, variant);
    await context.fileStorage.writeFile(getPhotoPath(fileKey, variant, 'move-in-photos'), content);
  }
  await insertRoomPhoto(context.db, { ...image, id: randomUUID(), roomId, fileKey, position });
}

/** Fills in up to four rooms and the meters on the first day of recording. */
export async function seedMoveInDraft(
  seed: Seed,
  { id, tenant }: SeededBooking
): Promise<MoveInRecord> {
  const { startDate, rooms } = await getMoveInRecord(seed.context, tenant, id);
  const context = getContextAt(seed, toInstant(startDate, '17:00'));

  for (const room of rooms) {
    const example = FINDINGS_BY_ROOM_NAME[room.name];
    if (!example) continue;
    const { photoNames, ...findings } = example;
    await saveRoomFindings(context, tenant, id, room.id, findings);
    for (const [position, name] of photoNames.entries()) {
      await seedRoomPhoto(seed, room.id, name, position);
    }
  }
  return saveMeterReadings(context, tenant, id, METER_READINGS);
}

/** @param booking An active booking whose record is still a draft. */
export async function seedSubmittedRecord(
  seed: Seed,
  booking: SeededBooking
): Promise<MoveInRecord> {
  const { startDate } = await seedMoveInDraft(seed, booking);
  const context = getContextAt(seed, toInstant(startDate, '17:30'));
  return submitMoveInRecord(context, booking.tenant, booking.id);
}
