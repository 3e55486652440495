import { describe, expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import {
  createDraftRecord,
  createSubmittedRecord,
  readMoveInRecord,
} from '../support/factories/moveIn.js';
import { createAdmin, type TestUser } from '../support/factories/users.js';
import { uploadRoomPhoto } from '../support/images.js';
import { listNotificationTitles } from '../support/notifications.js';
import { runJobs, runJobsAt, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const COMMENTS = { comment: 'It was repainted.', rooms: [] };

async function listRecordSteps(user: TestUser) {
  const steps = await listItems(user, '/me/next-steps');
  return steps.filter((step: { targetType: string }) => step.targetType === 'move_in_record');
}

describe('submission', () => {
  it('refuses an empty record', async () => {
    const { tenant, recordPath } = await createDraftRecord();

    expect((await tenant.api.post(`${recordPath}/submit`)).body.code).toBe('record_empty');
  });

  it('notifies the owner once when it is repeated', async () => {
    const { tenant, owner, recordPath } = await createSubmittedRecord();

    await tenant.api.post(`${recordPath}/submit`).expect(200);

    expect(await listNotificationTitles(owner, 'move_in%')).toEqual(['Move-in record to review']);
  });

  it('ends every kind of edit', async () => {
    const { tenant, recordPath, roomPath, photoUrl } = await createSubmittedRecord();
    const readings = { electricityReading: '1', waterReading: '', gasReading: '' };

    const responses = await Promise.all([
      tenant.api.put(roomPath, { condition: 'good', notes: '' }),
      tenant.api.delete(roomPath),
      tenant.api.post(`${recordPath}/rooms`, { type: 'Study' }),
      tenant.api.put(`${recordPath}/meter-readings`, readings),
      tenant.api.delete(photoUrl.replace('/full.webp', '')),
      uploadRoomPhoto(tenant, roomPath),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual(Array(6).fill('record_submitted'));
  });
});

describe("the owner's answer", () => {
  it('notifies the tenant once of a repeated acceptance', async () => {
    const { tenant, owner, recordPath } = await createSubmittedRecord();

    await owner.api.post(`${recordPath}/accept`).expect(200);
    await owner.api.post(`${recordPath}/accept`).expect(200);

    expect(await listNotificationTitles(tenant, '%reviewed')).toEqual(['Move-in record accepted']);
  });

  it("shows comments beside the tenant's unchanged entries", async () => {
    const { tenant, owner, recordPath, roomId } = await createSubmittedRecord();

    await owner.api.post(`${recordPath}/comments`, {
      comment: 'Mostly right.',
      rooms: [{ id: roomId, comment: 'It was repainted.' }],
    });

    const record = await readMoveInRecord(tenant, recordPath);
    expect(record).toMatchObject({ status: 'commented', ownerComment: 'Mostly right.' });
    expect(record.rooms[0]).toMatchObject({
      notes: 'Scuffed wall',
      ownerComment: 'It was repainted.',
    });
  });

  it('refuses comments that are all blank', async () => {
    const { owner, recordPath, roomId } = await createSubmittedRecord();

    const response = await owner.api.post(`${recordPath}/comments`, {
      comment: ' ',
      rooms: [{ id: roomId, comment: '\n' }],
    });

    expect(response.status).toBe(422);
  });

  it("refuses a comment on another booking's room", async () => {
    const { owner, recordPath } = await createSubmittedRecord();
    const { roomId } = await createSubmittedRecord();

    const response = await owner.api.post(`${recordPath}/comments`, {
      comment: '',
      rooms: [{ id: roomId, comment: 'No.' }],
    });

    expect(response.status).toBe(404);
  });

  it('does not replace comments that were sent', async () => {
    const { owner, recordPath } = await createSubmittedRecord();
    await owner.api.post(`${recordPath}/comments`, COMMENTS).expect(200);

    const response = await owner.api.post(`${recordPath}/comments`, {
      ...COMMENTS,
      comment: 'No.',
    });

    expect(response.body.ownerComment).toBe('It was repainted.');
  });

  it('applies only one of a concurrent acceptance and comment', async () => {
    const { owner, recordPath } = await createSubmittedRecord();

    const responses = await Promise.all([
      owner.api.post(`${recordPath}/accept`),
      owner.api.post(`${recordPath}/comments`, COMMENTS),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is refused before submission', async () => {
    const { owner, recordPath } = await createDraftRecord();

    expect((await owner.api.post(`${recordPath}/accept`)).body.code).toBe('record_not_in_review');
  });

  it.each(['tenant', 'admin'] as const)('cannot come from the %s', async (role) => {
    const { tenant, recordPath } = await createSubmittedRecord();
    const users = { tenant, admin: await createAdmin() };

    expect((await users[role].api.post(`${recordPath}/accept`)).status).toBe(403);
  });
});

describe('sweeps', () => {
  it('reminds the tenant once on the first day and once on the last', async () => {
    const { tenant } = await createDraftRecord();

    for (const day of ['08', '08', '12', '15', '15', '16']) {
      await runJobsAt(`2027-01-${day}T11:00:00+05:30`);
    }

    expect(await listNotificationTitles(tenant, 'move_in%')).toEqual([
      'Record your home’s condition',
      'Last day for your move-in record',
    ]);
  });

  it('does not remind a tenant who has submitted', async () => {
    const { tenant } = await createSubmittedRecord();

    await runJobsAt('2027-01-15T11:00:00+05:30');

    expect(await listNotificationTitles(tenant, 'move_in_record_due')).toEqual([]);
  });

  it.each([
    ['2027-01-15T23:59:00+05:30', 'draft'],
    ['2027-01-16T00:00:00+05:30', 'missed'],
  ])('leaves an empty record at %s as %s', async (instant, status) => {
    const { tenant, recordPath } = await createDraftRecord();

    await runJobsAt(instant);

    expect((await readMoveInRecord(tenant, recordPath)).status).toBe(status);
  });

  it('submits a draft that has only a note after the last day, once', async () => {
    const { tenant, owner, roomPath } = await createDraftRecord();
    await tenant.api.put(roomPath, { condition: null, notes: 'Cracked tile' }).expect(200);

    await runJobsAt('2027-01-16T00:00:00+05:30');
    await runJobs();

    expect(await listNotificationTitles(owner, 'move_in%')).toEqual(['Move-in record to review']);
  });
});

describe('next steps', () => {
  it('asks the tenant for the record from the move-in date', async () => {
    const { tenant } = await createDraftRecord();

    expect(await listRecordSteps(tenant)).toMatchObject([
      { kind: 'record_move_in', subtitle: 'By Fri, 15 Jan' },
    ]);
  });

  it('asks nothing before the move-in date', async () => {
    const { tenant } = await createDraftRecord({ moveIn: '2027-01-09' });

    expect(await listRecordSteps(tenant)).toEqual([]);
  });

  it('passes to the owner at submission', async () => {
    const { tenant, owner, booking } = await createSubmittedRecord();

    expect(await listRecordSteps(tenant)).toEqual([]);
    expect(await listRecordSteps(owner)).toMatchObject([
      { kind: 'review_move_in', targetId: booking.id },
    ]);
  });

  it("ends with the owner's answer", async () => {
    const { owner, recordPath } = await createSubmittedRecord();

    await owner.api.post(`${recordPath}/accept`);

    expect(await listRecordSteps(owner)).toEqual([]);
  });
});
