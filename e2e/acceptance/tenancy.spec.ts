import type { Page } from '@playwright/test';
import type { Booking } from '../../types/api';
import { addDaysToDate } from '../../utils/dates';
import { ACCOUNTS } from '../support/accounts';
import type { SignedInApiClient, TestApi } from '../support/apiClient';
import { submitSignature } from '../support/bookings';
import { downloadWithButton } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { SUNLIT_FLAT_TITLE } from '../support/listings';
import { completeCheckout } from '../support/payments';
import { getResultCards, openResults, submitSearch } from '../support/search';
import { advanceToVisit } from '../support/visits';

const TENANT_EMAIL = ACCOUNTS.newTenant;
const TENANCY_TIMEOUT_MS = 300_000;

interface Journey {
  page: Page;
  api: TestApi;
  signInAs: (email: string) => Promise<SignedInApiClient>;
}

async function openAppAs({ page, signInAs }: Journey, email: string, path: string) {
  const client = await signInAs(email);
  await page.goto(path);
  return client;
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

async function advanceToEvening(api: TestApi, date: string) {
  await api.advanceClockTo(Date.parse(`${date}T21:00:00+05:30`));
}

async function readBooking(api: TestApi): Promise<Booking> {
  const tenant = await api.signIn(TENANT_EMAIL);
  const { items } = await tenant.get('/bookings');
  return tenant.get(`/bookings/${items[0].id}`);
}

async function findHomeInSearch({ page, signInAs }: Journey) {
  await signInAs(TENANT_EMAIL);
  await openResults(page);
  await submitSearch(page, SUNLIT_FLAT_TITLE);
  await getResultCards(page).getByText(SUNLIT_FLAT_TITLE, { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Book now' })).toBeEnabled();
}

async function visitHome(journey: Journey) {
  const { page, api } = journey;
  const visitCard = page.getByTestId('visit-card').filter({ hasText: SUNLIT_FLAT_TITLE });
  await pressButtons(page, 'Book visit', /^Confirm visit/);
  await expect(visitCard).toContainText('Requested');

  await openAppAs(journey, ACCOUNTS.admin, '/admin/visits');
  await visitCard.getByRole('button', { name: 'Assign' }).click();
  await pressButtons(page, 'Assign Divya Hegde');
  await expect(visitCard).toBeHidden();

  const { items } = await (await api.signIn(TENANT_EMAIL)).get('/visits');
  await advanceToVisit(api, items[0], 61);
  await openAppAs(journey, ACCOUNTS.unassignedGuide, '/guide');
  await visitCard.getByRole('button', { name: 'Completed' }).click();
  await expect(page.getByRole('heading', { name: 'Done today' })).toBeVisible();
}

async function bookAndSign(journey: Journey) {
  const { page } = journey;
  await openAppAs(journey, TENANT_EMAIL, '/visits?view=past');
  await pressButtons(page, /^Book now/);
  await page.getByRole('radio', { name: '6 months' }).click();
  await pressButtons(page, 'Pay token ₹5,000');
  await completeCheckout(page);
  await pressButtons(page, 'Review and sign');
  await submitSignature(page, 'Rohit Sharma');
  await expect(page.getByText('Tenant signed')).toBeVisible();

  await openAppAs(journey, ACCOUNTS.owner, '/owner');
  await pressButtons(page, `Sign the agreement for ${SUNLIT_FLAT_TITLE}`);
  await submitSignature(page, 'Meera Iyer');
  await expect(page.getByText('Fully signed')).toBeVisible();
}

async function payMoveInDues(journey: Journey, booking: Booking) {
  const { page } = journey;
  await openAppAs(journey, TENANT_EMAIL, `/bookings/${booking.id}`);
  await pressButtons(page, 'Pay deposit ₹55,000');
  await completeCheckout(page);
  await pressButtons(page, /^Pay \w+ rent ₹20,000/);
  await completeCheckout(page);
  await expect(page.getByRole('heading', { name: 'Lease active' })).toBeVisible();
}

async function recordMoveIn(journey: Journey, booking: Booking) {
  const { page, api } = journey;
  await advanceToEvening(api, booking.moveIn);
  await openAppAs(journey, TENANT_EMAIL, `/bookings/${booking.id}`);
  await pressButtons(page, /Move-in record/, /Kitchen/);
  await page.getByRole('radio', { name: 'Good' }).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('The chimney is new.');
  await pressButtons(page, 'Done', 'Send to owner', 'Send');
  await expect(page.getByText('In review')).toBeVisible();

  await openAppAs(journey, ACCOUNTS.owner, '/owner');
  await pressButtons(page, /^Review: .*move-in/i, 'Accept', 'Yes, accept');
  await expect(page.getByText(/This record is final/)).toBeVisible();
}

async function payOutOwner(journey: Journey, booking: Booking) {
  const { page, api } = journey;
  const owner = await api.signIn(ACCOUNTS.owner);
  const { paidOutPaise, payablePaise } = await owner.get('/payouts/summary');
  await advanceToEvening(api, addDaysToDate(booking.moveIn, 2));

  await openAppAs(journey, ACCOUNTS.admin, '/admin');
  await pressButtons(page, /Owner payouts/, 'Start payout to Meera Iyer', 'Yes, start');
  await page.getByLabel('UTR', { exact: true }).fill('700812345678');
  await pressButtons(page, 'Mark as paid');
  await expect(page.getByLabel('UTR: 700812345678')).toBeVisible();
  expect(await owner.get('/payouts/summary')).toMatchObject({
    payablePaise: 0,
    paidOutPaise: paidOutPaise + payablePaise + 80_000_00,
  });
}

async function payMonthlyRent(journey: Journey, booking: Booking) {
  const { page, api } = journey;
  const laterRents = booking.payments.filter(({ type }) => type === 'rent').slice(1);
  expect(laterRents).toHaveLength(5);

  for (const { id, dueDate } of laterRents) {
    await advanceToEvening(api, dueDate);
    const tenant = await openAppAs(journey, TENANT_EMAIL, '/');
    await pressButtons(page, 'Pay: Rent due today');
    await completeCheckout(page);
    await expect.poll(() => tenant.get(`/payments/${id}`)).toMatchObject({ status: 'paid' });
  }
}

async function downloadRentReceipts({ page }: Journey) {
  await page.goto('/payments');
  const file = await downloadWithButton(
    page.getByRole('button', { name: /Download PDF of rent receipts/ }).first()
  );
  expect(file.content).toMatch(/^%PDF-/);
}

async function reachEndOfTerm(journey: Journey, booking: Booking) {
  const { page, api } = journey;
  await advanceToEvening(api, addDaysToDate(booking.endDate, 1));
  await openAppAs(journey, TENANT_EMAIL, '/notifications');
  await page.getByText('Your lease ends soon').click();
  await expect(page.getByRole('heading', { name: 'Lease ended' })).toBeVisible();
}

async function agreeOnSettlement(journey: Journey, booking: Booking) {
  const { page } = journey;
  await openAppAs(journey, ACCOUNTS.owner, `/bookings/${booking.id}`);
  await pressButtons(page, /^Deposit settlement/, 'Propose a settlement', 'Add a deduction');
  await page.getByLabel('Reason').fill('Broken chimney glass');
  await page.getByLabel('Amount').fill('2.5k');
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await pressButtons(page, 'Save deduction', 'Propose to return ₹57,500');
  await expect(page.getByText('Proposed', { exact: true })).toBeVisible();

  await openAppAs(journey, TENANT_EMAIL, '/');
  await pressButtons(page, 'Review: Deposit proposal');
  await expect(page.getByText('The chimney is new.')).toBeVisible();
  await pressButtons(page, 'Accept');
  await page.getByLabel('Your UPI ID (optional)').fill('rohit@okbank');
  await pressButtons(page, 'Accept ₹57,500');
  await expect(page.getByText('Waiting for the owner’s transfer')).toBeVisible();
}

async function returnDeposit(journey: Journey) {
  const { page } = journey;
  await openAppAs(journey, ACCOUNTS.owner, '/owner');
  await pressButtons(page, 'Return: Return the deposit');
  await expect(page.getByText('rohit@okbank')).toBeVisible();
  await pressButtons(page, 'Record the transfer');
  await page.getByLabel('UTR', { exact: true }).fill('719012345678');
  await pressButtons(page, 'Save UTR');
  await expect(page.getByText('Waiting for the tenant to confirm')).toBeVisible();

  await openAppAs(journey, TENANT_EMAIL, '/');
  await pressButtons(page, 'Confirm: Deposit sent', 'I have received it', 'Yes, I received it');
  await expect(page.getByText('The deposit is settled')).toBeVisible();
  await expect(page.getByLabel('Balance: ₹57,500')).toBeVisible();
}

async function relistHome(journey: Journey, booking: Booking) {
  const { page } = journey;
  await openAppAs(journey, ACCOUNTS.owner, `/bookings/${booking.id}/settlement`);
  await pressButtons(page, 'List this home again');
  await page.getByRole('radio', { name: 'Right away' }).click();
  await pressButtons(page, 'Submit for verification');
  await expect(page.getByText('Sent for verification')).toBeVisible();

  await openAppAs(journey, ACCOUNTS.admin, `/admin/listings/${booking.propertyId}`);
  await pressButtons(page, 'Approve');
  await expect(page.getByText('Approved. The listing is live.')).toBeVisible();
}

test('a 6-month tenancy runs from search to a returned deposit and a relisted home', async ({
  page,
  api,
  signInAs,
}) => {
  test.setTimeout(TENANCY_TIMEOUT_MS);
  const journey = { page, api, signInAs };

  await test.step('search', () => findHomeInSearch(journey));
  await test.step('visit', () => visitHome(journey));
  await test.step('book and sign', () => bookAndSign(journey));
  const booking = await readBooking(api);
  await test.step('pay the deposit and first rent', () => payMoveInDues(journey, booking));
  await test.step('record the move-in', () => recordMoveIn(journey, booking));
  await test.step('pay out the owner', () => payOutOwner(journey, booking));
  await test.step('pay five more rents', () => payMonthlyRent(journey, booking));
  await test.step('download HRA receipts', () => downloadRentReceipts(journey));
  await test.step('reach the end of the term', () => reachEndOfTerm(journey, booking));
  await test.step('agree on the settlement', () => agreeOnSettlement(journey, booking));
  await test.step('return the deposit', () => returnDeposit(journey));
  await test.step('relist', () => relistHome(journey, booking));
  await test.step('find the home again', () => findHomeInSearch(journey));
});
