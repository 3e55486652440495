import { randomBytes } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { createDatabase, dropDatabase, getDatabaseName, replaceDatabaseName } from './databases.js';
import { getDataDirectory } from './devConfig.js';

/** Copies a seeded database and its stored files, and returns the address of the copy. */
export async function cloneDevData(templateUrl: string): Promise<string> {
  const cloneName = `${getDatabaseName(templateUrl)}_${randomBytes(4).toString('hex')}`;
  const cloneUrl = replaceDatabaseName(templateUrl, cloneName);
  await Promise.all([
    createDatabase(cloneUrl, templateUrl),
    cp(getDataDirectory(templateUrl), getDataDirectory(cloneUrl), { recursive: true }),
  ]);
  return cloneUrl;
}

export async function deleteDevData(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getDataDirectory(databaseUrl), { recursive: true, force: true });
}
