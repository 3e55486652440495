import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findCity } from '../support/listings';

test('an admin opens a city with slots and a guide', async ({ page, api, signInAs }) => {
  const admin = await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');
  await page.getByRole('button', { name: /^Cities/ }).click();
  await page.getByRole('button', { name: 'Add city' }).click();
  await page.getByLabel('City name').fill('Mysuru');
  await page.getByRole('button', { name: /^State/ }).click();
  await page.getByRole('radio', { name: 'Karnataka' }).click();
  await page.getByLabel('Centre latitude').fill('12.2958° N');
  await page.getByLabel('Centre longitude').fill('76.6394° E');
  await page.getByRole('button', { name: 'Save city' }).click();
  await expect(page.getByRole('button', { name: 'Mysuru Karnataka' })).toBeVisible();

  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: 'Add slots' }).click();
  await page.getByRole('button', { name: 'More visits at 10:00 AM' }).click();
  await page.getByRole('button', { name: 'Copy to all days' }).click();
  await page.getByRole('button', { name: 'Save slots' }).click();
  await expect(page.getByText('Slots updated')).toBeVisible();

  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: 'Add guide' }).click();
  await page.getByRole('searchbox').fill('Rohit Sharma');
  await page.getByRole('button', { name: 'Rohit Sharma' }).click();
  await page.getByRole('switch', { name: 'Guide' }).click();
  await page.getByRole('button', { name: 'Grant' }).click();
  await page.getByRole('button', { name: 'Shows homes in: Any city' }).click();
  await page.getByRole('radio', { name: 'Mysuru' }).click();

  await expect(page.getByRole('button', { name: /Rohit Sharma.*Mysuru/ })).toBeVisible();
  const city = await findCity(api, 'Mysuru');
  expect(await admin.get(`/admin/summary?cityId=${city.id}`)).toMatchObject({
    dailySlotCounts: [1],
    guideCount: 1,
  });
});

test('an admin reorders and deletes collections', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  const city = await findCity(api);
  const [first, second, third] = (await api.get(`/collections?cityId=${city.id}`)).items;
  await page.goto('/admin/collections');

  await page.getByRole('button', { name: `Move ${third.title} to the top` }).click();
  await page.getByRole('button', { name: new RegExp(`^${first.title}`) }).click();
  await page.getByRole('button', { name: 'Delete collection' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Collections' })).toBeVisible();
  await expect(page.getByText(first.title)).toHaveCount(0);
  const { items } = await api.get(`/collections?cityId=${city.id}`);
  expect(items.slice(0, 2)).toMatchObject([{ id: third.id }, { id: second.id }]);
});
