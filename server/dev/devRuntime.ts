import type { Logger } from 'pino';
import type { Config } from '../src/config.js';
import { createContext } from '../src/createContext.js';
import { openDatabase, type Database } from '../src/db/client.js';
import type { ServiceContext } from '../src/services/context.js';
import type { AdjustableClock } from './devClock.js';
import { startStandIns, type StandIns } from './standIns/startStandIns.js';

/** The production services wired to stand-ins. The development server, seed and tests share it. */
export interface DevRuntime {
  config: Config;
  context: ServiceContext;
  clock: AdjustableClock;
  standIns: StandIns;
  close(): Promise<void>;
}

export async function startDevRuntime(
  config: Config,
  logger: Logger,
  openClock: (db: Database) => Promise<AdjustableClock>
): Promise<DevRuntime> {
  const db = openDatabase(config.databaseUrl, config.databasePoolSize, logger);
  const clock = await openClock(db);
  const standIns = await startStandIns(config, db, clock);
  const pushGateway = config.pushGateway ?? { url: standIns.pushGatewayUrl };
  const context = await createContext({ ...config, pushGateway }, standIns.endpoints, {
    db,
    clock,
    logger,
  });

  return {
    config,
    context,
    clock,
    standIns,
    async close() {
      await standIns.close();
      await db.close();
    },
  };
}
