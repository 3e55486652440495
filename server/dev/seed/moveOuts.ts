import { addHours } from 'date-fns/addHours';
import type { UserRow } from '../../src/db/tables/users.js';
import { addDaysToDate, toBusinessDate, toInstant } from '../../src/domain/dates.js';
import type { Deduction } from '../../src/domain/depositSettlements.js';
import { DEFAULT_ROLES } from '../../src/domain/users.js';
import { acceptMoveInRecord } from '../../src/services/moveIn/recordReview.js';
import { endLeases } from '../../src/services/moveOut/leaseEnds.js';
import { giveNotice, previewNotice } from '../../src/services/moveOut/notice.js';
import { proposeSettlement, recordDepositReturn } from '../../src/services/moveOut/ownerActions.js';
import { escalateLateSettlements } from '../../src/services/moveOut/settlementLifecycle.js';
import { acceptSettlement, disputeSettlement } from '../../src/services/moveOut/tenantActions.js';
import { markOverdueDues } from '../../src/services/payments/overdue.js';
import { seedAccount } from './accounts.js';
import { payRentThrough, seedBooking, type SeededBooking } from './bookingSteps.js';
import { seedListing } from './listings.js';
import { seedSubmittedRecord } from './moveInRecords.js';
import { getContextAt, type Seed } from './seed.js';

const DISPUTING_TENANT = {
  email: 'gautam@example.com',
  name: 'Gautam Sen',
  phone: '+919845071301',
  roles: DEFAULT_ROLES,
};
const ACCEPTING_TENANT = {
  email: 'leela@example.com',
  name: 'Leela Thomas',
  phone: '+919845071302',
  roles: DEFAULT_ROLES,
};

const ELECTRICITY_BILL = { roomId: null, reason: 'Last electricity bill', amountPaise: 1_240_00 };
const REPAINTING = { roomId: null, reason: 'Repainting the whole flat', amountPaise: 24_500_00 };

interface SeededLease extends SeededBooking {
  /** Noon of the day after the lease's last day. */
  movedOutAt: Date;
}

/** The tenant gives notice 5 days after moving in, so the lease lasts two months. One rent is paid. */
async function seedLeaseWithNotice(
  seed: Seed,
  tenant: UserRow,
  title: string,
  daysSinceMoveIn: number
): Promise<SeededLease> {
  const moveIn = addDaysToDate(toBusinessDate(seed.context.clock.now()), -daysSinceMoveIn);
  const listingDate = addDaysToDate(moveIn, -20);
  const booking = await seedBooking(seed, {
    tenant,
    property: await seedListing(seed, {
      title,
      ownerId: seed.accounts.settlingOwner.id,
      availableFrom: listingDate,
      createdAt: toInstant(listingDate, '11:00'),
    }),
    leaseMonths: 6,
    moveIn,
    bookedAt: toInstant(addDaysToDate(moveIn, -6), '10:00'),
    stage: 'active',
  });

  const context = getContextAt(seed, toInstant(addDaysToDate(moveIn, 5), '18:30'));
  const { endDate } = await previewNotice(context, booking.tenant, booking.id);
  await giveNotice(context, booking.tenant, booking.id, endDate);
  return { ...booking, movedOutAt: toInstant(addDaysToDate(endDate, 1), '12:00') };
}

async function seedPaidLease(
  seed: Seed,
  tenant: UserRow,
  title: string,
  daysSinceMoveIn: number
): Promise<SeededLease> {
  const lease = await seedLeaseWithNotice(seed, tenant, title, daysSinceMoveIn);
  await payRentThrough(seed, lease, addDaysToDate(toBusinessDate(lease.movedOutAt), -1));
  return lease;
}

async function seedProposal(
  seed: Seed,
  lease: SeededLease,
  deductions: Deduction[]
): Promise<void> {
  const context = getContextAt(seed, lease.movedOutAt);
  await endLeases(context);
  await proposeSettlement(context, lease.owner, lease.id, { version: 0, deductions });
}

/** It has arrears, and a deduction for a room that was already damaged at move-in. */
async function seedProposedSettlement(seed: Seed): Promise<void> {
  const lease = await seedLeaseWithNotice(
    seed,
    seed.accounts.proposalTenant,
    'Park-facing 2 BHK on 8th Main',
    64
  );
  const { rooms, startDate } = await seedSubmittedRecord(seed, lease);
  await acceptMoveInRecord(
    getContextAt(seed, toInstant(startDate, '20:00')),
    lease.owner,
    lease.id
  );

  const roomId = rooms.find(({ name }) => name === 'Kitchen')?.id ?? null;
  const cabinetDoor = { roomId, reason: 'New cabinet door', amountPaise: 3_500_00 };
  await seedProposal(seed, lease, [cabinetDoor, ELECTRICITY_BILL]);
}

/** It is also past its 30 days. */
async function seedDisputedSettlement(seed: Seed): Promise<void> {
  const tenant = await seedAccount(seed.context, DISPUTING_TENANT);
  const lease = await seedPaidLease(seed, tenant, 'Top-floor 2 BHK near Sony Signal', 95);
  await seedProposal(seed, lease, [REPAINTING]);

  const context = getContextAt(seed, addHours(lease.movedOutAt, 7));
  const reason = 'I stayed for two months and the walls are as I found them.';
  await disputeSettlement(context, lease.tenant, lease.id, { version: 1, reason });
}

async function seedAcceptedSettlement(
  seed: Seed,
  tenant: UserRow,
  title: string
): Promise<SeededLease> {
  const lease = await seedPaidLease(seed, tenant, title, 66);
  await seedProposal(seed, lease, [ELECTRICITY_BILL]);

  const context = getContextAt(seed, addHours(lease.movedOutAt, 7));
  const upiId = tenant.email.replace('example.com', 'okbank');
  await acceptSettlement(context, lease.tenant, lease.id, { version: 1, arrearsPaise: 0, upiId });
  return lease;
}

async function seedReturnedSettlement(seed: Seed): Promise<void> {
  const lease = await seedAcceptedSettlement(
    seed,
    seed.accounts.leavingTenant,
    'Renovated 2 BHK by Wipro Park'
  );
  const context = getContextAt(seed, addHours(lease.movedOutAt, 47));
  await recordDepositReturn(context, lease.owner, lease.id, '700518264931');
}

/** The ended lease of the `formerTenant` account is the example that awaits its proposal. */
export async function seedMoveOuts(seed: Seed): Promise<void> {
  const { context, accounts } = seed;
  await seedDisputedSettlement(seed);
  await seedAcceptedSettlement(
    seed,
    await seedAccount(context, ACCEPTING_TENANT),
    'East-facing 2 BHK with a sit-out'
  );
  await seedReturnedSettlement(seed);
  await seedProposedSettlement(seed);
  await seedLeaseWithNotice(seed, accounts.leavingTenant, 'Breezy 2 BHK off Sarjapur Road', 10);
  await markOverdueDues(context);
  await escalateLateSettlements(context);
}
