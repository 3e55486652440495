import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { guest } from '../support/apiClient.js';
import { createCity } from '../support/factories/cities.js';
import { createProperty } from '../support/factories/properties.js';
import { createUser } from '../support/factories/users.js';
import {
  createRequestedVisit,
  createScheduledVisit,
  createSlot,
  SLOT_END,
  SLOT_START,
} from '../support/factories/visits.js';
import { countNotifications } from '../support/notifications.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';
import { listFreeSlotIds, listVisitIds } from './support.js';

setUpTestServer();

async function arrangeRequest(startsAt = SLOT_START) {
  const tenant = await createUser();
  const property = await createProperty();
  const slot = await createSlot({ startsAt });
  return { tenant, body: { propertyId: property.id, slotId: slot.id } };
}

async function createTenantWithVisits(visitCount: number) {
  const tenant = await createUser();
  for (let index = 0; index < visitCount; index++) {
    await createRequestedVisit({ tenant, startsAt: `2027-01-08T${13 + index}:00:00+05:30` });
  }
  return tenant;
}

describe('requesting a visit', () => {
  it('creates a requested visit of 60 minutes', async () => {
    const { tenant, body } = await arrangeRequest();

    const response = await tenant.api.post('/visits', body);

    expect(response.body).toMatchObject({
      ...body,
      tenantId: tenant.id,
      guideId: null,
      status: 'requested',
      startsAt: '2027-01-09T05:30:00.000Z',
      endsAt: '2027-01-09T06:30:00.000Z',
      guide: null,
      canChange: true,
    });
  });

  it('notifies the tenant and the owner', async () => {
    const { tenant, owner } = await createRequestedVisit();

    expect(await countNotifications([tenant, owner], 'visit_requested')).toEqual([1, 1]);
  });

  it('creates one visit for concurrent requests with the same id', async () => {
    const { tenant, body } = await arrangeRequest();
    const id = randomUUID();

    const responses = await Promise.all(
      [1, 2].map(() => tenant.api.post('/visits', { ...body, id }))
    );

    expect(responses.map((response) => response.status)).toEqual([201, 201]);
    expect(await listVisitIds(tenant, {})).toEqual([id]);
  });

  it("refuses the id of someone else's visit", async () => {
    const { visitId } = await createRequestedVisit();
    const { tenant, body } = await arrangeRequest();

    const response = await tenant.api.post('/visits', { ...body, id: visitId });

    expect(response.body.code).toBe('id_in_use');
  });

  it('gives one visit to 50 concurrent requests for a remaining capacity of 1', async () => {
    const slot = await createSlot({ capacity: 2 });
    await createRequestedVisit({ slot });
    const requests = await Promise.all(Array.from({ length: 50 }, () => arrangeRequest()));

    const responses = await Promise.all(
      requests.map(({ tenant, body }) => tenant.api.post('/visits', body))
    );

    expect(responses.filter((response) => response.status === 201)).toHaveLength(1);
    expect(responses.filter((response) => response.body.code === 'slot_full')).toHaveLength(49);
  });

  it.each([
    ['2027-01-09T09:00:00+05:30', 201],
    ['2027-01-09T09:00:01+05:30', 409],
  ])('answers a request at %s for 11:00 with %i', async (now, expectedStatus) => {
    const { tenant, body } = await arrangeRequest();
    setClock(now);

    const response = await tenant.api.post('/visits', body);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [4, 201],
    [5, 409],
  ])('answers a tenant who has %i active visits with %i', async (visitCount, expectedStatus) => {
    const tenant = await createTenantWithVisits(visitCount);
    const { body } = await arrangeRequest();

    const response = await tenant.api.post('/visits', body);

    expect(response.status).toBe(expectedStatus);
  });

  it('stops counting a visit whose slot has ended', async () => {
    const tenant = await createTenantWithVisits(5);
    const { body } = await arrangeRequest();
    setClock('2027-01-08T14:00:00+05:30');

    const response = await tenant.api.post('/visits', body);

    expect(response.status).toBe(201);
  });

  it('refuses a second active visit to the same home', async () => {
    const { tenant, property } = await createRequestedVisit();
    const slot = await createSlot({ startsAt: SLOT_END });

    const response = await tenant.api.post('/visits', { propertyId: property.id, slotId: slot.id });

    expect(response.body.code).toBe('visit_exists');
  });

  it('accepts another visit to a home whose earlier visit ended unmarked', async () => {
    const { tenant, property } = await createScheduledVisit();
    const slot = await createSlot({ startsAt: '2027-01-10T11:00:00+05:30' });
    setClock(SLOT_END);

    const response = await tenant.api.post('/visits', { propertyId: property.id, slotId: slot.id });

    expect(response.status).toBe(201);
  });

  it('refuses a second visit in the same slot', async () => {
    const { tenant } = await createRequestedVisit();
    const { body } = await arrangeRequest();

    const response = await tenant.api.post('/visits', body);

    expect(response.body.code).toBe('tenant_busy');
  });

  it("refuses the caller's own home", async () => {
    const { owner, property, slot } = await createRequestedVisit();

    const response = await owner.api.post('/visits', { propertyId: property.id, slotId: slot.id });

    expect(response.body.code).toBe('own_listing');
  });

  it.each(['pending', 'rented', 'archived'] as const)('refuses a %s home', async (status) => {
    const { tenant, body } = await arrangeRequest();
    const property = await createProperty({ status });

    const response = await tenant.api.post('/visits', { ...body, propertyId: property.id });

    expect(response.body.code).toBe('property_unavailable');
  });

  it("refuses another city's slot", async () => {
    const { tenant, body } = await arrangeRequest();
    const slot = await createSlot({ cityId: (await createCity({ name: 'Mysuru' })).id });

    const response = await tenant.api.post('/visits', { ...body, slotId: slot.id });

    expect(response.status).toBe(404);
  });

  it('refuses a guest', async () => {
    const { body } = await arrangeRequest();

    const response = await guest.api.post('/visits', body);

    expect(response.status).toBe(401);
  });
});

