import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import { createCity } from '../support/factories/cities.js';
import { createAdmin, createGuide, createUser, type TestUser } from '../support/factories/users.js';
import { createRequestedVisit } from '../support/factories/visits.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

let admin: TestUser;
let mysuruId: string;

beforeEach(async () => {
  admin = await createAdmin();
  mysuruId = (await createCity({ name: 'Mysuru' })).id;
});

describe("a guide's city", () => {
  function setGuideCity(guideId: string, cityId: string | null) {
    return admin.api.put(`/admin/users/${guideId}/guide-city`, { cityId });
  }

  async function listBengaluruCandidates() {
    const { visitId } = await createRequestedVisit();
    return listItems(admin, `/admin/visits/${visitId}/guides`);
  }

  it('decides where the guide is local', async () => {
    const guide = await createGuide();

    await setGuideCity(guide.id, mysuruId).expect(200);

    expect(await listBengaluruCandidates()).toMatchObject([{ cityName: 'Mysuru', isLocal: false }]);
  });

  it('stays when the guide browses another city', async () => {
    const guide = await createGuide({ guideCityId: (await createCity()).id });

    await guide.api.patch('/me', { cityId: mysuruId }).expect(200);

    expect(await listBengaluruCandidates()).toMatchObject([
      { cityName: 'Bengaluru', isLocal: true },
    ]);
  });

  it('makes the guide local everywhere when it is null', async () => {
    const guide = await createGuide({ guideCityId: mysuruId });

    await setGuideCity(guide.id, null).expect(200);

    expect(await listBengaluruCandidates()).toMatchObject([{ cityName: null, isLocal: true }]);
  });

  it('is cleared when the role is revoked', async () => {
    const guide = await createGuide({ guideCityId: mysuruId });

    const response = await admin.api.delete(`/admin/users/${guide.id}/roles/guide`);

    expect(response.body.guideCityId).toBeNull();
  });

  it('is logged once when the change is repeated', async () => {
    const guide = await createGuide();
    await setGuideCity(guide.id, mysuruId);

    await setGuideCity(guide.id, mysuruId).expect(200);

    expect(await listItems(admin, '/admin/actions')).toMatchObject([
      { kind: 'guide_city_changed', subjectName: 'Suresh Gowda', detail: 'Mysuru' },
    ]);
  });

  it('is refused for a user who is not a guide', async () => {
    const response = await setGuideCity((await createUser()).id, mysuruId);

    expect(response.status).toBe(404);
  });

  it('is refused if the city does not exist', async () => {
    const response = await setGuideCity((await createGuide()).id, randomUUID());

    expect(response.status).toBe(404);
  });
});

describe('the console summary', () => {
  const MONDAY_TEMPLATE = { weekday: 1, startHour: 9, capacity: 1 };

  async function readSummary(query: object = {}) {
    return (await admin.api.get('/admin/summary', query).expect(200)).body;
  }

  function saveMysuruTemplates(templates: object[]) {
    return admin.api.put(`/admin/cities/${mysuruId}/slot-templates`, { templates }).expect(200);
  }

  it('names the city that has no slot template', async () => {
    await createCity({ name: 'Udupi' });
    await saveMysuruTemplates([MONDAY_TEMPLATE]);

    expect((await readSummary()).cityWithoutSlots.name).toBe('Udupi');
  });

  it('names the city that has no guide', async () => {
    await createCity({ name: 'Udupi' });
    await createGuide({ guideCityId: mysuruId });

    expect((await readSummary()).cityWithoutGuides.name).toBe('Udupi');
  });

  it('asks for no setup in an inactive city', async () => {
    const city = await createCity({ name: 'Udupi', active: false });

    expect(await readSummary({ cityId: city.id })).toMatchObject({
      cityWithoutSlots: null,
      cityWithoutGuides: null,
    });
  });

  it('counts only the guides who work in the selected city', async () => {
    await createGuide({ guideCityId: mysuruId });
    await createGuide({ guideCityId: null });
    await createGuide({ guideCityId: (await createCity()).id });

    expect((await readSummary({ cityId: mysuruId })).guideCount).toBe(2);
  });

  it('lists each number of slots a day once', async () => {
    await saveMysuruTemplates([
      MONDAY_TEMPLATE,
      { ...MONDAY_TEMPLATE, startHour: 10 },
      { ...MONDAY_TEMPLATE, weekday: 2 },
      { ...MONDAY_TEMPLATE, weekday: 3 },
    ]);

    expect((await readSummary()).dailySlotCounts).toEqual([1, 2]);
  });
});
