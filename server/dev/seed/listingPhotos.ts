import type { PropertyRow } from '../../src/db/tables/properties.js';
import {
  BEDROOM_PHOTOS,
  KITCHEN_PHOTOS,
  LIVING_ROOM_PHOTOS,
  PG_ROOM_PHOTOS,
  UNFURNISHED_ROOM_PHOTOS,
  type PhotoName,
} from './photoFiles.js';
import { getCyclicItem } from './random.js';

export type HomeLayout = Pick<PropertyRow, 'type' | 'bhk' | 'furnishing'>;

/** Returns photos that suit the home, cover first. Consecutive values of `index` differ in cover. */
export function selectPhotos({ type, bhk, furnishing }: HomeLayout, index: number): PhotoName[] {
  const takePhotos = (names: readonly PhotoName[], count = 1): PhotoName[] =>
    Array.from({ length: count }, (_, offset) => getCyclicItem(names, index + offset));
  const exterior = type === 'house' ? 'exterior-02' : 'exterior-01';
  const sharedAreas: PhotoName[] = [...takePhotos(KITCHEN_PHOTOS), exterior];

  if (type === 'pg') return [...takePhotos(PG_ROOM_PHOTOS, 2), ...sharedAreas];
  if (furnishing === 'unfurnished') return takePhotos([...UNFURNISHED_ROOM_PHOTOS, exterior], 3);
  if (bhk === 0) return [...takePhotos(BEDROOM_PHOTOS), ...sharedAreas];
  return [...takePhotos(LIVING_ROOM_PHOTOS), ...takePhotos(BEDROOM_PHOTOS, bhk), ...sharedAreas];
}
