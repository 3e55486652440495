import { UnavailableError } from '../domain/errors.js';
import { pingDatabase } from '../repositories/health.js';
import type { Health } from '../schemas/health.js';
import type { ServiceContext } from './context.js';

export async function checkHealth({ db, logger }: ServiceContext): Promise<Health> {
  try {
    await pingDatabase(db);
  } catch (error) {
    logger.error({ err: error }, 'Health check query failed');
    throw new UnavailableError('database_unavailable', 'The database is not responding.');
  }
  return { status: 'ok' };
}
