import { expect, it } from 'vitest';
import { createGuide } from '../support/factories/users.js';
import {
  createRequestedVisit,
  createScheduledVisit,
  SLOT_END,
} from '../support/factories/visits.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';
import { listVisitIds } from './support.js';

setUpTestServer();

it.each([
  ['2027-01-09T11:59:59+05:30', 'upcoming', 'past'],
  [SLOT_END, 'past', 'upcoming'],
])('lists a visit at %s under %s, not %s', async (now, view, otherView) => {
  const { tenant, visitId } = await createScheduledVisit();

  setClock(now);

  expect(await listVisitIds(tenant, { view })).toEqual([visitId]);
  expect(await listVisitIds(tenant, { view: otherView })).toEqual([]);
});

it('lists a cancelled visit under past', async () => {
  const { tenant, visitId } = await createRequestedVisit();

  await tenant.api.post(`/visits/${visitId}/cancel`);

  expect(await listVisitIds(tenant, { view: 'past' })).toEqual([visitId]);
});

it.each([
  ['2027-01-08T23:59:59+05:30', 'assigned_after_today'],
  ['2027-01-09T00:00:00+05:30', 'assigned_until_today'],
  ['2027-01-20T10:00:00+05:30', 'assigned_until_today'],
])("keeps an unmarked visit at %s in the guide's %s list", async (now, view) => {
  const { guide, visitId } = await createScheduledVisit();

  setClock(now);

  expect(await listVisitIds(guide, { role: 'guide', view })).toEqual([visitId]);
});

it("lists an owner's visits of today in India", async () => {
  const { owner, visitId } = await createRequestedVisit({ startsAt: '2027-01-08T18:00:00+05:30' });
  await createRequestedVisit({ owner });

  expect(await listVisitIds(owner, { role: 'owner', view: 'today' })).toEqual([visitId]);
});

it("filters an owner's visits by home", async () => {
  const { owner, property, visitId } = await createRequestedVisit();
  await createRequestedVisit({ owner });

  expect(await listVisitIds(owner, { role: 'owner', propertyId: property.id })).toEqual([visitId]);
});

it.each(['tenant', 'owner', 'guide'])('lists nothing for an unrelated %s', async (role) => {
  const { property } = await createScheduledVisit();

  expect(await listVisitIds(await createGuide(), { role, propertyId: property.id })).toEqual([]);
});

it('continues from the cursor and counts all pages', async () => {
  const { tenant } = await createRequestedVisit();
  const { visitId } = await createRequestedVisit({ tenant, startsAt: SLOT_END });
  const firstPage = await tenant.api.get('/visits', { limit: 1 });

  const response = await tenant.api.get('/visits', { limit: 1, cursor: firstPage.body.nextCursor });

  expect(response.body).toMatchObject({
    items: [{ id: visitId }],
    nextCursor: null,
    totalCount: 2,
  });
});

it("counts a home's visits on its dashboard", async () => {
  const { owner, property } = await createRequestedVisit();
  await createRequestedVisit({ owner });

  const response = await owner.api.get(`/owner/properties/${property.id}`);

  expect(response.body.visitCount).toBe(1);
});

it.each([
  ['2027-01-08T10:00:00+05:30', 'Your next visit', 'Sat, 9 Jan · 11:00 AM'],
  ['2027-01-09T00:00:00+05:30', 'Visit today at 11 AM', 'Sunlit 2 BHK with balcony'],
])("has the earliest visit among the tenant's next steps at %s", async (now, title, subtitle) => {
  const { tenant } = await createRequestedVisit({ startsAt: SLOT_END });
  const { visitId } = await createRequestedVisit({ tenant });
  setClock(now);

  const response = await tenant.api.get('/me/next-steps');

  expect(response.body.items).toMatchObject([{ title, subtitle, targetId: visitId }]);
});
