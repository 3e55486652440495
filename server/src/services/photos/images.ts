import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/client.js';
import type { PhotoRow } from '../../db/tables/photos.js';
import type { PropertyRow } from '../../db/tables/properties.js';
import { NotFoundError } from '../../domain/errors.js';
import type { FileContent } from '../../domain/files.js';
import {
  getPhotoDirectory,
  getPhotoPath,
  PHOTO_VARIANTS,
  type PhotoRoot,
  type PhotoVariant,
  type StoredImage,
} from '../../domain/photos.js';
import { encodeImage } from '../../integrations/imageEncoder.js';
import { isImageReferenced } from '../../repositories/photos.js';
import type { ImageSet, Photo } from '../../schemas/photos.js';
import type { ServiceContext } from '../context.js';

export function toImageSet({ fileKey, blurhash }: StoredImage): ImageSet {
  return {
    url: `/${getPhotoPath(fileKey, 'full')}`,
    thumbnailUrl: `/${getPhotoPath(fileKey, 'card')}`,
    blurhash,
  };
}

/** Returns null for a draft that has no photo. */
export function toCover({
  coverFileKey,
  coverBlurhash,
}: Pick<PropertyRow, 'coverFileKey' | 'coverBlurhash'>): ImageSet | null {
  if (coverFileKey === null || coverBlurhash === null) return null;
  return toImageSet({ fileKey: coverFileKey, blurhash: coverBlurhash });
}

export function toPhoto(photo: PhotoRow): Photo {
  return { id: photo.id, position: photo.position, ...toImageSet(photo) };
}

export async function storeImage(
  { fileStorage }: ServiceContext,
  content: Buffer,
  root?: PhotoRoot
): Promise<StoredImage> {
  const { variants, blurhash } = await encodeImage(content);
  const fileKey = randomUUID();
  try {
    for (const variant of PHOTO_VARIANTS) {
      await fileStorage.writeFile(getPhotoPath(fileKey, variant, root), variants[variant]);
    }
  } catch (error) {
    await fileStorage.deleteDirectory(getPhotoDirectory(fileKey, root));
    throw error;
  }
  return { fileKey, blurhash };
}

/**
 * Stores `content`, then runs `attachImage` in a transaction. The files are deleted again unless
 * that transaction commits a row that `isImageReferenced` finds.
 */
export async function storeAndAttachImage<Result>(
  context: ServiceContext,
  content: Buffer,
  attachImage: (tx: Transaction, image: StoredImage) => Promise<Result>,
  root?: PhotoRoot
): Promise<Result> {
  const image = await storeImage(context, content, root);
  try {
    return await context.db.transaction((tx) => attachImage(tx, image));
  } finally {
    await deleteUnreferencedImage(context, image.fileKey, root);
  }
}

export async function readImage(
  { fileStorage }: ServiceContext,
  fileKey: string,
  variant: PhotoVariant,
  root?: PhotoRoot
): Promise<FileContent> {
  const content = await fileStorage.readFile(getPhotoPath(fileKey, variant, root));
  if (!content) throw new NotFoundError('photo');
  return { content };
}

export async function deleteUnreferencedImage(
  { db, fileStorage }: ServiceContext,
  fileKey: string,
  root?: PhotoRoot
): Promise<void> {
  if (await isImageReferenced(db, fileKey)) return;
  await fileStorage.deleteDirectory(getPhotoDirectory(fileKey, root));
}
