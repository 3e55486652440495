import { getOnlyRow } from '../../src/db/client.js';
import { addDaysToDate, toBusinessDate, toInstant } from '../../src/domain/dates.js';
import { getFinancialYear } from '../../src/domain/financialYears.js';
import { findNonTerminalBookingsOfUser } from '../../src/repositories/bookings.js';
import { commentOnMoveInRecord } from '../../src/services/moveIn/recordReview.js';
import { closeMoveInDrafts, sendMoveInReminders } from '../../src/services/moveIn/recordSweeps.js';
import { prepareRentReceipts } from '../../src/services/receipts/rentReceipts.js';
import { toCaller } from './accounts.js';
import { seedBooking, type BookingPlan, type SeededBooking } from './bookingSteps.js';
import { seedListing } from './listings.js';
import { seedMoveInDraft, seedSubmittedRecord } from './moveInRecords.js';
import { getContextAt, type Seed } from './seed.js';

interface Tenancy extends Pick<BookingPlan, 'tenant' | 'stage'> {
  home: Parameters<typeof seedListing>[1];
  daysToMoveIn: number;
}

async function seedTenancy(
  seed: Seed,
  { home, daysToMoveIn, ...plan }: Tenancy
): Promise<SeededBooking> {
  const today = toBusinessDate(seed.context.clock.now());
  const property = await seedListing(seed, {
    ...home,
    ownerId: seed.accounts.reviewingOwner.id,
    availableFrom: addDaysToDate(today, -30),
  });
  return seedBooking(seed, {
    ...plan,
    property,
    leaseMonths: 11,
    moveIn: addDaysToDate(today, daysToMoveIn),
    bookedAt: toInstant(addDaysToDate(today, -8), '10:00'),
  });
}

async function seedFrozenRecord(seed: Seed): Promise<void> {
  const tenant = toCaller(seed.accounts.activeTenant);
  const owner = toCaller(seed.accounts.owner);
  const { id } = getOnlyRow(await findNonTerminalBookingsOfUser(seed.context.db, tenant.id));
  const { startDate, rooms } = await seedSubmittedRecord(seed, { id, tenant, owner });

  await commentOnMoveInRecord(getContextAt(seed, toInstant(startDate, '21:00')), owner, id, {
    comment: 'Agreed. The meter readings match mine.',
    rooms: rooms
      .filter(({ condition }) => condition === 'damaged')
      .map((room) => ({ id: room.id, comment: 'My carpenter will fix the hinge this week.' })),
  });
}

/** A deposit to split, a move-in record to fill in, one to review, and a PAN to add. */
export async function seedNewTenancies(seed: Seed): Promise<void> {
  const { context, accounts } = seed;
  await seedTenancy(seed, {
    tenant: accounts.installmentTenant,
    home: {
      title: 'Terrace 2 BHK off 80 Feet Road',
      rentPaise: 58_000_00,
      depositPaise: 2_90_000_00,
    },
    daysToMoveIn: 6,
    stage: 'payment_due',
  });

  const draftLease = await seedTenancy(seed, {
    tenant: accounts.moveInTenant,
    home: { title: 'Airy 2 BHK near the Forum', bathroomCount: 1 },
    daysToMoveIn: -2,
    stage: 'active',
  });
  await seedMoveInDraft(seed, draftLease);

  const submittedLease = await seedTenancy(seed, {
    tenant: accounts.hraTenant,
    home: {
      title: 'Penthouse with a roof garden',
      rentPaise: 1_05_000_00,
      depositPaise: 2_10_000_00,
    },
    daysToMoveIn: -3,
    stage: 'active',
  });
  const { startDate } = await seedSubmittedRecord(seed, submittedLease);
  await prepareRentReceipts(context, accounts.hraTenant.id, getFinancialYear(startDate));

  await seedFrozenRecord(seed);
  await closeMoveInDrafts(context);
  await sendMoveInReminders(context);
}
