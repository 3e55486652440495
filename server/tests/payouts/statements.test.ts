import { expect, it } from 'vitest';
import { payNextDue } from '../support/factories/bookings.js';
import {
  completePayout,
  createPayableLease,
  createStartedPayout,
  readPayoutSummary,
  requestPayout,
  reversePayout,
} from '../support/factories/payouts.js';
import type { TestUser } from '../support/factories/users.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

/** Receipt numbers come from a sequence that earlier tests have advanced. */
async function readStatementLines(owner: TestUser, year: number) {
  const { text } = await owner.api.get('/payouts/statement', { year }).expect(200);
  return text
    .replace(/CH-\d{6}/g, 'CH-n')
    .trim()
    .split('\r\n');
}

it('lists credits, payouts and reversals with a running balance', async () => {
  const { admin, owner, payout } = await createStartedPayout({
    propertyFields: { title: 'Lake flat' },
  });
  await reversePayout(admin, payout.id, 'failed').expect(200);
  const retry = await requestPayout(admin, owner, { amountPaise: 79_999_50 });
  await completePayout(admin, retry.body.id).expect(200);

  expect(await readStatementLines(owner, 2026)).toEqual([
    'Date,Type,Description,Home,Tenant,Tenant paid on,Reference,Credit (INR),Debit (INR),Balance (INR)',
    ',Opening balance,,,,,,,,0.00',
    '2027-02-03,Token,Booking token,Lake flat,Ananya Rao,2027-01-08,CH-n,5000.00,,5000.00',
    '2027-02-03,Deposit,Security deposit,Lake flat,Ananya Rao,2027-01-08,CH-n,55000.00,,60000.00',
    '2027-02-03,Rent,February rent,Lake flat,Ananya Rao,2027-01-08,CH-n,20000.00,,80000.00',
    '2027-02-03,Payout,Bank transfer,,,,,,80000.00,0.00',
    '2027-02-03,Reversal,Payout failed,,,,,80000.00,,80000.00',
    '2027-02-03,Payout,Bank transfer,,,,UTR 703412345678,,79999.50,0.50',
    ',Closing balance,,,,,,,,0.50',
  ]);
});

it('is a UTF-8 download with a byte order mark', async () => {
  const { owner } = await createPayableLease();

  const { headers, text } = await owner.api.get('/payouts/statement', { year: 2026 });

  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(headers['content-disposition']).toBe('attachment; filename=chaabi-statement-2026-27.csv');
  expect(text[0]).toBe('\uFEFF');
});

it.each([
  ['=1+1 BHK', `,'=1+1 BHK,`],
  ['+2 BHK', `,'+2 BHK,`],
  ['-2 BHK', `,'-2 BHK,`],
  ['@home', `,'@home,`],
  ['"Shanti", सदन', ',"""Shanti"", सदन",'],
])('keeps the title %s as text', async (title, expectedCell) => {
  const { owner } = await createPayableLease({ propertyFields: { title } });

  expect((await readStatementLines(owner, 2026))[2]).toContain(expectedCell);
});

it.each([
  ['2027-03-31T23:59:59+05:30', '100000.00'],
  ['2027-04-01T00:00:00+05:30', '80000.00'],
])('after rent paid at %s opens 2027-28 with %s', async (paymentTime, expectedBalance) => {
  const { owner, tenant, booking } = await createPayableLease();
  setClock(paymentTime);
  await payNextDue(tenant, booking);

  const lines = await readStatementLines(owner, 2027);

  expect(lines[1]).toBe(`,Opening balance,,,,,,,,${expectedBalance}`);
});

it("has none of another owner's entries", async () => {
  const { admin } = await createPayableLease();

  expect(await readStatementLines(admin, 2026)).toHaveLength(3);
});

it('offers each financial year since the first entry', async () => {
  const { owner } = await createPayableLease();

  setClock('2027-04-01T00:00:00+05:30');

  expect((await readPayoutSummary(owner)).statementYears).toEqual([
    { year: 2027, label: '2027-28' },
    { year: 2026, label: '2026-27' },
  ]);
});
