import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSignedBooking, payNextDue } from '../support/factories/bookings.js';
import { createDraftRecord, readMoveInRecord } from '../support/factories/moveIn.js';
import { createAdmin, createUser } from '../support/factories/users.js';
import { setClock } from '../support/testClock.js';
import { setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const FINDINGS = { condition: 'damaged', notes: 'दीवार में दरार\n<b>50%</b> of the wall' };
const NO_READINGS = { electricityReading: '', waterReading: '', gasReading: '' };

describe('rooms', () => {
  it.each([
    [{ bhk: 2, bathroomCount: 1 }, ['Living room', 'Kitchen', 'Bedroom', 'Bedroom 2', 'Bathroom']],
    [{ bhk: 0 }, ['Bedroom', 'Bathroom']],
  ])('starts a home with %o with its rooms', async (propertyFields, expectedNames) => {
    const { tenant, recordPath } = await createDraftRecord({ propertyFields });

    const { rooms } = await readMoveInRecord(tenant, recordPath);

    expect(rooms.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('stores the condition and the notes as typed', async () => {
    const { tenant, recordPath, roomPath } = await createDraftRecord();

    await tenant.api.put(roomPath, FINDINGS);

    expect((await readMoveInRecord(tenant, recordPath)).rooms[0]).toMatchObject(FINDINGS);
  });

  it.each([
    [1000, 200],
    [1001, 422],
  ])('answers notes of %i characters with %i', async (length, status) => {
    const { tenant, roomPath } = await createDraftRecord();

    const response = await tenant.api.put(roomPath, { ...FINDINGS, notes: 'a'.repeat(length) });

    expect(response.status).toBe(status);
  });

  it('adds a numbered room once for concurrent requests with one id', async () => {
    const { tenant, recordPath } = await createDraftRecord({ propertyFields: { bhk: 0 } });
    const newRoom = { id: randomUUID(), type: 'Bathroom' };

    await Promise.all(
      [1, 2].map(() => tenant.api.post(`${recordPath}/rooms`, newRoom).expect(200))
    );

    const { rooms } = await readMoveInRecord(tenant, recordPath);
    expect(rooms.map(({ name }) => name)).toEqual(['Bedroom', 'Bathroom', 'Bathroom 2']);
  });

  it('refuses a 26th room', async () => {
    const { tenant, recordPath } = await createDraftRecord({ propertyFields: { bhk: 0 } });
    const addBalcony = () => tenant.api.post(`${recordPath}/rooms`, { type: 'Balcony' });
    for (let roomCount = 2; roomCount < 25; roomCount++) await addBalcony().expect(200);

    const response = await addBalcony();

    expect(response.body.message).toBe('A record has at most 25 rooms.');
  });

  it('accepts a repeated removal of a room', async () => {
    const { tenant, roomPath } = await createDraftRecord({ propertyFields: { bhk: 0 } });
    await tenant.api.delete(roomPath).expect(200);

    const response = await tenant.api.delete(roomPath);

    expect(response.body.rooms).toMatchObject([{ name: 'Bathroom' }]);
  });

  it("does not reach another booking's room through the caller's own record", async () => {
    const { tenant, recordPath } = await createDraftRecord();
    const { roomId } = await createDraftRecord();

    expect((await tenant.api.put(`${recordPath}/rooms/${roomId}`, FINDINGS)).status).toBe(404);
  });
});

describe('meter readings', () => {
  async function saveReading(electricityReading: string) {
    const { tenant, recordPath } = await createDraftRecord();
    return tenant.api.put(`${recordPath}/meter-readings`, { ...NO_READINGS, electricityReading });
  }

  it.each([
    ['04521.6', '04521.6'],
    [' 1,04,521 ', '104521'],
    ['४५२१', '4521'],
  ])('reads %j as %j', async (typedReading, expectedReading) => {
    const response = await saveReading(typedReading);

    expect(response.body.meterReadings.electricityReading).toBe(expectedReading);
  });

  it.each(['-4', '4521,6', '1234567890', 'about 40'])('refuses %j', async (typedReading) => {
    const response = await saveReading(typedReading);

    expect(response.body.fieldErrors).toEqual({
      electricityReading: 'Enter only the number on the meter, such as 4521.6.',
    });
  });
});

describe('the recording window', () => {
  it.each([
    ['2027-01-31T23:59:59+05:30', 409],
    ['2027-02-01T00:00:00+05:30', 200],
    ['2027-02-08T23:59:59+05:30', 200],
    ['2027-02-09T00:00:00+05:30', 409],
  ])('for a move-in on 1 February answers an edit at %s with %i', async (instant, status) => {
    const { tenant, roomPath } = await createDraftRecord({ moveIn: '2027-02-01' });
    setClock(instant);

    expect((await tenant.api.put(roomPath, FINDINGS)).status).toBe(status);
  });

  it('starts at activation if that comes after the move-in date', async () => {
    const { tenant, booking } = await createSignedBooking({ moveIn: '2027-02-01' });
    setClock('2027-02-06T10:00:00+05:30');

    await payNextDue(tenant, await payNextDue(tenant, booking));

    const record = await readMoveInRecord(tenant, `/bookings/${booking.id}/move-in-record`);
    expect(record).toMatchObject({ startDate: '2027-02-06', lastDate: '2027-02-13' });
  });
});

describe('access to a draft', () => {
  it.each(['owner', 'admin'] as const)('hides its content from the %s', async (role) => {
    const { tenant, owner, recordPath } = await createDraftRecord();
    const users = { owner, admin: await createAdmin() };
    await tenant.api
      .put(`${recordPath}/meter-readings`, { ...NO_READINGS, gasReading: '7' })
      .expect(200);

    const record = await readMoveInRecord(users[role], recordPath);

    expect(record).toMatchObject({ rooms: [], meterReadings: NO_READINGS, canEdit: false });
  });

  it.each(['owner', 'admin'] as const)('refuses an edit by the %s', async (role) => {
    const { owner, roomPath } = await createDraftRecord();
    const users = { owner, admin: await createAdmin() };

    expect((await users[role].api.put(roomPath, FINDINGS)).status).toBe(403);
  });

  it('is 404 for an unrelated user', async () => {
    const { recordPath, roomPath } = await createDraftRecord();
    const user = await createUser();

    expect((await user.api.get(recordPath)).status).toBe(404);
    expect((await user.api.put(roomPath, FINDINGS)).status).toBe(404);
  });

  it('is 404 for an unknown booking', async () => {
    const user = await createUser();

    const response = await user.api.post(`/bookings/${randomUUID()}/move-in-record/submit`);

    expect(response.status).toBe(404);
  });
});
