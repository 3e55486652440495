import { describe, expect, it } from 'vitest';
import { createCity } from '../support/factories/cities.js';
import { createProperty } from '../support/factories/properties.js';
import { createAdmin, createGuide } from '../support/factories/users.js';
import { createRequestedVisit } from '../support/factories/visits.js';
import { advanceClock } from '../support/testClock.js';
import { runJobs, setUpTestServer } from '../support/testServer.js';
import { listFreeSlots, listVisitIds } from './support.js';

setUpTestServer();

const SATURDAY_TEMPLATE = { weekday: 6, startHour: 11, capacity: 2 };

async function saveTemplates(templates: object[]) {
  const admin = await createAdmin();
  const city = await createCity();
  return admin.api.put(`/admin/cities/${city.id}/slot-templates`, { templates });
}

async function listFreeStarts() {
  const property = await createProperty();
  return (await listFreeSlots(property.id)).map((slot) => slot.startsAt);
}

describe('saving templates', () => {
  it('generates their slots at once', async () => {
    await saveTemplates([SATURDAY_TEMPLATE]);

    expect(await listFreeStarts()).toEqual([
      '2027-01-09T05:30:00.000Z',
      '2027-01-16T05:30:00.000Z',
    ]);
  });

  it('generates today and the next 13 days', async () => {
    await saveTemplates([4, 5].map((weekday) => ({ weekday, startHour: 18, capacity: 1 })));

    expect(await listFreeStarts()).toEqual([
      '2027-01-08T12:30:00.000Z',
      '2027-01-14T12:30:00.000Z',
      '2027-01-15T12:30:00.000Z',
      '2027-01-21T12:30:00.000Z',
    ]);
  });

  it('hides the slots of a removed template and keeps their visits', async () => {
    await saveTemplates([SATURDAY_TEMPLATE]);
    const { tenant, visitId } = await createRequestedVisit();

    await saveTemplates([]);

    expect(await listFreeStarts()).toEqual([]);
    expect(await listVisitIds(tenant, { view: 'upcoming' })).toEqual([visitId]);
  });

  it('keeps a slot hidden when a cancellation brings it down to a lowered capacity', async () => {
    await saveTemplates([SATURDAY_TEMPLATE]);
    await createRequestedVisit();
    const { tenant, visitId } = await createRequestedVisit();
    await saveTemplates([{ ...SATURDAY_TEMPLATE, capacity: 1 }]);

    await tenant.api.post(`/visits/${visitId}/cancel`).expect(200);

    expect(await listFreeStarts()).toEqual(['2027-01-16T05:30:00.000Z']);
  });

  it('reopens a full slot when its capacity is raised', async () => {
    await saveTemplates([{ ...SATURDAY_TEMPLATE, capacity: 1 }]);
    await createRequestedVisit();

    await saveTemplates([SATURDAY_TEMPLATE]);

    expect(await listFreeStarts()).toContain('2027-01-09T05:30:00.000Z');
  });

  it.each([
    [{ capacity: 0 }, 422],
    [{ capacity: 200 }, 200],
    [{ capacity: 201 }, 422],
    [{ startHour: 6 }, 422],
    [{ startHour: 7 }, 200],
    [{ startHour: 20 }, 200],
    [{ startHour: 21 }, 422],
    [{ weekday: 0 }, 422],
  ])('answers %j with %i', async (fields, expectedStatus) => {
    const response = await saveTemplates([{ ...SATURDAY_TEMPLATE, ...fields }]);

    expect(response.status).toBe(expectedStatus);
  });

  it('refuses two templates for the same time', async () => {
    const response = await saveTemplates([SATURDAY_TEMPLATE, SATURDAY_TEMPLATE]);

    expect(response.body.message).toBe('Two slots have the same day and time.');
  });

  it('is logged once when it is repeated', async () => {
    const admin = await createAdmin();
    await saveTemplates([SATURDAY_TEMPLATE]);
    await saveTemplates([SATURDAY_TEMPLATE]);

    const response = await admin.api.get('/admin/actions');

    expect(response.body.items).toMatchObject([
      { kind: 'slot_templates_saved', detail: 'Bengaluru' },
    ]);
  });

  it('is for admins only', async () => {
    const guide = await createGuide();
    const city = await createCity();

    const response = await guide.api.put(`/admin/cities/${city.id}/slot-templates`, {
      templates: [],
    });

    expect(response.status).toBe(403);
  });
});

describe('the slot job', () => {
  it('catches up after downtime, once across two instances', async () => {
    await saveTemplates([SATURDAY_TEMPLATE]);
    advanceClock({ days: 21 });

    await Promise.all([runJobs(), runJobs()]);

    expect(await listFreeStarts()).toEqual([
      '2027-01-30T05:30:00.000Z',
      '2027-02-06T05:30:00.000Z',
    ]);
  });

  it('keeps reservations', async () => {
    await saveTemplates([{ ...SATURDAY_TEMPLATE, capacity: 1 }]);
    await createRequestedVisit();

    await runJobs();

    expect(await listFreeStarts()).toEqual(['2027-01-16T05:30:00.000Z']);
  });
});
