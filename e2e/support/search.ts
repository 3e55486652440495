import { expect, type Page } from '@playwright/test';

/** Home stays mounted under the results, with cards of its own. */
export function getResultCards(page: Page) {
  return page.getByTestId('results').getByTestId('listing-card');
}

export async function openResults(page: Page) {
  await page.goto('/search');
  await expect(getResultCards(page).first()).toBeVisible();
}

export async function typeSearch(page: Page, text: string) {
  await page.getByRole('button', { name: /^Search: / }).click();
  await page.getByRole('searchbox').fill(text);
}

export async function submitSearch(page: Page, text: string) {
  await typeSearch(page, text);
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('searchbox')).toBeHidden();
}

export async function chooseRentLimit(page: Page, limit: 'Min' | 'Max', amount: string) {
  const sheet = page.getByRole('dialog', { name: `${limit} rent` });
  await page.getByRole('button', { name: `${limit}: ` }).click();
  await sheet.getByRole('radio', { name: amount, exact: true }).click();
  await expect(sheet).toBeHidden();
}

export async function dragMouse(page: Page, start: { x: number; y: number }, offsetX: number) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offsetX, start.y, { steps: 8 });
  await page.mouse.up();
}
