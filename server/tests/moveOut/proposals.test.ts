import { describe, expect, it } from 'vitest';
import { readBooking } from '../support/factories/bookings.js';
import { createSubmittedRecord, submitMoveInRecord } from '../support/factories/moveIn.js';
import {
  acceptSettlement,
  createAcceptedSettlement,
  createEndedLease,
  createLease,
  createProposedSettlement,
  disputeSettlement,
  listTicketSubjects,
  PAINTING,
  proposeSettlement,
  readSettlement,
} from '../support/factories/settlements.js';
import { createUser } from '../support/factories/users.js';
import { listNotificationBodies } from '../support/notifications.js';
import { runJobsAt, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

describe('the end of a lease', () => {
  it('opens a settlement that is due in 30 days', async () => {
    const { owner, booking } = await createEndedLease();

    expect((await readBooking(owner, booking.id)).settlement).toEqual({
      status: 'awaiting_proposal',
      turn: 'owner',
      dueDate: '2027-08-30',
      isOverdue: false,
    });
  });

  it('opens none if the owner holds nothing', async () => {
    const { owner, booking } = await createEndedLease({ propertyFields: { depositPaise: 0 } });

    expect((await readBooking(owner, booking.id)).settlement).toBeNull();
  });

  it('keeps the settlement from an unrelated user', async () => {
    const { booking } = await createEndedLease();

    const response = await (await createUser()).api.get(`/bookings/${booking.id}/settlement`);

    expect(response.status).toBe(404);
  });
});

describe('a proposal', () => {
  it('subtracts each deduction to the paisa', async () => {
    const lease = await createEndedLease();
    const waterBill = { roomId: null, reason: 'Water bill', amountPaise: 612_50 };

    const response = await proposeSettlement(lease, [PAINTING, waterBill]);

    expect(response.body.amounts).toMatchObject({
      deductionPaise: 4_612_50,
      balancePaise: 55_387_50,
    });
  });

  it('cannot take the balance below zero', async () => {
    const lease = await createEndedLease({ paidRentCount: 5 });

    const response = await proposeSettlement(lease, [{ ...PAINTING, amountPaise: 40_000_01 }]);

    expect(response.body.fieldErrors).toEqual({
      deductions: 'Deductions can add up to at most ₹40,000.',
    });
    expect((await readSettlement(lease.tenant, lease)).status).toBe('awaiting_proposal');
  });

  it.each([
    { fieldPath: 'deductions.0.reason', deductions: [{ ...PAINTING, reason: ' ' }] },
    { fieldPath: 'deductions.0.amountPaise', deductions: [{ ...PAINTING, amountPaise: 0 }] },
    { fieldPath: 'deductions', deductions: Array(21).fill({ ...PAINTING, amountPaise: 1 }) },
  ])('is refused for an invalid $fieldPath', async ({ fieldPath, deductions }) => {
    const lease = await createEndedLease();

    const response = await proposeSettlement(lease, deductions);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldPath]);
  });

  it('can name a room of the move-in record', async () => {
    const lease = await createLease({ moveIn: '2027-01-08', paidRentCount: 6 });
    const { roomId } = await submitMoveInRecord(lease);
    await runJobsAt('2027-07-08T10:00:00+05:30');

    const response = await proposeSettlement(lease, [{ ...PAINTING, roomId }]);

    expect(response.body.deductions).toMatchObject([{ roomId }]);
  });

  it("cannot name a room of another lease's record", async () => {
    const { roomId } = await createSubmittedRecord();
    const lease = await createEndedLease();

    const response = await proposeSettlement(lease, [{ ...PAINTING, roomId }]);

    expect(response.body.message).toBe('Choose a room from the move-in record.');
  });

  it('is refused while the lease runs', async () => {
    const response = await proposeSettlement(await createLease(), []);

    expect(response.status).toBe(404);
  });

  it('is refused to the tenant', async () => {
    const lease = await createEndedLease();

    const response = await proposeSettlement({ ...lease, owner: lease.tenant }, []);

    expect(response.status).toBe(403);
  });

  it('takes effect once when it is repeated', async () => {
    const lease = await createProposedSettlement();

    const response = await proposeSettlement(lease, [PAINTING]);

    expect(response.body.version).toBe(1);
    expect(await listNotificationBodies(lease.tenant, 'settlement_proposed')).toEqual([
      expect.stringContaining('proposes to return ₹56,000'),
    ]);
  });

  it('cannot replace a version that the owner has not seen', async () => {
    const response = await proposeSettlement(await createProposedSettlement(), [], 0);

    expect(response.body.code).toBe('settlement_changed');
  });

  it('cannot be revised once it is accepted', async () => {
    const response = await proposeSettlement(await createAcceptedSettlement(), [], 1);

    expect(response.body.code).toBe('settlement_changed');
  });

  it('is either revised or accepted when both happen at once', async () => {
    const lease = await createProposedSettlement();

    const responses = await Promise.all([proposeSettlement(lease, [], 1), acceptSettlement(lease)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('a dispute', () => {
  it('shows the owner its reason', async () => {
    const lease = await createProposedSettlement();

    await disputeSettlement(lease, { reason: 'Too high.' }).expect(200);

    expect(await readSettlement(lease.owner, lease)).toMatchObject({
      status: 'disputed',
      disputeReason: 'Too high.',
      canPropose: true,
      ticketId: null,
    });
  });

  it('opens one ticket across repeats and revisions', async () => {
    const lease = await createProposedSettlement();

    await disputeSettlement(lease).expect(200);
    await disputeSettlement(lease).expect(200);
    await proposeSettlement(lease, [], 1).expect(200);
    await disputeSettlement(lease, { version: 2 }).expect(200);

    expect(await listTicketSubjects(lease.tenant)).toEqual(['Deposit settlement disputed']);
  });

  it('opens a new ticket if the earlier one is closed', async () => {
    const lease = await createProposedSettlement();
    const { ticketId } = (await disputeSettlement(lease)).body;
    await lease.tenant.api.post(`/tickets/${ticketId}/close`).expect(200);
    await proposeSettlement(lease, [], 1).expect(200);

    await disputeSettlement(lease, { version: 2 }).expect(200);

    expect(await listTicketSubjects(lease.tenant)).toHaveLength(2);
  });

  it('is refused for a proposal that has been revised', async () => {
    const lease = await createProposedSettlement();
    await proposeSettlement(lease, [], 1).expect(200);

    const response = await disputeSettlement(lease, { version: 1 });

    expect(response.body.code).toBe('settlement_changed');
  });

  it('still lets the tenant accept', async () => {
    const lease = await createProposedSettlement();
    await disputeSettlement(lease).expect(200);

    const response = await acceptSettlement(lease);

    expect(response.body.status).toBe('accepted');
  });
});
