import { createSecretKey, randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createFieldCipher } from '../src/integrations/fieldCipher.js';
import { runStartupChecks } from '../src/startupChecks.js';
import { savePayoutAccount } from './support/factories/payouts.js';
import { createUser } from './support/factories/users.js';
import { setUpTestServer, testServer } from './support/testServer.js';

setUpTestServer();

/** Replaces the table of applied migrations by `statement`'s until the test ends. */
async function replaceMigrationTable(statement: string) {
  const { db } = testServer.context;
  await db.execute(
    sql.raw(`ALTER TABLE drizzle.__drizzle_migrations RENAME TO applied; ${statement}`)
  );
  onTestFinished(async () => {
    await db.execute(sql`
      DROP TABLE IF EXISTS drizzle.__drizzle_migrations;
      ALTER TABLE drizzle.applied RENAME TO __drizzle_migrations
    `);
  });
}

it('refuses a database that was never migrated', async () => {
  await replaceMigrationTable('');

  await expect(runStartupChecks(testServer.context)).rejects.toThrow('npm run migrate');
});

it('refuses a database that lacks one migration', async () => {
  await replaceMigrationTable(
    'CREATE TABLE drizzle.__drizzle_migrations AS TABLE drizzle.applied OFFSET 1'
  );

  await expect(runStartupChecks(testServer.context)).rejects.toThrow('npm run migrate');
});

it('accepts a database that a later build has migrated', async () => {
  await replaceMigrationTable(
    'CREATE TABLE drizzle.__drizzle_migrations AS TABLE drizzle.applied UNION ALL TABLE drizzle.applied'
  );

  await expect(runStartupChecks(testServer.context)).resolves.toBeUndefined();
});

it('accepts the key of the stored payout details', async () => {
  await savePayoutAccount(await createUser());

  await expect(runStartupChecks(testServer.context)).resolves.toBeUndefined();
});

it('refuses another key', async () => {
  await savePayoutAccount(await createUser());
  const fieldCipher = createFieldCipher(createSecretKey(randomBytes(32)));

  await expect(runStartupChecks({ ...testServer.context, fieldCipher })).rejects.toThrow(
    'PAYOUT_ENCRYPTION_KEY'
  );
});
