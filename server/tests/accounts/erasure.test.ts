import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { savedHomes } from '../../src/db/tables/savedHomes.js';
import { updateBooking } from '../../src/repositories/bookings.js';
import {
  cancelBooking,
  createConfirmedBooking,
  createSignedBooking,
  createTenantSignedBooking,
} from '../support/factories/bookings.js';
import { createSubmittedRecord, readMoveInRecord } from '../support/factories/moveIn.js';
import { createProperty } from '../support/factories/properties.js';
import {
  acceptSettlement,
  closeSettlement,
  createProposedSettlement,
  disputeSettlement,
  PAINTING,
} from '../support/factories/settlements.js';
import { createTicket, postReply } from '../support/factories/tickets.js';
import {
  createAdmin,
  createGuide,
  createOwner,
  createUser,
  type TestUser,
} from '../support/factories/users.js';
import { createRequestedVisit, createScheduledVisit } from '../support/factories/visits.js';
import { countStoredFiles } from '../support/images.js';
import { runJobsAt, runQueuedJobs, setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

const PERSON = {
  name: 'Zubin Wadia',
  phone: '+919988776655',
  email: 'private@example.org',
  authId: 'google-subject-42',
};
const PUSH_ID = 'device-token-42';
const PERSONAL_VALUES = ['Zubin', 'Wadia', '9988776655', PERSON.email, PERSON.authId, PUSH_ID];

const HOME = {
  address: '7B, Gulmohar Towers',
  description: 'Zubin lives downstairs.',
  houseRules: ['Ask Zubin before painting'],
  lat: 12.912345678,
  lng: 77.641234567,
};
const HOME_VALUES = ['Gulmohar', '12.912345678', '77.641234567'];

/** Reads every column of every table as text, so a table that is added later is searched too. */
async function findTablesContaining(values: string[]) {
  const { db } = testServer.context;
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker') ORDER BY name
  `);

  const matchingTables = [];
  for (const { name } of tables) {
    const { rows } = await db.execute(sql.raw(`SELECT to_jsonb(record) FROM ${name} AS record`));
    const content = JSON.stringify(rows).toLowerCase();
    if (values.some((value) => content.includes(value.toLowerCase()))) matchingTables.push(name);
  }
  return matchingTables;
}

async function deleteAccount(user: TestUser) {
  await user.api.delete('/me').expect(204);
  await runQueuedJobs();
}

/** Gives `user` a push device, a visit, a ticket and a booking at each stage. */
async function createHistory(user: TestUser, role: 'tenant' | 'owner') {
  const home = role === 'owner' ? HOME : {};
  const options = { [role]: user, propertyFields: home };
  const typedText = 'Call Zubin on 9988776655';

  await user.api.put('/me/push-device', { pushId: PUSH_ID, platform: 'ios' }).expect(204);
  const ticket = await createTicket(user, { subject: typedText, message: typedText });
  await postReply(await createAdmin(), ticket, 'Hello Zubin').expect(201);

  const { visitId, guide } = await createScheduledVisit({ [role]: user });
  await guide.api
    .put(`/visits/${visitId}/meeting-point`, { meetingPoint: 'Zubin waits at the gate' })
    .expect(200);

  const { booking } = await createConfirmedBooking(options);
  await cancelBooking(user, booking.id, typedText).expect(200);
  await createTenantSignedBooking(options);
  await createSignedBooking(options);
}

async function createReviewedListing(owner: TestUser) {
  const admin = await createAdmin();
  const property = await createProperty({ ...HOME, ownerId: owner.id, status: 'pending' });
  const path = `/admin/properties/${property.id}`;
  await admin.api.post(`${path}/approve`, { version: 1 }).expect(200);
  const { version } = (await owner.api.get(`/properties/${property.id}`)).body;
  await admin.api
    .post(`${path}/unpublish`, { version, reason: 'Zubin has left Gulmohar Towers' })
    .expect(204);
  return property;
}

/** The tenant's notes mention termites, and the owner's comments mention a carpenter. */
async function createEndedLeaseWithRecord() {
  const lease = await createSubmittedRecord({}, 'Termites in the door');
  const comment = 'My carpenter disagrees';
  await lease.owner.api
    .post(`${lease.recordPath}/comments`, { comment, rooms: [{ id: lease.roomId, comment }] })
    .expect(200);
  await updateBooking(testServer.context.db, lease.booking.id, { endDate: '2027-02-07' });
  await runJobsAt('2027-02-08T10:00:00+05:30');
  return lease;
}

it("leaves a tenant's personal data only in the signed agreement", async () => {
  const tenant = await createUser(PERSON);
  await createHistory(tenant, 'tenant');

  await deleteAccount(tenant);

  expect(await findTablesContaining(PERSONAL_VALUES)).toEqual(['public.agreements']);
});

it("leaves an owner's personal data, address, pin and photos only in the signed agreement", async () => {
  const owner = await createOwner(PERSON);
  await createHistory(owner, 'owner');
  const { coverFileKey } = await createReviewedListing(owner);

  await deleteAccount(owner);

  const values = [...PERSONAL_VALUES, ...HOME_VALUES, coverFileKey];
  expect(await findTablesContaining(values)).toEqual(['public.agreements']);
});

it("erases a tenant's dispute and UPI ID from a settlement", async () => {
  const lease = await createProposedSettlement({ tenant: await createUser(PERSON) });
  await disputeSettlement(lease, { reason: 'Call Zubin first' }).expect(200);
  await acceptSettlement(lease, { upiId: '9988776655@upi' }).expect(200);

  await deleteAccount(lease.tenant);

  expect(await findTablesContaining(PERSONAL_VALUES)).toEqual(['public.agreements']);
});

it("erases an owner's deduction reasons and support's note from a settlement", async () => {
  const lease = await createProposedSettlement({
    owner: await createOwner(PERSON),
    deductions: [{ ...PAINTING, reason: 'Repainted by Zubin' }],
  });
  await closeSettlement(await createAdmin(), lease, { note: 'Zubin paid in cash' }).expect(200);

  await deleteAccount(lease.owner);

  expect(await findTablesContaining(PERSONAL_VALUES)).toEqual(['public.agreements']);
});

it('deletes an agreement that only the tenant has signed', async () => {
  const { tenant } = await createTenantSignedBooking({ tenant: await createUser(PERSON) });

  await deleteAccount(tenant);

  expect(await findTablesContaining(PERSONAL_VALUES)).toEqual([]);
});

it('leaves nothing of a guide whose visit went to another guide', async () => {
  const { guide, admin, visitId } = await createScheduledVisit({
    guide: await createGuide(PERSON),
  });
  const otherGuide = await createGuide();
  await admin.api.put(`/admin/visits/${visitId}/guide`, { guideId: otherGuide.id }).expect(200);

  await deleteAccount(guide);

  expect(await findTablesContaining(PERSONAL_VALUES)).toEqual([]);
});

it("leaves nothing of an admin, whose replies stay as support's", async () => {
  const admin = await createAdmin(PERSON);
  const user = await createAdmin();
  const ticket = await createTicket(user);
  await postReply(admin, ticket, 'Refund sent.');

  await deleteAccount(admin);

  expect(await findTablesContaining(PERSONAL_VALUES)).toEqual([]);
  expect((await user.api.get(`/tickets/${ticket.id}`)).body.preview).toBe('Refund sent.');
});

it("removes a user's earlier name from other people's notifications", async () => {
  const { tenant } = await createRequestedVisit({ tenant: await createUser(PERSON) });
  await tenant.api.patch('/me', { name: 'Farhan Mistry' }).expect(200);

  await deleteAccount(tenant);

  expect(await findTablesContaining([...PERSONAL_VALUES, 'Farhan'])).toEqual([]);
});

it('deletes saved homes', async () => {
  const user = await createUser();
  await user.api.put(`/saved-homes/${(await createProperty()).id}`).expect(204);

  await deleteAccount(user);

  expect(await testServer.context.db.$count(savedHomes)).toBe(0);
});

it("erases a tenant's move-in notes and photos", async () => {
  const { tenant } = await createEndedLeaseWithRecord();

  await deleteAccount(tenant);

  expect(await findTablesContaining(['termites'])).toEqual([]);
  expect(await countStoredFiles()).toBe(0);
});

it("erases an owner's move-in comments", async () => {
  const { owner } = await createEndedLeaseWithRecord();

  await deleteAccount(owner);

  expect(await findTablesContaining(['carpenter'])).toEqual([]);
});

it("keeps the tenant's move-in evidence when the owner's account is deleted", async () => {
  const { tenant, owner, recordPath, photoUrl } = await createEndedLeaseWithRecord();

  await deleteAccount(owner);

  expect((await readMoveInRecord(tenant, recordPath)).rooms[0]?.notes).toBe('Termites in the door');
  expect((await tenant.api.get(photoUrl)).status).toBe(200);
});
