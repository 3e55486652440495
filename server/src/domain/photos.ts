export const PHOTO_VARIANTS = ['card', 'full'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export const MAX_PHOTO_PIXELS = 64_000_000;

/** An encoded image in file storage. Several photo rows can share one. */
export interface StoredImage {
  fileKey: string;
  blurhash: string;
}

export function getPhotoDirectory(fileKey: string): string {
  return `photos/${fileKey}`;
}

/** The storage path of one variant. With a leading slash it is also its URL path. */
export function getPhotoPath(fileKey: string, variant: PhotoVariant): string {
  return `${getPhotoDirectory(fileKey)}/${variant}.webp`;
}
