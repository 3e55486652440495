import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { dragMouse, getResultCards, openResults, submitSearch } from '../support/search';

const SLIDER_STEP_COUNT = 29;

async function dragRentThumb(page: Page, fromStep: number, toStep: number) {
  const slider = page.getByTestId('rent-slider');
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  const stepWidth = (width - 2) / SLIDER_STEP_COUNT;
  await dragMouse(
    page,
    { x: x + 1 + fromStep * stepWidth, y: y + height / 2 },
    (toStep - fromStep) * stepWidth
  );
}

function readRupees(cardText: string) {
  return Number(/₹([\d,]+) \/month/.exec(cardText)![1]!.replaceAll(',', ''));
}

function getMarkers(page: Page) {
  return page.getByTestId('map').getByRole('button');
}

async function countMarkedHomes(page: Page) {
  const labels = await getMarkers(page).evaluateAll((markers) =>
    markers.map((marker) => marker.ariaLabel)
  );
  return labels.reduce((sum, label) => sum + Number(/(\d+) home/.exec(label!)![1]), 0);
}

test('check 3: 2 BHK and ₹15,000–25,000 leave only matching cards', async ({ page }) => {
  await openResults(page);
  await page.getByRole('button', { name: 'Filters, 0 applied' }).click();
  const filteredResponse = page.waitForResponse(
    /\/properties\?(?=.*bhk=2)(?=.*rentMin=1500000)(?=.*rentMax=2500000)/
  );

  await page.getByRole('checkbox', { name: '2', exact: true }).click();
  await dragRentThumb(page, 0, 9);
  await dragRentThumb(page, 29, 14);
  const { totalCount } = await (await filteredResponse).json();
  await page.getByRole('button', { name: `Show ${totalCount} homes` }).click();

  // The list renders only the cards that fit, so the window grows to hold them all.
  await page.setViewportSize({ width: 390, height: 400 * (totalCount + 1) });
  await expect(getResultCards(page)).toHaveCount(totalCount);
  await expect(getResultCards(page).getByText('2 BHK', { exact: true })).toHaveCount(totalCount);
  const rents = (await getResultCards(page).allTextContents()).map(readRupees);
  expect(rents.filter((rent) => rent < 15_000 || rent > 25_000)).toEqual([]);
});

test('a typed search becomes removable chips', async ({ page }) => {
  await openResults(page);

  await submitSearch(page, 'ladies pg kormangala');
  await page.getByRole('button', { name: 'Remove For women' }).click();

  await expect(page.getByRole('button', { name: /^Remove / })).toContainText(['Koramangala', 'PG']);
  await expect(getResultCards(page).first()).toContainText('Koramangala');
});

test('the markers count the same homes as the list', async ({ page }) => {
  await openResults(page);
  await submitSearch(page, 'flat koramangala');
  await expect(getResultCards(page).first()).toContainText('Koramangala');
  const countText = await page.getByRole('heading', { name: /^\d+ homes$/ }).innerText();

  await page.getByRole('button', { name: 'Map', exact: true }).click();

  await expect.poll(() => countMarkedHomes(page)).toBe(parseInt(countText));
});

test('a cluster opens to price markers, and a marker to its home', async ({ page }) => {
  await openResults(page);
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await page
    .getByRole('button', { name: /^Zoom in on [2-9] homes/ })
    .first()
    .click();
  const marker = page.getByRole('button', { name: /^1 home at/ }).last();
  const rent = await marker.innerText();

  await marker.click();

  await expect(getResultCards(page).first()).toContainText(`${rent} /month`);
});

test('dragging the map away from the homes says that there are none', async ({ page }) => {
  await openResults(page);
  await submitSearch(page, 'hebbal');
  await expect(getResultCards(page).first()).toContainText('Hebbal');
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(getMarkers(page).first()).toBeVisible();

  await dragMouse(page, { x: 385, y: 180 }, -380);
  await dragMouse(page, { x: 385, y: 180 }, -380);

  await expect(page.getByText('No homes here')).toBeVisible();
});
