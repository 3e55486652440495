import { expect } from 'vitest';
import { bookings } from '../../src/db/tables/bookings.js';
import { ledgerEntries } from '../../src/db/tables/payouts.js';
import { refunds } from '../../src/db/tables/refunds.js';
import { getOwnerBalances } from '../../src/repositories/ownerBalances.js';
import { testServer } from './testServer.js';

function sumField<Key extends string>(records: Record<Key, number>[], key: Key) {
  return records.reduce((total, record) => total + record[key], 0);
}

/**
 * Asserts that captured = held + payable + paid out + refunded or being refunded, over all owners, and
 * that the ledger adds up to the payable balances. Returns the five totals. "Captured" is the gateway's
 * own record, so the server must have heard of each capture first.
 */
export async function expectMoneyConserved() {
  const { db } = testServer.context;
  const attempts = await testServer.standIns.razorpay.listEntities('payment');
  const captures = attempts.filter((attempt) => attempt.captured);
  const owners = await db.selectDistinct({ id: bookings.ownerId }).from(bookings);
  const balances = await Promise.all(owners.map(({ id }) => getOwnerBalances(db, id)));

  const capturedPaise = sumField(captures, 'amount');
  const heldPaise = sumField(balances, 'heldPaise');
  const payablePaise = sumField(balances, 'payablePaise');
  const paidOutPaise = sumField(balances, 'paidOutPaise');
  const refundedPaise = sumField(await db.select().from(refunds), 'amountPaise');
  const totals = { capturedPaise, heldPaise, payablePaise, paidOutPaise, refundedPaise };

  expect(heldPaise + payablePaise + paidOutPaise + refundedPaise, JSON.stringify(totals)).toBe(
    capturedPaise
  );
  expect(sumField(await db.select().from(ledgerEntries), 'amountPaise')).toBe(payablePaise);
  return totals;
}
