import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { EditableListing } from '../../types/api';
import type { ApiClient } from './apiClient';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../../server/dev/seed/photos');

export const NEW_LISTING_TITLE = 'Quiet 2 BHK by Agara Lake';

/** Every second seed photo, so that neighbours show different rooms. */
function getPhotoPaths(photoCount: number) {
  return readdirSync(PHOTO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.jpg'))
    .filter((_fileName, index) => index % 2 === 0)
    .slice(0, photoCount)
    .map((fileName) => path.join(PHOTO_DIRECTORY, fileName));
}

export async function openNextStep(page: Page) {
  await page.getByRole('button', { name: /^Next:/ }).click();
}

export async function fillBasics(page: Page) {
  await page.getByRole('radio', { name: '2 BHK' }).click();
  await page.getByLabel('Title').fill(NEW_LISTING_TITLE);
}

export async function fillAddress(page: Page) {
  await page.getByLabel('Locality').fill('HSR Layout');
  await page.getByLabel('Full address').fill('14, Lakeview Apartments, 5th Main, 560102');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('button', { name: 'Move pin' })).toBeVisible();
}

export async function choosePhotos(page: Page, photoCount: number) {
  await page.getByRole('button', { name: 'Add photos' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(getPhotoPaths(photoCount));
}

export async function addPhotos(page: Page, photoCount: number) {
  await choosePhotos(page, photoCount);
  await expect(page.getByText(`${photoCount} of 10`)).toBeVisible();
}

export async function fillAmounts(page: Page) {
  await page.getByLabel('Monthly rent').fill('25k');
  await page.getByLabel('Security deposit').fill('1.5 lakh');
  await page.getByLabel('Booking token').fill('Rs. 5000/-');
}

/** Leaves the wizard on its third step, with the photos added. */
export async function completeStepsUpToPhotos(page: Page, photoCount: number) {
  await fillBasics(page);
  await openNextStep(page);
  await fillAddress(page);
  await openNextStep(page);
  await addPhotos(page, photoCount);
}

/** Holds a photo and moves it over the cover. `page.mouse.up()` drops it. */
export async function dragPhotoOverCover(page: Page, photoName: string) {
  await page.getByRole('button', { name: photoName, exact: true }).hover();
  const cover = await page.getByRole('button', { name: 'Cover photo' }).boundingBox();
  await page.mouse.down();
  // The gesture itself is a long press.
  await page.waitForTimeout(600);
  await page.mouse.move(cover!.x + cover!.width / 2, cover!.y + cover!.height / 2, { steps: 8 });
}

export async function listOwnListings(owner: ApiClient): Promise<EditableListing[]> {
  const { items } = await owner.get('/owner/properties');
  return Promise.all(
    items.map(({ id }: EditableListing) => owner.get(`/properties/${id}/editable`))
  );
}
