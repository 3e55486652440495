import { readDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../db/migrate.js';
import { runEntryPoint } from '../process.js';

await runEntryPoint(async () => {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
