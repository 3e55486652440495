import { describe, expect, it } from 'vitest';
import { createAdmin } from '../support/factories/users.js';
import {
  createRequestedVisit,
  createScheduledVisit,
  createSlot,
  SLOT_END,
  SLOT_START,
} from '../support/factories/visits.js';
import { countNotifications } from '../support/notifications.js';
import { setClock } from '../support/testClock.js';
import { runJobs, setUpTestServer } from '../support/testServer.js';
import { readVisit } from './support.js';

setUpTestServer();

/** Runs the jobs as two instances at once, and then again. */
async function runJobsRepeatedly(now: string) {
  setClock(now);
  await Promise.all([runJobs(), runJobs()]);
  await runJobs();
}

describe('the alert for a visit with no guide', () => {
  it.each([
    ['2027-01-09T09:59:59+05:30', 0],
    ['2027-01-09T10:00:00+05:30', 1],
    ['2027-01-09T10:55:00+05:30', 1],
  ])('has at %s reached each admin %i times', async (now, expectedCount) => {
    await createRequestedVisit();
    const admins = [await createAdmin(), await createAdmin()];

    await runJobsRepeatedly(now);

    expect(await countNotifications(admins, 'visit_guide_missing')).toEqual([
      expectedCount,
      expectedCount,
    ]);
  });

  it('is not sent for a scheduled visit', async () => {
    const { admin } = await createScheduledVisit();

    await runJobsRepeatedly('2027-01-09T10:30:00+05:30');

    expect(await countNotifications([admin], 'visit_guide_missing')).toEqual([0]);
  });
});

describe('the cancellation of a visit with no guide', () => {
  it.each([SLOT_START, '2027-01-15T10:00:00+05:30'])('happens once at %s', async (now) => {
    const { tenant, owner, visitId } = await createRequestedVisit();

    await runJobsRepeatedly(now);

    expect(await readVisit(tenant, visitId)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'We could not find a guide in time.',
    });
    expect(await countNotifications([tenant, owner], 'visit_cancelled')).toEqual([1, 1]);
  });

  it('waits for the start', async () => {
    const { tenant, visitId } = await createRequestedVisit();

    await runJobsRepeatedly('2027-01-09T10:59:59+05:30');

    expect((await readVisit(tenant, visitId)).status).toBe('requested');
  });

  it('leaves a scheduled visit', async () => {
    const { tenant, visitId } = await createScheduledVisit();

    await runJobsRepeatedly(SLOT_END);

    expect((await readVisit(tenant, visitId)).status).toBe('scheduled');
  });
});

describe('the reminder', () => {
  it.each([
    ['2027-01-09T07:59:59+05:30', [0, 0, 0]],
    ['2027-01-09T08:00:00+05:30', [1, 1, 1]],
    ['2027-01-09T10:59:00+05:30', [1, 1, 1]],
    [SLOT_START, [0, 0, 0]],
  ])('in a first run at %s reaches the parties %j times', async (now, expectedCounts) => {
    const { tenant, owner, guide } = await createScheduledVisit();

    await runJobsRepeatedly(now);

    expect(await countNotifications([tenant, owner, guide], 'visit_reminder')).toEqual(
      expectedCounts
    );
  });

  it('comes 1 hour before an early visit', async () => {
    const { tenant } = await createScheduledVisit({ startsAt: '2027-01-09T07:00:00+05:30' });

    await runJobsRepeatedly('2027-01-09T06:00:00+05:30');

    expect(await countNotifications([tenant], 'visit_reminder')).toEqual([1]);
  });

  it('is not sent for a cancelled visit', async () => {
    const { tenant, visitId } = await createScheduledVisit();
    await tenant.api.post(`/visits/${visitId}/cancel`);

    await runJobsRepeatedly('2027-01-09T08:00:00+05:30');

    expect(await countNotifications([tenant], 'visit_reminder')).toEqual([0]);
  });

  it('moves with a rescheduled visit', async () => {
    const { tenant, visitId } = await createScheduledVisit();
    const slot = await createSlot({ startsAt: '2027-01-10T11:00:00+05:30' });
    await runJobsRepeatedly('2027-01-09T08:00:00+05:30');
    await tenant.api.post(`/visits/${visitId}/reschedule`, { slotId: slot.id });

    await runJobsRepeatedly('2027-01-10T08:00:00+05:30');

    expect(await countNotifications([tenant], 'visit_reminder')).toEqual([2]);
  });
});