describe('free slots', () => {
  it("gives a slot's date and start in India time", async () => {
    const { tenant, body } = await arrangeRequest();

    const response = await tenant.api.get(`/properties/${body.propertyId}/slots`);

    expect(response.body.days[1].slots).toMatchObject([
      { id: body.slotId, date: '2027-01-09', startTime: '11:00', capacity: 5, booked: 0 },
    ]);
  });

  it('hides a full slot', async () => {
    const { property } = await createRequestedVisit({ slot: await createSlot({ capacity: 1 }) });

    expect(await listFreeSlotIds(property.id)).toEqual([]);
  });

  it('starts 2 hours from now', async () => {
    await createSlot({ startsAt: '2027-01-08T11:00:00+05:30' });
    const { body } = await arrangeRequest('2027-01-08T12:00:00+05:30');

    expect(await listFreeSlotIds(body.propertyId)).toEqual([body.slotId]);
  });

  it('hides a time at which the caller has a visit', async () => {
    const { tenant } = await createRequestedVisit();
    const property = await createProperty();

    const response = await tenant.api.get(`/properties/${property.id}/slots`);

    expect(response.body.days[1]).toEqual({ date: '2027-01-09', slots: [] });
  });

  it("includes the caller's active visit to the home", async () => {
    const { tenant, property, visitId } = await createRequestedVisit();

    const response = await tenant.api.get(`/properties/${property.id}/slots`);

    expect(response.body.activeVisit.id).toBe(visitId);
  });

  it('does not reveal an unverified home', async () => {
    const tenant = await createUser();
    const property = await createProperty({ status: 'pending' });

    const response = await tenant.api.get(`/properties/${property.id}/slots`);

    expect(response.status).toBe(404);
  });
});

it('refuses a visit in an inactive city', async () => {
  await createCity({ active: false });
  const { tenant, body } = await arrangeRequest();

  const response = await tenant.api.post('/visits', body);

  expect(response).toMatchObject({ status: 409, body: { code: 'city_inactive' } });
});
