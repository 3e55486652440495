import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { findSunlitFlat, SUNLIT_FLAT_TITLE } from '../support/listings';
import { advanceToVisit, scheduleVisit } from '../support/visits';

test("check 7: a booked visit is Requested, then Scheduled with the guide's name", async ({
  page,
  api,
  signInAs,
}) => {
  const visitCard = page.getByTestId('visit-card').filter({ hasText: SUNLIT_FLAT_TITLE });
  const listing = await findSunlitFlat(api);
  await signInAs(ACCOUNTS.newTenant);
  await page.goto(`/homes/${listing.id}`);

  await page.getByRole('button', { name: 'Book visit' }).click();
  await page.getByRole('button', { name: 'Confirm visit' }).click();

  await expect(page.getByRole('tab', { name: 'Upcoming', selected: true })).toBeVisible();
  await expect(visitCard).toContainText('Requested');

  await signInAs(ACCOUNTS.admin);
  await page.goto('/admin');
  await page.getByRole('button', { name: /to assign/ }).click();
  await visitCard.getByRole('button', { name: 'Assign' }).click();
  await page.getByRole('button', { name: 'Assign Divya Hegde' }).click();
  await expect(visitCard).toBeHidden();

  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/visits');
  await expect(visitCard).toContainText('Scheduled');
  await expect(visitCard.getByText('Divya')).toBeVisible();
  await expect(visitCard.getByRole('button', { name: 'Call Divya' })).toBeVisible();
});

test('a guide sets a meeting point and completes a visit, and the tenant goes on to book', async ({
  page,
  api,
  signInAs,
}) => {
  const visitCard = page.getByTestId('visit-card').filter({ hasText: SUNLIT_FLAT_TITLE });
  const visit = await scheduleVisit(api, ACCOUNTS.unassignedGuide);
  await signInAs(ACCOUNTS.unassignedGuide);
  await page.goto('/profile');

  await page.getByRole('button', { name: 'Guide tasks' }).click();
  await page.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(visitCard).toContainText('302, Kaveri Residency, 24th Main');
  await visitCard.getByRole('button', { name: 'Add a meeting point' }).click();
  await page.getByLabel('Landmark').fill('BDA Complex, main gate');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(visitCard).toContainText('Meet at BDA Complex, main gate');

  await advanceToVisit(api, visit, 61);
  await page.reload();
  await visitCard.getByRole('button', { name: 'Completed' }).click();
  await expect(page.getByRole('heading', { name: 'Done today' })).toBeVisible();

  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/visits');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(visitCard).toContainText('Completed');
  await visitCard.getByRole('button', { name: 'Book now' }).click();
  await expect(page.getByRole('radio', { name: /11 months/ })).toBeVisible();
});

test('a rescheduled visit has its new time and waits for a guide again', async ({
  page,
  api,
  signInAs,
}) => {
  await scheduleVisit(api, ACCOUNTS.unassignedGuide);
  await signInAs(ACCOUNTS.newTenant);
  await page.goto('/visits');

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').last().click();
  await page.getByRole('radio', { name: '5:00 PM' }).click();
  await page.getByRole('button', { name: 'Confirm new time' }).click();

  await expect(page.getByRole('button', { name: '5:00 PM Requested' })).toBeVisible();
});
