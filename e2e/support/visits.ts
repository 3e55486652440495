import type { Visit, VisitAvailability } from '../../types/api';
import { ACCOUNTS } from './accounts';
import type { TestApi } from './apiClient';
import { findSunlitFlat } from './listings';

/** No seeded visit falls on this day. */
const FREE_DAY_INDEX = 2;

/** Requests a visit to the sunlit flat for the `newTenant` account, at 9:00 AM in two days. */
export async function requestVisit(api: TestApi): Promise<Visit> {
  const tenant = await api.signIn(ACCOUNTS.newTenant);
  const { id: propertyId } = await findSunlitFlat(api);
  const { days }: VisitAvailability = await tenant.get(`/properties/${propertyId}/slots`);
  return tenant.post('/visits', { propertyId, slotId: days[FREE_DAY_INDEX]?.slots[0]?.id });
}

export async function scheduleVisit(api: TestApi, guideEmail: string): Promise<Visit> {
  const visit = await requestVisit(api);
  const admin = await api.signIn(ACCOUNTS.admin);
  const guide = await api.signIn(guideEmail);
  return admin.put(`/admin/visits/${visit.id}/guide`, { guideId: guide.session.user.id });
}

export async function advanceToVisit(api: TestApi, visit: Visit, minutesAfterStart: number) {
  await api.advanceClockTo(Date.parse(visit.startsAt) + minutesAfterStart * 60_000);
}
