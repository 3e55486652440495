import { describe, expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import {
  acceptSettlement,
  closeSettlement,
  createAcceptedSettlement,
  createDisputedSettlement,
  createEndedLease,
  createProposedSettlement,
  createReturnedSettlement,
  createSettledLease,
  listPayableDues,
  listTicketSubjects,
  readSettlement,
} from '../support/factories/settlements.js';
import { createAdmin, type TestUser } from '../support/factories/users.js';
import { listNotificationBodies } from '../support/notifications.js';
import { setClock } from '../support/testClock.js';
import { runJobs, setUpTestServer } from '../support/testServer.js';

setUpTestServer();

const DELETION_SUBJECT = 'Money outstanding on an ended lease';

async function listSettlementSteps(user: TestUser) {
  const steps: { kind: string; targetType: string }[] = await listItems(user, '/me/next-steps');
  return steps.filter(({ targetType }) => targetType === 'settlement').map(({ kind }) => kind);
}

it.each([
  { createLease: createEndedLease, ownerSteps: ['propose_settlement'], tenantSteps: [] },
  { createLease: createProposedSettlement, ownerSteps: [], tenantSteps: ['review_settlement'] },
  { createLease: createDisputedSettlement, ownerSteps: ['revise_settlement'], tenantSteps: [] },
  { createLease: createAcceptedSettlement, ownerSteps: ['return_deposit'], tenantSteps: [] },
  { createLease: createReturnedSettlement, ownerSteps: [], tenantSteps: ['confirm_deposit'] },
  { createLease: createSettledLease, ownerSteps: [], tenantSteps: [] },
])(
  'lists $ownerSteps for the owner and $tenantSteps for the tenant',
  async ({ createLease, ownerSteps, tenantSteps }) => {
    const { owner, tenant } = await createLease();

    expect(await listSettlementSteps(owner)).toEqual(ownerSteps);
    expect(await listSettlementSteps(tenant)).toEqual(tenantSteps);
  }
);

describe('the 30-day limit', () => {
  it.each([
    { now: '2027-08-30T23:59', subjects: [] },
    { now: '2027-08-31T00:00', subjects: ['Deposit not settled after 30 days'] },
  ])('opens $subjects after two runs at $now', async ({ now, subjects }) => {
    const { tenant } = await createEndedLease();
    setClock(`${now}:00+05:30`);

    await runJobs();
    await runJobs();

    expect(await listTicketSubjects(tenant)).toEqual(subjects);
  });

  it('opens no ticket for a settled deposit', async () => {
    const { tenant } = await createSettledLease();
    setClock('2027-09-15T10:00:00+05:30');

    await runJobs();

    expect(await listTicketSubjects(tenant)).toEqual([]);
  });
});

describe('an admin', () => {
  it('pages through the open settlements, earliest due date first', async () => {
    const admin = await createAdmin();
    await createSettledLease();
    await createProposedSettlement({ paidRentCount: 5 });
    await createEndedLease({ moveIn: '2027-01-15' });

    const firstPage = (await admin.api.get('/admin/settlements', { limit: 1 })).body;
    const lastPage = (await admin.api.get('/admin/settlements', { cursor: firstPage.nextCursor }))
      .body;

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { dueDate: '2027-08-13', amounts: { balancePaise: 60_000_00 } },
      { dueDate: '2027-08-30', amounts: { balancePaise: 36_000_00 } },
    ]);
  });

  it('closes a settlement once, with a note for both parties', async () => {
    const admin = await createAdmin();
    const lease = await createDisputedSettlement();

    await closeSettlement(admin, lease).expect(200);
    await closeSettlement(admin, lease).expect(200);

    expect(await readSettlement(lease.tenant, lease)).toMatchObject({
      status: 'closed',
      closingNote: 'Settled in cash.',
    });
    expect(await listNotificationBodies(lease.owner, 'settlement_finished')).toHaveLength(1);
    expect(await listItems(admin, '/admin/actions')).toMatchObject([{ kind: 'settlement_closed' }]);
  });

  it('covers the arrears by closing', async () => {
    const lease = await createProposedSettlement({ paidRentCount: 5 });

    await closeSettlement(await createAdmin(), lease, { arrearsPaise: 20_000_00 }).expect(200);

    expect(await listPayableDues(lease)).toEqual([]);
  });

  it('ends further changes by closing', async () => {
    const lease = await createProposedSettlement();
    await closeSettlement(await createAdmin(), lease).expect(200);

    const response = await acceptSettlement(lease);

    expect(response.status).toBe(409);
  });

  it('cannot close the settlement of their own lease', async () => {
    const lease = await createProposedSettlement({ owner: await createAdmin() });

    const response = await closeSettlement(lease.owner, lease);

    expect(response.status).toBe(403);
  });
});

describe('deleting an account after the lease', () => {
  it.each(['tenant', 'owner'] as const)('tells the %s what is outstanding', async (party) => {
    const lease = await createEndedLease({ paidRentCount: 5 });

    const response = await lease[party].api.get('/me/deletion');

    expect(response.body).toMatchObject({
      blockedReason: null,
      unsettledDepositPaise: 60_000_00,
      unpaidRentPaise: 20_000_00,
    });
  });

  it.each([
    { party: 'tenant', otherParty: 'owner' },
    { party: 'owner', otherParty: 'tenant' },
  ] as const)(
    'by the $party opens one ticket for the $otherParty',
    async ({ party, otherParty }) => {
      const lease = await createEndedLease({ paidRentCount: 4 });

      await lease[party].api.delete('/me').expect(204);

      expect(await listTicketSubjects(lease[otherParty])).toEqual([DELETION_SUBJECT]);
    }
  );

  it('opens a ticket for arrears without a deposit', async () => {
    const lease = await createEndedLease({ paidRentCount: 5, propertyFields: { depositPaise: 0 } });

    await lease.tenant.api.delete('/me').expect(204);

    expect(await listTicketSubjects(lease.owner)).toEqual([DELETION_SUBJECT]);
  });

  it('opens no ticket if nothing is outstanding', async () => {
    const lease = await createSettledLease();

    await lease.tenant.api.delete('/me').expect(204);

    expect(await listTicketSubjects(lease.owner)).toEqual([]);
  });
});
