import { describe, expect, it } from 'vitest';
import { createGuide } from '../support/factories/users.js';
import { createScheduledVisit, SLOT_END } from '../support/factories/visits.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';
import { readVisit } from './support.js';

setUpTestServer();

const EXACT_LOCATION = { address: '302, Kaveri Residency, 24th Main', lat: 12.9116, lng: 77.6474 };

async function createCompletedVisit() {
  const records = await createScheduledVisit();
  setClock(SLOT_END);
  await records.guide.api
    .post(`/visits/${records.visitId}/outcome`, { outcome: 'completed' })
    .expect(200);
  return records;
}

describe('a scheduled visit', () => {
  it.each([
    ['tenant', null],
    ['owner', EXACT_LOCATION],
    ['guide', EXACT_LOCATION],
    ['admin', EXACT_LOCATION],
  ] as const)('gives the %s the location %j', async (role, location) => {
    const records = await createScheduledVisit();

    expect(await readVisit(records[role], records.visitId)).toMatchObject({ role, location });
  });

  it("gives the guide the listing's exact address", async () => {
    const { guide, property } = await createScheduledVisit();

    const response = await guide.api.get(`/properties/${property.id}`);

    expect(response.body).toMatchObject({ ...EXACT_LOCATION, ownerPhone: null });
  });

  it("hides the guide's phone and the tenant's surname from the owner", async () => {
    const { owner, visitId } = await createScheduledVisit();

    expect(await readVisit(owner, visitId)).toMatchObject({
      tenantName: 'Ananya',
      guide: { phone: null },
    });
  });

  it('is not found by another guide', async () => {
    const { visitId } = await createScheduledVisit();
    const otherGuide = await createGuide();

    const response = await otherGuide.api.get(`/visits/${visitId}`);

    expect(response.status).toBe(404);
  });
});

describe('a completed visit', () => {
  it("hides the guide's phone from the tenant", async () => {
    const { tenant, visitId } = await createCompletedVisit();

    expect((await readVisit(tenant, visitId)).guide).toMatchObject({
      firstName: 'Suresh',
      phone: null,
    });
  });

  it('hides the address from the guide', async () => {
    const { guide, property, visitId } = await createCompletedVisit();

    const listingResponse = await guide.api.get(`/properties/${property.id}`);

    expect(listingResponse.body.address).toBeNull();
    expect((await readVisit(guide, visitId)).location).toBeNull();
  });
});
