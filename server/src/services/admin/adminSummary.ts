import {
  countActiveCities,
  countPendingListings,
  countUsersWithRole,
} from '../../repositories/adminCounts.js';
import type { AdminSummary, CityFilter } from '../../schemas/admin.js';
import type { ServiceContext } from '../context.js';

export async function getAdminSummary(
  { db }: ServiceContext,
  { cityId }: CityFilter
): Promise<AdminSummary> {
  return {
    pendingListingCount: await countPendingListings(db, cityId),
    guideCount: await countUsersWithRole(db, 'guide'),
    activeCityCount: await countActiveCities(db),
  };
}
