import { readFile } from 'node:fs/promises';
import type { StoredImage } from '../../src/domain/photos.js';
import type { ServiceContext } from '../../src/services/context.js';
import { storeImage } from '../../src/services/photos/images.js';

export const LIVING_ROOM_PHOTOS = [
  'living-room-01',
  'living-room-03',
  'living-room-04',
  'living-room-05',
  'living-room-06',
  'living-room-07',
  'living-room-08',
] as const;
export const BEDROOM_PHOTOS = [
  'bedroom-01',
  'bedroom-02',
  'bedroom-03',
  'bedroom-04',
  'bedroom-05',
  'bedroom-06',
] as const;
export const KITCHEN_PHOTOS = ['kitchen-01', 'kitchen-02', 'kitchen-03'] as const;
export const PG_ROOM_PHOTOS = ['pg-room-01', 'pg-room-02', 'pg-room-03'] as const;
export const UNFURNISHED_ROOM_PHOTOS = ['unfurnished-room-01', 'unfurnished-room-02'] as const;

/** The cover of one listing only, so that the listing is easy to recognize. */
export const SUNLIT_FLAT_COVER = 'living-room-02';

export const PHOTO_NAMES = [
  ...LIVING_ROOM_PHOTOS,
  ...BEDROOM_PHOTOS,
  ...KITCHEN_PHOTOS,
  ...PG_ROOM_PHOTOS,
  ...UNFURNISHED_ROOM_PHOTOS,
  SUNLIT_FLAT_COVER,
  'exterior-01',
  'exterior-02',
] as const;
export type PhotoName = (typeof PHOTO_NAMES)[number];

export async function storePhoto(context: ServiceContext, name: PhotoName): Promise<StoredImage> {
  return storeImage(context, await readFile(new URL(`photos/${name}.jpg`, import.meta.url)));
}
