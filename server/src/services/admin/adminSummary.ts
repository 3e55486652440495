import { countActiveCities } from '../../repositories/cities.js';
import { findCityWithoutGuides, findCityWithoutSlots } from '../../repositories/citySetup.js';
import { countActiveCollections } from '../../repositories/collections.js';
import { countOpenSettlements } from '../../repositories/depositSettlements.js';
import { countGuides } from '../../repositories/guides.js';
import { countPayableOwners } from '../../repositories/ownerBalances.js';
import { countStartedPayouts } from '../../repositories/payouts.js';
import { countFailedRefunds } from '../../repositories/refunds.js';
import { findDailySlotCounts } from '../../repositories/slots.js';
import { countOpenTickets } from '../../repositories/tickets.js';
import { countPendingListings } from '../../repositories/verification.js';
import type { AdminSummary, CityFilter } from '../../schemas/admin.js';
import type { ServiceContext } from '../context.js';
import { getVisitQueueSummary } from '../visits/visitQueries.js';

export async function getAdminSummary(
  { db, clock }: ServiceContext,
  { cityId }: CityFilter
): Promise<AdminSummary> {
  return {
    ...(await getVisitQueueSummary(db, cityId, clock.now())),
    pendingListingCount: await countPendingListings(db, cityId),
    activeCollectionCount: await countActiveCollections(db, cityId),
    openTicketCount: await countOpenTickets(db),
    failedRefundCount: await countFailedRefunds(db),
    payableOwnerCount: await countPayableOwners(db),
    startedPayoutCount: await countStartedPayouts(db),
    openSettlementCount: await countOpenSettlements(db),
    guideCount: await countGuides(db, cityId),
    dailySlotCounts: await findDailySlotCounts(db, cityId),
    activeCityCount: await countActiveCities(db),
    cityWithoutSlots: await findCityWithoutSlots(db, cityId),
    cityWithoutGuides: await findCityWithoutGuides(db, cityId),
  };
}
