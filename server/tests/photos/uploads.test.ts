import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { photos } from '../../src/db/tables/photos.js';
import { encodeImage } from '../../src/integrations/imageEncoder.js';
import { guest } from '../support/apiClient.js';
import { createDraft } from '../support/factories/ownedListings.js';
import { createUser } from '../support/factories/users.js';
import { countStoredFiles, createImage, uploadPhoto } from '../support/images.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const TEN_MEGABYTES = 10 * 1024 * 1024;
const SEED_PHOTO_DIRECTORY = new URL('../../dev/seed/photos/', import.meta.url);

function readSeedPhoto(fileName: string) {
  return readFile(new URL(fileName, SEED_PHOTO_DIRECTORY));
}

/** A decoder ignores the padding after the end of the JPEG data. */
async function createPaddedJpeg(byteCount: number) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

/** Stored as 60×40 with a red left half. Orientation 6 displays that half at the top. */
async function createRotatedPhotoWithGps() {
  const redHalf = { create: { width: 30, height: 40, channels: 3, background: 'red' } } as const;
  return createImage(60, 40)
    .composite([{ input: redHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 54/1 42/1' } })
    .jpeg()
    .toBuffer();
}

describe('encoding', () => {
  it('returns a rotated phone photo upright', async () => {
    const { owner, id } = await createDraft();

    const { body } = await uploadPhoto(owner, id, { content: await createRotatedPhotoWithGps() });

    const image = sharp((await guest.api.get(body.url)).body);
    expect(await image.metadata()).toMatchObject({ width: 40, height: 60 });
    const topRightPixel = image.extract({ left: 35, top: 5, width: 1, height: 1 });
    const [redLevel] = await topRightPixel.raw().toBuffer();
    expect(redLevel).toBeGreaterThan(240);
  });

  it.each(['url', 'thumbnailUrl'])('removes the GPS tags from the file at %s', async (variant) => {
    const { owner, id } = await createDraft();
    const content = await createRotatedPhotoWithGps();

    const { body } = await uploadPhoto(owner, id, { content });

    const storedContent = (await guest.api.get(body[variant])).body;
    expect((await sharp(content).metadata()).exif).toBeDefined();
    expect((await sharp(storedContent).metadata()).exif).toBeUndefined();
  });

  it('serves a photo with immutable cache headers', async () => {
    const { owner, id } = await createDraft();
    const { body } = await uploadPhoto(owner, id);

    const response = await guest.api.get(body.thumbnailUrl);

    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('keeps the card thumbnails of the seed photos under 40 KB on average', async () => {
    const fileNames = (await readdir(SEED_PHOTO_DIRECTORY)).filter((name) => name.endsWith('.jpg'));

    const images = await Promise.all(
      fileNames.map((name) => readSeedPhoto(name).then(encodeImage))
    );

    const totalBytes = images.reduce((sum, { variants }) => sum + variants.card.length, 0);
    expect(totalBytes / images.length).toBeLessThan(40_000);
  }, 60_000);
});

describe('content', () => {
  it.each([
    ['a PNG that is named .jpg', () => createImage().png().toBuffer()],
    ['a JPEG of exactly 10 MB', () => createPaddedJpeg(TEN_MEGABYTES)],
    ['a JPEG of 64 megapixels', () => createImage(8000, 8000).jpeg().toBuffer()],
  ])('accepts %s', async (_description, createContent) => {
    const { owner, id } = await createDraft();

    const response = await uploadPhoto(owner, id, { content: await createContent() });

    expect(response).toMatchObject({ status: 201, body: { position: 0 } });
  });

  it.each([
    ['text', async () => Buffer.from('not a photo'), 422, 'Choose a JPEG or PNG photo.'],
    ['a GIF', () => createImage().gif().toBuffer(), 422, 'Choose a JPEG or PNG photo.'],
    [
      'an empty file',
      async () => Buffer.alloc(0),
      422,
      'This file is empty. Choose another photo.',
    ],
    [
      'a truncated JPEG',
      async () => (await readSeedPhoto('kitchen-01.jpg')).subarray(0, 20_000),
      422,
      'This photo is damaged or incomplete. Choose another one.',
    ],
    [
      'more than 64 megapixels',
      () => createImage(8001, 8000).jpeg().toBuffer(),
      422,
      'Choose a photo of at most 64 megapixels.',
    ],
    [
      'more than 10 MB',
      () => createPaddedJpeg(TEN_MEGABYTES + 1),
      413,
      'Choose a photo of at most 10 MB.',
    ],
  ])('rejects %s and leaves no file', async (_description, createContent, status, message) => {
    const { owner, id } = await createDraft();

    const response = await uploadPhoto(owner, id, { content: await createContent() });

    expect(response).toMatchObject({ status, body: { message } });
    expect(await countStoredFiles()).toBe(0);
  });

  it('rejects a request without a file', async () => {
    const { owner, path } = await createDraft();

    const response = await owner.api.post(`${path}/photos`, {});

    expect(response.body.fieldErrors).toEqual({ photo: 'Choose a photo to upload.' });
  });

  it('rejects a multipart body that ends early', async () => {
    const { owner, path } = await createDraft();

    const response = await owner.api
      .post(`${path}/photos`)
      .type('multipart/form-data; boundary=x')
      .send('--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc');

    expect(response.body.fieldErrors).toEqual({ photo: 'The upload was incomplete. Try again.' });
  });
});

describe('count', () => {
  it('blocks the 11th photo', async () => {
    const { owner, id } = await createDraft(10);

    const response = await uploadPhoto(owner, id);

    expect(response).toMatchObject({ status: 422, body: { message: 'Maximum 10 photos' } });
  });

  it('stores 10 photos and their files when concurrent uploads exceed the limit', async () => {
    const { owner, id, readListing } = await createDraft(8);

    await Promise.all([1, 2, 3, 4, 5].map(() => uploadPhoto(owner, id)));

    expect((await readListing()).photos).toHaveLength(10);
    expect(await countStoredFiles()).toBe(20);
  });

  it('stores one photo for concurrent uploads with the same id', async () => {
    const { owner, id: propertyId } = await createDraft();
    const id = randomUUID();

    const responses = await Promise.all([1, 2].map(() => uploadPhoto(owner, propertyId, { id })));

    expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
    expect(await countStoredFiles()).toBe(2);
  });

  it('answers a retry of the 10th upload with that photo', async () => {
    const { owner, id, photoIds } = await createDraft(10);

    const response = await uploadPhoto(owner, id, { id: photoIds[9] });

    expect(response).toMatchObject({ status: 201, body: { position: 9 } });
  });

  it.each([
    [0, 'photos_position_key'],
    [10, 'photos_position_check'],
  ])('has a constraint against another row at position %i', async (position, constraint) => {
    const { id } = await createDraft(1);

    const insertion = testServer.context.db
      .insert(photos)
      .values({ propertyId: id, position, fileKey: 'key', blurhash: 'hash' });

    await expect(insertion).rejects.toMatchObject({ cause: { constraint } });
  });
});

it("answers 404 to an upload to another owner's listing", async () => {
  const { id } = await createDraft();

  expect((await uploadPhoto(await createUser(), id)).status).toBe(404);
});
