import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('an owner archives a listing and relists it as a draft', async ({ page, signInAs }) => {
  const owner = await signInAs(ACCOUNTS.owner);
  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Owner' }).click();
  await page.getByRole('tab', { name: 'Listings' }).click();
  await page.getByRole('button', { name: 'Bright 2 BHK near ITPL' }).click();

  await page.getByRole('button', { name: 'Archive listing' }).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await page.getByRole('button', { name: 'Relist' }).click();

  await expect(page).toHaveURL(/listings\/edit/);
  const { items } = await owner.get('/owner/properties?status=draft');
  expect(items).toContainEqual(expect.objectContaining({ title: 'Bright 2 BHK near ITPL' }));
});
