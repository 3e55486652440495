export const PHOTO_VARIANTS = ['card', 'full'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The top-level storage directory of an image. The public photo route reads only `photos`. */
export type PhotoRoot = 'photos' | 'move-in-photos';

export const MAX_PHOTO_PIXELS = 64_000_000;

/** An encoded image in file storage. Several photo rows can share one. */
export interface StoredImage {
  fileKey: string;
  blurhash: string;
}

export function getPhotoDirectory(fileKey: string, root: PhotoRoot = 'photos'): string {
  return `${root}/${fileKey}`;
}

/** The storage path of one variant. With a leading slash it is a listing photo's URL path. */
export function getPhotoPath(fileKey: string, variant: PhotoVariant, root?: PhotoRoot): string {
  return `${getPhotoDirectory(fileKey, root)}/${variant}.webp`;
}
