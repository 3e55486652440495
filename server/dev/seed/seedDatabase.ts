import type { DevRuntime } from '../devRuntime.js';
import { seedBookings } from './bookings.js';
import { seedCatalog } from './catalog.js';
import { seedCollections } from './collections.js';
import { seedMoveOuts } from './moveOuts.js';
import { seedNewTenancies } from './newTenancies.js';
import { markOldNotificationsRead } from './notifications.js';
import { seedOwnerIncome } from './ownerIncome.js';
import { seedPayoutAccount, seedPayouts } from './payouts.js';
import { seedFailedRefund } from './refunds.js';
import { seedSavedHomes } from './savedHomes.js';
import { createSeed } from './seed.js';
import { seedOnce } from './seedOnce.js';
import { seedSlots } from './slots.js';
import { seedTickets } from './tickets.js';
import { seedVerification } from './verification.js';
import { seedVisits } from './visits.js';

async function seedDatabase(runtime: DevRuntime): Promise<void> {
  const seed = await createSeed(runtime);
  await seedCatalog(seed);
  await seedCollections(seed);
  await seedSlots(seed);
  await seedVisits(seed);
  await seedPayoutAccount(seed);
  await seedOwnerIncome(seed);
  await seedBookings(seed);
  await seedSavedHomes(seed);
  await seedFailedRefund(seed);
  await seedVerification(seed);
  await seedTickets(seed);
  await seedMoveOuts(seed);
  await seedNewTenancies(seed);
  await seedPayouts(seed);
  await markOldNotificationsRead(seed);
}

export function seedDatabaseIfEmpty(runtime: DevRuntime): Promise<void> {
  return seedOnce(runtime.context.db, () => seedDatabase(runtime));
}
