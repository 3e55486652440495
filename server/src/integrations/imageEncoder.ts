import { encode } from 'blurhash';
import sharp from 'sharp';
import { ValidationError } from '../domain/errors.js';
import { MAX_PHOTO_PIXELS, type PhotoVariant } from '../domain/photos.js';

const FULL_SIZE = { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true } as const;
const CARD_SIZE = { width: 720, height: 480, fit: 'cover' } as const;
const BLURHASH_SAMPLE_SIZE = 24;

interface EncodedImage {
  variants: Record<PhotoVariant, Buffer>;
  blurhash: string;
}

function rejectPhoto(message: string): never {
  throw new ValidationError({ photo: message });
}

async function validateImageHeader(content: Buffer): Promise<void> {
  if (content.length === 0) rejectPhoto('This file is empty. Choose another photo.');
  const header = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(() => undefined);
  if (header?.format !== 'jpeg' && header?.format !== 'png') {
    rejectPhoto('Choose a JPEG or PNG photo.');
  }
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    rejectPhoto(`Choose a photo of at most ${MAX_PHOTO_PIXELS / 1_000_000} megapixels.`);
  }
}

async function computeBlurhash(content: Buffer): Promise<string> {
  const pixels = await sharp(content)
    .resize(BLURHASH_SAMPLE_SIZE, BLURHASH_SAMPLE_SIZE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return encode(new Uint8ClampedArray(pixels), BLURHASH_SAMPLE_SIZE, BLURHASH_SAMPLE_SIZE, 4, 3);
}

/** Re-encodes a JPEG or PNG as upright WebP variants. sharp writes no EXIF unless asked to. */
export async function encodeImage(content: Buffer): Promise<EncodedImage> {
  await validateImageHeader(content);

  const image = sharp(content, { autoOrient: true, failOn: 'error' }).flatten({
    background: 'white',
  });
  const [full, card] = await Promise.all([
    image.clone().resize(FULL_SIZE).webp({ quality: 78 }).toBuffer(),
    image.clone().resize(CARD_SIZE).webp({ quality: 62 }).toBuffer(),
  ]).catch(() => rejectPhoto('This photo is damaged or incomplete. Choose another one.'));

  return { variants: { full, card }, blurhash: await computeBlurhash(card) };
}
