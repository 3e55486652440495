import { ACCOUNTS } from '../support/accounts';
import { findSeededBooking, signAgreement, submitSignature } from '../support/bookings';
import { expect, test } from '../support/fixtures';
import { enlargeResponses } from '../support/longContent';
import { goOffline } from '../support/network';
import { capturePath, captureScreen } from '../support/screenshots';

test('agreement', async ({ page, api, signInAs }) => {
  const { agreementId } = await findSeededBooking(
    await signInAs(ACCOUNTS.bookingTenant),
    'tenant_to_sign'
  );
  await page.goto(`/agreements/${agreementId}`);
  await expect(page.getByText('Not signed')).toBeVisible();
  await captureScreen(page, 'agreements/unsigned');

  await page.getByRole('button', { name: 'Read all terms and house rules' }).click();
  await captureScreen(page, 'agreements/terms');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  await expect(page.getByText('Tick the box to agree to the terms.')).toBeVisible();
  await captureScreen(page, 'agreements/form-error');

  await submitSignature(page, 'Kavya Reddy');
  await expect(page.getByText('Tenant signed')).toBeVisible();
  await captureScreen(page, 'agreements/tenant-signed');

  await signAgreement(await api.signIn(ACCOUNTS.owner), agreementId);
  await page.reload();
  await expect(page.getByText('Fully signed')).toBeVisible();
  await captureScreen(page, 'agreements/fully-signed');

  await goOffline(page, api);
  await expect(page.getByText('Reconnect to download the PDF.')).toBeVisible();
  await captureScreen(page, 'agreements/offline');
});

test('agreement with long names and large amounts', async ({ page, api, signInAs }) => {
  const { agreementId } = await findSeededBooking(await signInAs(ACCOUNTS.activeTenant), 'active');
  await enlargeResponses(page, api, '/agreements');
  await capturePath(page, `/agreements/${agreementId}`, 'Fully signed', 'agreements/long');
});
