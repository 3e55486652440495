import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, replaceDatabaseName } from '../../dev/databases.js';
import { readDatabaseUrl } from '../../src/config.js';
import { migrateDatabase } from '../../src/db/migrate.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Creates the migrated database that each test file clones, and returns its teardown. */
export default async function createTemplateDatabase(project: TestProject) {
  process.loadEnvFile(new URL('../../.env.development', import.meta.url));
  const templateUrl = replaceDatabaseName(
    readDatabaseUrl(process.env),
    `chaabi_test_${randomBytes(4).toString('hex')}`
  );

  await createDatabase(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);

  return () => dropDatabase(templateUrl);
}
