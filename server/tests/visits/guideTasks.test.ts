import { describe, expect, it } from 'vitest';
import { createAdmin, createGuide } from '../support/factories/users.js';
import {
  createRequestedVisit,
  createScheduledVisit,
  SLOT_END,
} from '../support/factories/visits.js';
import { countNotifications } from '../support/notifications.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';
import { readVisit } from './support.js';

setUpTestServer();

describe('marking the outcome', () => {
  it.each(['completed', 'no_show'] as const)('records %s and notifies once', async (outcome) => {
    const { tenant, owner, guide, visitId } = await createScheduledVisit();
    setClock(SLOT_END);

    await guide.api.post(`/visits/${visitId}/outcome`, { outcome });
    const response = await guide.api.post(`/visits/${visitId}/outcome`, { outcome });

    expect(response.body.status).toBe(outcome);
    expect(await countNotifications([tenant, owner], `visit_${outcome}`)).toEqual([1, 1]);
  });

  it.each([
    ['completed', true],
    ['no_show', false],
  ])('sets canBookProperty after %s to %s', async (outcome, expected) => {
    const { tenant, guide, visitId } = await createScheduledVisit();
    setClock(SLOT_END);

    await guide.api.post(`/visits/${visitId}/outcome`, { outcome });

    expect((await readVisit(tenant, visitId)).canBookProperty).toBe(expected);
  });

  it('is refused until the slot has ended', async () => {
    const { guide, visitId } = await createScheduledVisit();
    setClock('2027-01-09T11:59:59+05:30');

    const response = await guide.api.post(`/visits/${visitId}/outcome`, { outcome: 'completed' });

    expect(response.body.code).toBe('visit_not_ended');
  });

  it('is final', async () => {
    const { guide, visitId } = await createScheduledVisit();
    setClock(SLOT_END);
    await guide.api.post(`/visits/${visitId}/outcome`, { outcome: 'completed' });

    const response = await guide.api.post(`/visits/${visitId}/outcome`, { outcome: 'no_show' });

    expect(response.body.code).toBe('visit_closed');
  });

  it.each([
    ['tenant', 403],
    ['owner', 403],
    ['otherGuide', 404],
    ['admin', 200],
  ] as const)('answers the %s with %i', async (party, expectedStatus) => {
    const records = { ...(await createScheduledVisit()), otherGuide: await createGuide() };
    setClock(SLOT_END);

    const response = await records[party].api.post(`/visits/${records.visitId}/outcome`, {
      outcome: 'completed',
    });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the meeting point', () => {
  it.each(['guide', 'admin'] as const)('reaches the tenant when the %s sets it', async (party) => {
    const records = await createScheduledVisit();

    await records[party].api.put(`/visits/${records.visitId}/meeting-point`, {
      meetingPoint: ' Agara  Lake gate ',
    });

    expect((await readVisit(records.tenant, records.visitId)).meetingPoint).toBe('Agara Lake gate');
    expect(await countNotifications([records.tenant], 'visit_meeting_point_changed')).toEqual([1]);
  });

  it('is removed by empty text', async () => {
    const { guide, visitId } = await createScheduledVisit();
    await guide.api.put(`/visits/${visitId}/meeting-point`, { meetingPoint: 'Agara Lake gate' });

    const response = await guide.api.put(`/visits/${visitId}/meeting-point`, { meetingPoint: '' });

    expect(response.body.meetingPoint).toBeNull();
  });

  it.each([
    [120, 200],
    [121, 422],
  ])('answers %i characters with %i', async (length, expectedStatus) => {
    const { guide, visitId } = await createScheduledVisit();

    const response = await guide.api.put(`/visits/${visitId}/meeting-point`, {
      meetingPoint: 'a'.repeat(length),
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('is refused for a visit with no guide', async () => {
    const { visitId } = await createRequestedVisit();
    const admin = await createAdmin();

    const response = await admin.api.put(`/visits/${visitId}/meeting-point`, {
      meetingPoint: 'Gate',
    });

    expect(response.body.code).toBe('visit_not_scheduled');
  });
});
