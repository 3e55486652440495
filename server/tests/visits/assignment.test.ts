import { describe, expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import { createCity } from '../support/factories/cities.js';
import { createAdmin, createGuide, createUser } from '../support/factories/users.js';
import {
  createRequestedVisit,
  createScheduledVisit,
  SLOT_END,
  SLOT_START,
} from '../support/factories/visits.js';
import { countNotifications } from '../support/notifications.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';
import { listVisitIds, readVisit } from './support.js';

setUpTestServer();

async function assignGuide(visitId: string, guideId: string) {
  const admin = await createAdmin();
  return admin.api.put(`/admin/visits/${visitId}/guide`, { guideId });
}

describe('assigning a guide', () => {
  it("shows the tenant the guide's first name and phone", async () => {
    const { tenant, visitId } = await createScheduledVisit();

    expect(await readVisit(tenant, visitId)).toMatchObject({
      status: 'scheduled',
      guide: { firstName: 'Suresh', phone: '+919123456790' },
    });
  });

  it('notifies each party once when it is repeated', async () => {
    const { tenant, owner, guide, visitId } = await createScheduledVisit();

    await assignGuide(visitId, guide.id);

    expect(await countNotifications([tenant, owner, guide], 'visit_scheduled')).toEqual([1, 1, 1]);
  });

  it('is recorded in the action log', async () => {
    const { admin, visitId } = await createScheduledVisit();

    const response = await admin.api.get('/admin/actions');

    expect(response.body.items).toMatchObject([
      { kind: 'guide_assigned', targetId: visitId, detail: 'Visit on Sat 9 Jan at 11:00 AM' },
    ]);
  });

  it("moves the visit from the previous guide's list to the new guide's", async () => {
    const { guide, visitId } = await createScheduledVisit();
    const newGuide = await createGuide();

    await assignGuide(visitId, newGuide.id);

    expect(await listVisitIds(guide, { role: 'guide' })).toEqual([]);
    expect(await listVisitIds(newGuide, { role: 'guide' })).toEqual([visitId]);
  });

  it('notifies the previous guide', async () => {
    const { guide, visitId } = await createScheduledVisit();

    await assignGuide(visitId, (await createGuide()).id);

    expect(await countNotifications([guide], 'visit_unassigned')).toEqual([1]);
  });

  it('links the previous guide to their tasks, because the visit is closed to them', async () => {
    const { guide, visitId } = await createScheduledVisit();

    await assignGuide(visitId, (await createGuide()).id);

    expect(await listItems(guide, '/notifications')).toContainEqual(
      expect.objectContaining({ kind: 'visit_unassigned', targetType: 'guide_tasks' })
    );
  });

  it('gives a guide one of two concurrent visits in a slot', async () => {
    const visits = [await createRequestedVisit(), await createRequestedVisit()];
    const guide = await createGuide();

    const responses = await Promise.all(
      visits.map(({ visitId }) => assignGuide(visitId, guide.id))
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('refuses a user without the guide role', async () => {
    const { visitId } = await createRequestedVisit();

    const response = await assignGuide(visitId, (await createUser()).id);

    expect(response.status).toBe(404);
  });

  it('refuses a guide whom the tenant could not call', async () => {
    const { visitId } = await createRequestedVisit();

    const response = await assignGuide(visitId, (await createGuide({ phone: null })).id);

    expect(response.body.code).toBe('guide_profile_incomplete');
  });

  it.each(['tenant', 'owner'])("refuses a guide who is the visit's %s", async (party) => {
    const guide = await createGuide();
    const { visitId } = await createRequestedVisit({ [party]: guide });

    const response = await assignGuide(visitId, guide.id);

    expect(response.body.code).toBe('guide_is_party');
  });

  it('refuses a visit that has started with no guide', async () => {
    const { visitId } = await createRequestedVisit();
    setClock(SLOT_START);

    const response = await assignGuide(visitId, (await createGuide()).id);

    expect(response.body.code).toBe('visit_closed');
  });

  it('is for admins only', async () => {
    const { visitId } = await createRequestedVisit();
    const guide = await createGuide();

    const response = await guide.api.put(`/admin/visits/${visitId}/guide`, { guideId: guide.id });

    expect(response.status).toBe(403);
  });
});

describe('guide candidates', () => {
  it('sorts by availability, then city, then load', async () => {
    const { visitId } = await createRequestedVisit();
    await createScheduledVisit({ guide: await createGuide({ name: 'Busy' }) });
    await createGuide({ name: 'Distant', guideCityId: (await createCity({ name: 'Mysuru' })).id });
    await createScheduledVisit({
      guide: await createGuide({ name: 'Loaded' }),
      startsAt: SLOT_END,
    });
    await createGuide({ name: 'Unloaded' });
    const admin = await createAdmin();

    const response = await admin.api.get(`/admin/visits/${visitId}/guides`);

    expect(response.body.items).toMatchObject([
      { name: 'Unloaded', isFree: true, upcomingVisitCount: 0 },
      { name: 'Loaded', isFree: true, upcomingVisitCount: 1 },
      { name: 'Distant', isFree: true, isLocal: false, upcomingVisitCount: 0 },
      { name: 'Busy', isFree: false, upcomingVisitCount: 1 },
    ]);
  });
});

describe('the assignment queue', () => {
  it('lists visits with no guide, earliest first', async () => {
    const later = await createRequestedVisit({ startsAt: SLOT_END });
    const earlier = await createRequestedVisit();
    const { admin } = await createScheduledVisit();

    expect(await listVisitIds(admin, {}, '/admin/visits')).toEqual([
      earlier.visitId,
      later.visitId,
    ]);
  });

  it('filters by city', async () => {
    await createRequestedVisit();
    const city = await createCity({ name: 'Mysuru' });

    expect(await listVisitIds(await createAdmin(), { cityId: city.id }, '/admin/visits')).toEqual(
      []
    );
  });

  it('puts a visit that starts within 1 hour in the console summary', async () => {
    const { visitId } = await createRequestedVisit();
    const admin = await createAdmin();
    setClock('2027-01-09T10:00:00+05:30');

    const response = await admin.api.get('/admin/summary');

    expect(response.body).toMatchObject({ unassignedVisitCount: 1, urgentVisit: { id: visitId } });
  });
});
