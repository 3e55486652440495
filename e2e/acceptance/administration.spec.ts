import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findCity } from '../support/listings';

const PENDING_TITLE = 'Bright 2 BHK near ITPL';

test('check 6: an approved listing appears in search and its owner is notified', async ({
  page,
  signInAs,
}) => {
  await signInAs(ACCOUNTS.admin);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Admin console' }).click();
  await page.getByRole('button', { name: PENDING_TITLE }).click();

  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Approved. The listing is live.')).toBeVisible();

  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/search?open=search');
  await page.getByRole('searchbox').fill(PENDING_TITLE);
  await page.getByRole('searchbox').press('Enter');
  await expect(
    page.getByRole('button', { name: PENDING_TITLE }).filter({ hasText: '₹28,000' })
  ).toBeVisible();

  await signInAs(ACCOUNTS.owner);
  await page.goto('/notifications');
  await page.getByText(`${PENDING_TITLE} is verified`).click();
  await expect(page.getByRole('heading', { name: PENDING_TITLE })).toBeVisible();
});

test('a new collection reaches tenants with its homes in the chosen order', async ({
  page,
  api,
  signInAs,
}) => {
  await signInAs(ACCOUNTS.admin);
  const city = await findCity(api, 'Bengaluru');
  const [first, second] = (await api.get(`/properties?cityId=${city.id}&sort=newest`)).items;
  await page.goto('/admin/collections');

  await page.getByRole('button', { name: 'New collection' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Staff picks');
  await page.getByRole('button', { name: 'Choose homes' }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: `Move ${second.title} up` }).click();
  await page.getByRole('button', { name: 'Save collection' }).click();

  await expect(page.getByRole('button', { name: 'Staff picks 2 homes' })).toBeVisible();
  const { items } = await api.get(`/collections?cityId=${city.id}`);
  const homes = await api.get(`/collections/${items.at(-1).id}/homes`);
  expect(homes.items).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test('an admin finds a user by phone and makes them a guide', async ({ page, api, signInAs }) => {
  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin/users');

  await page.getByRole('searchbox').fill('91234 56781');
  await page.getByRole('button', { name: 'Rohit Sharma' }).click();
  await page.getByRole('switch', { name: 'Guide' }).click();
  await page.getByRole('button', { name: 'Grant' }).click();

  await expect(page.getByRole('switch', { name: 'Guide' })).toBeChecked();
  expect((await api.signIn(ACCOUNTS.newTenant)).session.user.roles).toContain('guide');
});
