import { countActiveCities } from '../../repositories/adminCities.js';
import { countActiveCollections } from '../../repositories/adminCollections.js';
import { countOpenSettlements } from '../../repositories/depositSettlements.js';
import { countPayableOwners } from '../../repositories/ownerBalances.js';
import { countStartedPayouts } from '../../repositories/payouts.js';
import { countFailedRefunds } from '../../repositories/refunds.js';
import { countOpenTickets } from '../../repositories/tickets.js';
import { countUsersWithRole } from '../../repositories/userRoles.js';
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
    pendingPayoutCount: (await countPayableOwners(db)) + (await countStartedPayouts(db)),
    openSettlementCount: await countOpenSettlements(db),
    guideCount: await countUsersWithRole(db, 'guide'),
    activeCityCount: await countActiveCities(db),
  };
}
