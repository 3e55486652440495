import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestUser } from './factories/users.js';
import { testServer } from './testServer.js';

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } });
}

const SMALL_JPEG = await createImage().jpeg().toBuffer();

interface PhotoFields {
  content?: Buffer;
  id?: string;
}

function postPhoto(user: TestUser, path: string, { content = SMALL_JPEG, ...fields }: PhotoFields) {
  return user.api
    .post(path)
    .field(fields)
    .attach('photo', content, { filename: 'photo.jpg', contentType: 'image/jpeg' });
}

export function uploadPhoto(owner: TestUser, propertyId: string, fields: PhotoFields = {}) {
  return postPhoto(owner, `/properties/${propertyId}/photos`, fields);
}

export function uploadRoomPhoto(tenant: TestUser, roomPath: string, fields: PhotoFields = {}) {
  return postPhoto(tenant, `${roomPath}/photos`, fields);
}

/** Each stored image has two files, one per variant. */
export async function countStoredFiles() {
  const { directory } = testServer.config.storage as { directory: string };
  const paths = await readdir(directory, { recursive: true }).catch(() => []);
  return paths.filter((path) => path.endsWith('.webp')).length;
}
