import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { listItems } from '../support/apiClient.js';
import {
  createAdmin,
  createGuide,
  createOwner,
  createUser,
  type TestUser,
} from '../support/factories/users.js';
import { createScheduledVisit } from '../support/factories/visits.js';
import { setUpTestServer, testServer } from '../support/testServer.js';

setUpTestServer();

let admin: TestUser;

beforeEach(async () => {
  admin = await createAdmin({ email: 'priya@example.com' });
});

async function searchNames(query: object) {
  const items = await listItems(admin, '/admin/users', query);
  return items.map((user: { name: string }) => user.name);
}

describe('user search', () => {
  it.each(['meera', ' IYER ', 'm.i@example', '+91 98765 43210', '098765-43210', '98765'])(
    'finds a user by %j',
    async (q) => {
      await createOwner({ email: 'm.i@example.com' });

      expect(await searchNames({ q })).toEqual(['Meera Iyer']);
    }
  );

  it.each(['%', '_', '\\'])('takes %s literally', async (q) => {
    expect(await searchNames({ q })).toEqual([]);
  });

  it('filters by role', async () => {
    await createGuide();

    expect(await searchNames({ role: 'guide' })).toEqual(['Suresh Gowda']);
  });

  it('omits deleted users', async () => {
    await createUser({ deletedAt: new Date('2027-01-01') });

    expect(await searchNames({})).toEqual(['Priya Menon']);
  });

  it('continues from a cursor in name order', async () => {
    await createGuide();
    await createOwner();
    const firstPage = await admin.api.get('/admin/users', { limit: 1 });

    expect(await searchNames({ cursor: firstPage.body.nextCursor })).toEqual([
      'Priya Menon',
      'Suresh Gowda',
    ]);
  });

  it('continues a text search from a cursor', async () => {
    await createUser({ name: 'Kavya Reddy' });
    await createUser({ name: 'Arjun Reddy' });
    const firstPage = await admin.api.get('/admin/users', { q: 'reddy', limit: 1 });

    const names = await searchNames({ q: 'reddy', cursor: firstPage.body.nextCursor });

    expect(names).toEqual(['Kavya Reddy']);
  });
});

describe('granting', () => {
  it("takes effect in the user's existing session", async () => {
    const user = await createUser();

    await admin.api.put(`/admin/users/${user.id}/roles/admin`);

    expect((await user.api.get('/admin/summary')).status).toBe(200);
  });

  it('is logged once when it is repeated', async () => {
    const user = await createUser();
    await admin.api.put(`/admin/users/${user.id}/roles/guide`);

    await admin.api.put(`/admin/users/${user.id}/roles/guide`).expect(200);

    expect(await listItems(admin, '/admin/actions')).toMatchObject([
      { kind: 'role_granted', subjectName: 'Ananya Rao', detail: 'Guide' },
    ]);
  });

  it('refuses a guide who has no phone number', async () => {
    const user = await createUser({ phone: null });

    const response = await admin.api.put(`/admin/users/${user.id}/roles/guide`);

    expect(response.body.code).toBe('guide_profile_incomplete');
  });

  it('refuses a deleted user', async () => {
    const user = await createUser({ deletedAt: new Date('2027-01-01') });

    const response = await admin.api.put(`/admin/users/${user.id}/roles/admin`);

    expect(response.status).toBe(404);
  });
});

describe('revoking', () => {
  it("takes effect in the user's existing session", async () => {
    const otherAdmin = await createAdmin();

    await admin.api.delete(`/admin/users/${otherAdmin.id}/roles/admin`);

    expect((await otherAdmin.api.get('/admin/summary')).status).toBe(403);
  });

  it('refuses the last admin', async () => {
    const response = await admin.api.delete(`/admin/users/${admin.id}/roles/admin`);

    expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  it('keeps one admin when all of them resign concurrently', async () => {
    const admins = [admin, await createAdmin(), await createAdmin(), await createAdmin()];

    const responses = await Promise.all(
      admins.map(({ id, api }) => api.delete(`/admin/users/${id}/roles/admin`))
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 200, 409]);
  });

  it('refuses a role that every account has', async () => {
    const response = await admin.api.delete(`/admin/users/${admin.id}/roles/tenant`);

    expect(response.status).toBe(422);
  });

  it("requeues a guide's visits", async () => {
    const { visitId, tenant, guide } = await createScheduledVisit();

    await admin.api.delete(`/admin/users/${guide.id}/roles/guide`);

    expect((await tenant.api.get(`/visits/${visitId}`)).body.status).toBe('requested');
  });
});

describe('the grant-admin command', { timeout: 60_000 }, () => {
  function runCommand(email: string) {
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/commands/grantAdmin.ts', email],
      {
        env: { ...process.env, DATABASE_URL: testServer.config.databaseUrl },
      }
    );
  }

  it('makes the user with the email an admin', async () => {
    const user = await createUser({ email: 'ananya@example.com' });

    await runCommand('Ananya@Example.com');

    expect((await user.api.get('/me')).body.roles).toEqual(['tenant', 'owner', 'admin']);
  });

  it('fails for an email that has not signed in', async () => {
    await expect(runCommand('nobody@example.com')).rejects.toThrow(
      'No user has the email nobody@example.com.'
    );
  });
});
