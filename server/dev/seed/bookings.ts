import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import {
  addDaysToDate,
  addMonthsToDate,
  toBusinessDate,
  toInstant,
  type BusinessDate,
} from '../../src/domain/dates.js';
import { cancelBooking } from '../../src/services/bookings/cancelBooking.js';
import { endLeases } from '../../src/services/moveOut/leaseEnds.js';
import { markOverdueDues } from '../../src/services/payments/overdue.js';
import { sendPaymentReminders } from '../../src/services/payments/reminders.js';
import { BOOKED_HOMES } from './bookedHomes.js';
import {
  payRentThrough,
  seedBooking,
  type BookingPlan,
  type SeededBooking,
} from './bookingSteps.js';
import { seedListing } from './listings.js';
import { getContextAt, type Seed } from './seed.js';

type HomeName = keyof typeof BOOKED_HOMES;

async function seedBookedHome(
  seed: Seed,
  homeName: HomeName,
  plan: Omit<BookingPlan, 'property'>
): Promise<SeededBooking> {
  const listingDate = addDaysToDate(toBusinessDate(plan.bookedAt), -45);
  const property = await seedListing(seed, {
    ...BOOKED_HOMES[homeName],
    availableFrom: listingDate,
    createdAt: toInstant(listingDate, '11:00'),
  });
  return seedBooking(seed, { ...plan, property });
}

function seedStartedLease(
  seed: Seed,
  homeName: HomeName,
  plan: Pick<BookingPlan, 'tenant' | 'leaseMonths' | 'moveIn'>
): Promise<SeededBooking> {
  const bookedAt = toInstant(addDaysToDate(plan.moveIn, -12), '11:30');
  return seedBookedHome(seed, homeName, { ...plan, bookedAt, stage: 'active' });
}

/** Returns the same day of the month as `dueDate`, 4 months earlier, or 5 if that month is too short. */
function getMoveInForDueDate(dueDate: BusinessDate): BusinessDate {
  const moveIn = addMonthsToDate(dueDate, -4);
  return addMonthsToDate(moveIn, 4) === dueDate ? moveIn : addMonthsToDate(dueDate, -5);
}

async function seedRunningLeases(seed: Seed, today: BusinessDate): Promise<void> {
  const leases = [
    { homeName: 'active', tenant: seed.accounts.activeTenant, daysToNextRent: 3 },
    { homeName: 'overdue', tenant: seed.accounts.overdueTenant, daysToNextRent: -4 },
  ] as const;

  for (const { homeName, tenant, daysToNextRent } of leases) {
    const dueDate = addDaysToDate(today, daysToNextRent);
    const booking = await seedStartedLease(seed, homeName, {
      tenant,
      leaseMonths: 11,
      moveIn: getMoveInForDueDate(dueDate),
    });
    await payRentThrough(seed, booking, addDaysToDate(dueDate, -1));
  }
}

async function seedPastBookings(seed: Seed, now: Date): Promise<void> {
  const tenant = seed.accounts.formerTenant;
  const today = toBusinessDate(now);
  const moveOutDate = addDaysToDate(today, -10);

  const endedLease = await seedStartedLease(seed, 'ended', {
    tenant,
    leaseMonths: 6,
    moveIn: addMonthsToDate(moveOutDate, -6),
  });
  await payRentThrough(seed, endedLease, today);
  await endLeases(getContextAt(seed, toInstant(moveOutDate)));

  const { id, tenant: caller } = await seedBookedHome(seed, 'cancelled', {
    tenant,
    leaseMonths: 11,
    moveIn: addDaysToDate(today, 10),
    bookedAt: subHours(now, 50),
    stage: 'tenant_to_sign',
  });
  await cancelBooking(
    getContextAt(seed, subHours(now, 26)),
    caller,
    id,
    'My office is moving to Whitefield.'
  );
}

async function seedOpenBookings(seed: Seed, now: Date): Promise<void> {
  const { bookingTenant, signedTenant, depositTenant } = seed.accounts;
  const moveIn = addDaysToDate(toBusinessDate(now), 14);
  const plans = [
    ['depositDue', depositTenant, 'payment_due', subHours(now, 30)],
    ['ownerToSign', signedTenant, 'owner_to_sign', subHours(now, 20)],
    ['tenantToSign', bookingTenant, 'tenant_to_sign', subHours(now, 2)],
    ['tokenDue', bookingTenant, 'token_due', subMinutes(now, 1)],
  ] as const;

  for (const [homeName, tenant, stage, bookedAt] of plans) {
    await seedBookedHome(seed, homeName, { tenant, stage, bookedAt, moveIn, leaseMonths: 11 });
  }
}

export async function seedBookings(seed: Seed): Promise<void> {
  const now = seed.context.clock.now();
  await seedPastBookings(seed, now);
  await seedRunningLeases(seed, toBusinessDate(now));
  await seedOpenBookings(seed, now);
  await markOverdueDues(seed.context);
  await sendPaymentReminders(seed.context);
}
