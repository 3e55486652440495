import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestUser } from './factories/users.js';
import { testServer } from './testServer.js';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } });
}

const SMALL_JPEG = await createImage().jpeg().toBuffer();

export function uploadPhoto(
  owner: TestUser,
  propertyId: string,
  { content = SMALL_JPEG, ...fields }: { content?: Buffer; id?: string } = {}
) {
  return owner.api
    .post(`/properties/${propertyId}/photos`)
    .field(fields)
    .attach('photo', content, { filename: 'photo.jpg', contentType: 'image/jpeg' });
}

/** Each stored image has two files, one per variant. */
export async function countStoredFiles() {
  const { directory } = testServer.config.storage as { directory: string };
  const paths = await readdir(directory, { recursive: true }).catch(() => []);
  return paths.filter((path) => path.endsWith('.webp')).length;
}
