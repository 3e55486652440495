import { users } from '../../src/db/tables/users.js';
import type { DevRuntime } from '../devRuntime.js';
import { seedAccount, TEST_ACCOUNTS } from './accounts.js';

export async function seedDatabaseIfEmpty({ context }: DevRuntime): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;

  for (const account of Object.values(TEST_ACCOUNTS)) await seedAccount(context, account);
}
