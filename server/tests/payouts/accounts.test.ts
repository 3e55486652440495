import { expect, it } from 'vitest';
import { payoutAccounts, payouts } from '../../src/db/tables/payouts.js';
import { findOwnerPan } from '../../src/services/payouts/payoutAccounts.js';
import { listItems } from '../support/apiClient.js';
import { createActiveBooking, createConfirmedBooking } from '../support/factories/bookings.js';
import {
  createStartedPayout,
  endHold,
  readPayoutSummary,
  savePayoutAccount,
} from '../support/factories/payouts.js';
import { createOwner, type TestUser } from '../support/factories/users.js';
import { listNotificationBodies } from '../support/notifications.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const PLAINTEXT_PATTERN = /50100123456789|HDFC0001234|ABCPI1234F|Meera S Iyer/;

async function listAccountSteps(owner: TestUser) {
  const items = await listItems(owner, '/me/next-steps', { role: 'owner' });
  return items.filter((step: { kind: string }) => step.kind === 'add_payout_account');
}

it('returns the account number and the PAN masked', async () => {
  const owner = await createOwner();

  await savePayoutAccount(owner).expect(200);

  expect((await readPayoutSummary(owner)).account).toEqual({
    holderName: 'Meera S Iyer',
    maskedAccountNumber: '•••• 6789',
    ifsc: 'HDFC0001234',
    maskedPan: '•••• 234F',
    updatedAt: '2027-01-08T04:30:00.000Z',
  });
});

it.each([
  ['accountNumberConfirmation', '5010 0123 4567 89'],
  ['accountNumber', '5010-0123-456789'],
  ['accountNumber', '५०१००१२३४५६७८९'],
  ['ifsc', ' hdfc 0001234 '],
  ['ifsc', 'HDFCO001234'],
  ['pan', 'abcpi 1234 f'],
  ['holderName', ' Meera  S Iyer '],
])('treats %s typed as "%s" as unchanged', async (fieldName, typedText) => {
  const owner = await createOwner();
  await savePayoutAccount(owner).expect(200);

  await savePayoutAccount(owner, { [fieldName]: typedText }).expect(200);

  expect(await listNotificationBodies(owner, 'payout_account_saved')).toHaveLength(1);
});

it.each([
  [8, 422],
  [9, 200],
  [18, 200],
  [19, 422],
])('answers an account number of %i digits with %i', async (digitCount, expectedStatus) => {
  const accountNumber = '7'.repeat(digitCount);

  const response = await savePayoutAccount(await createOwner(), { accountNumber });

  expect(response.status).toBe(expectedStatus);
});

it.each([
  ['holderName', '1234'],
  ['accountNumber', '50100I23456789'],
  ['accountNumberConfirmation', '50100123456798'],
  ['ifsc', 'HDFC1001234'],
  ['ifsc', 'HDFC000123'],
  ['pan', 'ABCP11234F'],
  ['pan', 'ABCXI1234F'],
])('refuses %s "%s" with an error for that field only', async (fieldName, typedText) => {
  const response = await savePayoutAccount(await createOwner(), { [fieldName]: typedText });

  expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
});

it('notifies the owner of a change, without the details', async () => {
  const owner = await createOwner();
  await savePayoutAccount(owner).expect(200);

  await savePayoutAccount(owner, { accountNumber: '000111222333' }).expect(200);

  expect(await listNotificationBodies(owner, 'payout_account_saved')).toContain(
    'Your payout details were changed. If this was not you, contact support now.'
  );
});

it('stores no payout detail in plaintext', async () => {
  await createStartedPayout();
  const { db } = testServer.context;

  const rows = [...(await db.select().from(payoutAccounts)), ...(await db.select().from(payouts))];

  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toMatch(PLAINTEXT_PATTERN);
});

it('logs no payout detail', async () => {
  const { owner } = await createStartedPayout();

  await savePayoutAccount(owner, { accountNumberConfirmation: '1' }).expect(422);

  expect(testServer.logLines.join()).toContain('/me/payout-account');
  expect(testServer.logLines.join()).not.toMatch(PLAINTEXT_PATTERN);
});

it("decrypts the owner's PAN for rent receipts", async () => {
  const owner = await createOwner();
  await savePayoutAccount(owner).expect(200);

  expect(await findOwnerPan(testServer.context, owner.id)).toBe('ABCPI1234F');
});

it('gives an owner who has money and no account a next step', async () => {
  const { owner } = await createConfirmedBooking();

  expect(await listAccountSteps(owner)).toMatchObject([
    { subtitle: 'To receive ₹5,000', targetType: 'payout_account' },
  ]);
});

it('removes the next step once the account is saved', async () => {
  const { owner } = await createConfirmedBooking();

  await savePayoutAccount(owner).expect(200);

  expect(await listAccountSteps(owner)).toEqual([]);
});

it('asks for a missing account at the first payment and when the hold ends', async () => {
  const { owner } = await createActiveBooking();

  await endHold();

  expect(await listNotificationBodies(owner, 'payout_account_missing')).toEqual([
    expect.stringContaining('is ready'),
    expect.stringContaining('has made a payment'),
  ]);
});
