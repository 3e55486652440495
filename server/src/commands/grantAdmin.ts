import { ConfigError, readDatabaseUrl } from '../config.js';
import { openDatabase } from '../db/client.js';
import { systemClock } from '../domain/clock.js';
import { createLogger } from '../logger.js';
import { runEntryPoint } from '../process.js';
import { findUsersByEmail } from '../repositories/users.js';
import { grantRole } from '../services/admin/userRoles.js';

await runEntryPoint(async () => {
  const email = process.argv[2]?.trim();
  if (!email) throw new ConfigError('Usage: npm run grant-admin -- <email>');

  const db = openDatabase(readDatabaseUrl(process.env), 1, createLogger('warn'));
  const matchingUsers = await findUsersByEmail(db, email);
  const [user] = matchingUsers;
  if (!user)
    throw new ConfigError(`No user has the email ${email}. Sign in to the app with it first.`);
  if (matchingUsers.length > 1) {
    throw new ConfigError(
      `Expected 1 user with the email ${email}, found ${matchingUsers.length}.`
    );
  }

  await grantRole({ db, clock: systemClock }, null, { userId: user.id, role: 'admin' });
  await db.close();
  console.log(`${user.email} is an admin.`);
});
