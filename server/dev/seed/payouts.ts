import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { addDaysToDate, toBusinessDate, toInstant } from '../../src/domain/dates.js';
import { DEFAULT_ROLES } from '../../src/domain/users.js';
import { sumLedgerBefore } from '../../src/repositories/ledger.js';
import { releaseHeldPayments } from '../../src/services/payouts/credits.js';
import { savePayoutAccount } from '../../src/services/payouts/payoutAccounts.js';
import {
  completePayout,
  reversePayout,
  startPayout,
} from '../../src/services/payouts/transfers.js';
import { seedAccount, toCaller } from './accounts.js';
import { seedBooking } from './bookingSteps.js';
import { seedListing } from './listings.js';
import { getContextAt, type Seed } from './seed.js';

const PAYOUT_DETAILS = {
  holderName: 'Meera Iyer',
  accountNumber: '50100234564821',
  accountNumberConfirmation: '50100234564821',
  ifsc: 'HDFC0001234',
  pan: 'ABCPI1234F',
};

const PAST_PAYOUTS = [
  { daysAgo: 100, utr: 'HDFCN26273418205' },
  { daysAgo: 68, utr: null },
  { daysAgo: 67, utr: 'HDFCN26306552917' },
  { daysAgo: 33, utr: 'HDFCN26340701364' },
];

/** The first lease's money is payable. The second one's is held, so an admin can still refund it. */
const NEW_OWNER_LEASES = [
  {
    tenant: { email: 'deepa@example.com', name: 'Deepa Krishnan', phone: '+919845061201' },
    home: { title: 'Ground-floor 2 BHK with a garden', address: '14, Noor Manzil, 9th Main' },
    daysToMoveIn: -9,
  },
  {
    tenant: { email: 'manoj@example.com', name: 'Manoj Pillai', phone: '+919845061202' },
    home: { title: 'First-floor 2 BHK with a terrace', address: '14/1, Noor Manzil, 9th Main' },
    daysToMoveIn: 0,
  },
];

/** Runs before the bookings, so that the `owner` account is never asked for its details. */
export async function seedPayoutAccount(seed: Seed): Promise<void> {
  const context = getContextAt(seed, subDays(seed.context.clock.now(), 300));
  await savePayoutAccount(context, toCaller(seed.accounts.owner), PAYOUT_DETAILS);
}

async function seedNewOwnerLeases(seed: Seed): Promise<void> {
  const today = toBusinessDate(seed.context.clock.now());
  for (const { tenant, home, daysToMoveIn } of NEW_OWNER_LEASES) {
    const moveIn = addDaysToDate(today, daysToMoveIn);
    const listingDate = addDaysToDate(moveIn, -20);
    await seedBooking(seed, {
      tenant: await seedAccount(seed.context, { ...tenant, roles: DEFAULT_ROLES }),
      property: await seedListing(seed, {
        ...home,
        ownerId: seed.accounts.newOwner.id,
        rentPaise: 20_000_00,
        depositPaise: 60_000_00,
        availableFrom: listingDate,
        createdAt: toInstant(listingDate, '11:00'),
      }),
      leaseMonths: 11,
      moveIn,
      bookedAt: toInstant(addDaysToDate(moveIn, -6), '10:00'),
      stage: 'active',
    });
  }
}

/** Starts a payout of what the `owner` account was owed at the start of that day, and returns its id. */
async function startPayoutAt(seed: Seed, instant: Date): Promise<string> {
  const ownerId = seed.accounts.owner.id;
  const amountPaise = await sumLedgerBefore(seed.context.db, ownerId, toBusinessDate(instant));
  const admin = toCaller(seed.accounts.admin);
  return (await startPayout(getContextAt(seed, instant), admin, { ownerId, amountPaise })).id;
}

export async function seedPayouts(seed: Seed): Promise<void> {
  const now = seed.context.clock.now();
  const admin = toCaller(seed.accounts.admin);
  await seedNewOwnerLeases(seed);
  await releaseHeldPayments(seed.context);

  for (const { daysAgo, utr } of PAST_PAYOUTS) {
    const startedAt = toInstant(addDaysToDate(toBusinessDate(now), -daysAgo), '11:15');
    const payoutId = await startPayoutAt(seed, startedAt);
    const context = getContextAt(seed, addHours(startedAt, 2));
    if (utr) {
      await completePayout(context, admin, payoutId, utr);
    } else {
      const reason = 'The bank’s NEFT service was down. We will send it again tomorrow.';
      await reversePayout(context, admin, payoutId, { status: 'failed', reason });
    }
  }
  await startPayoutAt(seed, now);
}
