import { randomBytes } from 'node:crypto';
import { cp, mkdir } from 'node:fs/promises';
import { readDatabaseUrl } from '../../src/config.js';
import { runEntryPoint, waitForShutdownSignal } from '../../src/process.js';
import { createDatabase, getDatabaseName, replaceDatabaseName } from '../databases.js';
import { getDataDirectory, readDevConfig } from '../devConfig.js';
import { deleteDevData } from '../devData.js';
import { startDevServer } from '../devServer.js';

// Serves a clone of the database at DATABASE_URL on a free port, and deletes the clone on exit.
await runEntryPoint(async () => {
  const templateUrl = readDatabaseUrl(process.env);
  const cloneName = `${getDatabaseName(templateUrl)}_${randomBytes(4).toString('hex')}`;
  const cloneUrl = replaceDatabaseName(templateUrl, cloneName);

  await createDatabase(cloneUrl, templateUrl);
  try {
    await mkdir(getDataDirectory(templateUrl), { recursive: true });
    await cp(getDataDirectory(templateUrl), getDataDirectory(cloneUrl), { recursive: true });
    const server = await startDevServer(
      readDevConfig({ ...process.env, DATABASE_URL: cloneUrl, PORT: '0' })
    );
    await waitForShutdownSignal();
    await server.close();
  } finally {
    await deleteDevData(cloneUrl);
  }
});
