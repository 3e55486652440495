import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { SUNLIT_FLAT_TITLE } from '../support/listings';

test("check 1: with location granted, Home shows the city's verified listings", async ({
  page,
}) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Bengaluru, change city' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Near you' })).toBeVisible();
  await expect(page.getByTestId('listing-card')).toHaveText(Array(8).fill(/Verified.*HSR Layout/));
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('check 2: the city picker appears, and Home loads the chosen city', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Choose your city' })).toBeVisible();

    await page.getByRole('searchbox').fill('bombay');
    await page.getByRole('button', { name: 'Mumbai' }).click();

    await expect(page.getByRole('heading', { name: 'New in Mumbai' })).toBeVisible();
    await expect(page.getByTestId('listing-card').first()).toContainText('Andheri West');
  });
});

test('a manually chosen city survives a restart in another city', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Bengaluru, change city' }).click();
  await page.getByRole('button', { name: 'Pune' }).click();
  await page.getByRole('heading', { name: 'New in Pune' }).waitFor();

  await page.reload();

  await expect(page.getByTestId('listing-card').first()).toContainText('Kothrud');
});

test('a tenant saves two homes and compares their cash before move-in', async ({
  page,
  signInAs,
}) => {
  const titles = [SUNLIT_FLAT_TITLE, 'Airy 1 BHK near the lake'];
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/');

  for (const title of titles) {
    const card = page.getByTestId('listing-card').filter({ hasText: title });
    await card.getByRole('button', { name: 'Save this home' }).click();
  }
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('button', { name: 'Compare' }).click();
  for (const title of titles) await page.getByRole('checkbox', { name: title }).click();
  await page.getByRole('button', { name: 'Compare 2 homes' }).click();

  await expect(page.getByLabel('Cash before move-in')).toHaveText(['₹80,000', '₹66,500']);
});
