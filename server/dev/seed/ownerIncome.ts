import { addDaysToDate, toBusinessDate, toInstant } from '../../src/domain/dates.js';
import { shiftMonth, toBusinessMonth } from '../../src/domain/months.js';
import { DEFAULT_ROLES } from '../../src/domain/users.js';
import { seedAccount } from './accounts.js';
import { payNextDueAt, payRentThrough, seedBooking } from './bookingSteps.js';
import { seedListing } from './listings.js';
import type { Seed } from './seed.js';

const TENANT = {
  email: 'nikhil@example.com',
  name: 'Nikhil Bhat',
  phone: '+919845054321',
  roles: DEFAULT_ROLES,
};

/** A lease that is paid up, so the `owner` account has received rent in the current month on any date. */
export async function seedOwnerIncome(seed: Seed): Promise<void> {
  const now = seed.context.clock.now();
  const currentMonth = toBusinessMonth(toBusinessDate(now));
  const moveIn = `${shiftMonth(currentMonth, -2)}-02`;
  const listedAt = toInstant(addDaysToDate(moveIn, -30));

  const property = await seedListing(seed, {
    bhk: 3,
    areaSqft: 1650,
    title: 'Spacious 3 BHK near Lalbagh',
    address: '301, Ashoka Court, 10th Main',
    locality: 'Jayanagar',
    lat: 12.9421,
    lng: 77.5853,
    rentPaise: 48_000_00,
    depositPaise: 1_50_000_00,
    createdAt: listedAt,
    availableFrom: toBusinessDate(listedAt),
  });
  const booking = await seedBooking(seed, {
    tenant: await seedAccount(seed.context, TENANT),
    property,
    leaseMonths: 11,
    moveIn,
    bookedAt: toInstant(moveIn, '09:00'),
    stage: 'active',
  });
  await payRentThrough(seed, booking, `${currentMonth}-01`);
  await payNextDueAt(seed, booking, now);
}
